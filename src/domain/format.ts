import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {
  addLocalDays,
  getLocalDate,
  getTimeOfDay,
  type TimeOfDay,
} from './rules';
import type {Visit} from './types';

export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const numberFormatter = new Intl.NumberFormat('en-US');

/** "2,000" */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 day", "4 days" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "40 min", "1 h", "1 h 15 min" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "0.8 h", "42.5 h", and whole hours from "100 h" */
export function formatHours(totalMinutes: number): string {
  const hours = totalMinutes / 60;
  return `${formatNumber(Number(hours.toFixed(hours < 100 ? 1 : 0)))} h`;
}

/** "0:24", "37:12", "1:05:09" */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** "18:05" or "6:05 PM" */
export function formatTimeOfDay(
  {hour, minute}: TimeOfDay,
  uses24HourClock: boolean,
): string {
  if (uses24HourClock) {
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  }
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatClockTime(
  timestamp: string,
  {timeZone, uses24HourClock}: TimeFormat,
): string {
  return formatTimeOfDay(
    getTimeOfDay(new Date(timestamp), timeZone),
    uses24HourClock,
  );
}

/** Formats a yyyy-MM-dd date with a date-fns `pattern`; by default "Thursday 21 January". */
export function formatLocalDate(
  localDate: string,
  pattern = 'EEEE d MMMM',
): string {
  return format(parseISO(localDate), pattern);
}

/** "today at 18:05", "yesterday at 18:05", "19 Jan at 18:05" */
export function formatDayAndTime(
  timestamp: string,
  today: string,
  timeFormat: TimeFormat,
): string {
  const localDate = getLocalDate(new Date(timestamp), timeFormat.timeZone);
  const time = formatClockTime(timestamp, timeFormat);
  if (localDate === today) {
    return `today at ${time}`;
  }
  if (localDate === addLocalDays(today, -1)) {
    return `yesterday at ${time}`;
  }
  return `${formatLocalDate(localDate, 'd MMM')} at ${time}`;
}

/** "18:00 – 19:00", or "18:00 – now" while open, in the visit's own time zone. */
export function formatVisitTimes(
  {start, end, timeZone}: Visit,
  uses24HourClock: boolean,
): string {
  const timeFormat = {timeZone, uses24HourClock};
  const endText = end === null ? 'now' : formatClockTime(end, timeFormat);
  return `${formatClockTime(start, timeFormat)} – ${endText}`;
}
