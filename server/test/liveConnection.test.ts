import {expect, onTestFinished, test, vi} from 'vitest';
import {toTimestamp} from './support/fixtures.ts';
import {connectLive, openSocket} from './support/liveClient.ts';
import {startTestServer, startWithUser} from './support/testServer.ts';

function installFakeIntervals() {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => void vi.useRealTimers());
}

test.each([
  ['an unknown token', '{"type":"auth","token":"unknown"}', 4401],
  ['a ping', '{"type":"ping"}', 4400],
  ['invalid JSON', '{', 4400],
  ['more than 4 KiB', 'x'.repeat(4097), 1009],
])(
  'closes a socket whose first frame is %s',
  async (_name, frame, expectedCode) => {
    const {url} = await startTestServer();
    const live = await openSocket(url);

    live.socket.send(frame);

    expect(await live.closeCode).toBe(expectedCode);
  },
);

test('closes a socket that does not authenticate in time', async () => {
  const {url} = await startTestServer({limits: {socketAuthTimeoutMs: 1}});

  const live = await openSocket(url);

  expect(await live.closeCode).toBe(4408);
});

test('accepts an auth frame that is still unread when the timeout expires', async () => {
  const {ada} = await startWithUser();
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  onTestFinished(() => void vi.useRealTimers());
  const live = await openSocket(ada.url);
  // Leaves the event loop's poll phase, in which no real timer runs.
  await new Promise(resolve => setImmediate(resolve));

  live.sendMessage({type: 'auth', token: ada.token});
  vi.advanceTimersByTime(5000);

  expect(await live.takeMessageTypes()).toEqual(['snapshot']);
});

test("signing out closes only that session's sockets", async () => {
  const {server, ada} = await startWithUser();
  const live = await connectLive(ada);
  const otherLive = await connectLive(await server.signIn('ada'));

  await ada.delete('/auth/session');

  expect(await live.closeCode).toBe(4401);
  expect(await otherLive.takeMessages()).toEqual([]);
});

test('deleting the account closes the sockets of every session', async () => {
  const {server, ada} = await startWithUser();
  const live = await connectLive(await server.signIn('ada'));

  await ada.delete('/account');

  expect(await live.closeCode).toBe(4401);
});

test('a ping on an expired session closes the socket', async () => {
  const {server, ada} = await startWithUser();
  const live = await connectLive(ada);
  server.setTime(toTimestamp('20:00', '2027-12-01'));

  live.sendMessage({type: 'ping'});

  expect(await live.closeCode).toBe(4401);
});

test("an eleventh socket closes the user's oldest", async () => {
  const {ada} = await startWithUser();
  const oldest = await connectLive(ada);

  await Promise.all(Array.from({length: 10}, () => connectLive(ada)));

  expect(await oldest.closeCode).toBe(4429);
});

test('refuses an upgrade at the limit of unauthenticated sockets', async () => {
  const {server, ada} = await startWithUser({
    limits: {unauthenticatedSockets: 1},
  });
  await connectLive(ada);
  await openSocket(server.url);

  await expect(openSocket(server.url)).rejects.toThrow(
    'Unexpected server response: 429',
  );
});

test('closes a socket that sends too many frames', async () => {
  const {ada} = await startWithUser();
  const live = await connectLive(ada);

  for (let index = 0; index < 31; index++) {
    live.sendMessage({type: 'ping'});
  }

  expect(await live.closeCode).toBe(4429);
});

test('terminates a socket that does not answer the heartbeat', async () => {
  installFakeIntervals();
  const {ada} = await startWithUser();
  const live = await connectLive(ada, {autoPong: false});

  vi.advanceTimersByTime(60_000);

  expect(await live.closeCode).toBe(1006);
});

test('keeps a socket that answers the heartbeat', async () => {
  installFakeIntervals();
  const {ada} = await startWithUser();
  const live = await connectLive(ada, {autoPong: false});
  vi.advanceTimersByTime(30_000);
  live.socket.pong();
  await live.takeMessages();

  vi.advanceTimersByTime(30_000);

  expect(await live.takeMessages()).toEqual([]);
});

test('terminates a socket that has stopped reading', async () => {
  const {server, ada} = await startWithUser();
  await server.post('/dev/users/ada/friends', {count: 200});
  const {socket, snapshot} = await connectLive(ada);
  const {sockets} = server.context;

  socket.pause();
  // About 27 MB, which exceeds the kernel's socket buffers.
  for (let index = 0; index < 500; index++) {
    sockets.sendToUsers([ada.id], snapshot);
  }

  await expect.poll(() => sockets.hasUser(ada.id)).toBe(false);
});
