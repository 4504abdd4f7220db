import type {Visit} from '../types';
import {
  REPEATED_ENTRY_WINDOW_MS,
  type DetectionContext,
  type DetectionModel,
  type Presence,
} from './model';
import {setPresence} from './presences';
import {
  closeVisitAsEstimate,
  findOpenVisit,
  openVisit,
  updateVisit,
} from './visitTransitions';

interface Arrival {
  presence: Presence;
  start: Date;
  source: Visit['source'];
}

function linkPresence(
  model: DetectionModel,
  {presence, start}: Arrival,
  visitId: string,
): DetectionModel {
  return setPresence(
    {...model, lastArrivalAt: start.toISOString()},
    {...presence, dwell: null, visitId},
  );
}

function isSameVisit(visit: Visit, {presence, start}: Arrival): boolean {
  const elapsedMs = start.getTime() - Date.parse(visit.start);
  const isFromOtherPhone =
    visit.id !== presence.visitId &&
    visit.gymId === presence.gymId &&
    elapsedMs <= REPEATED_ENTRY_WINDOW_MS;
  return visit.source === 'manual' || elapsedMs <= 0 || isFromOtherPhone;
}

/** Ends the dwell of `arrival.presence` with exactly one open visit, which its exit will close. */
export function confirmArrival(
  model: DetectionModel,
  arrival: Arrival,
  context: DetectionContext,
): DetectionModel {
  const {presence, start, source} = arrival;
  const {gymId} = presence;
  const current = findOpenVisit(model.visits);

  if (current && isSameVisit(current, arrival)) {
    const joined =
      current.gymId === null
        ? updateVisit(model, current, {gymId}, context)
        : model;
    return linkPresence(joined, arrival, current.id);
  }

  const id = context.getArrivalId(gymId, start);
  const closed = current
    ? closeVisitAsEstimate(model, current, start, context)
    : model;
  const opened = openVisit(
    closed,
    {id, gymId, source, start: start.toISOString()},
    context,
  );
  return linkPresence(opened, arrival, id);
}
