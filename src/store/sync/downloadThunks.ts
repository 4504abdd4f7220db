import type {RecordChanges} from '../../domain/records';
import {diaryEntriesChanged} from '../diary/diaryEntriesSlice';
import type {AppThunk} from '../types';
import {serverVisitsReceived} from '../visits/visitsSlice';
import {selectPendingRecordIds} from './pendingOpsSlice';
import {selectSync, syncProgressed} from './syncSlice';

function omitRecords<T extends {id: string}>(
  page: {items: T[]; deletedIds: string[]},
  omittedIds: ReadonlySet<string>,
): RecordChanges<T> {
  return {
    upserted: page.items.filter(item => !omittedIds.has(item.id)),
    deletedIds: page.deletedIds.filter(id => !omittedIds.has(id)),
  };
}

/** Each page thunk skips records with a pending write, and resolves to true if more pages follow. */
const downloadVisitPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const page = await api.listVisits(selectSync(getState()).visitCursor);
    dispatch(
      serverVisitsReceived(
        omitRecords(page, selectPendingRecordIds(getState())),
      ),
    );
    dispatch(syncProgressed({visitCursor: page.cursor}));
    return page.hasMore;
  };

const downloadDiaryPage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {api}) => {
    const page = await api.listDiaryEntries(selectSync(getState()).diaryCursor);
    dispatch(
      diaryEntriesChanged(
        omitRecords(page, selectPendingRecordIds(getState())),
      ),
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
