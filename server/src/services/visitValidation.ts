import {ApiError} from '../ApiError.ts';
import {addMilliseconds} from '../clock.ts';
import type {Database} from '../database/Database.ts';
import {selectVisitsByStart} from '../repositories/visits.ts';
import {DAY_MS} from '../rules/durations.ts';
import {
  findIntervalError,
  findOverlappingVisit,
  getCapDeadline,
  MAX_VISIT_MINUTES,
  MAX_VISIT_MS,
} from '../rules/visit.ts';
import type {Visit, VisitInput} from '../schema.generated.ts';
import {assertValidTimeZone} from './timeZones.ts';

const MAX_CLOCK_SKEW_MS = DAY_MS;

export function assertValidVisit(input: VisitInput, now: Date): void {
  const {start, end, localDate, timeZone} = input;
  assertValidTimeZone(timeZone);
  const intervalError = findIntervalError(input);
  if (intervalError) {
    throw new ApiError(
      intervalError,
      `end ${end} must be after start ${start}, by at most ${MAX_VISIT_MINUTES} minutes`,
    );
  }
  if (Date.parse(end ?? start) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'visit_in_future',
      `start and end must be at most a day after ${now.toISOString()}`,
    );
  }
  // An exact match is not required: the phone's time zone data may differ from the server's.
  const utcDate = start.slice(0, 10);
  if (Math.abs(Date.parse(localDate) - Date.parse(utcDate)) > DAY_MS) {
    throw new ApiError(
      'invalid_request',
      `localDate ${localDate} must be within a day of start ${start}`,
    );
  }
}

export function assertNoOverlap(db: Database, visit: Visit, now: Date): void {
  if (visit.state === 'discarded') {
    return;
  }
  const range = {
    from: addMilliseconds(new Date(visit.start), -MAX_VISIT_MS),
    to: getCapDeadline(visit.start),
  };
  const nearbyVisits = selectVisitsByStart(db, visit.userId, range, now);
  const overlappingVisit = findOverlappingVisit(visit, nearbyVisits);
  if (overlappingVisit) {
    throw new ApiError(
      'visit_overlap',
      `Visit ${visit.id} overlaps visit ${overlappingVisit.id}`,
    );
  }
}
