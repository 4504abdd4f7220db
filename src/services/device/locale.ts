import {getCountry, uses24HourClock} from 'react-native-localize';
import {getWeekStartByRegion} from 'weekstart';
import type {LocaleSettings} from '../system';

export const locale: LocaleSettings = {
  getFirstDayOfWeek: () => getWeekStartByRegion(getCountry()),
  uses24HourClock: () => uses24HourClock(),
};
