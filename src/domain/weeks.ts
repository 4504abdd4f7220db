import type {DateRange} from './calendar';
import {addLocalDays} from './rules';
import {toEpochDay} from './streaks';
import type {Weekday} from './types';

export const DAYS_PER_WEEK = 7;

// 1970-01-01 was a Thursday.
const EPOCH_WEEKDAY = 4;

/** Returns the index of `epochDay` in its week, from 0 to 6. */
export function getIndexInWeek(
  epochDay: number,
  firstDayOfWeek: Weekday,
): number {
  return (epochDay + EPOCH_WEEKDAY - firstDayOfWeek) % DAYS_PER_WEEK;
}

export function getWeekStart(
  localDate: string,
  firstDayOfWeek: Weekday,
): string {
  return addLocalDays(
    localDate,
    -getIndexInWeek(toEpochDay(localDate), firstDayOfWeek),
  );
}

/** Returns `weekCount` weeks, oldest first, ending with the week of `today`. */
export function listRecentWeeks(
  today: string,
  weekCount: number,
  firstDayOfWeek: Weekday,
): DateRange[] {
  const currentWeekStart = getWeekStart(today, firstDayOfWeek);
  return Array.from({length: weekCount}, (_, index) => {
    const weekOffset = index + 1 - weekCount;
    const firstDate = addLocalDays(
      currentWeekStart,
      weekOffset * DAYS_PER_WEEK,
    );
    return {firstDate, lastDate: addLocalDays(firstDate, DAYS_PER_WEEK - 1)};
  });
}
