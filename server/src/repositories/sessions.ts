import type {Database} from '../database/Database.ts';

export interface StoredSession {
  tokenHash: string;
  userId: string;
  expiresAt: string;
}

const COLUMNS =
  'token_hash AS tokenHash, user_id AS userId, expires_at AS expiresAt';

export function selectUnexpiredSession(
  db: Database,
  tokenHash: string,
  now: Date,
): StoredSession | undefined {
  return db.getRow(
    `SELECT ${COLUMNS} FROM sessions WHERE token_hash = ? AND expires_at > ?`,
    tokenHash,
    now.toISOString(),
  );
}

export function hasPushToken(db: Database, tokenHash: string): boolean {
  return db.hasRow(
    'SELECT 1 FROM sessions WHERE token_hash = ? AND push_token IS NOT NULL',
    tokenHash,
  );
}

export function insertSession(db: Database, session: StoredSession): void {
  db.run(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES (:tokenHash, :userId, :expiresAt)`,
    session,
  );
}

export function updateSessionExpiry(
  db: Database,
  tokenHash: string,
  expiresAt: Date,
): void {
  db.run(
    'UPDATE sessions SET expires_at = ? WHERE token_hash = ?',
    expiresAt.toISOString(),
    tokenHash,
  );
}

export function updatePushToken(
  db: Database,
  tokenHash: string,
  pushToken: string | null,
): void {
  db.run(
    'UPDATE sessions SET push_token = ? WHERE token_hash = ?',
    pushToken,
    tokenHash,
  );
}

export function deleteSessionRow(db: Database, tokenHash: string): void {
  db.run('DELETE FROM sessions WHERE token_hash = ?', tokenHash);
}

export function deleteExpiredSessions(
  db: Database,
  now: Date,
): StoredSession[] {
  return db.getRows(
    `DELETE FROM sessions WHERE expires_at <= ? RETURNING ${COLUMNS}`,
    now.toISOString(),
  );
}
