import type {Database} from './Database.ts';

interface PendingWrite {
  write(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const pendingWritesByDatabase = new WeakMap<Database, PendingWrite[]>();

/** Returns the function that settles the write's promise after the commit. */
function runInSavepoint(
  db: Database,
  {write, resolve, reject}: PendingWrite,
): () => void {
  try {
    const result = db.runAtomically(write);
    return () => resolve(result);
  } catch (error) {
    // On a full disk or an I/O error, SQLite can roll back the whole transaction.
    if (!db.connection.inTransaction) {
      throw error;
    }
    return () => reject(error);
  }
}

/** Runs by itself at the end of an event-loop turn. Call it before closing `db`. */
export function commitPendingWrites(db: Database): void {
  const writes = pendingWritesByDatabase.get(db);
  if (!writes) {
    return;
  }
  pendingWritesByDatabase.delete(db);
  try {
    const settlers = db.runAtomically(() =>
      writes.map(write => runInSavepoint(db, write)),
    );
    settlers.forEach(settlePromise => settlePromise());
  } catch (error) {
    writes.forEach(({reject}) => reject(error));
  }
}

/**
 * Runs the synchronous `write` atomically. Resolves with its result once the
 * commit is durable; rolls back and rejects if `write` throws. The writes of one
 * event-loop turn run in order at its end and share a commit, and so one fsync.
 */
export function runTransaction<Result>(
  db: Database,
  write: () => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const writes = pendingWritesByDatabase.get(db) ?? [];
    if (writes.length === 0) {
      pendingWritesByDatabase.set(db, writes);
      setImmediate(commitPendingWrites, db);
    }
    writes.push({write, resolve, reject});
  });
}
