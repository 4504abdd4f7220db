import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from '../contexts/ReducedMotionContext';

const PULSE_PERIOD_MS = 1800;

/** Returns an opacity that fades and returns without end. */
export function usePulse() {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_PERIOD_MS,
        easing: Easing.linear,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    animation.start();
    return () => animation.reset();
  }, [isMotionReduced, phase]);

  return phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1]});
}
