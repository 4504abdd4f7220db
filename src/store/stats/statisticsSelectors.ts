import {createSelector} from '@reduxjs/toolkit';
import {getMonthRange} from '../../domain/calendar';
import {
  calculatePeriodTotals,
  calculateTimeStatistics,
  calculateWeeklyMinutes,
} from '../../domain/statistics';
import {selectFirstDayOfWeek, selectToday} from '../device/deviceSlice';
import type {RootState} from '../types';
import {selectAllVisits} from '../visits/visitsSlice';
import {selectCountedVisits} from './habitSelectors';

const selectDateArgument = (_state: RootState, localDate: string) => localDate;

/** The totals of the month that contains the given date. */
export const selectMonthTotals = createSelector(
  [selectCountedVisits, selectDateArgument],
  (visits, localDate) =>
    calculatePeriodTotals(visits, getMonthRange(localDate)),
);

export const selectWeeklyMinutes = createSelector(
  [selectCountedVisits, selectToday, selectFirstDayOfWeek],
  calculateWeeklyMinutes,
);

export const selectTimeStatistics = createSelector(
  [selectCountedVisits, selectToday],
  calculateTimeStatistics,
);

/** Every visit of the given date, including discarded and refused ones. */
export const selectVisitsOnDate = createSelector(
  [selectAllVisits, selectDateArgument],
  (visits, localDate) => visits.filter(visit => visit.localDate === localDate),
);
