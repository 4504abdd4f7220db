import {describe, expect, test} from 'vitest';
import {registerAuthenticator} from './support/passkeys.ts';
import {createClient, getOutcome} from './support/client.ts';
import {
  createVisitInput,
  DIARY_INPUT,
  GYM_INPUT,
  putDiaryEntry,
  putGym,
  putVisit,
  RECORD_ID,
} from './support/fixtures.ts';
import {fillPath, OPERATIONS} from './support/openapi.ts';
import {startTestServer, startWithStrangers} from './support/testServer.ts';

const COLLECTIONS = {
  '/gyms': {createRecord: putGym, edit: {...GYM_INPUT, name: 'Edited'}},
  '/visits': {
    createRecord: user => putVisit(user, '18:00', null),
    edit: createVisitInput('18:00', '19:00'),
  },
  '/diary-entries': {
    createRecord: putDiaryEntry,
    edit: {...DIARY_INPUT, updatedAt: '2027-03-09T00:00:00Z'},
  },
  '/passkeys': {createRecord: registerAuthenticator},
};

test('only health and sign-in are public', () => {
  const publicPaths = OPERATIONS.filter(({isPublic}) => isPublic).map(
    ({path}) => path,
  );

  expect(publicPaths).toEqual([
    '/health',
    '/auth/code',
    '/auth/verify',
    '/auth/passkey/authentication-options',
    '/auth/passkey/authentication',
  ]);
});

test.each(OPERATIONS.filter(({isPublic}) => !isPublic))(
  '$operationId refuses a missing or unknown token',
  async ({method, path}) => {
    const {url} = await startTestServer();

    const responses = await Promise.all(
      [undefined, 'unknown'].map(token =>
        createClient(url, token).send(method, fillPath(path, RECORD_ID)),
      ),
    );

    expect(responses.map(getOutcome)).toEqual([
      '401 unauthorized',
      '401 unauthorized',
    ]);
  },
);

describe("another user's record", () => {
  test.each(OPERATIONS.filter(({path}) => path.endsWith('/{id}')))(
    'is refused by $operationId',
    async ({method, path}) => {
      const {ada, ben} = await startWithStrangers();
      const listPath = path.replace('/{id}', '');
      const {createRecord, edit} = COLLECTIONS[listPath];
      await createRecord(ada);
      const [record] = await ada.getItems(listPath);

      const response = await ben.send(
        method,
        fillPath(path, record.id),
        method === 'put' ? edit : undefined,
      );

      expect(getOutcome(response)).toBe('404 not_found');
      expect(await ada.getItems(listPath)).toEqual([record]);
    },
  );

  test.each(Object.keys(COLLECTIONS))('is absent from %s', async listPath => {
    const {ada, ben} = await startWithStrangers();

    await COLLECTIONS[listPath].createRecord(ada);

    expect(await ben.getItems(listPath)).toEqual([]);
  });
});
