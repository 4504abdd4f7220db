import {applyDeadlines} from './deadlines';
import {applyCheckIn, applyCheckOut} from './manualActions';
import type {DetectionContext, DetectionInput, DetectionModel} from './model';
import {applyPresenceCheck} from './presenceCheck';
import {findPresence, removePresence} from './presences';
import {applyRegionEvent} from './regionEvents';
import {findOpenVisit} from './visitTransitions';

/**
 * A moved or removed geofence reports no exit. Its presence stays only while it
 * has an open visit, which a position outside the gym can still close.
 */
function applyGeofenceChange(
  model: DetectionModel,
  gymId: string,
): DetectionModel {
  const openVisit = findOpenVisit(model.visits);
  return openVisit && findPresence(model, gymId)?.visitId === openVisit.id
    ? model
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
      );
  }
}
