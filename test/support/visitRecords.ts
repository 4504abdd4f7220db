import {
  deriveVisitOutcome,
  getLocalDate,
  MINUTE_MS,
} from '../../src/domain/rules';

/** Returns a stored visit. `start` and `end` are ISO timestamps with any offset. */
export function createVisitRecord(
  start,
  end,
  {timeZone = 'Europe/Berlin', ...fields} = {},
) {
  const interval = {
    start: new Date(start).toISOString(),
    end: end && new Date(end).toISOString(),
  };
  return {
    id: `visit-${interval.start}`,
    userId: 'user',
    gymId: null,
    source: 'manual',
    ...interval,
    ...deriveVisitOutcome(interval),
    localDate: getLocalDate(new Date(start), timeZone),
    timeZone,
    updatedAt: interval.start,
    ...fields,
  };
}

/** Returns a stored visit of `minutes` in the middle of `localDate`. */
export function createVisitOnDate(localDate, minutes, fields?) {
  const startMs = Date.parse(`${localDate}T10:00Z`);
  return createVisitRecord(startMs, startMs + minutes * MINUTE_MS, fields);
}
