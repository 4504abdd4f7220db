/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {createVisitRecord} from '../../../test/support/visitRecords';
import {
  formatCount,
  formatDayAndTime,
  formatHours,
  formatLocalDate,
  formatMinutes,
  formatTimeOfDay,
  formatTimer,
  formatVisitTimes,
} from '../format';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2000, '2,000 days'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

test('uses an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [75, '1 h 15 min'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test.each([
  [50, '0.8 h'],
  [120, '2 h'],
  [2550, '42.5 h'],
  [72020, '1,200 h'],
])('formats %i minutes in hours as "%s"', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});

test.each([
  [4, '0:04'],
  [3599, '59:59'],
  [3909, '1:05:09'],
])('formats a timer at %i seconds as "%s"', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test.each([
  {hour: 0, uses24HourClock: true, expected: '00:05'},
  {hour: 0, uses24HourClock: false, expected: '12:05 AM'},
  {hour: 12, uses24HourClock: false, expected: '12:05 PM'},
  {hour: 18, uses24HourClock: false, expected: '6:05 PM'},
])(
  'formats five past hour $hour as "$expected"',
  ({hour, uses24HourClock, expected}) => {
    expect(formatTimeOfDay({hour, minute: 5}, uses24HourClock)).toBe(expected);
  },
);

describeInProcessTimeZones(() => {
  test('formats a date without shifting it', () => {
    expect(formatLocalDate('2027-03-14')).toBe('Sunday 14 March');
  });

  test.each([
    ['2027-03-07T23:05Z', 'today at 00:05'],
    ['2027-03-07T22:55Z', 'yesterday at 23:55'],
    ['2027-03-06T17:05Z', '6 Mar at 18:05'],
  ])('formats %s on 8 March in Berlin as "%s"', (timestamp, expected) => {
    const timeFormat = {timeZone: 'Europe/Berlin', uses24HourClock: true};

    expect(formatDayAndTime(timestamp, '2027-03-08', timeFormat)).toBe(
      expected,
    );
  });

  test('formats a visit’s times in its own zone', () => {
    const visit = createVisitRecord('2027-01-31T18:50Z', '2027-01-31T19:40Z', {
      timeZone: 'Asia/Kolkata',
    });

    expect(formatVisitTimes(visit, true)).toBe('00:20 – 01:10');
  });

  test('formats the end of an open visit as "now"', () => {
    const visit = createVisitRecord('2027-03-08T18:00+01:00', null);

    expect(formatVisitTimes(visit, true)).toBe('18:00 – now');
  });
});
