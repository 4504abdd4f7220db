import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import AppTextInput from '../../components/AppTextInput';
import ExerciseChips from '../../components/diary/ExerciseChips';
import FieldError from '../../components/FieldError';
import {getNameLengthError} from '../../domain/diaryForm';
import {formatExerciseValues} from '../../domain/diaryFormat';
import {
  findLastLines,
  listNameCompletions,
  type ExerciseHistory,
} from '../../domain/exerciseHistory';
import type {Exercise} from '../../domain/types';
import {sizes, spacing, typography} from '../../theme';
import type {DiaryControl} from './useDiaryForm';

interface ExerciseNameFieldProps {
  control: DiaryControl;
  index: number;
  history: ExerciseHistory;
  isSuggesting: boolean;
  trailing: ReactNode;
  onFocus(): void;
  onSubmit(): void;
  onSelectSuggestion(exercise: Exercise): void;
}

const ExerciseNameField = ({
  control,
  index,
  history,
  isSuggesting,
  trailing,
  onFocus,
  onSubmit,
  onSelectSuggestion,
}: ExerciseNameFieldProps) => {
  const {field, fieldState} = useController({
    control,
    name: `exercises.${index}.name`,
  });
  const lastLines = findLastLines(history, field.value);

  return (
    <>
      <View style={styles.header}>
        <AppTextInput
          ref={field.ref}
          aria-label={`Name, exercise ${index + 1}`}
          placeholder="Exercise name"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={field.value}
          onChangeText={field.onChange}
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {trailing}
      </View>
      {lastLines && (
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={3}
          style={styles.lastTime}>
          {`Last time: ${lastLines.map(formatExerciseValues).join(', ')}`}
        </AppText>
      )}
      <FieldError
        message={getNameLengthError(field.value) ?? fieldState.error?.message}
      />
      {isSuggesting && (
        <ExerciseChips
          variant="completion"
          exercises={listNameCompletions(history, field.value)}
          onSelect={onSelectSuggestion}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontWeight: typography.rowTitle.fontWeight,
  },
  lastTime: {marginTop: -spacing.sm, pointerEvents: 'none'},
});

export default ExerciseNameField;
