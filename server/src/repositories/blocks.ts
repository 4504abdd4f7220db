import type {Database} from '../database/Database.ts';
import type {Profile} from '../schema.generated.ts';
import {PROFILE_COLUMNS} from './users.ts';

export function selectBlockedProfiles(
  db: Database,
  blockerId: string,
): Profile[] {
  return db.getRows(
    `SELECT ${PROFILE_COLUMNS} FROM blocks JOIN profiles ON id = blocked_id
     WHERE blocker_id = ?`,
    blockerId,
  );
}

export function hasBlockBetween(
  db: Database,
  userId: string,
  otherUserId: string,
): boolean {
  return db.hasRow(
    `SELECT 1 FROM blocks
     WHERE (blocker_id = :userId AND blocked_id = :otherUserId)
       OR (blocker_id = :otherUserId AND blocked_id = :userId)`,
    {userId, otherUserId},
  );
}

export function insertBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): void {
  db.run(
    `INSERT INTO blocks (blocker_id, blocked_id) VALUES (?, ?)
     ON CONFLICT DO NOTHING`,
    blockerId,
    blockedId,
  );
}

export function deleteBlockRow(
  db: Database,
  blockerId: string,
  blockedId: string,
): void {
  db.run(
    'DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?',
    blockerId,
    blockedId,
  );
}
