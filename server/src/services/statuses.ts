import {addMilliseconds} from '../clock.ts';
import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {
  selectVisibleStatuses,
  upsertStatus,
  type StoredStatus,
} from '../repositories/statuses.ts';
import {selectTimeZone} from '../repositories/users.ts';
import {selectVisitsByStart} from '../repositories/visits.ts';
import {
  advanceStatus,
  compareFriendStatuses,
  deriveDailyStatus,
  type StatusFields,
} from '../rules/dailyStatus.ts';
import {DAY_MS} from '../rules/durations.ts';
import type {DailyStatus, FriendStatus} from '../schema.generated.ts';

// Includes every visit whose `localDate` can be today in any time zone.
const VISIT_WINDOW_MS = 3 * DAY_MS;

export function getTimeZone(db: Database, userId: string): string {
  return selectTimeZone(db, userId) ?? 'UTC';
}

/** Derives the user's current status from their visits. */
export function getStatus({db, clock}: Context, userId: string): DailyStatus {
  const now = clock.now();
  const range = {
    from: addMilliseconds(now, -VISIT_WINDOW_MS),
    to: addMilliseconds(now, VISIT_WINDOW_MS),
  };
  const visits = selectVisitsByStart(db, userId, range, now);
  return {userId, ...deriveDailyStatus(visits, getTimeZone(db, userId), now)};
}

/** Rewrites the row that friends read. Belongs in each transaction that changes a visit or time zone. */
export function refreshStoredStatus(context: Context, userId: string): void {
  const {db} = context;
  upsertStatus(db, getStatus(context, userId), getTimeZone(db, userId));
}

/** Returns a function that advances a stored status to the current time. */
export function createStatusAdvancer(
  context: Context,
): (storedStatus: StoredStatus) => FriendStatus {
  const now = context.clock.now();
  // Friends tend to share a time zone, and each derivation makes several Intl calls.
  const emptyStatusesByTimeZone = new Map<string, StatusFields>();

  function getEmptyStatus(timeZone: string): StatusFields {
    const status =
      emptyStatusesByTimeZone.get(timeZone) ??
      deriveDailyStatus([], timeZone, now);
    emptyStatusesByTimeZone.set(timeZone, status);
    return status;
  }

  return ({timeZone, hasLaterVisit, ...storedStatus}) => {
    const status = advanceStatus(storedStatus, now);
    const isPastDate =
      status.state !== 'atGym' && Date.parse(status.expiresAt) <= now.getTime();
    if (!isPastDate) {
      return status;
    }
    const currentStatus = hasLaterVisit
      ? getStatus(context, status.userId)
      : getEmptyStatus(timeZone);
    return {...status, ...currentStatus};
  };
}

export function listFriendStatuses(
  context: Context,
  viewerId: string,
): FriendStatus[] {
  return selectVisibleStatuses(context.db, viewerId)
    .map(createStatusAdvancer(context))
    .sort(compareFriendStatuses);
}
