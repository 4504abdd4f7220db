import {ApiError} from '../ApiError.ts';
import type {Database} from '../database/Database.ts';
import {runTransaction} from '../database/transaction.ts';
import {selectOwnerId, type OwnedTable} from '../repositories/ownedRecords.ts';
import {selectUser} from '../repositories/users.ts';
import type {User} from '../schema.generated.ts';

/** Refuses a caller whose account was deleted after the request was authenticated. */
export function getCurrentUser(db: Database, userId: string): User {
  const user = selectUser(db, userId);
  if (!user) {
    throw new ApiError('unauthorized', `User ${userId} has been deleted`);
  }
  return user;
}

/** Runs `write` in a transaction in which the caller's account exists. */
export function runUserTransaction<Result>(
  db: Database,
  userId: string,
  write: (user: User) => Result,
): Promise<Result> {
  return runTransaction(db, () => write(getCurrentUser(db, userId)));
}

/** Clients choose record ids, so an id must be unused or the caller's own. */
export function assertRecordAccess(
  db: Database,
  table: OwnedTable,
  userId: string,
  id: string,
): void {
  const ownerId = selectOwnerId(db, table, id);
  if (ownerId !== undefined && ownerId !== userId) {
    throw new ApiError('not_found', `Record ${id} not found`);
  }
}
