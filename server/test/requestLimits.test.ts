import {expect, test} from 'vitest';
import {addLocalDays} from '../src/rules/localTime.ts';
import {getOutcome} from './support/client.ts';
import {
  DIARY_INPUT,
  putDiaryEntry,
  putVisit,
  RECORD_ID,
  repeatRequest,
} from './support/fixtures.ts';
import {startTestServer, startWithUser} from './support/testServer.ts';

test('the largest diary entry fits, with every character escaped', async () => {
  const {ada} = await startWithUser();
  const exercise = {
    name: '🦊'.repeat(60),
    sets: 50,
    reps: 500,
    weightKg: 999.9999999999999,
  };
  const entry = {
    ...DIARY_INPUT,
    text: '🦊'.repeat(2000),
    exercises: Array(100).fill(exercise),
  };
  const json = JSON.stringify(entry).replaceAll('🦊', '\\ud83e\\udd8a');

  const {body} = await ada
    .put(`/diary-entries/${RECORD_ID}`, json)
    .type('json');

  expect(body).toMatchObject(entry);
});

test('refuses a body above 128 KiB', async () => {
  const {ada} = await startWithUser();

  const response = await putDiaryEntry(ada, {text: 'x'.repeat(128 * 1024)});

  expect(getOutcome(response)).toBe('413 payload_too_large');
});

test.each([
  ['readsPerUserPerMinute', user => user.get('/me')],
  ['writesPerUserPerDay', user => user.put('/me', {})],
  ['handleSearchesPerUserPerHour', user => user.get('/handles/cleo')],
  ['exportsPerUserPerHour', user => user.get('/account/export')],
])(
  '%s refuses only the user who exceeds it',
  async (limitName, sendRequest) => {
    const server = await startTestServer({limits: {[limitName]: 2}});
    await server.createUser('cleo');
    const ada = await server.signIn('ada');
    await repeatRequest(2, () => sendRequest(ada).expect(200));

    expect(
      getOutcome(await sendRequest(ada).expect('Retry-After', /^\d+$/)),
    ).toBe('429 rate_limited');
    expect(getOutcome(await sendRequest(await server.signIn('ben')))).toBe(
      '200',
    );
  },
);

test('a month of queued writes passes', async () => {
  const {ada} = await startWithUser();

  for (let daysAgo = 31; daysAgo > 0; daysAgo--) {
    const localDate = addLocalDays('2027-03-08', -daysAgo);
    await putVisit(ada, '07:00', '08:00', {localDate});
    await putVisit(ada, '18:00', '19:00', {localDate});
    await putDiaryEntry(ada, {localDate});
  }

  expect(await ada.getItems('/visits')).toHaveLength(62);
  expect(await ada.getItems('/diary-entries')).toHaveLength(31);
});
