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

type VisitChanges = RecordChanges<LocalVisit>;

function applyChanges(
  visits: LocalVisit[],
  changes: VisitChanges,
): LocalVisit[] {
  return applyRecordChanges(visits, changes, visit => visit.start);
}

/**
 * Drops the versions that the phone already has or has outdated. That includes a
 * visit closed by the server's 6-hour cap: detection caps it and asks for the end.
 */
function keepNewerVersions(
  visits: LocalVisit[],
  changes: VisitChanges,
): VisitChanges {
  const updatedAtById = new Map(
    visits.map(visit => [visit.id, visit.updatedAt]),
  );
  const upserted = changes.upserted?.filter(
    visit => visit.updatedAt > (updatedAtById.get(visit.id) ?? ''),
  );
  return {...changes, upserted};
}

export const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  // `current` avoids creating a draft proxy for each stored visit.
  reducers: {
    visitsChanged: (visits, {payload}: PayloadAction<VisitChanges>) =>
      applyChanges(current(visits), payload),
    serverVisitsReceived: (visits, {payload}: PayloadAction<VisitChanges>) =>
      applyChanges(
        current(visits),
        keepNewerVersions(current(visits), payload),
      ),
  },
  selectors: {
    /** Every visit, oldest first, including discarded and refused ones. */
    selectAllVisits: visits => visits,
    selectVisitById: (visits, visitId: string | undefined) =>
      visits.find(visit => visit.id === visitId),
  },
});

export const {visitsChanged, serverVisitsReceived} = visitsSlice.actions;
export const {selectAllVisits, selectVisitById} = visitsSlice.selectors;

/** The visits that the server has not refused, oldest first. */
export const selectVisits = createSelector(
  [selectAllVisits],
  (visits): Visit[] => visits.filter(visit => !visit.refusal),
);

export const selectOpenVisit = createSelector([selectVisits], findOpenVisit);
