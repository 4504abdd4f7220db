import {StyleSheet, View} from 'react-native';
import {radii, useAppTheme} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import LiveDot from './LiveDot';

const TONE_COLORS = {
  accent: {background: 'surfaceVariant', content: 'accentText'},
  live: {background: 'atGymContainer', content: 'onAtGymContainer'},
  warning: {background: 'warningContainer', content: 'onWarningContainer'},
} as const;

interface StatusChipProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  /** Without one, a live chip shows the pulsing dot. */
  icon?: IconName;
}

const StatusChip = ({label, tone = 'accent', icon}: StatusChipProps) => {
  const {colors} = useAppTheme();
  const {background, content} = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon ? (
        <Icon name={icon} size={15} color={content} />
      ) : (
        tone === 'live' && <LiveDot />
      )}
      <AppText variant="chip" color={content} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});

export default StatusChip;
