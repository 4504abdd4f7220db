import {expect, test} from 'vitest';
import {
  addLocalDays,
  getEndOfLocalDate,
  getLocalDate,
  getTimeOfDay,
  isValidTimeZone,
  toInstant,
} from '../../src/rules/localTime.ts';

test.each([
  ['2027-01-31T18:29:59Z', 'Asia/Kolkata', '2027-01-31'],
  ['2027-01-31T18:50:00Z', 'Asia/Kolkata', '2027-02-01'],
  ['2027-01-01T03:29:00Z', 'America/St_Johns', '2026-12-31'],
  ['2027-03-08T10:00:00Z', 'Pacific/Kiritimati', '2027-03-09'],
  ['2027-03-28T22:00:00Z', 'Europe/Berlin', '2027-03-29'],
])('the local date of %s in %s is %s', (instant, timeZone, expected) => {
  expect(getLocalDate(new Date(instant), timeZone)).toBe(expected);
});

test('reads the time of day in a zone with a 45-minute offset', () => {
  expect(
    getTimeOfDay(new Date('2027-03-08T18:20:00Z'), 'Asia/Kathmandu'),
  ).toEqual({hour: 0, minute: 5});
});

test.each([
  ['2027-03-08', 'Europe/Berlin', '2027-03-08T23:00:00.000Z'],
  ['2027-03-28', 'Europe/Berlin', '2027-03-28T22:00:00.000Z'],
  ['2027-10-31', 'Europe/Berlin', '2027-10-31T23:00:00.000Z'],
  ['2027-02-01', 'Asia/Kolkata', '2027-02-01T18:30:00.000Z'],
  ['2027-04-04', 'Australia/Lord_Howe', '2027-04-04T13:30:00.000Z'],
  ['2024-09-07', 'America/Santiago', '2024-09-08T04:00:00.000Z'],
  ['2024-04-06', 'America/Santiago', '2024-04-07T04:00:00.000Z'],
])('%s in %s ends at %s', (localDate, timeZone, expected) => {
  expect(getEndOfLocalDate(localDate, timeZone).toISOString()).toBe(expected);
});

test('moves a time that daylight saving skips forward by the gap', () => {
  const instant = toInstant(
    '2027-03-28',
    {hour: 2, minute: 30},
    'Europe/Berlin',
  );

  expect(instant.toISOString()).toBe('2027-03-28T01:30:00.000Z');
});

test('takes the first occurrence of a time that daylight saving repeats', () => {
  const instant = toInstant(
    '2027-10-31',
    {hour: 2, minute: 30},
    'Europe/Berlin',
  );

  expect(instant.toISOString()).toBe('2027-10-31T00:30:00.000Z');
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (localDate, dayCount, expected) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expected);
});

test.each([
  ['America/Port-au-Prince', true],
  ['Etc/GMT+5', true],
  ['Mars/Olympus', false],
  ['', false],
])('the validity of time zone "%s" is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test('refuses a time zone that only lowercases to a cached one', () => {
  getLocalDate(new Date('2027-03-08T12:00:00Z'), 'Asia/Kolkata');

  expect(isValidTimeZone('Asia/\u212Aolkata')).toBe(false);
});
