import {expect, test} from 'vitest';
import {createAuthenticator} from './support/authenticator.ts';
import {
  registerAuthenticator,
  requestPasskeyOptions,
} from './support/passkeys.ts';
import {createClient, getOutcome} from './support/client.ts';
import {repeatRequest, toTimestamp} from './support/fixtures.ts';
import {startWithStrangers, startWithUser} from './support/testServer.ts';

const REGISTRATION_PATH = '/auth/passkey/registration';
const SIGN_IN_PATH = '/auth/passkey/authentication';

async function startPasskeySignIn(assertionOptions = {}) {
  const {server, ada} = await startWithUser();
  const authenticator = await registerAuthenticator(ada);
  const options = await requestPasskeyOptions(server, 'authentication');
  return {
    server,
    ada,
    options,
    assertion: authenticator.createAssertion(options, assertionOptions),
  };
}

test('a registered passkey signs its owner in', async () => {
  const {server, assertion} = await startPasskeySignIn();

  const {body} = await server.post(SIGN_IN_PATH, assertion);

  expect(
    await createClient(server.url, body.token).getBody('/me'),
  ).toMatchObject({handle: 'ada'});
});

test('the list shows when a passkey was added and last used', async () => {
  const {server, ada, assertion} = await startPasskeySignIn();

  server.setTime(toTimestamp('20:01'));
  await server.post(SIGN_IN_PATH, assertion);

  expect(await ada.getItems('/passkeys')).toMatchObject([
    {createdAt: toTimestamp('20:00'), lastUsedAt: toTimestamp('20:01')},
  ]);
});

test('refuses a replayed assertion', async () => {
  const {server, assertion} = await startPasskeySignIn();
  await server.post(SIGN_IN_PATH, assertion).expect(200);

  expect(getOutcome(await server.post(SIGN_IN_PATH, assertion))).toBe(
    '401 invalid_passkey',
  );
});

test.each([{origin: 'https://other.example.com'}, {isUserVerified: false}])(
  'refuses an assertion with %j',
  async assertionOptions => {
    const {server, assertion} = await startPasskeySignIn(assertionOptions);

    expect(getOutcome(await server.post(SIGN_IN_PATH, assertion))).toBe(
      '401 invalid_passkey',
    );
  },
);

test('refuses a challenge after 5 minutes', async () => {
  const {server, assertion} = await startPasskeySignIn();

  server.setTime(toTimestamp('20:05'));

  expect(getOutcome(await server.post(SIGN_IN_PATH, assertion))).toBe(
    '401 invalid_passkey',
  );
});

test('refuses a signature from another key', async () => {
  const {server, options, assertion} = await startPasskeySignIn();
  const {response} = createAuthenticator().createAssertion(options);

  expect(
    getOutcome(await server.post(SIGN_IN_PATH, {...assertion, response})),
  ).toBe('401 invalid_passkey');
});

test('refuses a removed passkey', async () => {
  const {server, ada, assertion} = await startPasskeySignIn();
  const [passkey] = await ada.getItems('/passkeys');

  await ada.delete(`/passkeys/${passkey.id}`).expect(204);

  expect(getOutcome(await server.post(SIGN_IN_PATH, assertion))).toBe(
    '401 invalid_passkey',
  );
});

test('refuses a registration from another origin', async () => {
  const {ada} = await startWithUser();
  const options = await requestPasskeyOptions(ada, 'registration');
  const attestation = createAuthenticator().createAttestation(options, {
    origin: 'https://other.example.com',
  });

  expect(getOutcome(await ada.post(REGISTRATION_PATH, attestation))).toBe(
    '400 invalid_passkey',
  );
});

test("refuses a registration with another user's challenge", async () => {
  const {ada, ben} = await startWithStrangers();
  const attestation = createAuthenticator().createAttestation(
    await requestPasskeyOptions(ada, 'registration'),
  );

  expect(getOutcome(await ben.post(REGISTRATION_PATH, attestation))).toBe(
    '400 invalid_passkey',
  );
});

test('refuses a credential that another user has registered', async () => {
  const {ada, ben} = await startWithStrangers();
  const authenticator = await registerAuthenticator(ada);
  const attestation = authenticator.createAttestation(
    await requestPasskeyOptions(ben, 'registration'),
  );

  expect(getOutcome(await ben.post(REGISTRATION_PATH, attestation))).toBe(
    '400 invalid_passkey',
  );
});

test('refuses an eleventh passkey', async () => {
  const {ada} = await startWithUser();
  await repeatRequest(10, () => registerAuthenticator(ada));

  expect(getOutcome(await ada.post('/auth/passkey/registration-options'))).toBe(
    '409 passkey_limit_reached',
  );
});
