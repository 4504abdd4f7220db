import {ScrollView, StyleSheet, View} from 'react-native';
import type {Exercise} from '../../domain/types';
import {radii, sizes, spacing, useAppTheme} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface ExerciseChipsProps {
  exercises: Exercise[];
  /** A `recent` chip adds a line. A `completion` chip is inside a card and fills in its line. */
  variant: 'recent' | 'completion';
  onSelect(exercise: Exercise): void;
}

/** One row that scrolls to the edges of its parent. Renders nothing without `exercises`. */
const ExerciseChips = ({exercises, variant, onSelect}: ExerciseChipsProps) => {
  const {colors} = useAppTheme();
  if (exercises.length === 0) {
    return null;
  }
  const isRecent = variant === 'recent';
  const backgroundColor = isRecent ? colors.surface : colors.surfaceVariant;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}>
      {isRecent && (
        <AppText variant="caption" color="onSurfaceVariant">
          Recent
        </AppText>
      )}
      {exercises.map(exercise => (
        <Touchable
          key={exercise.name}
          aria-label={`${isRecent ? 'Add' : 'Use'} ${exercise.name}`}
          onPress={() => onSelect(exercise)}
          style={styles.touchTarget}>
          <View style={[styles.chip, {backgroundColor}]}>
            {isRecent && <Icon name="plus" size={16} color="accentText" />}
            <AppText variant="chip" color="accentText">
              {exercise.name}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.pill,
  },
});

export default ExerciseChips;
