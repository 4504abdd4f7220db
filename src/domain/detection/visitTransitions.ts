import {getNextUpdatedAt} from '../records';
import {
  applyVisitCap,
  deriveVisitOutcome,
  findOverlappingVisit,
  getLocalDate,
  MIN_VISIT_MINUTES,
  MINUTE_MS,
} from '../rules';
import type {Visit} from '../types';
import type {DetectionContext, DetectionModel} from './model';

export function findOpenVisit(visits: readonly Visit[]): Visit | undefined {
  return visits.find(visit => visit.state === 'open');
}

function replaceVisit(
  model: DetectionModel,
  replacement: Visit,
): DetectionModel {
  return {
    ...model,
    visits: model.visits.map(visit =>
      visit.id === replacement.id ? replacement : visit,
    ),
  };
}

export function updateVisit(
  model: DetectionModel,
  visit: Visit,
  changes: Partial<Pick<Visit, 'end' | 'gymId'>>,
  context: DetectionContext,
): DetectionModel {
  const changed = {...visit, ...changes};
  return replaceVisit(model, {
    ...changed,
    ...deriveVisitOutcome(changed),
    updatedAt: getNextUpdatedAt(visit.updatedAt, context.now),
  });
}

/** Moves `start` past each stored visit that an open visit would overlap. */
function findNonOverlappingStart(
  id: string,
  start: string,
  visits: Visit[],
): string {
  const overlappingEnd = findOverlappingVisit(
    {id, start, end: null},
    visits,
  )?.end;
  return overlappingEnd
    ? findNonOverlappingStart(id, overlappingEnd, visits)
    : start;
}

/** Adds an open visit. `model` must not have one. */
export function openVisit(
  model: DetectionModel,
  fields: Pick<Visit, 'id' | 'gymId' | 'source' | 'start'>,
  {now, timeZone, userId}: DetectionContext,
): DetectionModel {
  const start = findNonOverlappingStart(fields.id, fields.start, model.visits);
  const visit: Visit = {
    ...fields,
    userId,
    start,
    end: null,
    minutes: null,
    state: 'open',
    localDate: getLocalDate(new Date(start), timeZone),
    timeZone,
    updatedAt: now.toISOString(),
  };
  return {...model, visits: [...model.visits, visit], lastExit: null};
}

/** Sets the end of `visit`. A visit that would have no duration is removed. */
export function closeVisit(
  model: DetectionModel,
  visit: Visit,
  end: Date,
  context: DetectionContext,
): DetectionModel {
  const startMs = Date.parse(visit.start);
  // The device clock was set back past the start, so only the user knows the duration.
  if (context.now.getTime() < startMs) {
    const minimumEnd = new Date(startMs + MIN_VISIT_MINUTES * MINUTE_MS);
    return markEstimate(
      updateVisit(model, visit, {end: minimumEnd.toISOString()}, context),
      visit.id,
    );
  }
  if (end.getTime() <= startMs) {
    return {...model, visits: model.visits.filter(({id}) => id !== visit.id)};
  }
  return updateVisit(model, visit, {end: end.toISOString()}, context);
}

export function clearEstimate(
  model: DetectionModel,
  visitId: string,
): DetectionModel {
  return {
    ...model,
    estimatedVisitIds: model.estimatedVisitIds.filter(id => id !== visitId),
  };
}

function markEstimate(model: DetectionModel, visitId: string): DetectionModel {
  return {
    ...model,
    estimatedVisitIds: [
      ...clearEstimate(model, visitId).estimatedVisitIds,
      visitId,
    ],
  };
}

export function closeVisitAsEstimate(
  model: DetectionModel,
  visit: Visit,
  end: Date,
  context: DetectionContext,
): DetectionModel {
  return markEstimate(closeVisit(model, visit, end, context), visit.id);
}

/**
 * Applies the 6-hour cap. As on the server, `updatedAt` does not change, so a
 * real exit that another phone uploads late still replaces the estimate.
 */
export function capOpenVisit(
  model: DetectionModel,
  time: Date,
): DetectionModel {
  const visit = findOpenVisit(model.visits);
  if (!visit) {
    return model;
  }
  const capped = applyVisitCap(visit, time);
  return capped === visit
    ? model
    : markEstimate(replaceVisit(model, capped), visit.id);
}
