/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {calculateStreaks} from '../streaks';

describeInProcessTimeZones(() => {
  test('counts no streak without visits', () => {
    expect(calculateStreaks([], '2027-03-10')).toEqual({
      currentStreakDays: 0,
      longestStreakDays: 0,
    });
  });

  test.each([
    {
      name: 'ends today',
      localDates: ['2027-03-09', '2027-03-10'],
      today: '2027-03-10',
      expected: 2,
    },
    {
      name: 'ends yesterday when today has no visit',
      localDates: ['2027-03-07', '2027-03-08', '2027-03-09'],
      today: '2027-03-10',
      expected: 3,
    },
    {
      name: 'is broken by a whole day without a visit',
      localDates: ['2027-03-07', '2027-03-08'],
      today: '2027-03-10',
      expected: 0,
    },
    {
      name: 'counts a repeated date once',
      localDates: ['2027-03-10', '2027-03-09', '2027-03-10'],
      today: '2027-03-10',
      expected: 2,
    },
    {
      name: 'continues when the clocks go forward',
      localDates: ['2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29'],
      today: '2027-03-30',
      expected: 4,
    },
    {
      name: 'continues when the clocks go back',
      localDates: ['2027-10-30', '2027-10-31', '2027-11-01'],
      today: '2027-11-01',
      expected: 3,
    },
    {
      name: 'continues into a new year',
      localDates: ['2026-12-31', '2027-01-01'],
      today: '2027-01-01',
      expected: 2,
    },
    {
      name: 'is broken by a missed leap day',
      localDates: ['2028-02-28', '2028-03-01'],
      today: '2028-03-01',
      expected: 1,
    },
    {
      name: 'leaves out a date after today',
      localDates: ['2027-03-10', '2027-03-11'],
      today: '2027-03-10',
      expected: 1,
    },
  ])('the current streak $name', ({localDates, today, expected}) => {
    expect(calculateStreaks(localDates, today).currentStreakDays).toBe(
      expected,
    );
  });

  test('keeps the longest streak after it is broken', () => {
    const localDates = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-03-10'];

    expect(calculateStreaks(localDates, '2027-03-10').longestStreakDays).toBe(
      3,
    );
  });
});

/** The reference implementation. `visitCounts` has one entry a day and ends today. */
function countDayByDay(visitCounts) {
  const runLengths = [0];
  for (const visitCount of visitCounts) {
    runLengths.push(visitCount > 0 ? runLengths.at(-1) + 1 : 0);
  }
  return {
    currentStreakDays: runLengths.at(-1) || runLengths.at(-2),
    longestStreakDays: Math.max(...runLengths),
  };
}

test('agrees with a day-by-day count for random histories', () => {
  const property = fc.property(
    fc.nat(3650),
    fc.array(fc.nat(3), {minLength: 1, maxLength: 120, size: 'max'}),
    (firstDay, visitCounts) => {
      const getDate = index =>
        new Date(Date.UTC(2020, 0, firstDay + index))
          .toISOString()
          .slice(0, 10);
      const localDates = visitCounts.flatMap((visitCount, index) =>
        Array(visitCount).fill(getDate(index)),
      );

      const streaks = calculateStreaks(
        localDates,
        getDate(visitCounts.length - 1),
      );

      expect(streaks).toEqual(countDayByDay(visitCounts));
    },
  );

  fc.assert(property, {seed: 20270308, numRuns: 300});
});
