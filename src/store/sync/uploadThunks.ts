import type {ApiClient} from '../../api/apiClient';
import {
  isRefusal,
  scheduleRetry,
  type PendingOp,
} from '../../domain/pendingOps';
import {reportError, runBestEffort} from '../errorReporting';
import {saveState} from '../persistence/persistenceThunks';
import {selectIsSignedIn} from '../session/tokenSlice';
import type {AppThunk} from '../types';
import {downloadHistory, resetCursorAfterRefusal} from './downloadThunks';
import {
  pendingOpFailed,
  pendingOpRemoved,
  selectNextPendingOp,
  selectPendingRecordIds,
} from './pendingOpsSlice';
import {
  applyRefusal,
  applyStoredDiaryEntry,
  applyStoredVisit,
} from './uploadResults';

/** Sends `op` and resolves to the thunk that applies the server's response, if it has one. */
async function sendPendingOp(
  api: ApiClient,
  op: PendingOp,
): Promise<AppThunk<void> | null> {
  switch (op.kind) {
    case 'putVisit':
      return applyStoredVisit(await api.putVisit(op.payload));
    case 'putDiaryEntry':
      return applyStoredDiaryEntry(
        await api.putDiaryEntry(op.payload),
        op.payload,
      );
    case 'deleteVisit':
      await api.deleteVisit(op.payload.id);
      return null;
    case 'deleteDiaryEntry':
      await api.deleteDiaryEntry(op.payload.id);
      return null;
  }
}

const finishPendingOp =
  (op: PendingOp, applyResponse: AppThunk<void> | null): AppThunk<void> =>
  (dispatch, getState) => {
    dispatch(pendingOpRemoved(op.id));
    // A later write to the same record outdates this response.
    if (
      applyResponse &&
      !selectPendingRecordIds(getState()).has(op.payload.id)
    ) {
      dispatch(applyResponse);
    }
  };

/** Resolves to false if `op` stays queued for a retry. */
const attemptPendingOp =
  (op: PendingOp): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {api, clock}) => {
    try {
      dispatch(finishPendingOp(op, await sendPendingOp(api, op)));
      return true;
    } catch (error) {
      if (isRefusal(error)) {
        dispatch(finishPendingOp(op, applyRefusal(op, error)));
        dispatch(resetCursorAfterRefusal(op));
        // Fetches the conflicting record. Not awaited: it needs the lock that the flush holds.
        dispatch(runBestEffort(downloadHistory()));
        return true;
      }
      dispatch(
        pendingOpFailed({opId: op.id, ...scheduleRetry(op, clock.now())}),
      );
      dispatch(reportError(error));
      return false;
    }
  };

/** Sends the queue now, one request at a time, until it is empty or a request fails. */
export const flushPendingOps =
  (): AppThunk =>
  (dispatch, getState, {locks}) =>
    locks.flushPendingOps(async () => {
      while (selectIsSignedIn(getState())) {
        const op = selectNextPendingOp(getState());
        if (!op || !(await dispatch(attemptPendingOp(op)))) {
          return;
        }
      }
    });

/** Resolves once the queued change is stored on the phone. The upload continues afterwards. */
export const saveAndUpload = (): AppThunk => async dispatch => {
  try {
    await dispatch(saveState());
  } finally {
    dispatch(runBestEffort(flushPendingOps()));
  }
};
