import * as v from 'valibot';
import {ERROR_MESSAGES} from './errorMessages';
import {formatClockTime, formatLocalDate} from './format';
import {
  findIntervalError,
  findOverlappingVisit,
  getCapDeadline,
  type VisitInterval,
} from './rules';
import type {Visit} from './types';
import {resolveVisitInterval, type VisitFormTarget} from './visitForm';

export interface VisitSchemaContext extends VisitFormTarget {
  /** The stored visits of every date. */
  visits: readonly Visit[];
  now: Date;
  uses24HourClock: boolean;
}

interface IntervalIssue {
  field: 'start' | 'end';
  message: string;
}

function describeOverlap(
  other: Visit,
  {localDate, uses24HourClock}: VisitSchemaContext,
): string {
  const timeFormat = {timeZone: other.timeZone, uses24HourClock};
  const startText = formatClockTime(other.start, timeFormat);
  const dateText =
    other.localDate === localDate
      ? ''
      : ` on ${formatLocalDate(other.localDate, 'd MMMM')}`;
  return other.end === null
    ? `This overlaps your current visit, which began${dateText} at ${startText}.`
    : `This overlaps your visit${dateText} from ${startText} to ${formatClockTime(other.end, timeFormat)}.`;
}

function findIntervalIssue(
  {start, end}: VisitInterval,
  context: VisitSchemaContext,
): IntervalIssue | null {
  const {visit, visits, now} = context;
  const errorCode = findIntervalError({start, end});
  if (errorCode) {
    return {field: 'end', message: ERROR_MESSAGES[errorCode]};
  }
  if (end === null && getCapDeadline(start) < now) {
    return {field: 'start', message: ERROR_MESSAGES.visit_too_long};
  }
  const other = findOverlappingVisit({id: visit?.id ?? '', start, end}, visits);
  if (other) {
    return {
      field: end === null || start >= other.start ? 'start' : 'end',
      message: describeOverlap(other, context),
    };
  }
  if (new Date(end ?? start) > now) {
    return {
      field: new Date(start) > now ? 'start' : 'end',
      message: ERROR_MESSAGES.visit_in_future,
    };
  }
  return null;
}

const timeOfDaySchema = v.object({hour: v.number(), minute: v.number()});

/** Returns the schema that turns `VisitFormValues` into the fields of a visit. */
export function createVisitSchema(context: VisitSchemaContext) {
  const {localDate, timeZone} = context;
  return v.pipe(
    v.object({
      start: timeOfDaySchema,
      end: v.nullable(timeOfDaySchema),
      gymId: v.nullable(v.string()),
    }),
    v.rawTransform(({dataset: {value: input}, addIssue, NEVER}) => {
      const interval = resolveVisitInterval(input, context);
      const issue = findIntervalIssue(interval, context);
      if (issue === null) {
        return {...interval, gymId: input.gymId, localDate, timeZone};
      }
      const {field: key, message} = issue;
      addIssue({
        message,
        path: [
          {type: 'object', origin: 'value', input, key, value: input[key]},
        ],
      });
      return NEVER;
    }),
  );
}
