import {createHash, randomBytes} from 'node:crypto';
import {addMilliseconds} from '../clock.ts';
import type {Context} from '../context.ts';
import {
  deleteSessionRow,
  insertSession,
  selectUnexpiredSession,
  updateSessionExpiry,
  type StoredSession,
} from '../repositories/sessions.ts';
import {DAY_MS, HOUR_MS} from '../rules/durations.ts';
import type {Session} from '../schema.generated.ts';
import {getCurrentUser} from './authorization.ts';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Extending the expiry on every request would add a commit to every read.
const MIN_EXTENSION_MS = HOUR_MS;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function createSession({db, clock}: Context, userId: string): Session {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addMilliseconds(clock.now(), IDLE_TIMEOUT_MS).toISOString();
  insertSession(db, {tokenHash: hashToken(token), userId, expiresAt});
  return {token, user: getCurrentUser(db, userId)};
}

/** Restarts the session's idle timeout. Returns undefined if it is unknown, revoked or expired. */
export function resumeSession(
  {db, clock}: Context,
  tokenHash: string,
): StoredSession | undefined {
  const now = clock.now();
  const session = selectUnexpiredSession(db, tokenHash, now);
  if (!session) {
    return undefined;
  }
  const expiresAt = addMilliseconds(now, IDLE_TIMEOUT_MS);
  if (expiresAt.getTime() - Date.parse(session.expiresAt) >= MIN_EXTENSION_MS) {
    // The next request repeats a lost extension, so it is not worth an fsync.
    db.runWithoutFsync(() => updateSessionExpiry(db, tokenHash, expiresAt));
  }
  return session;
}

export function revokeSession(
  {db, sockets}: Context,
  session: StoredSession,
): void {
  deleteSessionRow(db, session.tokenHash);
  sockets.revokeSession(session);
}
