import {MINUTE_MS} from './durations.ts';

export const MIN_VISIT_MINUTES = 10;
export const MAX_VISIT_MINUTES = 360;
export const MAX_VISIT_MS = MAX_VISIT_MINUTES * MINUTE_MS;

/** ISO timestamps. `end` is null while the visit is open. */
export interface VisitInterval {
  start: string;
  end: string | null;
}

export interface VisitOutcome {
  minutes: number | null;
  state: 'open' | 'closed' | 'discarded';
}

export function deriveVisitOutcome({start, end}: VisitInterval): VisitOutcome {
  if (end === null) {
    return {minutes: null, state: 'open'};
  }
  const minutes = Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  return {minutes, state: minutes < MIN_VISIT_MINUTES ? 'discarded' : 'closed'};
}

/** Returns the instant at which a visit that is still open gets auto-closed. */
export function getCapDeadline(start: string): Date {
  return new Date(Date.parse(start) + MAX_VISIT_MS);
}

/** Returns the whole minutes of an open visit at `now`, within 0 and the cap. */
export function getElapsedMinutes(start: string, now: Date): number {
  const minutes = Math.floor((now.getTime() - Date.parse(start)) / MINUTE_MS);
  return Math.min(Math.max(minutes, 0), MAX_VISIT_MINUTES);
}

/** Closes an open visit that has reached the cap. Returns any other visit as is. */
export function applyVisitCap<T extends VisitInterval & VisitOutcome>(
  visit: T,
  now: Date,
): T {
  if (visit.end !== null || now < getCapDeadline(visit.start)) {
    return visit;
  }
  const end = getCapDeadline(visit.start).toISOString();
  return {...visit, end, ...deriveVisitOutcome({start: visit.start, end})};
}

export function findIntervalError({
  start,
  end,
}: VisitInterval): 'visit_end_not_after_start' | 'visit_too_long' | null {
  if (end === null) {
    return null;
  }
  const durationMs = Date.parse(end) - Date.parse(start);
  if (durationMs <= 0) {
    return 'visit_end_not_after_start';
  }
  return durationMs > MAX_VISIT_MS ? 'visit_too_long' : null;
}

function getEndMs({start, end}: VisitInterval): number {
  return end === null ? getCapDeadline(start).getTime() : Date.parse(end);
}

/**
 * Returns the first of `visits` that overlaps `candidate`. Intervals are
 * half-open and an open visit runs to the cap. Discarded members of `visits`
 * and the stored version of `candidate` are ignored.
 */
export function findOverlappingVisit<
  T extends VisitInterval & VisitOutcome & {id: string},
>(
  candidate: VisitInterval & {id: string},
  visits: readonly T[],
): T | undefined {
  const startMs = Date.parse(candidate.start);
  const endMs = getEndMs(candidate);
  return visits.find(
    visit =>
      visit.id !== candidate.id &&
      visit.state !== 'discarded' &&
      startMs < getEndMs(visit) &&
      Date.parse(visit.start) < endMs,
  );
}
