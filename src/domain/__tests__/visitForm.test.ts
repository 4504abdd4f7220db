/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {createVisitRecord} from '../../../test/support/visitRecords';
import {
  resolveVisitInterval,
  suggestVisitTimes,
  toVisitFormValues,
} from '../visitForm';

function resolveEdit(visit, changes = {}) {
  const {localDate, timeZone} = visit;
  return resolveVisitInterval(
    {...toVisitFormValues(visit), ...changes},
    {localDate, timeZone, visit},
  );
}

describeInProcessTimeZones(() => {
  test('puts an end before the start on the next day', () => {
    const interval = resolveVisitInterval(
      {start: {hour: 23, minute: 20}, end: {hour: 0, minute: 35}},
      {localDate: '2027-03-31', timeZone: 'Europe/Berlin'},
    );

    expect(interval).toEqual({
      start: '2027-03-31T21:20:00.000Z',
      end: '2027-03-31T22:35:00.000Z',
    });
  });

  test('leaves out the hour that the clocks skip', () => {
    const interval = resolveVisitInterval(
      {start: {hour: 1, minute: 30}, end: {hour: 3, minute: 30}},
      {localDate: '2027-03-28', timeZone: 'Europe/Berlin'},
    );

    expect(interval).toEqual({
      start: '2027-03-28T00:30:00.000Z',
      end: '2027-03-28T01:30:00.000Z',
    });
  });

  test('keeps the seconds of an unchanged start', () => {
    const visit = createVisitRecord(
      '2027-03-08T07:00:25+01:00',
      '2027-03-08T08:00:40+01:00',
    );

    expect(resolveEdit(visit, {end: {hour: 8, minute: 15}})).toEqual({
      start: '2027-03-08T06:00:25.000Z',
      end: '2027-03-08T07:15:00.000Z',
    });
  });

  test('keeps the seconds of an unchanged end', () => {
    const visit = createVisitRecord(
      '2027-03-08T07:00:25+01:00',
      '2027-03-08T08:00:40+01:00',
    );

    expect(resolveEdit(visit, {start: {hour: 7, minute: 15}})).toEqual({
      start: '2027-03-08T06:15:00.000Z',
      end: '2027-03-08T07:00:40.000Z',
    });
  });

  test('keeps unchanged times in the hour that the clocks repeat', () => {
    const visit = createVisitRecord(
      '2027-10-31T02:40+02:00',
      '2027-10-31T02:20+01:00',
    );

    expect(resolveEdit(visit)).toEqual({
      start: '2027-10-31T00:40:00.000Z',
      end: '2027-10-31T01:20:00.000Z',
    });
  });

  test('moves a next-day end back when the start moves before it', () => {
    const visit = createVisitRecord(
      '2027-03-07T23:20+01:00',
      '2027-03-08T00:35+01:00',
    );

    expect(resolveEdit(visit, {start: {hour: 0, minute: 5}}).end).toBe(
      '2027-03-06T23:35:00.000Z',
    );
  });

  test('keeps an open visit open', () => {
    const visit = createVisitRecord('2027-03-08T17:30+01:00', null);

    expect(resolveEdit(visit, {start: {hour: 17, minute: 0}}).end).toBeNull();
  });

  test('does not reopen a visit that closed while its form was open', () => {
    const visit = createVisitRecord(
      '2027-03-08T17:00+01:00',
      '2027-03-08T18:00+01:00',
    );

    expect(resolveEdit(visit, {end: null}).end).toBe(
      '2027-03-08T17:00:00.000Z',
    );
  });

  test.each([
    {
      now: '2027-03-09T09:00+01:00',
      start: {hour: 18, minute: 0},
      end: {hour: 19, minute: 0},
    },
    {
      now: '2027-03-08T09:42+01:00',
      start: {hour: 8, minute: 42},
      end: {hour: 9, minute: 42},
    },
    {
      now: '2027-03-08T00:42+01:00',
      start: {hour: 0, minute: 0},
      end: {hour: 0, minute: 42},
    },
  ])('suggests past times on 8 March at $now', ({now, start, end}) => {
    const target = {localDate: '2027-03-08', timeZone: 'Europe/Berlin'};

    expect(suggestVisitTimes(target, new Date(now))).toEqual({start, end});
  });
});
