import type {PendingOp} from '../../domain/pendingOps';
import {findNewerRecords, type RecordChanges} from '../../domain/records';
import {
  diaryEntriesChanged,
  selectDiaryEntries,
} from '../diary/diaryEntriesSlice';
import type {AppThunk, RootState} from '../types';
import {receiveServerVisits} from '../visits/serverVisitThunks';
import {selectVisits} from '../visits/visitsSlice';
import {
  selectPendingDiaryDates,
  selectPendingRecordIds,
} from './pendingOpsSlice';
import {enqueueWrite} from './queueThunks';
import {selectSync, syncProgressed} from './syncSlice';

interface SyncedRecord {
  id: string;
  updatedAt: string;
}

interface Page<T> {
  items: T[];
  deletedIds: string[];
  cursor: number;
}

function omitPendingRecords<T extends SyncedRecord>(
  state: RootState,
  page: Page<T>,
): RecordChanges<T> {
  const pendingIds = selectPendingRecordIds(state);
  return {
    upserted: page.items.filter(item => !pendingIds.has(item.id)),
    deletedIds: page.deletedIds.filter(id => !pendingIds.has(id)),
  };
}

/**
 * A server restored from a backup answers a cursor that it has not reached with
 * its first page. Returns those of `records` that it may have lost.
 */
function findLostRecords<T extends SyncedRecord>(
  state: RootState,
  records: readonly T[],
  requestedCursor: number | null,
  page: Page<T>,
): T[] {
  if (page.cursor >= (requestedCursor ?? 0)) {
    return [];
  }
  const pendingIds = selectPendingRecordIds(state);
  return findNewerRecords(
    records.filter(record => !pendingIds.has(record.id)),
    {upserted: page.items, deletedIds: page.deletedIds},
  );
}

/** Each page thunk skips records with a pending write, and resolves to true if more pages follow. */
const downloadVisitPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const {visitCursor} = selectSync(getState());
    const page = await api.listVisits(visitCursor);

    const visits = selectVisits(getState());
    for (const visit of findLostRecords(
      getState(),
      visits,
      visitCursor,
      page,
    )) {
      dispatch(enqueueWrite({kind: 'putVisit', payload: visit}));
    }
    dispatch(receiveServerVisits(omitPendingRecords(getState(), page)));
    dispatch(syncProgressed({visitCursor: page.cursor}));
    return page.hasMore;
  };

const downloadDiaryPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const {diaryCursor} = selectSync(getState());
    const page = await api.listDiaryEntries(diaryCursor);

    const entries = selectDiaryEntries(getState());
    for (const entry of findLostRecords(
      getState(),
      entries,
      diaryCursor,
      page,
    )) {
      dispatch(enqueueWrite({kind: 'putDiaryEntry', payload: entry}));
    }
    // Another phone's entry for the same date has a different id.
    const pendingDates = selectPendingDiaryDates(getState());
    const items = page.items.filter(item => !pendingDates.has(item.localDate));
    dispatch(
      diaryEntriesChanged(omitPendingRecords(getState(), {...page, items})),
    );
    dispatch(syncProgressed({diaryCursor: page.cursor}));
    return page.hasMore;
  };

/** Downloads what changed since the stored cursors; on a new phone, that is everything. */
export const downloadHistory =
  (): AppThunk =>
  async (dispatch, _getState, {locks}) => {
    for (const downloadPage of [downloadVisitPage, downloadDiaryPage]) {
      let hasMore = true;
      while (hasMore) {
        hasMore = await locks.recordTransfer(() => dispatch(downloadPage()));
      }
    }
    dispatch(syncProgressed({hasLoadedHistory: true}));
  };

/**
 * The record that `op` failed to replace or delete is no longer on the phone, and
 * can lie behind the cursor. A refused visit stays in place of the stored one.
 */
export const resetCursorAfterRefusal =
  ({kind}: PendingOp): AppThunk<void> =>
  dispatch => {
    if (kind === 'deleteVisit') {
      dispatch(syncProgressed({visitCursor: null}));
    } else if (kind !== 'putVisit') {
      dispatch(syncProgressed({diaryCursor: null}));
    }
  };
