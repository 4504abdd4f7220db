import {expect, onTestFinished, test} from 'vitest';
import {Database} from '../src/database/Database.ts';
import {
  commitPendingWrites,
  runTransaction,
} from '../src/database/transaction.ts';
import {createTemporaryPath} from './support/production.ts';

function createDatabase() {
  const path = createTemporaryPath('data.sqlite');
  const db = new Database(path);
  const reader = new Database(path);
  onTestFinished(() => [db, reader].forEach(database => database.close()));
  db.run(`CREATE TABLE items (
    name TEXT PRIMARY KEY,
    parent TEXT REFERENCES items DEFERRABLE INITIALLY DEFERRED
  )`);
  return {
    db,
    insertItem: (name, parent = null) =>
      runTransaction(db, () =>
        db.run('INSERT INTO items VALUES (?, ?)', name, parent),
      ),
    listCommittedNames: () =>
      reader.getValues('SELECT name FROM items ORDER BY rowid'),
  };
}

async function getStatuses(promises) {
  return (await Promise.allSettled(promises)).map(result => result.status);
}

test('the writes of one event-loop turn share a commit', async () => {
  const {db, insertItem, listCommittedNames} = createDatabase();

  insertItem('first');

  expect(await runTransaction(db, listCommittedNames)).toEqual([]);
});

test('a write resolves after its whole group is committed in order', async () => {
  const {insertItem, listCommittedNames} = createDatabase();
  const firstWrite = insertItem('first');
  insertItem('second');

  await firstWrite;

  expect(listCommittedNames()).toEqual(['first', 'second']);
});

test('a write that throws is rolled back alone', async () => {
  const {db, insertItem, listCommittedNames} = createDatabase();

  const statuses = await getStatuses([
    insertItem('first'),
    runTransaction(db, () => {
      db.run("INSERT INTO items (name) VALUES ('second')");
      throw new Error('Refused');
    }),
    insertItem('third'),
  ]);

  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listCommittedNames()).toEqual(['first', 'third']);
});

test('a failed commit rejects every write of its group', async () => {
  const {insertItem, listCommittedNames} = createDatabase();

  const statuses = await getStatuses([
    insertItem('first'),
    insertItem('second', 'missing parent'),
  ]);

  expect(statuses).toEqual(['rejected', 'rejected']);
  expect(listCommittedNames()).toEqual([]);
});

test('a write after a failed commit succeeds', async () => {
  const {insertItem, listCommittedNames} = createDatabase();
  await getStatuses([insertItem('first', 'missing parent')]);

  await insertItem('second');

  expect(listCommittedNames()).toEqual(['second']);
});

test('a rollback by SQLite rejects every write of the group', async () => {
  const {db, insertItem, listCommittedNames} = createDatabase();

  const statuses = await getStatuses([
    insertItem('first'),
    runTransaction(db, () =>
      db.run("INSERT OR ROLLBACK INTO items (name) VALUES ('first')"),
    ),
    insertItem('third'),
  ]);

  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(listCommittedNames()).toEqual([]);
});

test('commitPendingWrites commits before the turn ends', () => {
  const {db, insertItem, listCommittedNames} = createDatabase();
  insertItem('first');

  commitPendingWrites(db);

  expect(listCommittedNames()).toEqual(['first']);
});
