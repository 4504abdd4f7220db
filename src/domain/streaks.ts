import {DAY_MS} from './rules';

interface Streaks {
  currentStreakDays: number;
  longestStreakDays: number;
}

/** Returns the days since 1970-01-01. A yyyy-MM-dd date parses as UTC, so every day has equal length. */
export function toEpochDay(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Counts the consecutive members of `values` from `last` downwards, `step` apart. */
export function countRunEndingAt(
  values: ReadonlySet<number>,
  last: number,
  step = 1,
): number {
  let length = 0;
  while (values.has(last - length * step)) {
    length += 1;
  }
  return length;
}

/** `localDates` are the dates with a counted visit, in any order and with any repeats. */
export function calculateStreaks(
  localDates: Iterable<string>,
  today: string,
): Streaks {
  const days = new Set(Array.from(localDates, toEpochDay));
  const currentDay = toEpochDay(today);
  const runLengths = Array.from(days)
    .filter(day => !days.has(day + 1))
    .map(lastDay => countRunEndingAt(days, lastDay));

  return {
    currentStreakDays: countRunEndingAt(
      days,
      days.has(currentDay) ? currentDay : currentDay - 1,
    ),
    longestStreakDays: Math.max(0, ...runLengths),
  };
}
