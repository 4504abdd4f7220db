import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing, useAppTheme} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
}

const Banner = ({icon, title, message, action, onDismiss}: BannerProps) => {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.banner, {backgroundColor: colors.warningContainer}]}>
      <Icon name={icon} color="onWarningContainer" />
      <View accessible style={styles.text}>
        <AppText variant="label" color="onWarningContainer">
          {title}
        </AppText>
        <AppText variant="caption" color="onWarningContainer">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="label"
            color="onWarningContainer"
            maxFontSizeMultiplier={1.3}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color="onWarningContainer"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  text: {flex: 1},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dismiss: {marginHorizontal: -10},
});

export default Banner;
