import {existsSync, renameSync, rmSync} from 'node:fs';
import Sqlite from 'better-sqlite3';

/** Writes a consistent single-file copy while the server keeps reading and writing. */
export function backUpDatabase(
  sourcePath: string,
  destinationPath: string,
): void {
  if (existsSync(destinationPath)) {
    throw new Error(`Backup destination ${destinationPath} already exists`);
  }
  // An interrupted backup must not look like a complete one.
  const partialPath = `${destinationPath}.partial`;
  rmSync(partialPath, {force: true});

  const source = new Sqlite(sourcePath, {fileMustExist: true});
  try {
    // SQLite's backup API restarts on each write by another process; this reads one snapshot.
    source.prepare('VACUUM INTO ?').run(partialPath);
  } finally {
    source.close();
  }
  renameSync(partialPath, destinationPath);
}
