import {isCertainlyOutside, isInside} from '../distance';
import {confirmArrival} from './arrival';
import {applyDeadlines} from './deadlines';
import {
  DWELL_MS,
  MAX_DWELL_RESTARTS,
  REGION_MARGIN_M,
  type DetectionContext,
  type DetectionModel,
  type Presence,
  type PresenceCheck,
} from './model';
import {
  findLinkedOpenVisit,
  findPresence,
  findRunningDwell,
  isAwaitingPosition,
  removePresence,
  setPresence,
} from './presences';
import {closeVisitAsEstimate} from './visitTransitions';

/**
 * Tells whether a check at `time` takes a position. `isRefresh` is true on
 * foreground and background refresh, which also look for a missed exit.
 */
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

/** An entry is reported at the edge of the enlarged region, which is outside the gym. */
function isEntryRecent({enteredAt}: Presence, time: Date): boolean {
  return (
    enteredAt !== null &&
    Math.abs(time.getTime() - Date.parse(enteredAt)) < DWELL_MS
  );
}

function applyPositionOutside(
  model: DetectionModel,
  presence: Presence,
  time: Date,
  context: DetectionContext,
): DetectionModel {
  const visit = findLinkedOpenVisit(model, presence);
  if (visit?.gymId !== presence.gymId) {
    return presence.dwell ? model : removePresence(model, presence.gymId);
  }
  if (visit.source === 'manual') {
    return setPresence(model, {...presence, enteredAt: null});
  }
  const closed = closeVisitAsEstimate(model, visit, time, context);
  // A return from within the enlarged region reports no entry, so only a position can show it.
  return presence.dwell
    ? closed
    : setPresence(closed, {
        ...presence,
        enteredAt: null,
        dwell: {
          startedAt: time.toISOString(),
          restartCount: MAX_DWELL_RESTARTS,
        },
      });
}

function stopAwaitingPosition(
  model: DetectionModel,
  gymId: string,
): DetectionModel {
  const presence = findPresence(model, gymId);
  return presence && isAwaitingPosition(presence)
    ? removePresence(model, gymId)
    : model;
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
    const entered = {...presence, enteredAt: time.toISOString()};
    return confirmArrival(
      model,
      {presence: entered, start: time, source: 'auto'},
      context,
    );
  }
  if (!isCertainlyOutside(position, gym) || isEntryRecent(presence, time)) {
    return model;
  }

  const departed = applyPositionOutside(model, presence, time, context);
  const region = {...gym, radiusM: gym.radiusM + REGION_MARGIN_M};
  return isCertainlyOutside(position, region)
    ? stopAwaitingPosition(departed, gym.id)
    : departed;
}

export function applyPresenceCheck(
  previous: DetectionModel,
  check: PresenceCheck,
  context: DetectionContext,
): DetectionModel {
  const model = applyDeadlines(previous, check, context);
  return model.presences.reduce(
    (current, presence) => verifyPresence(current, presence, check, context),
    model,
  );
}
