const PROCESS_TIME_ZONES = [
  {timeZone: 'UTC', januaryOffsetMinutes: 0},
  {timeZone: 'Europe/Berlin', januaryOffsetMinutes: -60},
  {timeZone: 'Asia/Kolkata', januaryOffsetMinutes: -330},
  {timeZone: 'Pacific/Kiritimati', januaryOffsetMinutes: -840},
  // Its clocks change at midnight, so 14 March 2027 has no 00:00.
  {timeZone: 'America/Havana', januaryOffsetMinutes: 300},
];

/** Runs the tests of `defineTests` once in each zone. The file must use `timeZoneEnvironment.js`. */
export function describeInProcessTimeZones(defineTests) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  describe.each(PROCESS_TIME_ZONES)(
    'with the process in $timeZone',
    ({timeZone, januaryOffsetMinutes}) => {
      beforeAll(() => {
        globalThis.setProcessTimeZone(timeZone);
        expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(
          januaryOffsetMinutes,
        );
      });
      afterAll(() => globalThis.setProcessTimeZone(originalTimeZone));

      defineTests();
    },
  );
}
