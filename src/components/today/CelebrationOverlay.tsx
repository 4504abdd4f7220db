import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReducedMotion} from '../../contexts/ReducedMotionContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import Confetti from './Confetti';

export const CELEBRATION_DURATION_MS = 4500;

interface CelebrationOverlayProps {
  title: string;
  message: string;
}

/** A banner under confetti. It covers its parent and lets every touch through. */
const CelebrationOverlay = ({title, message}: CelebrationOverlayProps) => {
  const {colors, cardShadow} = useAppTheme();
  const {top} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useAnnouncement(`${title} ${message}`);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: CELEBRATION_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
      isInteraction: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.06, 0.92, 1],
    outputRange: [0, 1, 1, 0],
  });
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [-spacing.xl, 0],
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, {paddingTop: top}]}>
      <Animated.View
        style={[
          styles.banner,
          {backgroundColor: colors.primary, boxShadow: cardShadow},
          !isMotionReduced && {opacity, transform: [{translateY}]},
        ]}>
        <IconBadge name="trophy" color="trophy" />
        <View style={styles.text}>
          <AppText variant="section" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {message}
          </AppText>
        </View>
      </Animated.View>
      {!isMotionReduced && <Confetti progress={progress} />}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none', overflow: 'hidden'},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  text: {flex: 1},
});

export default CelebrationOverlay;
