import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {useReducedMotion} from '../contexts/ReducedMotionContext';

const GROWTH_DURATION_MS = 600;

/** Returns a fraction that eases from 0 to 1 after mount, for SVG shapes. */
export function useGrowth(): number {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const progress = new Animated.Value(0);
    progress.addListener(({value}) => setFraction(value));
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: GROWTH_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced]);

  return isMotionReduced ? 1 : fraction;
}
