import {
  addLocalDays,
  findIntervalError,
  getLocalDate,
  getTimeOfDay,
  toInstant,
  type TimeOfDay,
  type VisitInterval,
} from './rules';
import type {Visit} from './types';

export interface VisitFormValues {
  start: TimeOfDay;
  /** Null until the user picks an end for an open visit. */
  end: TimeOfDay | null;
  gymId: string | null;
}

/** The date and zone of the form's times. For an edit they are those of `visit`. */
export interface VisitFormTarget {
  localDate: string;
  timeZone: string;
  visit?: Visit;
}

const DEFAULT_END: TimeOfDay = {hour: 19, minute: 0};
const MIDNIGHT: TimeOfDay = {hour: 0, minute: 0};

export function toVisitFormValues({
  start,
  end,
  timeZone,
  gymId,
}: Visit): VisitFormValues {
  return {
    start: getTimeOfDay(new Date(start), timeZone),
    end: end === null ? null : getTimeOfDay(new Date(end), timeZone),
    gymId,
  };
}

/** Suggests the past hour for today, and an evening hour for an earlier date. */
export function suggestVisitTimes(
  {localDate, timeZone}: VisitFormTarget,
  now: Date,
): {start: TimeOfDay; end: TimeOfDay} {
  const isToday = localDate === getLocalDate(now, timeZone);
  const end = isToday ? getTimeOfDay(now, timeZone) : DEFAULT_END;
  return {start: end.hour === 0 ? MIDNIGHT : {...end, hour: end.hour - 1}, end};
}

function hasTimeOfDay(
  timestamp: string,
  time: TimeOfDay,
  timeZone: string,
): boolean {
  const {hour, minute} = getTimeOfDay(new Date(timestamp), timeZone);
  return hour === time.hour && minute === time.minute;
}

function resolveStart(
  time: TimeOfDay,
  {localDate, timeZone, visit}: VisitFormTarget,
): string {
  return visit && hasTimeOfDay(visit.start, time, timeZone)
    ? visit.start
    : toInstant(localDate, time, timeZone).toISOString();
}

function resolveEnd(
  time: TimeOfDay,
  start: string,
  {localDate, timeZone, visit}: VisitFormTarget,
): string {
  const isValidEnd = (end: string) => findIntervalError({start, end}) === null;
  if (
    visit?.end &&
    hasTimeOfDay(visit.end, time, timeZone) &&
    isValidEnd(visit.end)
  ) {
    return visit.end;
  }
  const nextDate = addLocalDays(localDate, 1);
  const nextDayEnd = toInstant(nextDate, time, timeZone).toISOString();
  return isValidEnd(nextDayEnd)
    ? nextDayEnd
    : toInstant(localDate, time, timeZone).toISOString();
}

/**
 * Converts the form's times to timestamps. An unchanged time keeps its stored
 * timestamp, with its seconds. An end before the start means the next day, if
 * that gives a valid length.
 */
export function resolveVisitInterval(
  values: Pick<VisitFormValues, 'start' | 'end'>,
  target: VisitFormTarget,
): VisitInterval {
  const start = resolveStart(values.start, target);
  if (values.end === null) {
    // Detection can close the visit while its form is open.
    return {start, end: target.visit?.end ?? null};
  }
  return {start, end: resolveEnd(values.end, start, target)};
}

export function endsOnNextDay({
  end,
  localDate,
  timeZone,
}: Pick<Visit, 'end' | 'localDate' | 'timeZone'>): boolean {
  return end !== null && getLocalDate(new Date(end), timeZone) > localDate;
}
