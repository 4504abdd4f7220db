import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  advanceStatus,
  compareFriendStatuses,
  deriveDailyStatus,
} from '../../src/rules/dailyStatus.ts';
import {createVisit, toTimestamp} from '../support/fixtures.ts';

function deriveStatusAt(timestamp: string | number, visits) {
  return deriveDailyStatus(visits, 'Europe/Berlin', new Date(timestamp));
}

test("adds today's counted visits to the elapsed time of the open one", () => {
  const status = deriveStatusAt(toTimestamp('20:00'), [
    createVisit('07:00', '07:40'),
    createVisit('19:45', null),
  ]);

  expect(status).toMatchObject({
    state: 'atGym',
    since: toTimestamp('19:45'),
    minutesToday: 55,
  });
});

test('ignores discarded visits and those of other dates', () => {
  const status = deriveStatusAt(toTimestamp('20:00'), [
    createVisit('07:00', '07:08'),
    createVisit('18:00', '19:00', '2027-03-07'),
  ]);

  expect(status).toMatchObject({state: 'none', minutesToday: 0});
});

test('keeps a visit that is open across midnight on its own date', () => {
  const status = deriveStatusAt(toTimestamp('00:20', '2027-03-09'), [
    createVisit('23:30', null),
  ]);

  expect(status).toMatchObject({
    state: 'atGym',
    localDate: '2027-03-08',
    minutesToday: 50,
  });
});

test.each([
  [toTimestamp('15:59'), {state: 'atGym', minutesToday: 359}],
  [toTimestamp('16:00'), {state: 'visited', minutesToday: 360, since: null}],
  [toTimestamp('23:59'), {state: 'visited', minutesToday: 360}],
  [toTimestamp('00:00', '2027-03-09'), {state: 'none', minutesToday: 0}],
])('advances an arrival at 10:00 to %s as %j', (timestamp, expected) => {
  const status = deriveStatusAt(toTimestamp('10:03'), [
    createVisit('10:00', null),
  ]);

  expect(advanceStatus(status, new Date(timestamp))).toMatchObject(expected);
});

test('returns the same status object until a minute has passed', () => {
  const status = deriveStatusAt(toTimestamp('10:03'), [
    createVisit('10:00', null),
  ]);

  expect(advanceStatus(status, new Date(toTimestamp('10:03:59')))).toBe(status);
});

test('advancing a stored status agrees with deriving it again', () => {
  const startTimes = fc.constantFrom('09:00:30', '17:59:59', '22:15:45');
  const delaysMs = fc.integer({min: 0, max: 30 * 3_600_000});

  fc.assert(
    fc.property(startTimes, delaysMs, (startTime, delayMs) => {
      const visits = [
        createVisit('07:00', '07:40'),
        createVisit(startTime, null),
      ];
      const storedAtMs = Date.parse(toTimestamp(startTime)) + 200_000;
      const {state, since, minutesToday} = deriveStatusAt(
        storedAtMs + delayMs,
        visits,
      );

      const advanced = advanceStatus(
        deriveStatusAt(storedAtMs, visits),
        new Date(storedAtMs + delayMs),
      );

      expect(advanced).toMatchObject({state, since, minutesToday});
    }),
    {seed: 1, numRuns: 300},
  );
});

test('sorts by state, then latest arrival, then name', () => {
  const statuses = [
    {displayName: 'Abe', state: 'none', since: null},
    {displayName: 'Zoe', state: 'visited', since: null},
    {displayName: 'émile', state: 'visited', since: null},
    {displayName: 'Leo', state: 'atGym', since: toTimestamp('18:00')},
    {displayName: 'Maya', state: 'atGym', since: toTimestamp('19:00')},
  ];

  const names = statuses
    .sort(compareFriendStatuses)
    .map(status => status.displayName);

  expect(names).toEqual(['Maya', 'Leo', 'émile', 'Zoe', 'Abe']);
});
