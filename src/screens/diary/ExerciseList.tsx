import {useCallback} from 'react';
import {useFieldArray} from 'react-hook-form';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DiaryActionCard from '../../components/diary/DiaryActionCard';
import SectionHeader from '../../components/SectionHeader';
import {formatEntrySummary} from '../../domain/diaryFormat';
import {
  BLANK_EXERCISE,
  toExerciseFormValues,
  type ExerciseFormValues,
} from '../../domain/diaryFormValues';
import {formatLocalDate} from '../../domain/format';
import {MAX_EXERCISE_COUNT} from '../../domain/rules';
import type {Exercise} from '../../domain/types';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectEarlierWorkouts,
  selectExerciseHistory,
} from '../../store/diary/diarySelectors';
import ExerciseLine from './ExerciseLine';
import RecentExercises from './RecentExercises';
import type {DiaryForm} from './useDiaryForm';
import {useFormErrors} from './useFormErrors';
import type {ScrollIntoView} from './useScrollIntoView';

// Earlier lines collapse: adding or removing a line renders every mounted input.
const EXPANDED_LINE_COUNT = 12;

interface ExerciseListProps {
  form: DiaryForm;
  localDate: string;
  scrollIntoView: ScrollIntoView;
}

/** Not virtualized: Save must be able to focus an invalid field on any line. */
const ExerciseList = ({form, localDate, scrollIntoView}: ExerciseListProps) => {
  const {clearErrors, control, getValues, setFocus, setValue} = form;
  const {fields, append, insert, remove} = useFieldArray({
    control,
    name: 'exercises',
  });
  const history = useAppSelector(state =>
    selectExerciseHistory(state, localDate),
  );
  const lastWorkout = useAppSelector(state =>
    selectEarlierWorkouts(state, localDate).at(-1),
  );
  const errors = useFormErrors(form);
  const canAddLine = fields.length < MAX_EXERCISE_COUNT;

  function appendLines(
    lines: ExerciseFormValues[],
    options: {shouldFocus: boolean},
  ) {
    // The error for an empty entry is on the text field.
    clearErrors('text');
    append(lines, options);
  }

  function repeatExercises(exercises: Exercise[]) {
    appendLines(exercises.map(toExerciseFormValues), {shouldFocus: false});
  }

  const copyLine = useCallback(
    (index: number) =>
      insert(index + 1, getValues(`exercises.${index}`), {shouldFocus: false}),
    [getValues, insert],
  );

  return (
    <>
      <SectionHeader title="Exercises" />
      {fields.length === 0 && lastWorkout && (
        <DiaryActionCard
          icon="repeat"
          title="Repeat last workout"
          summary={`${formatLocalDate(lastWorkout.localDate, 'EEE d MMM')} · ${formatEntrySummary(lastWorkout)}`}
          trailingIcon="plus"
          onPress={() => repeatExercises(lastWorkout.exercises)}
        />
      )}
      {fields.map(({id}, index) => (
        <ExerciseLine
          key={id}
          control={control}
          getValues={getValues}
          setFocus={setFocus}
          setValue={setValue}
          index={index}
          history={history}
          canCopy={canAddLine}
          canCollapse={index < fields.length - EXPANDED_LINE_COUNT}
          isInvalid={Boolean(errors.exercises?.[index])}
          scrollIntoView={scrollIntoView}
          onCopy={copyLine}
          onRemove={remove}
        />
      ))}
      {canAddLine ? (
        <>
          <Button
            label="Add exercise"
            icon="plus"
            variant="surface"
            onPress={() => appendLines([BLANK_EXERCISE], {shouldFocus: true})}
          />
          <RecentExercises
            control={control}
            history={history}
            onSelect={exercise => repeatExercises([exercise])}
          />
        </>
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {`That’s ${MAX_EXERCISE_COUNT} lines, the most that one day can hold.`}
        </AppText>
      )}
    </>
  );
};

export default ExerciseList;
