import type {DiaryEntry, DiaryFormValues, Exercise} from './types';

export function toExerciseFormValues({
  name,
  sets,
  reps,
  weightKg,
}: Exercise): DiaryFormValues['exercises'][number] {
  return {
    name,
    sets: String(sets),
    reps: String(reps),
    weightKg: weightKg === 0 ? '' : String(weightKg),
  };
}

export function toDiaryFormValues({
  text,
  exercises,
}: DiaryEntry): DiaryFormValues {
  return {text, exercises: exercises.map(toExerciseFormValues)};
}
