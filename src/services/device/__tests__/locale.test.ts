import './mockNativeLibraries';
import {getCountry} from 'react-native-localize';
import {locale} from '../locale';

test.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('the week in %s starts on weekday %i', (country, expected) => {
  getCountry.mockReturnValue(country);

  expect(locale.getFirstDayOfWeek()).toBe(expected);
});
