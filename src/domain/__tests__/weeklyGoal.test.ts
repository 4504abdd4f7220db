/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {calculateWeeklyGoalProgress} from '../weeklyGoal';

const SUNDAY = 0;
const MONDAY = 1;

/** Today is Wednesday 17 March 2027, and the goal is two days. */
function calculateProgress(marchDays, firstDayOfWeek = MONDAY) {
  const localDates = marchDays.map(
    day => `2027-03-${String(day).padStart(2, '0')}`,
  );
  return calculateWeeklyGoalProgress(
    new Set(localDates),
    '2027-03-17',
    2,
    firstDayOfWeek,
  );
}

describeInProcessTimeZones(() => {
  test('counts the days of the current week only', () => {
    expect(calculateProgress([14, 15])).toMatchObject({
      weekStart: '2027-03-15',
      visitedDays: 1,
      isReached: false,
    });
  });

  test('starts the week on the region’s first day', () => {
    expect(calculateProgress([14, 15], SUNDAY)).toMatchObject({
      weekStart: '2027-03-14',
      visitedDays: 2,
      isReached: true,
    });
  });

  test.each([
    {
      name: 'is not broken by the unfinished week',
      days: [1, 3, 8, 12],
      expected: 2,
    },
    {
      name: 'includes this week once it meets the goal',
      days: [1, 3, 8, 12, 15, 17],
      expected: 3,
    },
    {
      name: 'ends with a finished week below the goal',
      days: [1, 3, 8],
      expected: 0,
    },
    {
      name: 'restarts after a week below the goal',
      days: [1, 3, 8, 15, 16, 17],
      expected: 1,
    },
  ])('the week streak $name', ({days, expected}) => {
    expect(calculateProgress(days).weekStreak).toBe(expected);
  });
});
