import {countRunEndingAt, toEpochDay} from './streaks';
import type {Weekday} from './types';
import {DAYS_PER_WEEK, getIndexInWeek, getWeekStart} from './weeks';

export interface WeeklyGoalProgress {
  weekStart: string;
  goalDays: number;
  visitedDays: number;
  isReached: boolean;
  /** Consecutive weeks that met the goal. The unfinished week adds to it but never breaks it. */
  weekStreak: number;
}

export function calculateWeeklyGoalProgress(
  localDates: ReadonlySet<string>,
  today: string,
  goalDays: number,
  firstDayOfWeek: Weekday,
): WeeklyGoalProgress {
  const dayCountByWeek = new Map<number, number>();
  for (const day of Array.from(localDates, toEpochDay)) {
    const week = day - getIndexInWeek(day, firstDayOfWeek);
    dayCountByWeek.set(week, (dayCountByWeek.get(week) ?? 0) + 1);
  }
  const reachedWeeks = new Set(
    Array.from(dayCountByWeek)
      .filter(([, dayCount]) => dayCount >= goalDays)
      .map(([week]) => week),
  );

  const weekStart = getWeekStart(today, firstDayOfWeek);
  const currentWeek = toEpochDay(weekStart);
  const isReached = reachedWeeks.has(currentWeek);
  return {
    weekStart,
    goalDays,
    visitedDays: dayCountByWeek.get(currentWeek) ?? 0,
    isReached,
    weekStreak: countRunEndingAt(
      reachedWeeks,
      isReached ? currentWeek : currentWeek - DAYS_PER_WEEK,
      DAYS_PER_WEEK,
    ),
  };
}
