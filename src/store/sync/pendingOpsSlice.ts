import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {PendingOp, RetrySchedule} from '../../domain/pendingOps';

const initialState: PendingOp[] = [];

function isOpenVisitWrite(op: PendingOp, visitId: string): boolean {
  return (
    op.kind === 'putVisit' &&
    op.payload.id === visitId &&
    op.payload.end === null
  );
}

/** The upload queue, first in, first out: reordering writes could make visits overlap. */
export const pendingOpsSlice = createSlice({
  name: 'pendingOps',
  initialState,
  reducers: {
    // An outdated open write is removed, so a visit that began and ended offline notifies no one.
    pendingOpAdded: (ops, {payload: added}: PayloadAction<PendingOp>) => [
      ...ops.filter(op => !isOpenVisitWrite(op, added.payload.id)),
      added,
    ],
    pendingOpRemoved: (ops, {payload: opId}: PayloadAction<string>) =>
      ops.filter(op => op.id !== opId),
    pendingOpFailed(
      ops,
      {payload}: PayloadAction<RetrySchedule & {opId: string}>,
    ) {
      const op = ops.find(({id}) => id === payload.opId);
      if (op) {
        op.attempts = payload.attempts;
        op.retryAt = payload.retryAt;
      }
    },
  },
  selectors: {
    selectPendingOps: ops => ops,
    selectNextPendingOp: ops => ops[0],
  },
});

export const {pendingOpAdded, pendingOpRemoved, pendingOpFailed} =
  pendingOpsSlice.actions;
export const {selectPendingOps, selectNextPendingOp} =
  pendingOpsSlice.selectors;

/** The ids of the visits and diary entries with a change that is not uploaded yet. */
export const selectPendingRecordIds = createSelector(
  [selectPendingOps],
  ops => new Set(ops.map(op => op.payload.id)),
);

/** The dates of the diary entries that are saved but not uploaded yet. */
export const selectPendingDiaryDates = createSelector(
  [selectPendingOps],
  ops =>
    new Set(
      ops.flatMap(op =>
        op.kind === 'putDiaryEntry' ? op.payload.localDate : [],
      ),
    ),
);
