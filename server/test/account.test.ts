import {expect, test} from 'vitest';
import {deleteExpiredRecords} from '../src/services/maintenance.ts';
import {computeHmac} from '../src/services/signInCodes.ts';
import {
  registerAuthenticator,
  requestPasskeyOptions,
} from './support/passkeys.ts';
import {
  putDiaryEntry,
  putGym,
  putVisit,
  RECORD_ID,
  toTimestamp,
} from './support/fixtures.ts';
import {
  countRows,
  listTableNames,
  startWithFriends,
} from './support/testServer.ts';

const EXPIRING_TABLES = [
  'notifications',
  'passkey_challenges',
  'sessions',
  'sign_in_codes',
  'sign_in_events',
];

/** Gives Ada a row in every table. */
async function startWithFullAccount(options = {}) {
  const {server, ada, ben} = await startWithFriends(options);
  const cleo = await server.createUser('cleo');
  await ada.put(`/blocks/${cleo.id}`);
  await cleo.put(`/blocks/${ada.id}`);
  await putGym(ada);
  await putVisit(ada, '19:30', null);
  await putVisit(ben, '19:40', null);
  await putDiaryEntry(ada);
  await ada.delete(`/visits/${RECORD_ID}`);
  await registerAuthenticator(ada);
  await requestPasskeyOptions(ada, 'registration');
  await server.post('/auth/code', {email: 'ada@example.com'});
  return {server, ada, ben};
}

function findTablesContaining(server, values: string[]) {
  return listTableNames(server).filter(name => {
    const content = JSON.stringify(
      server.context.db.getRows(`SELECT * FROM ${name}`),
    );
    return values.some(value => content.includes(value));
  });
}

test('the export holds every kind of record', async () => {
  const {ada} = await startWithFullAccount();

  expect(await ada.getBody('/account/export')).toMatchObject({
    user: {email: 'ada@example.com'},
    timeZone: 'Europe/Berlin',
    status: {state: 'atGym'},
    gyms: [{name: 'Harbor Fitness'}],
    visits: [{start: toTimestamp('19:30')}],
    diaryEntries: [{text: 'Leg day'}],
    follows: [{handle: 'ben'}],
    blocks: [{handle: 'cleo'}],
    passkeys: [{lastUsedAt: null}],
  });
});

test('after deletion, no table holds anything of the user', async () => {
  const {server, ada} = await startWithFullAccount();
  const identifiers = [
    ada.id,
    'Ada Berg',
    'ada@example.com',
    computeHmac(server.context, 'ada@example.com'),
  ];
  expect(findTablesContaining(server, identifiers)).toEqual(
    listTableNames(server),
  );

  await ada.delete('/account').expect(204);

  expect(findTablesContaining(server, identifiers)).toEqual([]);
});

test("deletion keeps a friend's own records", async () => {
  const {ada, ben} = await startWithFullAccount();

  await ada.delete('/account');

  expect(await ben.getBody('/account/export')).toMatchObject({
    visits: [{start: toTimestamp('19:40')}],
    follows: [],
  });
});

test.each([
  [toTimestamp('20:04'), EXPIRING_TABLES],
  [toTimestamp('21:00'), ['notifications', 'sessions']],
  [toTimestamp('20:00', '2027-03-22'), ['notifications', 'sessions']],
  [toTimestamp('20:00', '2027-03-23'), ['sessions']],
  [toTimestamp('20:00', '2027-06-06'), []],
])('the cleanup at %s leaves rows in %j', async (now, expected) => {
  const {server} = await startWithFullAccount();
  server.setTime(now);

  await deleteExpiredRecords(server.context);

  expect(EXPIRING_TABLES.filter(name => countRows(server, name) > 0)).toEqual(
    expected,
  );
});

test('the cleanup deletes the notifications of every batch of users', async () => {
  const {server} = await startWithFullAccount({
    limits: {usersPerCleanupBatch: 1},
  });
  server.setTime(toTimestamp('20:00', '2027-03-23'));

  await deleteExpiredRecords(server.context);

  expect(countRows(server, 'notifications')).toBe(0);
});
