import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {PendingOp} from '../../domain/pendingOps';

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
      {payload}: PayloadAction<{opId: string; retryAt: string}>,
    ) {
      const op = ops.find(({id}) => id === payload.opId);
      if (op) {
        op.attempts += 1;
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
