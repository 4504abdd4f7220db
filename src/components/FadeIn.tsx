import {useEffect, useState, type PropsWithChildren} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from '../contexts/ReducedMotionContext';

const FADE_DURATION_MS = 400;

const FadeIn = ({children}: PropsWithChildren) => {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (!isMotionReduced) {
      Animated.timing(opacity, {
        toValue: 1,
        duration: FADE_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, opacity]);

  return <Animated.View style={{opacity}}>{children}</Animated.View>;
};

export default FadeIn;
