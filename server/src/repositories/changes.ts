import type {Database} from '../database/Database.ts';

/** A table that phones read incrementally, by change cursor. */
export type SyncedTable = 'visits' | 'diary_entries';

/** A user's changes with `after` < sequence <= `through`. */
export interface ChangeRange {
  userId: string;
  after: number;
  through: number;
}

interface Change {
  sequence: number;
  deletedId: string | null;
}

export function selectChangeSequence(db: Database, userId: string): number {
  return Number(
    db.getValue('SELECT change_sequence FROM users WHERE id = ?', userId),
  );
}

export function incrementChangeSequence(db: Database, userId: string): number {
  return Number(
    db.getValue(
      `UPDATE users SET change_sequence = change_sequence + 1
       WHERE id = ? RETURNING change_sequence`,
      userId,
    ),
  );
}

export function selectChanges(
  db: Database,
  table: SyncedTable,
  userId: string,
  after: number,
  limit: number,
): Change[] {
  return db.getRows(
    `SELECT change_sequence AS sequence, NULL AS deletedId FROM ${table}
     WHERE user_id = :userId AND change_sequence > :after
     UNION ALL
     SELECT change_sequence, record_id FROM tombstones
     WHERE user_id = :userId AND table_name = :table AND change_sequence > :after
     ORDER BY sequence LIMIT :limit`,
    {table, userId, after, limit},
  );
}

export function hasTombstone(
  db: Database,
  table: SyncedTable,
  userId: string,
  id: string,
): boolean {
  return db.hasRow(
    `SELECT 1 FROM tombstones
     WHERE user_id = :userId AND table_name = :table AND record_id = :id`,
    {userId, table, id},
  );
}

export function insertTombstone(
  db: Database,
  table: SyncedTable,
  userId: string,
  id: string,
): void {
  db.run(
    `INSERT INTO tombstones (user_id, table_name, record_id, change_sequence)
     VALUES (:userId, :table, :id, :sequence) ON CONFLICT DO NOTHING`,
    {userId, table, id, sequence: incrementChangeSequence(db, userId)},
  );
}
