import type {Database} from './Database.ts';

/**
 * Runs the synchronous `write` atomically. Resolves with its result once the
 * commit is durable; rolls back and rejects if `write` throws.
 */
export async function runTransaction<Result>(
  db: Database,
  write: () => Result,
): Promise<Result> {
  return db.connection.transaction(write).immediate();
}
