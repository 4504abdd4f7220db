import {applyDeadlines} from './deadlines';
import {applyCheckIn, applyCheckOut} from './manualActions';
import type {DetectionContext, DetectionInput, DetectionModel} from './model';
import {applyPresenceCheck} from './presenceCheck';
import {
  findLinkedOpenVisit,
  findPresence,
  removePresence,
  setPresence,
} from './presences';
import {applyRegionEvent, isAutoRecorded} from './regionEvents';

/**
 * Cancels the dwell at a moved or removed geofence. A confirmed presence stays: a
 * position outside can still close its visit, and the entry that the next
 * registration reports must not open a second one.
 */
function applyGeofenceChange(
  model: DetectionModel,
  gymId: string,
  context: DetectionContext,
): DetectionModel {
  const presence = findPresence(model, gymId);
  const isRetained =
    presence &&
    (findLinkedOpenVisit(model, presence) ||
      (presence.dwell === null && isAutoRecorded(gymId, context)));
  return isRetained
    ? setPresence(model, {...presence, dwell: null})
    : removePresence(model, gymId);
}

/** Returns the model after `input`. Inputs must be applied oldest first. */
export function detectVisits(
  model: DetectionModel,
  input: DetectionInput,
  context: DetectionContext,
): DetectionModel {
  switch (input.type) {
    case 'enter':
    case 'dwell':
    case 'exit':
      return applyRegionEvent(model, input, context);
    case 'check':
      return applyPresenceCheck(model, input, context);
    case 'checkIn':
      return applyCheckIn(
        applyDeadlines(model, input, context),
        input.time,
        context,
      );
    case 'checkOut':
      return applyCheckOut(
        applyDeadlines(model, input, context),
        input.time,
        context,
      );
    case 'geofenceChanged':
      return applyGeofenceChange(
        applyDeadlines(model, input, context),
        input.gymId,
        context,
      );
  }
}
