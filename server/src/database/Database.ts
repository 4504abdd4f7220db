import Sqlite from 'better-sqlite3';
import {applyMigrations} from './migrations.ts';

/** A migrated SQLite connection that prepares each distinct statement once. */
export class Database {
  readonly connection: Sqlite.Database;
  readonly #statements = new Map<string, Sqlite.Statement>();
  readonly #transaction: Sqlite.Transaction<(write: () => unknown) => unknown>;

  constructor(path: string) {
    this.connection = new Sqlite(path);
    this.connection.pragma('journal_mode = WAL');
    // The WAL default, NORMAL, can lose an acknowledged write on power loss.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
    applyMigrations(this.connection);
    this.#transaction = this.connection.transaction(write => write());
  }

  getRow<Row>(sql: string, ...parameters: unknown[]): Row | undefined {
    return this.#getStatement(sql).get(...parameters) as Row | undefined;
  }

  getRows<Row>(sql: string, ...parameters: unknown[]): Row[] {
    return this.#getStatement(sql).all(...parameters) as Row[];
  }

  /** Returns the first column of the first row. */
  getValue<Value>(sql: string, ...parameters: unknown[]): Value | undefined {
    return this.getValues<Value>(sql, ...parameters)[0];
  }

  /** Returns the first column of each row. */
  getValues<Value>(sql: string, ...parameters: unknown[]): Value[] {
    const rows = this.getRows<object>(sql, ...parameters);
    return rows.map(row => Object.values(row)[0]);
  }

  hasRow(sql: string, ...parameters: unknown[]): boolean {
    return this.getRow(sql, ...parameters) !== undefined;
  }

  run(sql: string, ...parameters: unknown[]): Sqlite.RunResult {
    return this.#getStatement(sql).run(...parameters);
  }

  /** Runs `write` in a transaction, or in a savepoint if one is open. Services use `runTransaction`. */
  runAtomically<Result>(write: () => Result): Result {
    return this.#transaction.immediate(write) as Result;
  }

  /** A power failure can undo `write` until the next commit, but cannot corrupt the file. */
  runWithoutFsync(write: () => void): void {
    this.connection.exec('PRAGMA synchronous = NORMAL');
    try {
      write();
    } finally {
      this.connection.exec('PRAGMA synchronous = FULL');
    }
  }

  close(): void {
    this.connection.close();
  }

  #getStatement(sql: string): Sqlite.Statement {
    let statement = this.#statements.get(sql);
    if (!statement) {
      statement = this.connection.prepare(sql);
      this.#statements.set(sql, statement);
    }
    return statement;
  }
}

/** `Entity` as SQLite returns it, with each boolean as 0 or 1. */
export type SqliteRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};
