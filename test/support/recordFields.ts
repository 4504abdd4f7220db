import {TIME_ZONE} from './testServer';

const LOCAL_DATE = '2027-03-08';

/** Returns the instant of `time` on the test server's first day. */
export function parseTimeOfDay(time) {
  return new Date(`${LOCAL_DATE}T${time}+01:00`);
}

export function createVisitFields(startTime, endTime) {
  return {
    gymId: null,
    start: parseTimeOfDay(startTime).toISOString(),
    end: parseTimeOfDay(endTime).toISOString(),
    localDate: LOCAL_DATE,
    timeZone: TIME_ZONE,
  };
}

export function createDiaryFields(text, localDate = LOCAL_DATE) {
  return {localDate, text, exercises: []};
}
