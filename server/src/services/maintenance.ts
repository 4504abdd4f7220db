import type {Context} from '../context.ts';
import {runTransaction} from '../database/transaction.ts';
import {deleteNotificationsBefore} from '../repositories/notifications.ts';
import {deleteExpiredChallenges} from '../repositories/passkeys.ts';
import {deleteExpiredSessions} from '../repositories/sessions.ts';
import {deleteExpiredSignInRecords} from '../repositories/signInCodes.ts';
import {selectUserIdsAfter} from '../repositories/users.ts';
import {addLocalDays, getLocalDate} from '../rules/localTime.ts';
import type {Health} from '../schema.generated.ts';

// The daily limit needs 2 days. The rest lets a sender's next arrival update
// these rows, which costs much less than inserting them again.
const NOTIFICATION_RETENTION_DAYS = 14;

export function checkHealth({db}: Context): Health {
  db.getRow('SELECT 1 FROM users LIMIT 1');
  return {status: 'ok'};
}

/** Works in batches, because one scan of the whole table would block every request. */
async function deleteExpiredNotifications({
  db,
  clock,
  limits,
}: Context): Promise<void> {
  const oldestRetainedDate = addLocalDays(
    getLocalDate(clock.now(), 'UTC'),
    -NOTIFICATION_RETENTION_DAYS,
  );
  let lastUserId: string | undefined = '';
  while (lastUserId !== undefined) {
    const userIds = selectUserIdsAfter(
      db,
      lastUserId,
      limits.usersPerCleanupBatch,
    );
    await runTransaction(db, () =>
      deleteNotificationsBefore(db, userIds, oldestRetainedDate),
    );
    lastUserId = userIds.at(-1);
  }
}

export async function deleteExpiredRecords(context: Context): Promise<void> {
  const {db, clock, sockets} = context;
  const now = clock.now();
  const expiredSessions = await runTransaction(db, () => {
    deleteExpiredSignInRecords(db, now);
    deleteExpiredChallenges(db, now);
    return deleteExpiredSessions(db, now);
  });
  for (const session of expiredSessions) {
    sockets.revokeSession(session);
  }
  await deleteExpiredNotifications(context);
}
