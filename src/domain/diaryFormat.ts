import type {ExerciseFormValues} from './diaryFormValues';
import {normalizeName} from './rules';
import type {DiaryEntry, Exercise} from './types';

/** "5 × 5 · 82.5 kg", "4 × 8 · body weight" */
export function formatExerciseValues({
  sets,
  reps,
  weightKg,
}: Exercise | ExerciseFormValues): string {
  return `${sets} × ${reps} · ${weightKg ? `${weightKg} kg` : 'body weight'}`;
}

/** Returns the exercise names, or the text of an entry without exercises, on one line. */
export function formatEntrySummary({text, exercises}: DiaryEntry): string {
  const names = new Set(exercises.map(({name}) => name));
  return names.size > 0 ? Array.from(names).join(', ') : normalizeName(text);
}
