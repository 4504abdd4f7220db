import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useGrowth} from '../hooks/useGrowth';
import {useAppTheme, type ColorName} from '../theme';

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  /** From 0 to 1; more fills the ring. */
  progress: number;
  color?: ColorName;
}

const ProgressRing = ({
  size,
  progress,
  color = 'accent',
  children,
}: ProgressRingProps) => {
  const {colors} = useAppTheme();
  const fraction = Math.min(progress, 1) * useGrowth();
  const strokeWidth = Math.round(size * 0.09);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceVariant} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});

export default ProgressRing;
