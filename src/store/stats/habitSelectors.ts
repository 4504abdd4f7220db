import {createSelector} from '@reduxjs/toolkit';
import {isCountedVisit} from '../../domain/statistics';
import {calculateStreaks} from '../../domain/streaks';
import type {Visit} from '../../domain/types';
import {calculateWeeklyGoalProgress} from '../../domain/weeklyGoal';
import {
  selectFirstDayOfWeek,
  selectNowMs,
  selectToday,
} from '../device/deviceSlice';
import {selectWeeklyGoalDays} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectOpenVisit, selectVisits} from '../visits/visitsSlice';

/** Returns the visit, not its minutes, so that a clock tick recomputes no statistics. */
function selectCountedOpenVisit(state: RootState): Visit | undefined {
  const visit = selectOpenVisit(state);
  return visit && isCountedVisit(visit, new Date(selectNowMs(state)))
    ? visit
    : undefined;
}

export const selectCountedVisits = createSelector(
  [selectVisits, selectCountedOpenVisit],
  (visits, openVisit) =>
    visits.filter(visit => visit.state === 'closed' || visit === openVisit),
);

/** The dates that the calendar fills and the streaks count. */
export const selectCountedDates = createSelector(
  [selectCountedVisits],
  (visits): ReadonlySet<string> =>
    new Set(visits.map(visit => visit.localDate)),
);

export const selectStreaks = createSelector(
  [selectCountedDates, selectToday],
  calculateStreaks,
);

export const selectWeeklyGoalProgress = createSelector(
  [selectCountedDates, selectToday, selectWeeklyGoalDays, selectFirstDayOfWeek],
  calculateWeeklyGoalProgress,
);
