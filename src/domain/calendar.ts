import {addMonths} from 'date-fns/addMonths';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {endOfWeek} from 'date-fns/endOfWeek';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfMonth} from 'date-fns/startOfMonth';
import {formatLocalDate} from './format';
import type {Weekday} from './types';

/** Two yyyy-MM-dd dates, both included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

// `parseISO` and `formatISO` both use the process time zone, so no result depends on it.
function toLocalDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

export function isInRange(
  localDate: string,
  {firstDate, lastDate}: DateRange,
): boolean {
  return firstDate <= localDate && localDate <= lastDate;
}

/** A day that the resulting month lacks becomes its last day. */
export function addLocalMonths(localDate: string, monthCount: number): string {
  return toLocalDate(addMonths(parseISO(localDate), monthCount));
}

export function getMonthRange(localDate: string): DateRange {
  const date = parseISO(localDate);
  return {
    firstDate: toLocalDate(startOfMonth(date)),
    lastDate: toLocalDate(endOfMonth(date)),
  };
}

/** Returns the seven dates of each week that has a day in `range`. */
export function listCalendarWeeks(
  range: DateRange,
  firstDayOfWeek: Weekday,
): string[][] {
  const options = {weekStartsOn: firstDayOfWeek};
  return eachWeekOfInterval(
    {start: parseISO(range.firstDate), end: parseISO(range.lastDate)},
    options,
  ).map(start =>
    eachDayOfInterval({start, end: endOfWeek(start, options)}).map(toLocalDate),
  );
}

/** "1 Jan", "4 – 10 Jan", "28 Dec – 3 Jan" */
export function formatDateRange({firstDate, lastDate}: DateRange): string {
  const lastText = formatLocalDate(lastDate, 'd MMM');
  if (firstDate === lastDate) {
    return lastText;
  }
  const isSameMonth = isInRange(firstDate, getMonthRange(lastDate));
  return `${formatLocalDate(firstDate, isSameMonth ? 'd' : 'd MMM')} – ${lastText}`;
}
