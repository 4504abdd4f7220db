import {Animated, StyleSheet, useWindowDimensions} from 'react-native';
import {useAppTheme} from '../../theme';

const COLOR_NAMES = ['streak', 'accent', 'trophy', 'primary'] as const;
const PARTICLES_PER_COLOR = 9;

// `x` and `distance` are fractions of the window; `delay` is a fraction of the animation.
const PARTICLES = COLOR_NAMES.flatMap(color =>
  Array.from({length: PARTICLES_PER_COLOR}, (_, index) => ({
    color,
    x: (index + Math.random()) / PARTICLES_PER_COLOR,
    distance: 0.45 + Math.random() * 0.4,
    delay: Math.random() * 0.3,
    rotationDegrees: (Math.random() - 0.5) * 1440,
  })),
);

const FALL_FRACTION = 0.55;

/** Particles that fall from the top of the parent as `progress` goes from 0 to 1. */
const Confetti = ({progress}: {progress: Animated.Value}) => {
  const {colors} = useAppTheme();
  const {width, height} = useWindowDimensions();

  return PARTICLES.map(
    ({color, x, distance, delay, rotationDegrees}, index) => {
      const fall = progress.interpolate({
        inputRange: [delay, delay + FALL_FRACTION],
        outputRange: [0, 1],
        extrapolate: 'clamp',
      });
      const translateY = Animated.multiply(fall, distance * height);
      const rotate = fall.interpolate({
        inputRange: [0, 1],
        outputRange: ['0deg', `${rotationDegrees}deg`],
      });
      const opacity = fall.interpolate({
        inputRange: [0, 0.7, 1],
        outputRange: [1, 1, 0],
      });
      return (
        <Animated.View
          key={index}
          style={[
            styles.particle,
            {
              left: x * width,
              backgroundColor: colors[color],
              opacity,
              transform: [{translateY}, {rotate}],
            },
          ]}
        />
      );
    },
  );
};

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    top: -16,
    width: 8,
    height: 14,
    borderRadius: 2,
  },
});

export default Confetti;
