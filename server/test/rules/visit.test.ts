import {expect, test} from 'vitest';
import {
  applyVisitCap,
  deriveVisitOutcome,
  findIntervalError,
  findOverlappingVisit,
  getElapsedMinutes,
} from '../../src/rules/visit.ts';
import {createVisit, toTimestamp} from '../support/fixtures.ts';

test.each([
  [null, {minutes: null, state: 'open'}],
  ['10:09:29', {minutes: 9, state: 'discarded'}],
  ['10:09:30', {minutes: 10, state: 'closed'}],
])('a visit from 10:00 to %s has the outcome %j', (endTime, expected) => {
  expect(deriveVisitOutcome(createVisit('10:00', endTime))).toEqual(expected);
});

test.each([
  ['09:55', 0],
  ['10:12:59', 12],
  ['23:00', 360],
])('a visit opened at 10:00 has, at %s, %i minutes', (time, expected) => {
  expect(
    getElapsedMinutes(toTimestamp('10:00'), new Date(toTimestamp(time))),
  ).toBe(expected);
});

test.each([
  ['15:59:59', {state: 'open', end: null}],
  ['16:00', {state: 'closed', end: toTimestamp('16:00'), minutes: 360}],
])('the cap leaves a visit opened at 10:00, at %s, as %j', (time, expected) => {
  expect(
    applyVisitCap(createVisit('10:00', null), new Date(toTimestamp(time))),
  ).toMatchObject(expected);
});

test.each([
  ['10:00', 'visit_end_not_after_start'],
  ['16:00', null],
  ['16:00:01', 'visit_too_long'],
])('the interval from 10:00 to %s has the error %s', (endTime, expected) => {
  expect(findIntervalError(createVisit('10:00', endTime))).toBe(expected);
});

test.each([
  ['17:00', '18:00', false],
  ['19:00', '20:00', false],
  ['18:30', '19:30', true],
  ['17:00', '20:00', true],
  ['18:10', '18:15', false],
  ['12:00', null, false],
  ['12:01', null, true],
])(
  'whether a visit from %s to %s overlaps 18:00 to 19:00 is %s',
  (startTime, endTime, expected) => {
    const overlappingVisit = findOverlappingVisit(
      createVisit('18:00', '19:00'),
      [createVisit(startTime, endTime)],
    );

    expect(overlappingVisit !== undefined).toBe(expected);
  },
);

test('a visit does not overlap its own stored version', () => {
  const visit = createVisit('18:00', '19:00');

  expect(findOverlappingVisit(visit, [visit])).toBeUndefined();
});
