import type {DetectionContext, DetectionModel, Presence} from './model';
import {setPresence} from './presences';
import {
  closeVisitAsEstimate,
  findOpenVisit,
  openVisit,
  updateVisit,
} from './visitTransitions';

function linkPresence(
  model: DetectionModel,
  presence: Presence,
  visitId: string,
  start: Date,
): DetectionModel {
  return setPresence(
    {...model, lastArrivalAt: start.toISOString()},
    {...presence, dwell: null, visitId},
  );
}

/** Ends the dwell of `presence` with exactly one open visit, which its exit will close. */
export function confirmArrival(
  model: DetectionModel,
  presence: Presence,
  start: Date,
  context: DetectionContext,
): DetectionModel {
  const {gymId} = presence;
  const current = findOpenVisit(model.visits);

  // A manual check-in, or a visit that began during this dwell, is the same stay.
  if (
    current &&
    (current.source === 'manual' ||
      Date.parse(current.start) >= start.getTime())
  ) {
    const joined =
      current.gymId === null
        ? updateVisit(model, current, {gymId}, context)
        : model;
    return linkPresence(joined, presence, current.id, start);
  }

  const id = context.createId();
  const closed = current
    ? closeVisitAsEstimate(model, current, start, context)
    : model;
  const opened = openVisit(
    closed,
    {id, gymId, source: 'auto', start: start.toISOString()},
    context,
  );
  return linkPresence(opened, presence, id, start);
}
