import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import {selectTimeZone, updateTimeZone} from '../repositories/users.ts';
import {isValidTimeZone} from '../rules/localTime.ts';
import type {DailyStatus} from '../schema.generated.ts';
import {runUserTransaction} from './authorization.ts';
import {publishStatus} from './liveUpdates.ts';
import {getStatus, refreshStoredStatus} from './statuses.ts';

export function assertValidTimeZone(timeZone: string): void {
  if (!isValidTimeZone(timeZone)) {
    throw new ApiError(
      'invalid_request',
      `timeZone "${timeZone}" is not an IANA time zone name`,
    );
  }
}

export async function reportTimeZone(
  context: Context,
  userId: string,
  timeZone: string,
): Promise<DailyStatus> {
  const {db} = context;
  assertValidTimeZone(timeZone);
  if (timeZone !== selectTimeZone(db, userId)) {
    await runUserTransaction(db, userId, () => {
      updateTimeZone(db, userId, timeZone);
      refreshStoredStatus(context, userId);
    });
    publishStatus(context, userId);
  }
  return getStatus(context, userId);
}
