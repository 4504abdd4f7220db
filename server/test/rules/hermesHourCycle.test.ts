import {expect, test, vi} from 'vitest';
import {getLocalDate} from '../../src/rules/localTime.ts';

test('dates a time after midnight on an engine that formats hour 0 as 24', () => {
  const {DateTimeFormat} = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    function (locale, options) {
      return new DateTimeFormat(locale, {...options, hourCycle: 'h24'});
    },
  );

  const localDate = getLocalDate(
    new Date('2027-03-08T00:30:00+01:00'),
    'Europe/Berlin',
  );

  expect(localDate).toBe('2027-03-08');
});
