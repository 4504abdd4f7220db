import {
  startConnectedPhone,
  SUSPENDED_PHONE,
} from '../../../test/support/connectedPhone';
import {deferNextResult} from '../../../test/support/deferResult';
import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../test/support/testPhone';
import {RequestError} from '../../domain/requestError';
import {blockUser} from '../../store/friends/followThunks';
import {signOut} from '../../store/session/sessionThunks';

const TITLE = 'Maya is at the gym';

let server;
let sam;
let maya;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  maya = await server.createFriend(sam, 'maya');
});

function waitForVisibleTitles(phone, expected) {
  return waitUntil(() =>
    expect(phone.notifications.listVisible().map(({title}) => title)).toEqual(
      expected,
    ),
  );
}

describe('over the socket', () => {
  test.each([true, false])(
    'shows an arrival once with isForeground %s, although a poll repeats it',
    async isForeground => {
      const phone = await startConnectedPhone(server, sam);
      await phone.lifecycle.setForeground(isForeground);

      await server.simulateArrival('maya');
      await waitForVisibleTitles(phone, [TITLE]);
      await phone.backgroundFetch.runTask();

      expect(phone.notifications.listShownTitles()).toEqual([TITLE]);
    },
  );

  test('shows the same friend’s arrival again on the next day', async () => {
    const phone = await startConnectedPhone(server, sam);
    await server.simulateArrival('maya');
    await waitForVisibleTitles(phone, [TITLE]);

    await phone.advanceClock(24 * 60);
    await server.simulateArrival('maya');

    await waitUntil(() =>
      expect(phone.notifications.listShownTitles()).toEqual([TITLE, TITLE]),
    );
  });

  test('shows nothing about the previous user’s friend', async () => {
    const phone = await startConnectedPhone(server, sam);
    await phone.dispatch(signOut());
    await phone.signIn(await server.createAccount('nora'));

    await server.simulateArrival('maya');
    await phone.backgroundFetch.runTask();

    expect(phone.notifications.listShownTitles()).toEqual([]);
  });
});

describe('by background fetch', () => {
  let phone;

  beforeEach(async () => {
    phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
    await server.simulateArrival('maya');
  });

  test('shows an arrival before the task finishes', async () => {
    await phone.backgroundFetch.runTask();

    expect(phone.notifications.listShownTitles()).toEqual([TITLE]);
  });

  test('shows it once when two polls overlap', async () => {
    await Promise.all([
      phone.pushGateway.pollMessages(),
      phone.pushGateway.pollMessages(),
    ]);

    expect(phone.notifications.listShownTitles()).toEqual([TITLE]);
  });

  test('does not repeat it in a new process', async () => {
    await phone.backgroundFetch.runTask();

    const restartedPhone = await phone.restartProcess();
    await restartedPhone.backgroundFetch.runTask();

    expect(restartedPhone.notifications.listShownTitles()).toEqual([TITLE]);
  });

  test('shows nothing without the permission', async () => {
    await phone.permissions.setState({notifications: 'blocked'});

    await phone.backgroundFetch.runTask();

    expect(phone.notifications.listShownTitles()).toEqual([]);
  });

  test.each([
    ['leaves', () => server.simulateDeparture('maya')],
    ['is blocked', () => phone.dispatch(blockUser(maya.id))],
  ])(
    'shows nothing if the friend %s during the poll',
    async (_description, changeFriend) => {
      const response = deferNextResult(phone.api, 'listNotifications');
      const poll = phone.pushGateway.pollMessages();
      await response.completion;

      await changeFriend();
      response.releaseResult();
      await poll;

      expect(phone.notifications.listShownTitles()).toEqual([]);
    },
  );

  test('shows it on the next fetch if the status request failed', async () => {
    jest
      .spyOn(phone.api, 'listFriendStatuses')
      .mockRejectedValueOnce(new RequestError('network_unavailable'));
    await phone.pushGateway.pollMessages();

    await phone.backgroundFetch.runTask();

    expect(phone.notifications.listShownTitles()).toEqual([TITLE]);
  });

  test('withdraws it in a later process once the friend has left', async () => {
    await phone.backgroundFetch.runTask();
    await server.simulateDeparture('maya');

    const restartedPhone = await phone.restartProcess();
    await restartedPhone.backgroundFetch.runTask();

    expect(restartedPhone.notifications.listVisible()).toEqual([]);
  });
});

describe('a shown notification', () => {
  let phone;

  beforeEach(async () => {
    phone = await startConnectedPhone(server, sam);
    await server.simulateArrival('maya');
    await waitForVisibleTitles(phone, [TITLE]);
  });

  test.each([
    ['the friend leaves', () => server.simulateDeparture('maya')],
    [
      'the friend pauses sharing',
      () => maya.sendRequest('PUT', '/me', {sharingPaused: true}),
    ],
    ['the friend is blocked', () => phone.dispatch(blockUser(maya.id))],
    ['the visit reaches 6 hours', () => phone.advanceClock(6 * 60)],
    ['the user signs out', () => phone.dispatch(signOut())],
    ['the session is revoked', () => sam.sendRequest('DELETE', '/account')],
  ])('is withdrawn when %s', async (_description, causeChange) => {
    await causeChange();

    await waitUntil(() =>
      expect(phone.notifications.listVisible()).toEqual([]),
    );
  });

  test('stays while the friend is at the gym', async () => {
    await phone.advanceClock(90);
    await phone.backgroundFetch.runTask();

    expect(phone.notifications.listVisible()).toMatchObject([{title: TITLE}]);
  });
});
