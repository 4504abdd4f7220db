import {useState, type PropsWithChildren} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useReducedMotion} from '../../contexts/ReducedMotionContext';
import {useIsCompact} from '../../hooks/useIsCompact';
import {spacing} from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

const PAN_SLOP = 14;
const MIN_SWIPE_DISTANCE = 40;
const DRAG_RATIO = 0.35;
const SLIDE_DISTANCE = 48;

type PageStep = -1 | 1;

interface MonthPagerProps extends PropsWithChildren {
  title: string;
  hasNextMonth: boolean;
  onChangeMonth(step: PageStep): void;
}

/** Shows a month's title and arrows above `children`, which a horizontal swipe also pages. */
const MonthPager = ({
  title,
  hasNextMonth,
  onChangeMonth,
  children,
}: MonthPagerProps) => {
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));

  const slideFrom = (offset: number) => {
    if (!isMotionReduced) {
      translateX.setValue(offset);
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    }
  };

  const changeMonth = (step: PageStep) => {
    onChangeMonth(step);
    slideFrom(step * SLIDE_DISTANCE);
  };

  const swipeGesture = usePanGesture({
    activeOffsetX: [-PAN_SLOP, PAN_SLOP],
    // A vertical drag belongs to the screen's scroll view.
    failOffsetY: [-PAN_SLOP, PAN_SLOP],
    onUpdate: ({translationX}) => {
      if (!isMotionReduced) {
        translateX.setValue(translationX * DRAG_RATIO);
      }
    },
    onDeactivate: ({translationX, canceled}) => {
      const step = translationX > 0 ? -1 : 1;
      const isSwipe = !canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe && (step === -1 || hasNextMonth)) {
        changeMonth(step);
      } else {
        slideFrom(translationX * DRAG_RATIO);
      }
    },
  });

  return (
    <View style={styles.pager}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="onSurface"
          onPress={() => changeMonth(-1)}
        />
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="section"
            align="center"
            maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="onSurface"
          isDisabled={!hasNextMonth}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View
          style={[
            isCompact ? styles.compactPage : styles.page,
            {transform: [{translateX}]},
          ]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  pager: {overflow: 'hidden', paddingTop: 6, paddingBottom: 10},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 2,
    paddingHorizontal: spacing.sm,
  },
  title: {flex: 1},
  page: {paddingHorizontal: 14},
  compactPage: {paddingHorizontal: 6},
});

export default MonthPager;
