import {DAY_MS, MINUTE_MS} from './durations.ts';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatters.set(cacheKey, formatter);
  }
  return formatter;
}

// The offset comes from numeric fields, because Hermes does not format
// `timeZoneName: 'longOffset'` reliably.
function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = getFormatter(
    timeZone,
  )
    .format(instantMs)
    .split(/\D+/)
    .map(Number);
  // Hermes on Android formats hour 0 as 24, even with `hourCycle: 'h23'`.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instantMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns a Date whose UTC fields are the wall clock of `timeZone`. */
function toWallClock(instant: Date, timeZone: string): Date {
  return new Date(
    instant.getTime() + getUtcOffsetMs(instant.getTime(), timeZone),
  );
}

export function isValidTimeZone(timeZone: string): boolean {
  // A non-ASCII letter such as U+212A can lowercase to a valid zone's cache key.
  if (!/^[\w/:+-]+$/.test(timeZone)) {
    return false;
  }
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the date of `instant` in `timeZone`, as yyyy-MM-dd. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function getTimeOfDay(instant: Date, timeZone: string): TimeOfDay {
  const wallClock = toWallClock(instant, timeZone);
  return {hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes()};
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * Returns the instant at which `timeZone` shows `time` on `localDate`. At a
 * daylight-saving transition, a repeated time gives its first occurrence and a
 * skipped time moves forward by the length of the gap.
 */
export function toInstant(
  localDate: string,
  time: TimeOfDay,
  timeZone: string,
): Date {
  const wallClockMs =
    Date.parse(localDate) + (time.hour * 60 + time.minute) * MINUTE_MS;
  const previousOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const nextOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    offsetMs => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return new Date(wallClockMs - (matchingOffsetMs ?? previousOffsetMs));
}

/** Returns the midnight that ends `localDate` in `timeZone`. */
export function getEndOfLocalDate(localDate: string, timeZone: string): Date {
  return toInstant(addLocalDays(localDate, 1), {hour: 0, minute: 0}, timeZone);
}
