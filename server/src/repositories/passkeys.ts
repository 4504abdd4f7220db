import type {WebAuthnCredential} from '@simplewebauthn/server';
import type {Database} from '../database/Database.ts';
import type {Passkey} from '../schema.generated.ts';

export type StoredCredential = WebAuthnCredential & {userId: string};

type CredentialRow = Omit<StoredCredential, 'transports'> & {
  transportsJson: string;
};

const CREDENTIAL_COLUMNS = `credential_id AS id, user_id AS userId,
  public_key AS publicKey, counter, transports_json AS transportsJson`;

function toCredential({
  transportsJson,
  ...row
}: CredentialRow): StoredCredential {
  return {...row, transports: JSON.parse(transportsJson)};
}

export function selectPasskeys(db: Database, userId: string): Passkey[] {
  return db.getRows(
    `SELECT id, created_at AS createdAt, last_used_at AS lastUsedAt
     FROM passkeys WHERE user_id = ? ORDER BY created_at, rowid`,
    userId,
  );
}

export function selectCredentials(
  db: Database,
  userId: string,
): StoredCredential[] {
  return db
    .getRows<CredentialRow>(
      `SELECT ${CREDENTIAL_COLUMNS} FROM passkeys WHERE user_id = ?`,
      userId,
    )
    .map(toCredential);
}

export function selectCredential(
  db: Database,
  credentialId: string,
): StoredCredential | undefined {
  const row = db.getRow<CredentialRow>(
    `SELECT ${CREDENTIAL_COLUMNS} FROM passkeys WHERE credential_id = ?`,
    credentialId,
  );
  return row && toCredential(row);
}

export function insertPasskey(
  db: Database,
  passkey: Passkey,
  credential: StoredCredential,
): void {
  db.run(
    `INSERT INTO passkeys (id, created_at, user_id, credential_id, public_key,
       counter, transports_json)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    passkey.id,
    passkey.createdAt,
    credential.userId,
    credential.id,
    credential.publicKey,
    credential.counter,
    JSON.stringify(credential.transports ?? []),
  );
}

/** Returns the credential's owner, or undefined if the credential does not exist. */
export function updateCredentialUsage(
  db: Database,
  credentialId: string,
  counter: number,
  now: Date,
): string | undefined {
  return db.getValue(
    `UPDATE passkeys SET counter = ?, last_used_at = ?
     WHERE credential_id = ? RETURNING user_id`,
    counter,
    now.toISOString(),
    credentialId,
  );
}

export function insertChallenge(
  db: Database,
  challenge: string,
  userId: string | null,
  expiresAt: Date,
): void {
  db.run(
    `INSERT INTO passkey_challenges (challenge, user_id, expires_at)
     VALUES (?, ?, ?)`,
    challenge,
    userId,
    expiresAt.toISOString(),
  );
}

/** Deletes the challenge and returns whether it was valid for `userId` at `now`. */
export function consumeChallenge(
  db: Database,
  challenge: string,
  userId: string | null,
  now: Date,
): boolean {
  return db.hasRow(
    `DELETE FROM passkey_challenges
     WHERE challenge = :challenge AND user_id IS :userId AND expires_at > :now
     RETURNING 1`,
    {challenge, userId, now: now.toISOString()},
  );
}

export function deleteExpiredChallenges(db: Database, now: Date): void {
  db.run(
    'DELETE FROM passkey_challenges WHERE expires_at <= ?',
    now.toISOString(),
  );
}
