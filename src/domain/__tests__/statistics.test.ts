/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {describeInProcessTimeZones} from '../../../test/support/processTimeZones';
import {
  createVisitOnDate,
  createVisitRecord,
} from '../../../test/support/visitRecords';
import {getMonthRange} from '../calendar';
import {
  calculatePeriodTotals,
  calculateTimeStatistics,
  calculateWeeklyMinutes,
} from '../statistics';

const SUNDAY = 0;
const MONDAY = 1;

function createVisits(minutesByDate) {
  return Object.entries(minutesByDate).map(([localDate, minutes]) =>
    createVisitOnDate(localDate, minutes),
  );
}

function getMonthMinutes(visits, localDate) {
  return calculatePeriodTotals(visits, getMonthRange(localDate)).minutes;
}

describeInProcessTimeZones(() => {
  test('puts all minutes of a visit across midnight in the month of its start', () => {
    const visits = [
      createVisitRecord('2027-03-31T23:20+02:00', '2027-04-01T00:35+02:00'),
    ];

    expect(getMonthMinutes(visits, '2027-03-01')).toBe(75);
    expect(getMonthMinutes(visits, '2027-04-01')).toBe(0);
  });

  test('puts a visit in the month of its local date, not of its UTC date', () => {
    const visits = [
      createVisitRecord('2027-02-01T00:20+05:30', '2027-02-01T01:10+05:30', {
        timeZone: 'Asia/Kolkata',
      }),
    ];

    expect(getMonthMinutes(visits, '2027-02-01')).toBe(50);
  });

  test.each([
    {firstDayOfWeek: MONDAY, expected: [160, 30]},
    {firstDayOfWeek: SUNDAY, expected: [90, 100]},
  ])(
    'splits the new year into weeks of $expected minutes from weekday $firstDayOfWeek',
    ({firstDayOfWeek, expected}) => {
      const visits = createVisits({
        '2026-12-31': 40,
        '2027-01-02': 50,
        '2027-01-03': 70,
        '2027-01-04': 30,
      });

      const {weeks} = calculateWeeklyMinutes(
        visits,
        '2027-01-04',
        firstDayOfWeek,
      );

      expect(weeks.slice(-2).map(week => week.minutes)).toEqual(expected);
    },
  );

  test('lists the last 12 weeks, including empty ones', () => {
    const visits = createVisits({
      '2026-12-20': 99,
      '2026-12-21': 40,
      '2027-03-08': 80,
    });

    const {weeks} = calculateWeeklyMinutes(visits, '2027-03-08', MONDAY);

    expect(weeks.map(week => week.minutes)).toEqual([
      40, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 80,
    ]);
  });

  test('averages all 12 weeks of a longer history', () => {
    const visits = createVisits({'2026-06-01': 99, '2027-03-08': 120});

    expect(calculateWeeklyMinutes(visits, '2027-03-08', MONDAY)).toMatchObject({
      averageMinutes: 10,
      averagedWeekCount: 12,
    });
  });

  test('leaves the weeks before the first visit out of the average', () => {
    const visits = createVisits({'2027-02-28': 60, '2027-03-08': 120});

    expect(calculateWeeklyMinutes(visits, '2027-03-08', MONDAY)).toMatchObject({
      averageMinutes: 60,
      averagedWeekCount: 3,
    });
  });

  test('adds up and averages all visits', () => {
    const visits = createVisits({'2025-01-01': 45, '2027-03-08': 60});

    expect(calculateTimeStatistics(visits, '2027-03-08')).toMatchObject({
      visitCount: 2,
      totalMinutes: 105,
      averageVisitMinutes: 53,
    });
  });

  test('leaves an open visit out of the average length', () => {
    const visits = [
      createVisitOnDate('2027-03-07', 60),
      createVisitRecord('2027-03-08T17:00+01:00', null),
    ];

    expect(
      calculateTimeStatistics(visits, '2027-03-08').averageVisitMinutes,
    ).toBe(60);
  });

  test('gives an average length of 0 without visits', () => {
    expect(calculateTimeStatistics([], '2027-03-08').averageVisitMinutes).toBe(
      0,
    );
  });

  test('compares this month with the same days of last month', () => {
    const visits = createVisits({
      '2027-01-31': 99,
      '2027-02-01': 20,
      '2027-02-08': 30,
      '2027-02-09': 99,
      '2027-03-08': 70,
    });

    expect(calculateTimeStatistics(visits, '2027-03-08')).toMatchObject({
      monthToDate: {visitCount: 1, minutes: 70},
      previousMonthToDate: {visitCount: 2, minutes: 50},
    });
  });

  test('compares 31 March with the whole of February', () => {
    expect(
      calculateTimeStatistics([], '2027-03-31').previousMonthToDate,
    ).toMatchObject({firstDate: '2027-02-01', lastDate: '2027-02-28'});
  });
});
