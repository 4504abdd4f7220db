import type {Database} from '../database/Database.ts';

/** A table whose rows have an `id` and belong to one `user_id`. */
export type OwnedTable = 'gyms' | 'visits' | 'diary_entries' | 'passkeys';

export function selectOwnerId(
  db: Database,
  table: OwnedTable,
  id: string,
): string | undefined {
  return db.getValue(`SELECT user_id FROM ${table} WHERE id = ?`, id);
}

export function deleteRow(db: Database, table: OwnedTable, id: string): void {
  db.run(`DELETE FROM ${table} WHERE id = ?`, id);
}
