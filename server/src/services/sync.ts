import {ApiError} from '../ApiError.ts';
import type {Database} from '../database/Database.ts';
import {
  hasTombstone,
  insertTombstone,
  selectChanges,
  selectChangeSequence,
  type ChangeRange,
  type SyncedTable,
} from '../repositories/changes.ts';
import {deleteRow} from '../repositories/ownedRecords.ts';
import {assertRecordAccess} from './authorization.ts';

interface PageRequest {
  table: SyncedTable;
  userId: string;
  cursor: number;
  pageSize: number;
}

interface ChangePage<Item> {
  items: Item[];
  deletedIds: string[];
  cursor: number;
  hasMore: boolean;
}

/** Returns the next `pageSize` changes after `cursor`. */
export function getChangePage<Item>(
  db: Database,
  {table, userId, cursor, pageSize}: PageRequest,
  selectItems: (range: ChangeRange) => Item[],
): ChangePage<Item> {
  // After a backup is restored, a phone's cursor can be ahead of the database.
  const after = cursor > selectChangeSequence(db, userId) ? 0 : cursor;
  const changes = selectChanges(db, table, userId, after, pageSize + 1);
  const pageChanges = changes.slice(0, pageSize);
  const through = pageChanges.at(-1)?.sequence ?? after;
  return {
    items: selectItems({userId, after, through}),
    deletedIds: pageChanges.flatMap(change => change.deletedId ?? []),
    cursor: through,
    hasMore: changes.length > pageSize,
  };
}

export function assertRecordWritable(
  db: Database,
  table: SyncedTable,
  userId: string,
  id: string,
): void {
  assertRecordAccess(db, table, userId, id);
  if (hasTombstone(db, table, userId, id)) {
    throw new ApiError('record_deleted', `Record ${id} has been deleted`);
  }
}

/** An unknown id gets a tombstone too, because its timed-out PUT may still arrive. */
export function deleteSyncedRecord(
  db: Database,
  table: SyncedTable,
  userId: string,
  id: string,
): void {
  assertRecordAccess(db, table, userId, id);
  deleteRow(db, table, id);
  insertTombstone(db, table, userId, id);
}
