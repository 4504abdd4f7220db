import fc from 'fast-check';
import {HOUR_MS, SECOND_MS} from '../../rules';
import {detectVisits} from '../detectVisits';
import {createContext, EMPTY_MODEL, parseTime, POSITIONS} from './scenario';

const SETTINGS = {seed: 20270308, numRuns: 200};

// The thresholds of the dwell, the re-entry window, a repeated entry and the cap.
const delaySeconds = fc.oneof(
  fc.constantFrom(0, 179, 180, 600, 601, 10_800, 10_801, 21_420, 21_600),
  fc.integer({min: 1, max: 900}),
  fc.integer({min: 1, max: 25_000}),
);

function createStepLists(delays) {
  const step = fc.record({
    type: fc.constantFrom(
      'enter',
      'dwell',
      'exit',
      'check',
      'checkIn',
      'checkOut',
      'geofenceChanged',
    ),
    gymId: fc.constantFrom('harbor', 'uptown'),
    position: fc.constantFrom(...Object.values(POSITIONS)),
    delaySeconds: delays,
  });
  return fc.array(step, {maxLength: 40, size: 'max'});
}

const stepLists = createStepLists(delaySeconds);
const stepListsWithClockChanges = createStepLists(
  fc.oneof(
    {arbitrary: delaySeconds, weight: 9},
    {arbitrary: fc.integer({min: -25_000, max: -1}), weight: 1},
  ),
);

/** Returns the model after each step. `applyStep` can wrap the call to `detectVisits`. */
function listModels(steps, applyStep = detectVisits) {
  let idCount = 0;
  const createId = () => `visit-${++idCount}`;
  let time = parseTime('06:00');
  let model = EMPTY_MODEL;
  return steps.map(step => {
    time = new Date(time.getTime() + step.delaySeconds * SECOND_MS);
    const position = step.type === 'check' ? step.position : undefined;
    const context = createContext(time, null, {
      createId,
      getArrivalId: createId,
    });
    model = applyStep(model, {...step, time, position}, context);
    return model;
  });
}

function getIntervalMs({start, end}) {
  const startMs = Date.parse(start);
  return {
    startMs,
    endMs: end === null ? startMs + 6 * HOUR_MS : Date.parse(end),
  };
}

describe.each([
  ['a steady clock', stepLists],
  ['a clock that is set back', stepListsWithClockChanges],
])('after each random step with %s', (_name, arbitrary) => {
  function assertInvariant(isSatisfied) {
    fc.assert(
      fc.property(arbitrary, steps =>
        listModels(steps).every(model => isSatisfied(model.visits)),
      ),
      SETTINGS,
    );
  }

  test('at most one visit is open', () => {
    assertInvariant(
      visits => visits.filter(visit => visit.end === null).length <= 1,
    );
  });

  test('no two counted visits overlap', () => {
    assertInvariant(visits => {
      const intervals = visits
        .filter(visit => visit.state !== 'discarded')
        .map(getIntervalMs)
        .sort((a, b) => a.startMs - b.startMs);
      return intervals
        .slice(1)
        .every(({startMs}, index) => startMs >= intervals[index].endMs);
    });
  });

  test('each visit ends after its start, by at most 6 hours', () => {
    assertInvariant(visits =>
      visits
        .map(getIntervalMs)
        .every(
          ({startMs, endMs}) =>
            endMs > startMs && endMs - startMs <= 6 * HOUR_MS,
        ),
    );
  });
});

describe('random steps give the same visits', () => {
  function assertSameVisits(applyStep) {
    const finalCheck = {type: 'check', position: null, delaySeconds: 30_000};
    fc.assert(
      fc.property(stepLists, randomSteps => {
        const steps = [...randomSteps, finalCheck];
        expect(listModels(steps, applyStep).at(-1).visits).toEqual(
          listModels(steps).at(-1).visits,
        );
      }),
      SETTINGS,
    );
  }

  test('when the model is stored and loaded before each step', () => {
    assertSameVisits((model, input, context) =>
      detectVisits(JSON.parse(JSON.stringify(model)), input, context),
    );
  });

  test('when each step is delivered twice', () => {
    assertSameVisits((model, input, context) =>
      detectVisits(detectVisits(model, input, context), input, context),
    );
  });
});
