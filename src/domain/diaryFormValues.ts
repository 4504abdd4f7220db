import type {DiaryEntry, DiaryFormValues, Exercise} from './types';

export type ExerciseFormValues = DiaryFormValues['exercises'][number];

export const EXERCISE_FIELDS = ['name', 'sets', 'reps', 'weightKg'] as const;

export const BLANK_EXERCISE: ExerciseFormValues = {
  name: '',
  sets: '',
  reps: '',
  weightKg: '',
};

// In code points. JSON needs at most 6 bytes for each, so a draft with 100 lines stays under 200 KB.
export const MAX_DRAFT_TEXT_LENGTH = 20000;
export const MAX_DRAFT_NAME_LENGTH = 80;
const MAX_DRAFT_NUMBER_LENGTH = 10;

export function toExerciseFormValues({
  name,
  sets,
  reps,
  weightKg,
}: Exercise): ExerciseFormValues {
  return {
    name,
    sets: String(sets),
    reps: String(reps),
    weightKg: weightKg === 0 ? '' : String(weightKg),
  };
}

/** Returns an empty form if `entry` is undefined. */
export function toDiaryFormValues(
  entry: DiaryEntry | undefined,
): DiaryFormValues {
  return {
    text: entry?.text ?? '',
    exercises: entry?.exercises.map(toExerciseFormValues) ?? [],
  };
}

export function areDiaryValuesEqual(
  a: DiaryFormValues,
  b: DiaryFormValues,
): boolean {
  return (
    a.text === b.text &&
    a.exercises.length === b.exercises.length &&
    a.exercises.every((exercise, index) =>
      EXERCISE_FIELDS.every(
        field => exercise[field] === b.exercises[index]?.[field],
      ),
    )
  );
}

function truncateText(text: string, maxCodePoints: number): string {
  if (text.length <= maxCodePoints) {
    return text;
  }
  // A code point is at most two UTF-16 units, which bounds the array.
  return Array.from(text.slice(0, 2 * maxCodePoints))
    .slice(0, maxCodePoints)
    .join('');
}

/** Returns a copy of `values` that is small enough to store. */
export function toDraftValues({
  text,
  exercises,
}: DiaryFormValues): DiaryFormValues {
  return {
    text: truncateText(text, MAX_DRAFT_TEXT_LENGTH),
    exercises: exercises.map(({name, sets, reps, weightKg}) => ({
      name: truncateText(name, MAX_DRAFT_NAME_LENGTH),
      sets: truncateText(sets, MAX_DRAFT_NUMBER_LENGTH),
      reps: truncateText(reps, MAX_DRAFT_NUMBER_LENGTH),
      weightKg: truncateText(weightKg, MAX_DRAFT_NUMBER_LENGTH),
    })),
  };
}

/** Takes the name of `suggestion`, and its numbers too unless `line` has any. */
export function applySuggestion(
  line: ExerciseFormValues,
  suggestion: Exercise,
): ExerciseFormValues {
  return line.sets || line.reps || line.weightKg
    ? {...line, name: suggestion.name}
    : toExerciseFormValues(suggestion);
}
