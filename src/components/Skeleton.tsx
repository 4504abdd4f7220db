import {Animated, type DimensionValue} from 'react-native';
import {usePulse} from '../hooks/usePulse';
import {radii, useAppTheme} from '../theme';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

const Skeleton = ({
  width,
  height,
  borderRadius = radii.pill,
}: SkeletonProps) => {
  const {colors} = useAppTheme();
  const opacity = usePulse();
  return (
    <Animated.View
      style={{
        width,
        height,
        borderRadius,
        opacity,
        backgroundColor: colors.outlineVariant,
      }}
    />
  );
};

export default Skeleton;
