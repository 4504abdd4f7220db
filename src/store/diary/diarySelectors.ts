import {createSelector} from '@reduxjs/toolkit';
import {buildExerciseHistory} from '../../domain/exerciseHistory';
import {getLocalDate} from '../../domain/rules';
import type {DiaryDraft} from '../../domain/types';
import {selectTimeZone, selectToday} from '../device/deviceSlice';
import type {RootState} from '../types';
import {selectVisits} from '../visits/visitsSlice';
import {selectDiaryDraft} from './diaryDraftsSlice';
import {selectDiaryEntries, selectDiaryEntry} from './diaryEntriesSlice';

/** Undefined without a draft. A draft is also superseded once its entry changes on another phone. */
export function selectDiaryDraftOrigin(
  state: RootState,
  localDate: string,
): DiaryDraft['origin'] | undefined {
  const draft = selectDiaryDraft(state, localDate);
  const isOutdated =
    draft?.origin === 'editing' &&
    draft.baseUpdatedAt !== selectDiaryEntry(state, localDate)?.updatedAt;
  return isOutdated ? 'superseded' : draft?.origin;
}

/** The entries before `localDate` that have exercises, oldest first. */
export const selectEarlierWorkouts = createSelector(
  [selectDiaryEntries, (_state: RootState, localDate: string) => localDate],
  (entries, localDate) =>
    entries.filter(
      entry => entry.localDate < localDate && entry.exercises.length > 0,
    ),
);

export const selectExerciseHistory = createSelector(
  [selectEarlierWorkouts],
  buildExerciseHistory,
);

/** The `localDate` of the visit that is open or ended today, which after midnight is yesterday. */
export const selectCurrentVisitDate = createSelector(
  [selectVisits, selectToday, selectTimeZone],
  (visits, today, timeZone) => {
    const visit = visits.filter(({state}) => state !== 'discarded').at(-1);
    const isCurrent =
      visit &&
      (visit.end === null ||
        getLocalDate(new Date(visit.end), timeZone) === today);
    return isCurrent ? visit.localDate : undefined;
  },
);
