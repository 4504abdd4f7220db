import {
  createVisitOnDate,
  createVisitRecord,
} from '../../../../test/support/visitRecords';
import {deviceSettingsRead} from '../../device/deviceSlice';
import {rootReducer} from '../../rootReducer';
import {offlineChanged} from '../../sync/connectionSlice';
import {visitsChanged} from '../../visits/visitsSlice';
import {
  selectCountedDates,
  selectStreaks,
  selectWeeklyGoalProgress,
} from '../habitSelectors';
import {
  selectMonthTotals,
  selectTimeStatistics,
  selectWeeklyMinutes,
} from '../statisticsSelectors';

function createClockTick(time) {
  return deviceSettingsRead({
    nowMs: Date.parse(time),
    timeZone: 'Europe/Berlin',
  });
}

/** Returns the state at 18:00 on 8 March. */
function createState(visits) {
  return [
    createClockTick('2027-03-08T18:00+01:00'),
    visitsChanged({upserted: visits}),
  ].reduce(rootReducer, undefined);
}

test.each([
  {
    name: 'a stay of 9:29',
    visit: createVisitRecord('2027-03-08T10:00Z', '2027-03-08T10:09:29Z'),
    expected: [],
  },
  {
    name: 'a stay of 9:30',
    visit: createVisitRecord('2027-03-08T10:00Z', '2027-03-08T10:09:30Z'),
    expected: ['2027-03-08'],
  },
  {
    name: 'a visit open for 9 minutes',
    visit: createVisitRecord('2027-03-08T17:51+01:00', null),
    expected: [],
  },
  {
    name: 'a visit open for 10 minutes',
    visit: createVisitRecord('2027-03-08T17:50+01:00', null),
    expected: ['2027-03-08'],
  },
  {
    name: 'a refused visit',
    visit: createVisitOnDate('2027-03-08', 60, {
      refusal: {code: 'visit_overlap'},
    }),
    expected: [],
  },
])('counts the dates $expected for $name', ({visit, expected}) => {
  expect([...selectCountedDates(createState([visit]))]).toEqual(expected);
});

/** Returns how often `selector` computes after `action`, during an open visit. */
function countRecomputations(selector, action) {
  const state = createState([
    createVisitOnDate('2027-03-07', 60),
    createVisitRecord('2027-03-08T17:30+01:00', null),
  ]);
  selector(state, '2027-03-01');
  selector.resetRecomputations();
  selector(rootReducer(state, action), '2027-03-01');
  return selector.recomputations();
}

const DATE_DEPENDENT_SELECTORS = {
  selectStreaks,
  selectWeeklyGoalProgress,
  selectWeeklyMinutes,
  selectTimeStatistics,
};

describe.each(Object.entries({...DATE_DEPENDENT_SELECTORS, selectMonthTotals}))(
  '%s',
  (_name, selector) => {
    test('is not recomputed by a clock tick', () => {
      expect(
        countRecomputations(
          selector,
          createClockTick('2027-03-08T18:45+01:00'),
        ),
      ).toBe(0);
    });

    test('is not recomputed by an unrelated change', () => {
      expect(countRecomputations(selector, offlineChanged(true))).toBe(0);
    });

    test('is not recomputed by a download without changes', () => {
      expect(
        countRecomputations(
          selector,
          visitsChanged({upserted: [], deletedIds: []}),
        ),
      ).toBe(0);
    });

    test('is recomputed when a visit changes', () => {
      const action = visitsChanged({
        upserted: [createVisitOnDate('2027-03-07', 45)],
      });

      expect(countRecomputations(selector, action)).toBe(1);
    });
  },
);

test.each(Object.entries(DATE_DEPENDENT_SELECTORS))(
  '%s is recomputed at midnight',
  (_name, selector) => {
    expect(
      countRecomputations(selector, createClockTick('2027-03-09T00:00+01:00')),
    ).toBe(1);
  },
);
