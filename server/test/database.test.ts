import Sqlite from 'better-sqlite3';
import {expect, onTestFinished, test} from 'vitest';
import {Database} from '../src/database/Database.ts';
import {applyMigrations} from '../src/database/migrations.ts';
import {createTemporaryPath} from './support/production.ts';

test('every foreign key is the first column of an index', () => {
  const foreignKeys = new Database(':memory:').getRows<{
    name: string;
    isIndexed: number;
  }>(
    `SELECT tables.name || '.' || foreign_key."from" AS name, EXISTS (
       SELECT 1 FROM pragma_index_list(tables.name) AS indexes,
         pragma_index_info(indexes.name) AS columns
       WHERE columns.seqno = 0 AND columns.name = foreign_key."from"
     ) AS isIndexed
     FROM sqlite_schema AS tables,
       pragma_foreign_key_list(tables.name) AS foreign_key
     WHERE tables.type = 'table'`,
  );

  expect(foreignKeys).toContainEqual({name: 'visits.gym_id', isIndexed: 1});
  expect(foreignKeys.filter(key => !key.isIndexed)).toEqual([]);
});

test('a database file uses WAL with synchronous=FULL', () => {
  const db = new Database(createTemporaryPath('data.sqlite'));
  onTestFinished(() => db.close());

  expect([
    db.getValue('PRAGMA journal_mode'),
    db.getValue('PRAGMA synchronous'),
  ]).toEqual(['wal', 2]);
});

test('runWithoutFsync writes with synchronous=NORMAL', () => {
  const db = new Database(':memory:');
  let level;

  db.runWithoutFsync(() => {
    level = db.connection.pragma('synchronous', {simple: true});
  });

  expect(level).toBe(1);
});

test('runWithoutFsync restores synchronous=FULL after a failed write', () => {
  const db = new Database(':memory:');

  expect(() => db.runWithoutFsync(() => db.run('INVALID'))).toThrow(
    'syntax error',
  );
  expect(db.connection.pragma('synchronous', {simple: true})).toBe(2);
});

test('applies only the pending migrations', () => {
  const connection = new Sqlite(':memory:');
  applyMigrations(connection, ['CREATE TABLE first (id)']);

  applyMigrations(connection, [
    'CREATE TABLE first (id)',
    'CREATE TABLE second (id)',
  ]);

  expect(connection.pragma('user_version', {simple: true})).toBe(2);
});

test('a failing migration rolls back all pending ones', () => {
  const connection = new Sqlite(':memory:');

  expect(() =>
    applyMigrations(connection, ['CREATE TABLE first (id)', 'INVALID']),
  ).toThrow('syntax error');
  expect(connection.prepare('SELECT name FROM sqlite_schema').all()).toEqual(
    [],
  );
});

test('refuses a database with a newer schema', () => {
  const connection = new Sqlite(':memory:');
  connection.pragma('user_version = 2');

  expect(() => applyMigrations(connection, ['SELECT 1'])).toThrow(
    'Unsupported schema version 2; expected <= 1',
  );
});
