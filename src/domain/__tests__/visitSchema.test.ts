/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as v from 'valibot';
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {createVisitRecord} from '../../../test/support/visitRecords';
import {createVisitSchema} from '../visitSchema';

const EVENING_VISIT = createVisitRecord(
  '2027-03-08T18:00+01:00',
  '2027-03-08T19:00+01:00',
);
const OPEN_VISIT = createVisitRecord('2027-03-08T20:00+01:00', null);

function parseTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return {hour, minute};
}

/** Validates the form for 8 March, at 22:00 that day in Berlin. */
function parseForm(start, end, context = {}) {
  const schema = createVisitSchema({
    localDate: '2027-03-08',
    timeZone: 'Europe/Berlin',
    visits: [],
    now: new Date('2027-03-08T22:00+01:00'),
    uses24HourClock: true,
    ...context,
  });
  return v.safeParse(schema, {
    start: parseTime(start),
    end: end && parseTime(end),
    gymId: null,
  });
}

function getErrors(start, end, context?) {
  const {issues = []} = parseForm(start, end, context);
  return Object.fromEntries(
    issues.map(issue => [v.getDotPath(issue), issue.message]),
  );
}

describeInProcessTimeZones(() => {
  test('gives a visit after midnight in Kolkata its local date', () => {
    const {output} = parseForm('00:20', '01:10', {
      localDate: '2027-02-01',
      timeZone: 'Asia/Kolkata',
    });

    expect(output).toEqual({
      start: '2027-01-31T18:50:00.000Z',
      end: '2027-01-31T19:40:00.000Z',
      localDate: '2027-02-01',
      timeZone: 'Asia/Kolkata',
      gymId: null,
    });
  });

  test.each([
    ['10:00', '16:00', {}],
    ['10:00', '16:01', {end: 'A visit can be at most 6 hours long.'}],
    ['10:00', '10:00', {end: 'The end must be after the start.'}],
    ['10:00', '09:00', {end: 'The end must be after the start.'}],
    ['20:00', '02:01', {end: 'The end must be after the start.'}],
    ['21:00', '22:00', {}],
    ['21:00', '22:01', {end: 'That time is in the future.'}],
    ['21:00', '00:30', {end: 'That time is in the future.'}],
    ['22:01', '23:00', {start: 'That time is in the future.'}],
  ])('validates %s to %s with the errors %j', (start, end, expected) => {
    expect(getErrors(start, end)).toEqual(expected);
  });

  test.each([
    [
      '18:30',
      '19:30',
      {start: 'This overlaps your visit from 18:00 to 19:00.'},
    ],
    ['17:30', '18:01', {end: 'This overlaps your visit from 18:00 to 19:00.'}],
    ['17:00', '20:00', {end: 'This overlaps your visit from 18:00 to 19:00.'}],
    ['17:00', '18:00', {}],
    ['19:00', '20:00', {}],
  ])(
    'validates %s to %s beside a visit from 18:00 to 19:00',
    (start, end, expected) => {
      expect(getErrors(start, end, {visits: [EVENING_VISIT]})).toEqual(
        expected,
      );
    },
  );

  test('names the date of an overlapping visit from the day before', () => {
    const visits = [
      createVisitRecord('2027-03-07T23:20+01:00', '2027-03-08T00:35+01:00'),
    ];

    expect(getErrors('00:10', '01:00', {visits})).toEqual({
      start: 'This overlaps your visit on 7 March from 23:20 to 00:35.',
    });
  });

  test('refuses an overlap with the open visit', () => {
    expect(getErrors('21:00', '21:30', {visits: [OPEN_VISIT]})).toEqual({
      start: 'This overlaps your current visit, which began at 20:00.',
    });
  });

  test('allows an overlap with a discarded visit', () => {
    const visits = [
      createVisitRecord('2027-03-08T18:00+01:00', '2027-03-08T18:08+01:00'),
    ];

    expect(getErrors('18:00', '19:00', {visits})).toEqual({});
  });

  test('allows an overlap with the visit being edited', () => {
    expect(
      getErrors('18:30', '19:30', {
        visits: [EVENING_VISIT],
        visit: EVENING_VISIT,
      }),
    ).toEqual({});
  });

  test('refuses to start an open visit more than 6 hours ago', () => {
    expect(getErrors('15:59', null, {visit: OPEN_VISIT})).toEqual({
      start: 'A visit can be at most 6 hours long.',
    });
  });
});
