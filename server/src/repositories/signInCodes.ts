import type {Database} from '../database/Database.ts';

export type SignInEventKind = 'sent' | 'failed';

export function upsertSignInCode(
  db: Database,
  emailHmac: string,
  codeHmac: string,
  expiresAt: Date,
): void {
  db.run(
    `INSERT OR REPLACE INTO sign_in_codes (email_hmac, code_hmac, expires_at)
     VALUES (?, ?, ?)`,
    emailHmac,
    codeHmac,
    expiresAt.toISOString(),
  );
}

/** Returns the code's HMAC, or undefined if the code is missing, expired or out of attempts. */
export function consumeCodeAttempt(
  db: Database,
  emailHmac: string,
  maxAttemptCount: number,
  now: Date,
): string | undefined {
  return db.getValue(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hmac = ? AND attempt_count < ? AND expires_at > ?
     RETURNING code_hmac`,
    emailHmac,
    maxAttemptCount,
    now.toISOString(),
  );
}

export function deleteSignInCode(db: Database, emailHmac: string): void {
  db.run('DELETE FROM sign_in_codes WHERE email_hmac = ?', emailHmac);
}

export function countSignInEvents(
  db: Database,
  emailHmac: string,
  kind: SignInEventKind,
  now: Date,
): number {
  return Number(
    db.getValue(
      `SELECT count(*) FROM sign_in_events
       WHERE email_hmac = ? AND kind = ? AND expires_at > ?`,
      emailHmac,
      kind,
      now.toISOString(),
    ),
  );
}

/** Returns the id of the new event. */
export function insertSignInEvent(
  db: Database,
  emailHmac: string,
  kind: SignInEventKind,
  expiresAt: Date,
): number {
  const {lastInsertRowid} = db.run(
    'INSERT INTO sign_in_events (email_hmac, kind, expires_at) VALUES (?, ?, ?)',
    emailHmac,
    kind,
    expiresAt.toISOString(),
  );
  return Number(lastInsertRowid);
}

export function deleteSignInEvent(db: Database, id: number): void {
  db.run('DELETE FROM sign_in_events WHERE id = ?', id);
}

export function deleteSignInRecords(db: Database, emailHmac: string): void {
  deleteSignInCode(db, emailHmac);
  db.run('DELETE FROM sign_in_events WHERE email_hmac = ?', emailHmac);
}

export function deleteExpiredSignInRecords(db: Database, now: Date): void {
  db.run('DELETE FROM sign_in_codes WHERE expires_at <= ?', now.toISOString());
  db.run('DELETE FROM sign_in_events WHERE expires_at <= ?', now.toISOString());
}
