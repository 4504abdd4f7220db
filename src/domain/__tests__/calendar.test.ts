/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {
  addLocalMonths,
  formatDateRange,
  getMonthRange,
  listCalendarWeeks,
} from '../calendar';

const SUNDAY = 0;
const MONDAY = 1;

describeInProcessTimeZones(() => {
  test('ends a leap February on the 29th', () => {
    expect(getMonthRange('2028-02-01')).toEqual({
      firstDate: '2028-02-01',
      lastDate: '2028-02-29',
    });
  });

  test.each([
    ['2027-03-31', '2027-02-28'],
    ['2027-01-01', '2026-12-01'],
    ['2027-04-14', '2027-03-14'],
  ])('gives the date a month before %s as %s', (localDate, expected) => {
    expect(addLocalMonths(localDate, -1)).toBe(expected);
  });

  test.each([
    ['2027-02-01', 4],
    ['2027-03-01', 5],
    ['2027-05-01', 6],
  ])('lays the month of %s out in %i weeks', (localDate, expected) => {
    expect(listCalendarWeeks(getMonthRange(localDate), MONDAY)).toHaveLength(
      expected,
    );
  });

  test('starts each row on the region’s first day', () => {
    const weeks = listCalendarWeeks(getMonthRange('2027-03-01'), SUNDAY);

    expect(weeks.map(week => week[0])).toEqual([
      '2027-02-28',
      '2027-03-07',
      '2027-03-14',
      '2027-03-21',
      '2027-03-28',
    ]);
  });

  test('lists each date once in a month with a clock change', () => {
    const dates = listCalendarWeeks(getMonthRange('2027-03-01'), MONDAY).flat();

    expect(dates).toHaveLength(35);
    expect(new Set(dates).size).toBe(35);
  });

  test.each([
    ['2027-01-01', '2027-01-01', '1 Jan'],
    ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
    ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ])('formats %s to %s as "%s"', (firstDate, lastDate, expected) => {
    expect(formatDateRange({firstDate, lastDate})).toBe(expected);
  });
});
