import {Animated, StyleSheet} from 'react-native';
import {usePulse} from '../hooks/usePulse';
import {radii, useAppTheme} from '../theme';

const LiveDot = () => {
  const {colors} = useAppTheme();
  const opacity = usePulse();
  return (
    <Animated.View
      style={[styles.dot, {backgroundColor: colors.atGym, opacity}]}
    />
  );
};

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: radii.pill},
});

export default LiveDot;
