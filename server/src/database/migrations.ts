import {readdirSync, readFileSync} from 'node:fs';
import type Sqlite from 'better-sqlite3';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

function readMigrations(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.sql'))
    .sort()
    .map(fileName =>
      readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8'),
    );
}

/** Applies all pending migrations or none. `user_version` counts the applied ones. */
export function applyMigrations(
  connection: Sqlite.Database,
  migrations = readMigrations(),
): void {
  const transaction = connection.transaction(() => {
    const version = Number(connection.pragma('user_version', {simple: true}));
    if (version > migrations.length) {
      throw new Error(
        `Unsupported schema version ${version}; expected <= ${migrations.length}`,
      );
    }
    for (const sql of migrations.slice(version)) {
      connection.exec(sql);
    }
    connection.pragma(`user_version = ${migrations.length}`);
  });
  transaction.immediate();
}
