import {formatClockTime} from '../../format';
import {detectVisits} from '../detectVisits';
import {INITIAL_DETECTION_STATE} from '../model';

const TIME_ZONE = 'Europe/Berlin';
const METERS_PER_DEGREE = 111_195;

/** Returns the position `distanceM` north of the gym `harbor`. */
function createPosition(distanceM, accuracyM = 10) {
  return {lat: 53 + distanceM / METERS_PER_DEGREE, lng: 10, accuracyM};
}

export const POSITIONS = {
  inside: createPosition(0),
  carPark: createPosition(150),
  uncertain: createPosition(150, 60),
  home: createPosition(3000),
  none: null,
};

export function createGym(id, distanceM, fields = {}) {
  const {lat, lng} = createPosition(distanceM);
  return {id, lat, lng, radiusM: 100, autoRecord: true, ...fields};
}

export const EMPTY_MODEL = {...INITIAL_DETECTION_STATE, visits: []};

export function createContext(now, id, overrides = {}) {
  return {
    now,
    timeZone: TIME_ZONE,
    userId: 'sam',
    gyms: [createGym('harbor', 0), createGym('uptown', 9000)],
    createId: () => id,
    getArrivalId: () => id,
    ...overrides,
  };
}

/** Accepts an ISO timestamp, or a time of day on 2027-03-08 in Berlin. */
export function parseTime(text) {
  return new Date(text.includes('T') ? text : `2027-03-08T${text}+01:00`);
}

/**
 * Applies steps of the form `<type> <time> [<gym id or position name>]`. Each is
 * applied at its own time, unless `now` gives a later one.
 */
export function runSteps(steps, {model = EMPTY_MODEL, now, ...overrides} = {}) {
  return steps.reduce((current, step) => {
    const [type, time, argument = 'harbor'] = step.split(' ');
    const input = {
      type,
      time: parseTime(time),
      gymId: argument,
      position: type === 'check' ? POSITIONS[argument] : undefined,
    };
    const context = createContext(parseTime(now ?? time), step, overrides);
    return detectVisits(current, input, context);
  }, model);
}

/** Returns the visits after `steps`, with their times as on a clock in Berlin. */
export function listVisits(steps, options?) {
  const {visits, estimatedVisitIds} = runSteps(steps, options);
  const format = {timeZone: TIME_ZONE, uses24HourClock: true};
  return visits.map(visit => ({
    ...visit,
    start: formatClockTime(visit.start, format),
    end: visit.end && formatClockTime(visit.end, format),
    isEstimate: estimatedVisitIds.includes(visit.id),
  }));
}
