/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {getWeekStart, listRecentWeeks} from '../weeks';

describeInProcessTimeZones(() => {
  test.each([
    {firstDayOfWeek: 0, expected: '2027-01-03'},
    {firstDayOfWeek: 1, expected: '2026-12-28'},
    {firstDayOfWeek: 6, expected: '2027-01-02'},
  ])(
    'starts the week of Sunday 3 January on $expected for weekday $firstDayOfWeek',
    ({firstDayOfWeek, expected}) => {
      expect(getWeekStart('2027-01-03', firstDayOfWeek)).toBe(expected);
    },
  );

  test('lists whole weeks across a clock change', () => {
    expect(listRecentWeeks('2027-03-30', 2, 1)).toEqual([
      {firstDate: '2027-03-22', lastDate: '2027-03-28'},
      {firstDate: '2027-03-29', lastDate: '2027-04-04'},
    ]);
  });
});
