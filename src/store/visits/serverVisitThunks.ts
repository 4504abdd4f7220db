import type {RecordChanges} from '../../domain/records';
import type {Visit} from '../../domain/types';
import {
  estimateResolved,
  selectEstimatedVisitIds,
} from '../detection/detectionSlice';
import type {AppThunk} from '../types';
import {selectAllVisits, visitsChanged} from './visitsSlice';

function replacesLocalVisit(
  received: Visit,
  local: Visit | undefined,
): boolean {
  if (received.updatedAt !== local?.updatedAt) {
    return received.updatedAt > (local?.updatedAt ?? '');
  }
  // Each side applies the 6-hour cap by its own clock, and only detection asks for the end.
  return (received.state === 'open') === (local.state === 'open');
}

/** Applies the server's changes, except those that the phone has outdated. */
export const receiveServerVisits =
  ({upserted = [], deletedIds = []}: RecordChanges<Visit>): AppThunk<void> =>
  (dispatch, getState) => {
    const localById = new Map(
      selectAllVisits(getState()).map(visit => [visit.id, visit]),
    );
    const accepted = upserted.filter(visit =>
      replacesLocalVisit(visit, localById.get(visit.id)),
    );
    dispatch(
      visitsChanged({
        upserted: accepted,
        // A refused visit stays until the user edits or deletes it.
        deletedIds: deletedIds.filter(id => !localById.get(id)?.refusal),
      }),
    );

    // A different end is another phone's exit or correction.
    const estimatedIds = selectEstimatedVisitIds(getState());
    for (const {id, end} of accepted) {
      if (estimatedIds.includes(id) && end !== localById.get(id)?.end) {
        dispatch(estimateResolved(id));
      }
    }
  };
