import type {Context} from '../context.ts';
import {runTransaction} from '../database/transaction.ts';
import {deleteNotificationsBefore} from '../repositories/notifications.ts';
import {deleteExpiredChallenges} from '../repositories/passkeys.ts';
import {deleteExpiredSessions} from '../repositories/sessions.ts';
import {deleteExpiredSignInRecords} from '../repositories/signInCodes.ts';
import {addLocalDays, getLocalDate} from '../rules/localTime.ts';
import type {Health} from '../schema.generated.ts';

// No open visit can have an older `localDate`, so the daily limit stays enforced.
const NOTIFICATION_RETENTION_DAYS = 2;

export function checkHealth({db}: Context): Health {
  db.getRow('SELECT 1 FROM users LIMIT 1');
  return {status: 'ok'};
}

export async function deleteExpiredRecords({
  db,
  clock,
  sockets,
}: Context): Promise<void> {
  const now = clock.now();
  const oldestRetainedDate = addLocalDays(
    getLocalDate(now, 'UTC'),
    -NOTIFICATION_RETENTION_DAYS,
  );
  const expiredSessions = await runTransaction(db, () => {
    deleteExpiredSignInRecords(db, now);
    deleteExpiredChallenges(db, now);
    deleteNotificationsBefore(db, oldestRetainedDate);
    return deleteExpiredSessions(db, now);
  });
  for (const session of expiredSessions) {
    sockets.revokeSession(session);
  }
}
