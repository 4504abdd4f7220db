import {
  startConnectedPhone,
  SUSPENDED_PHONE,
  waitForLiveConnection,
} from '../../../test/support/connectedPhone';
import {deferNextResult} from '../../../test/support/deferResult';
import {
  startPhone,
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../test/support/testPhone';
import {createLiveClient} from '../../api/liveClient';
import {createEmitter} from '../../domain/emitter';
import {RequestError} from '../../domain/requestError';
import {selectNewFollowerCount} from '../../store/friends/followsSlice';
import {selectFriendStatuses} from '../../store/friends/friendStatusesSlice';
import {refreshFriendStatuses} from '../../store/friends/friendStatusThunks';
import {selectIsSignedIn} from '../../store/session/tokenSlice';
import {
  selectIsLiveConnected,
  selectIsOffline,
} from '../../store/sync/connectionSlice';
import {selectSync} from '../../store/sync/syncSlice';

const POLL_INTERVAL_MINUTES = 0.25;

let server;
let sam;
let maya;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  maya = await server.createFriend(sam, 'maya');
});

function listStates(phone) {
  return phone.select(selectFriendStatuses).map(({state}) => state);
}

/** Returns a `/live` client that opens no socket and receives only what the test emits. */
function createStubLiveClient() {
  const messages = createEmitter();
  return {
    ...createLiveClient(server.url),
    connect: jest.fn(),
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
  };
}

describe('while connected', () => {
  test('applies a friend’s arrival', async () => {
    const phone = await startConnectedPhone(server, sam);

    await server.simulateArrival('maya');

    await waitUntil(() => expect(listStates(phone)).toEqual(['atGym']));
  });

  test('removes a friend who pauses sharing', async () => {
    const phone = await startConnectedPhone(server, sam);

    await maya.sendRequest('PUT', '/me', {sharingPaused: true});

    await waitUntil(() => expect(listStates(phone)).toEqual([]));
  });

  test('does not poll', async () => {
    const phone = await startConnectedPhone(server, sam);
    const listFriendStatuses = jest.spyOn(phone.api, 'listFriendStatuses');

    await phone.advanceClock(5);

    expect(listFriendStatuses).not.toHaveBeenCalled();
  });

  test('keeps a change that arrives during a slower request', async () => {
    const phone = await startConnectedPhone(server, sam);
    const response = deferNextResult(phone.api, 'listFriendStatuses');
    const refresh = phone.dispatch(refreshFriendStatuses());
    await response.completion;

    await server.simulateArrival('maya');
    await waitUntil(() => expect(listStates(phone)).toEqual(['atGym']));
    response.releaseResult();
    await refresh;

    expect(listStates(phone)).toEqual(['atGym']);
  });

  test('signs out when the server revokes the session', async () => {
    const phone = await startConnectedPhone(server, sam);

    await sam.sendRequest('DELETE', '/account');

    await waitUntil(() => expect(phone.select(selectIsSignedIn)).toBe(false));
  });

  test.each([
    {methodName: 'putPushToken', expected: {isPushRegistered: true}},
    {methodName: 'listFollows', expected: {hasLoadedFollows: true}},
  ])(
    'repeats a failed first $methodName on the next heartbeat',
    async ({methodName, expected}) => {
      const live = createStubLiveClient();
      const phone = await startPhone(server, {services: {live}});
      const request = jest
        .spyOn(phone.api, methodName)
        .mockRejectedValue(new RequestError('internal_error'));
      await phone.signIn(sam);

      request.mockRestore();
      await live.emitMessage({type: 'pong'});

      await waitUntil(() =>
        expect(phone.select(selectSync)).toMatchObject(expected),
      );
    },
  );
});

describe('while the socket is down', () => {
  let phone;

  beforeEach(async () => {
    phone = await startSignedInPhone(server, sam, {
      services: {live: createStubLiveClient()},
      supportsInstantAlerts: false,
    });
  });

  test('polls the statuses every 15 seconds', async () => {
    await phone.advanceClock(POLL_INTERVAL_MINUTES);
    await server.simulateArrival('maya');

    await phone.advanceClock(POLL_INTERVAL_MINUTES);

    expect(listStates(phone)).toEqual(['atGym']);
  });

  test('polls the notifications', async () => {
    await server.simulateArrival('maya');

    await phone.advanceClock(POLL_INTERVAL_MINUTES);

    expect(phone.notifications.listShownTitles()).toEqual([
      'Maya is at the gym',
    ]);
  });

  test('polls the follows', async () => {
    const omar = await server.createAccount('omar');
    await omar.followUser(sam);

    await phone.advanceClock(POLL_INTERVAL_MINUTES);

    expect(phone.select(selectNewFollowerCount)).toBe(1);
  });

  test('goes offline when a poll fails', async () => {
    jest
      .spyOn(phone.api, 'listFriendStatuses')
      .mockRejectedValue(new RequestError('internal_error'));

    await phone.advanceClock(POLL_INTERVAL_MINUTES);

    expect(phone.select(selectIsOffline)).toBe(true);
  });

  test('stops polling in the background', async () => {
    await phone.lifecycle.setForeground(false);
    await server.simulateArrival('maya');

    await phone.advanceClock(POLL_INTERVAL_MINUTES);

    expect(listStates(phone)).toEqual(['none']);
  });
});

describe('lifecycle', () => {
  test.each([
    {supportsInstantAlerts: true, expected: true},
    {supportsInstantAlerts: false, expected: false},
  ])(
    'is connected in the background: $expected with supportsInstantAlerts $supportsInstantAlerts',
    async ({supportsInstantAlerts, expected}) => {
      const phone = await startConnectedPhone(server, sam, {
        supportsInstantAlerts,
      });

      await phone.lifecycle.setForeground(false);

      expect(phone.select(selectIsLiveConnected)).toBe(expected);
    },
  );

  test('refreshes on foreground without waiting for the socket', async () => {
    const phone = await startSignedInPhone(server, sam, {
      ...SUSPENDED_PHONE,
      services: {live: createStubLiveClient()},
    });
    await server.simulateArrival('maya');

    await phone.lifecycle.setForeground(true);

    expect(listStates(phone)).toEqual(['atGym']);
  });

  test.each([true, false])(
    'opens one new socket on foreground with supportsInstantAlerts %s',
    async supportsInstantAlerts => {
      const live = createStubLiveClient();
      const phone = await startSignedInPhone(server, sam, {
        services: {live},
        isForeground: false,
        supportsInstantAlerts,
      });
      live.connect.mockClear();

      await phone.lifecycle.setForeground(true);

      expect(live.connect).toHaveBeenCalledTimes(1);
    },
  );

  test('receives changes again after the network returns', async () => {
    const phone = await startConnectedPhone(server, sam);
    await phone.network.setOnline(false);

    await phone.network.setOnline(true);
    await waitForLiveConnection(phone);
    await server.simulateArrival('maya');

    await waitUntil(() => expect(listStates(phone)).toEqual(['atGym']));
  });
});

test('recovers from a server restart without repeating a notification', async () => {
  await server.createFriend(sam, 'leo');
  const phone = await startConnectedPhone(server, sam);
  await server.simulateArrival('maya');
  await waitUntil(() =>
    expect(phone.notifications.listShownTitles()).toHaveLength(1),
  );

  await server.restartServer();
  await server.simulateArrival('leo');

  await waitUntil(() =>
    expect(phone.notifications.listShownTitles()).toEqual([
      'Maya is at the gym',
      'Leo is at the gym',
    ]),
  );
  expect(listStates(phone)).toEqual(['atGym', 'atGym']);
});
