import {normalizeName} from './rules';
import type {DiaryEntry, Exercise} from './types';

const MAX_SUGGESTION_COUNT = 8;

/** The lines of each exercise on the last day that has it, most recent day first. */
export type ExerciseHistory = ReadonlyMap<string, [Exercise, ...Exercise[]]>;

function getExerciseKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** `entries` are oldest first. */
export function buildExerciseHistory(
  entries: readonly DiaryEntry[],
): ExerciseHistory {
  const history = new Map<string, [Exercise, ...Exercise[]]>();
  for (const {exercises} of [...entries].reverse()) {
    exercises.forEach((exercise, index) => {
      const key = getExerciseKey(exercise.name);
      if (!history.has(key)) {
        const laterLines = exercises
          .slice(index + 1)
          .filter(({name}) => getExerciseKey(name) === key);
        history.set(key, [exercise, ...laterLines]);
      }
    });
  }
  return history;
}

export function findLastLines(
  history: ExerciseHistory,
  name: string,
): Exercise[] | undefined {
  return history.get(getExerciseKey(name));
}

function listFirstLines(
  history: ExerciseHistory,
  isMatch: (key: string) => boolean,
): Exercise[] {
  return Array.from(history)
    .filter(([key]) => isMatch(key))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, [firstLine]]) => firstLine);
}

export function listRecentExercises(
  history: ExerciseHistory,
  excludedNames: readonly string[],
): Exercise[] {
  const excludedKeys = new Set(excludedNames.map(getExerciseKey));
  return listFirstLines(history, key => !excludedKeys.has(key));
}

/** Returns the exercises whose name contains `input` and is longer than it. */
export function listNameCompletions(
  history: ExerciseHistory,
  input: string,
): Exercise[] {
  const inputKey = getExerciseKey(input);
  return listFirstLines(
    history,
    key => key !== inputKey && key.includes(inputKey),
  );
}
