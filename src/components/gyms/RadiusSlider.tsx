import {useState} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {RADIUS_STEP_M, roundRadius} from '../../domain/gymForm';
import {MAX_RADIUS_M, MIN_RADIUS_M} from '../../domain/rules';
import {radii, sizes, useAppTheme} from '../../theme';

const THUMB_SIZE = 24;
const RADIUS_RANGE_M = MAX_RADIUS_M - MIN_RADIUS_M;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export interface RadiusSliderProps {
  label: string;
  radiusM: number;
  onChange(radiusM: number): void;
}

const RadiusSlider = ({label, radiusM, onChange}: RadiusSliderProps) => {
  const {colors} = useAppTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const thumbOffset = ((radiusM - MIN_RADIUS_M) / RADIUS_RANGE_M) * trackWidth;

  function moveThumb({x}: {x: number}) {
    const fraction = (x - THUMB_SIZE / 2) / trackWidth;
    onChange(roundRadius(MIN_RADIUS_M + fraction * RADIUS_RANGE_M));
  }

  function stepRadius({nativeEvent}: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(roundRadius(radiusM + direction * RADIUS_STEP_M));
  }

  const pan = usePanGesture({
    testID: 'radius-pan',
    // A vertical drag is left to the scroll view.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: () => setIsDragging(true),
    onUpdate: moveThumb,
    onFinalize: () => setIsDragging(false),
  });
  const tap = useTapGesture({testID: 'radius-tap', onActivate: moveThumb});
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={MIN_RADIUS_M}
        aria-valuemax={MAX_RADIUS_M}
        aria-valuenow={radiusM}
        aria-valuetext={`${radiusM} meters`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepRadius}
        onLayout={({nativeEvent}) =>
          setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.slider}>
        <View style={[styles.track, {backgroundColor: colors.track}]}>
          <View
            style={[
              styles.track,
              {
                width: thumbOffset + THUMB_SIZE / 2,
                backgroundColor: colors.primary,
              },
            ]}
          />
        </View>
        <View
          style={[
            styles.thumb,
            isDragging && styles.draggedThumb,
            {left: thumbOffset, backgroundColor: colors.primary},
          ]}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {height: 6, borderRadius: radii.pill},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
  },
  draggedThumb: {transform: [{scale: 1.25}]},
});

export default RadiusSlider;
