import {addMilliseconds} from '../clock.ts';
import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {selectVisibleStatuses, upsertStatus} from '../repositories/statuses.ts';
import {selectTimeZone} from '../repositories/users.ts';
import {selectVisitsByStart} from '../repositories/visits.ts';
import {
  advanceStatus,
  compareFriendStatuses,
  deriveDailyStatus,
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
  upsertStatus(context.db, getStatus(context, userId));
}

export function advanceStoredStatus(
  context: Context,
  storedStatus: FriendStatus,
): FriendStatus {
  const now = context.clock.now();
  const status = advanceStatus(storedStatus, now);
  const isPastDate =
    status.state !== 'atGym' && Date.parse(status.expiresAt) <= now.getTime();
  // The next date's `localDate` and `expiresAt` depend on the owner's time zone.
  return isPastDate
    ? {...status, ...getStatus(context, status.userId)}
    : status;
}

export function listFriendStatuses(
  context: Context,
  viewerId: string,
): FriendStatus[] {
  return selectVisibleStatuses(context.db, viewerId)
    .map(status => advanceStoredStatus(context, status))
    .sort(compareFriendStatuses);
}
