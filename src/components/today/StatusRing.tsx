import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import type {ColorName} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgressRing from '../ProgressRing';

const LONG_VALUE_LENGTH = 6;

interface StatusRingProps {
  progress: number;
  color?: ColorName;
  /** Without one, the ring shows a dumbbell. */
  reading?: {value: string; caption: string};
}

const StatusRing = ({progress, color, reading}: StatusRingProps) => {
  const size = useIsCompact() ? 100 : 124;
  const fontSize =
    size * ((reading?.value.length ?? 0) < LONG_VALUE_LENGTH ? 0.225 : 0.18);

  return (
    <ProgressRing size={size} progress={progress} color={color}>
      {reading ? (
        <View accessible>
          <AppText
            variant="screenTitle"
            align="center"
            allowFontScaling={false}
            style={[styles.value, {fontSize, lineHeight: fontSize * 1.15}]}>
            {reading.value}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            allowFontScaling={false}>
            {reading.caption}
          </AppText>
        </View>
      ) : (
        <Icon name="dumbbell" size={size * 0.35} color="accent" />
      )}
    </ProgressRing>
  );
};

const styles = StyleSheet.create({
  value: {fontVariant: ['tabular-nums']},
});

export default StatusRing;
