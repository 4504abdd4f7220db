import {createSelector} from '@reduxjs/toolkit';
import {getElapsedMinutes, MIN_VISIT_MINUTES} from '../../domain/rules';
import {calculateStreaks} from '../../domain/streaks';
import {calculateWeeklyGoalProgress} from '../../domain/weeklyGoal';
import {
  selectFirstDayOfWeek,
  selectNowMs,
  selectToday,
} from '../device/deviceSlice';
import {selectWeeklyGoalDays} from '../session/sessionSlice';
import type {RootState} from '../types';
import {selectOpenVisit, selectVisits} from '../visits/visitsSlice';

export const selectClosedVisits = createSelector([selectVisits], visits =>
  visits.filter(visit => visit.state === 'closed'),
);

/** Returns a date, not the time, so that a clock tick recomputes no statistics. */
function selectCountedOpenVisitDate(state: RootState): string | null {
  const visit = selectOpenVisit(state);
  const isCounted =
    visit &&
    getElapsedMinutes(visit.start, new Date(selectNowMs(state))) >=
      MIN_VISIT_MINUTES;
  return isCounted ? visit.localDate : null;
}

/** The dates that the calendar fills and the streaks count. */
export const selectCountedDates = createSelector(
  [selectClosedVisits, selectCountedOpenVisitDate],
  (visits, openVisitDate): ReadonlySet<string> => {
    const localDates = new Set(visits.map(visit => visit.localDate));
    return openVisitDate === null ? localDates : localDates.add(openVisitDate);
  },
);

export const selectStreaks = createSelector(
  [selectCountedDates, selectToday],
  calculateStreaks,
);

export const selectWeeklyGoalProgress = createSelector(
  [selectCountedDates, selectToday, selectWeeklyGoalDays, selectFirstDayOfWeek],
  calculateWeeklyGoalProgress,
);
