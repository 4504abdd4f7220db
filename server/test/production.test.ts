import {expect, test} from 'vitest';
import {backUpDatabase} from '../src/database/backup.ts';
import {createClient, getOutcome} from './support/client.ts';
import {putGym, putPushToken, putVisit, RECORD_ID} from './support/fixtures.ts';
import {connectLive} from './support/liveClient.ts';
import {spawnEntryPoint} from './support/processes.ts';
import {
  createDeployment,
  createTemporaryPath,
  startProductionServer,
} from './support/production.ts';
import {createMutualFollow} from './support/testServer.ts';

async function startSignedIn() {
  const deployment = await createDeployment();
  const server = await startProductionServer(deployment.environment);
  return {
    ...deployment,
    server,
    ada: await deployment.signIn(server, 'ada@example.org'),
  };
}

test('signs a user in with a code sent by SMTP', async () => {
  const {ada, inbox} = await startSignedIn();

  expect(inbox[0]).toContain('From: Gym Check Friend <hello@example.com>');
  expect(await ada.getBody('/me')).toMatchObject({email: 'ada@example.org'});
});

test.each([
  [451, '4.3.0 Try ada@example.org later', '503 mail_unavailable'],
  [554, '5.7.1 Relaying to ada@example.org denied', '503 mail_unavailable'],
  [550, '5.1.1 No mailbox ada@example.org', '400 invalid_email'],
])(
  'the SMTP reply %i %s answers %s and logs no address',
  async (responseCode, message, expected) => {
    const {environment} = await createDeployment({
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error(message), {responseCode})),
    });
    const server = await startProductionServer(environment);

    const response = await server.post('/auth/code', {
      email: 'ada@example.org',
    });

    expect(getOutcome(response)).toBe(expected);
    expect(server.logLines.join('')).not.toContain('example.org');
  },
);

test('the log holds no token, code, e-mail address or coordinate', async () => {
  const {server, ada, getLastCode} = await startSignedIn();
  await connectLive(ada);
  await putGym(ada, {lat: 53.5436});
  await ada.put(`/gyms/${RECORD_ID}`, '{"lat":53.5436,').type('json');
  await ada.get('/handles/ada@example.org');

  await server.stop();

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/gyms/:id","statusCode":200');
  expect(log).not.toMatch(
    new RegExp(`${ada.token}|${getLastCode()}|example\\.org|53\\.5436`),
  );
});

test('a restart keeps sessions and repeats no notification', async () => {
  const {server, ada, environment, signIn} = await startSignedIn();
  const ben = await signIn(server, 'ben@example.org');
  await ada.put('/me', {handle: 'ada', displayName: 'Ada'});
  await ben.put('/me', {handle: 'ben', displayName: 'Ben'});
  await createMutualFollow(ada, ben);
  await putPushToken(ada);
  const start = new Date().toISOString();
  const arrival = {start, localDate: start.slice(0, 10)};
  await putVisit(ben, '00:00', null, {...arrival, id: RECORD_ID});
  await ben.delete(`/visits/${RECORD_ID}`);
  await server.stop();

  const {url} = await startProductionServer(environment);
  const live = await connectLive(createClient(url, ada.token));
  await putVisit(createClient(url, ben.token), '00:00', null, arrival);

  expect(await live.takeMessages()).toMatchObject([{status: {state: 'atGym'}}]);
});

test('a backup of a running server restores its sessions and visits', async () => {
  const {ada, environment} = await startSignedIn();
  await putVisit(ada, '18:00', '19:00', {localDate: '2024-03-08'});
  const backupPath = createTemporaryPath('backup.sqlite');

  const {exitCode} = await spawnEntryPoint(
    'src/backup.ts',
    environment,
    backupPath,
  );
  expect(await exitCode).toBe(0);

  const {url} = await startProductionServer({
    ...environment,
    DATABASE_PATH: backupPath,
  });
  expect(await createClient(url, ada.token).getItems('/visits')).toMatchObject([
    {minutes: 60},
  ]);
});

test('a backup never overwrites a file', async () => {
  const {environment} = await startSignedIn();

  expect(() =>
    backUpDatabase(environment.DATABASE_PATH, environment.DATABASE_PATH),
  ).toThrow('already exists');
});

test('SIGTERM closes sockets, finishes the request in progress and exits with 0', async () => {
  const pendingCallbacks = [];
  const {environment, signIn} = await createDeployment({
    onRcptTo: ({address}, _session, callback) =>
      address === 'slow@example.org'
        ? pendingCallbacks.push(callback)
        : callback(),
  });
  const {child, firstLine, exitCode} = await spawnEntryPoint(
    'src/main.ts',
    environment,
  );
  const server = createClient(`http://127.0.0.1:${JSON.parse(firstLine).port}`);
  const live = await connectLive(await signIn(server, 'ada@example.org'));
  const outcome = server
    .post('/auth/code', {email: 'slow@example.org'})
    .then(getOutcome);
  await expect.poll(() => pendingCallbacks).toHaveLength(1);

  child.kill('SIGTERM');
  expect(await live.closeCode).toBe(1001);
  pendingCallbacks[0]();

  expect(await outcome).toBe('204');
  expect(await exitCode).toBe(0);
});

test('an invalid configuration is logged and exits with 1', async () => {
  const {firstLine, exitCode} = await spawnEntryPoint('src/main.ts', {});

  expect(JSON.parse(firstLine).msg).toContain('DATABASE_PATH is required');
  expect(await exitCode).toBe(1);
});
