import {ApiError} from '../ApiError.ts';
import type {Database} from '../database/Database.ts';
import {
  hasTombstone,
  insertTombstone,
  selectChanges,
  type SyncedTable,
} from '../repositories/changes.ts';
import {deleteRow} from '../repositories/ownedRecords.ts';
import {assertRecordAccess} from './authorization.ts';

interface ChangePage {
  deletedIds: string[];
  cursor: number;
  hasMore: boolean;
}

/** Describes the next `pageSize` changes after `cursor`, without their records. */
export function getChangePage(
  db: Database,
  table: SyncedTable,
  userId: string,
  cursor: number,
  pageSize: number,
): ChangePage {
  const changes = selectChanges(db, table, userId, cursor, pageSize + 1);
  const pageChanges = changes.slice(0, pageSize);
  return {
    deletedIds: pageChanges.flatMap(change => change.deletedId ?? []),
    cursor: pageChanges.at(-1)?.sequence ?? cursor,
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
