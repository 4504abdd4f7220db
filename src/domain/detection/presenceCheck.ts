import {isCertainlyOutside, isInside} from '../distance';
import {confirmArrival} from './arrival';
import {applyDeadlines} from './deadlines';
import type {
  DetectionContext,
  DetectionModel,
  Presence,
  PresenceCheck,
} from './model';
import {
  findRunningDwell,
  isAwaitingPosition,
  removePresence,
} from './presences';
import {closeVisitAsEstimate, findOpenVisit} from './visitTransitions';

/** Tells whether a position could change the result of a check at `time`. */
export function needsPosition(
  presences: readonly Presence[],
  time: Date,
  isRefresh: boolean,
): boolean {
  const dwell = findRunningDwell(presences);
  return (
    (dwell !== undefined && dwell.deadline <= time) ||
    (isRefresh && presences.length > 0)
  );
}

function verifyPresence(
  model: DetectionModel,
  presence: Presence,
  {time, position}: PresenceCheck,
  context: DetectionContext,
): DetectionModel {
  const gym = context.gyms.find(({id}) => id === presence.gymId);
  if (!gym) {
    return removePresence(model, presence.gymId);
  }
  if (!position) {
    return model;
  }
  if (isAwaitingPosition(presence) && isInside(position, gym)) {
    return confirmArrival(model, presence, time, context);
  }
  if (presence.dwell || !isCertainlyOutside(position, gym)) {
    return model;
  }

  const departed = removePresence(model, gym.id);
  const visit = findOpenVisit(model.visits);
  return visit?.id === presence.visitId && visit.source === 'auto'
    ? closeVisitAsEstimate(departed, visit, time, context)
    : departed;
}

export function applyPresenceCheck(
  previous: DetectionModel,
  check: PresenceCheck,
  context: DetectionContext,
): DetectionModel {
  const model = applyDeadlines(previous, check, context);
  if (!check.isRefresh) {
    return model;
  }
  return model.presences.reduce(
    (current, presence) => verifyPresence(current, presence, check, context),
    model,
  );
}
