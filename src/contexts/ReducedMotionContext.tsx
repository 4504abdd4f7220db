import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo} from 'react-native';

const ReducedMotionContext = createContext(true);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

export const ReducedMotionProvider = ({children}: PropsWithChildren) => {
  const [isMotionReduced, setIsMotionReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      {children}
    </ReducedMotionContext>
  );
};
