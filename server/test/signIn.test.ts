import {pino} from 'pino';
import {expect, test, vi} from 'vitest';
import {createClient, getOutcome} from './support/client.ts';
import {repeatRequest, toTimestamp} from './support/fixtures.ts';
import {
  listTableNames,
  startTestServer,
  startWithUser,
} from './support/testServer.ts';

function requestCode(server, email = 'nora@example.org') {
  return server.post('/auth/code', {email});
}

function verifyCode(server, code = '123456', email = 'nora@example.org') {
  return server.post('/auth/verify', {email, code});
}

async function signInByCode(server, email: string) {
  await requestCode(server, email).expect(204);
  const response = await verifyCode(server, '123456', email).expect(200);
  return response.body;
}

test('a first sign-in creates a user with no profile', async () => {
  const server = await startTestServer();

  const {token} = await signInByCode(server, 'nora@example.org');

  expect(await createClient(server.url, token).getBody('/me')).toMatchObject({
    email: 'nora@example.org',
    handle: null,
    displayName: null,
    notifyMaster: true,
    sharingPaused: false,
    weeklyGoalDays: 3,
  });
});

test('addresses that differ in case and spaces share one account', async () => {
  const server = await startTestServer();

  const first = await signInByCode(server, 'Nora.Vik@Example.org');
  const second = await signInByCode(server, 'nora.vik@example.org ');

  expect(second.user.id).toBe(first.user.id);
});

test.each([
  ['ada@example.com', '204'],
  ['unknown@example.com', '204'],
  ["o'brien+gym@example.co.uk", '204'],
  ['', '400 invalid_email'],
  ['nora@example', '400 invalid_email'],
  ['a@example.org, b@example.org', '400 invalid_email'],
  ['a@example.org\r\nBcc: b@example.org', '400 invalid_email'],
])('requesting a code for %j answers %s', async (email, expected) => {
  const {server} = await startWithUser();

  expect(getOutcome(await requestCode(server, email))).toBe(expected);
});

test.each([
  [' 048213 ', '200'],
  ['048 213', '200'],
  ['48213', '401 invalid_code'],
  ['048214', '401 invalid_code'],
])('code 048213 entered as %j answers %s', async (code, expected) => {
  const server = await startTestServer({
    overrides: {generateSignInCode: () => '048213'},
  });
  await requestCode(server);

  expect(getOutcome(await verifyCode(server, code))).toBe(expected);
});

test('a code works only once', async () => {
  const server = await startTestServer();
  await signInByCode(server, 'nora@example.org');

  expect(getOutcome(await verifyCode(server))).toBe('401 invalid_code');
});

test('a code works only for its own address', async () => {
  const server = await startTestServer();
  await requestCode(server, 'other@example.org');

  expect(getOutcome(await verifyCode(server))).toBe('401 invalid_code');
});

test('a new code replaces the previous one', async () => {
  const codes = ['111111', '222222'];
  const server = await startTestServer({
    overrides: {generateSignInCode: () => codes.shift()},
  });
  await repeatRequest(2, () => requestCode(server));

  expect(getOutcome(await verifyCode(server, '111111'))).toBe(
    '401 invalid_code',
  );
  expect(getOutcome(await verifyCode(server, '222222'))).toBe('200');
});

test.each([
  ['20:09:59', '200'],
  ['20:10:00', '401 invalid_code'],
])(
  'a code sent at 20:00 and entered at %s answers %s',
  async (time, expected) => {
    const server = await startTestServer();
    await requestCode(server);

    server.setTime(toTimestamp(time));

    expect(getOutcome(await verifyCode(server))).toBe(expected);
  },
);

test.each([
  [4, '200'],
  [5, '401 invalid_code'],
])(
  'the right code after %i wrong attempts answers %s',
  async (attemptCount, expected) => {
    const server = await startTestServer();
    await requestCode(server);

    await repeatRequest(attemptCount, () => verifyCode(server, '000000'));

    expect(getOutcome(await verifyCode(server))).toBe(expected);
  },
);

test('the limit of 10 codes an hour for an address survives a restart', async () => {
  const server = await startTestServer();
  await repeatRequest(10, () => requestCode(server));

  await server.post('/dev/restart');

  expect(getOutcome(await requestCode(server))).toBe('429 rate_limited');
  expect(server.sentMail).toHaveLength(10);
});

test('an address at its limit gets a code again after an hour', async () => {
  const server = await startTestServer();
  await repeatRequest(10, () => requestCode(server));

  server.setTime(toTimestamp('21:00'));

  expect(getOutcome(await requestCode(server))).toBe('204');
});

test("a failed delivery does not count toward the address's limit", async () => {
  const sendMail = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection refused'));
  const server = await startTestServer({
    limits: {codesPerEmailPerHour: 1},
    overrides: {mailer: {sendMail}, logger: pino({enabled: false})},
  });

  expect(getOutcome(await requestCode(server))).toBe('503 mail_unavailable');
  expect(getOutcome(await requestCode(server))).toBe('204');
});

test('the limit on failures for an address spans codes and restarts', async () => {
  const server = await startTestServer({limits: {failuresPerEmailPerDay: 2}});
  await repeatRequest(2, async () => {
    await requestCode(server);
    await verifyCode(server, '000000');
  });

  await server.post('/dev/restart');

  expect(getOutcome(await verifyCode(server))).toBe('429 rate_limited');
});

test('one IP address gets 30 codes an hour', async () => {
  const server = await startTestServer();
  for (let index = 0; index < 30; index++) {
    await requestCode(server, `member${index}@example.org`).expect(204);
  }

  expect(getOutcome(await requestCode(server))).toBe('429 rate_limited');
});

test.each([
  [['loopback'], '204'],
  [[], '429 rate_limited'],
])(
  'with trusted proxies %j, a second forwarded address answers %s',
  async (trustedProxies, expected) => {
    const server = await startTestServer({
      config: {trustedProxies},
      limits: {codesPerIpPerHour: 1},
    });
    await requestCode(server).set('X-Forwarded-For', '192.0.2.1');

    const response = await requestCode(server).set(
      'X-Forwarded-For',
      '192.0.2.2',
    );

    expect(getOutcome(response)).toBe(expected);
  },
);

test('verifications are limited per IP address', async () => {
  const server = await startTestServer({
    limits: {signInRequestsPerIpPerHour: 2},
  });
  await repeatRequest(2, () =>
    verifyCode(server, '000000', 'other@example.org'),
  );

  expect(getOutcome(await verifyCode(server))).toBe('429 rate_limited');
});

test('the database holds neither a code nor a token in plain text', async () => {
  const server = await startTestServer();
  const {token} = await signInByCode(server, 'nora@example.org');
  await requestCode(server);

  const rows = listTableNames(server).map(name =>
    server.context.db.getRows(`SELECT * FROM ${name}`),
  );

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`"123456"|${token}`));
});

test('signing out revokes only the calling session', async () => {
  const {server, ada} = await startWithUser();
  const secondPhone = await server.signIn('ada');

  await ada.delete('/auth/session').expect(204);

  expect(getOutcome(await ada.get('/me'))).toBe('401 unauthorized');
  expect(getOutcome(await secondPhone.get('/me'))).toBe('200');
});

test('a session expires after 90 idle days', async () => {
  const {server, ada} = await startWithUser();

  server.setTime(toTimestamp('20:00', '2027-06-06'));

  expect(getOutcome(await ada.get('/me'))).toBe('401 unauthorized');
});

test('using a session restarts its idle timeout', async () => {
  const {server, ada} = await startWithUser();
  server.setTime(toTimestamp('20:00', '2027-06-05'));
  await ada.get('/me');

  server.setTime(toTimestamp('20:00', '2027-09-01'));

  expect(getOutcome(await ada.get('/me'))).toBe('200');
});
