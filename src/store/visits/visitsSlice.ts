import {
  createSelector,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {findOpenVisit} from '../../domain/detection/visitTransitions';
import {applyRecordChanges, type RecordChanges} from '../../domain/records';
import type {LocalVisit, Visit} from '../../domain/types';

const initialState: LocalVisit[] = [];

export const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  // `current` avoids creating a draft proxy for each stored visit.
  reducers: {
    visitsChanged: (
      visits,
      {payload}: PayloadAction<RecordChanges<LocalVisit>>,
    ) => applyRecordChanges(current(visits), payload, visit => visit.start),
  },
  selectors: {
    /** Every visit, oldest first, including discarded and refused ones. */
    selectAllVisits: visits => visits,
    selectVisitById: (visits, visitId: string | undefined) =>
      visits.find(visit => visit.id === visitId),
  },
});

export const {visitsChanged} = visitsSlice.actions;
export const {selectAllVisits, selectVisitById} = visitsSlice.selectors;

/** The visits that the server has not refused, oldest first. */
export const selectVisits = createSelector(
  [selectAllVisits],
  (visits): Visit[] => visits.filter(visit => !visit.refusal),
);

export const selectOpenVisit = createSelector([selectVisits], findOpenVisit);
