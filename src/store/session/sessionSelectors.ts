import {selectPendingRecordIds} from '../sync/pendingOpsSlice';
import type {RootState} from '../types';
import {selectAllVisits} from '../visits/visitsSlice';

/** Counts what exists only on this phone: queued records, refused visits and diary drafts. */
export function selectUnsentCount(state: RootState): number {
  const pendingIds = selectPendingRecordIds(state);
  const refusedVisits = selectAllVisits(state).filter(
    visit => visit.refusal && !pendingIds.has(visit.id),
  );
  return pendingIds.size + refusedVisits.length + state.diaryDrafts.length;
}
