import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {deferNextResult} from '../../../test/support/deferResult';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {startPhone, startServer} from '../../../test/support/testPhone';
import {RequestError} from '../../domain/requestError';
import {createFollower, openFriends} from './friendsSupport';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

const findTab = name => screen.findByRole('tab', {name});

describe('tabs', () => {
  test.each([
    {tab: 'Mutual 2', expected: ['@aiko', '@maya']},
    {tab: 'Following 1', expected: ['@ines']},
    {tab: 'Followers 1, 1 new', expected: ['@omar']},
  ])('"$tab" lists $expected', async ({tab, expected}) => {
    await server.createFriend(sam, 'maya');
    await server.createFriend(sam, 'aiko');
    await sam.followUser(await server.createAccount('ines'));
    await createFollower(server, sam, 'omar');
    await openFriends(server, sam);

    await pressTab(tab);

    expect(screen.getAllByText(/^@/).map(text => text.props.children)).toEqual(
      expected,
    );
  });

  test.each([
    {tab: 'Mutual 0', expected: 'No mutual friends yet'},
    {tab: 'Following 0', expected: 'No one to wait for'},
    {tab: 'Followers 0', expected: 'No one to follow back'},
  ])('"$tab" says "$expected"', async ({tab, expected}) => {
    await openFriends(server, sam);

    await pressTab(tab);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('open on Followers for a user with followers and no friends', async () => {
    await createFollower(server, sam, 'omar');

    await openFriends(server, sam);

    expect(await findTab('Followers 1')).toBeSelected();
  });

  test('appear after a failed first load is retried', async () => {
    const phone = await startPhone(server, {isForeground: false});
    const listFollows = jest
      .spyOn(phone.api, 'listFollows')
      .mockRejectedValue(new RequestError('internal_error'));
    await phone.signIn(sam);
    renderApp(phone);
    await pressTab('Friends');
    await screen.findByText('Can’t load your list');

    listFollows.mockRestore();
    await pressButton('Try again');

    expect(await findTab('Mutual 0')).toBeOnTheScreen();
  });
});

describe('badge', () => {
  beforeEach(() => server.createFriend(sam, 'maya'));

  test('stays until the Followers tab is opened', async () => {
    await openFriends(server, sam);
    await createFollower(server, sam, 'omar');
    await findTab('Friends, 1 new');

    await pressTab('Followers 1, 1 new');

    expect(await findTab('Friends')).not.toHaveAccessibleName(/new/);
  });

  test.each([
    ['another screen is open', () => pressTab('Today')],
    [
      'the app is in the background',
      phone => phone.lifecycle.setForeground(false),
    ],
  ])(
    'counts a follower who arrives while %s',
    async (_description, hideFollowers) => {
      const phone = await openFriends(server, sam);
      await pressTab('Followers 0');
      await hideFollowers(phone);

      await createFollower(server, sam, 'omar');
      await phone.backgroundFetch.runTask();

      expect(await findTab('Friends, 1 new')).toBeOnTheScreen();
    },
  );
});

test('following back makes a mutual friend', async () => {
  await createFollower(server, sam, 'omar');
  await openFriends(server, sam);

  await pressButton('Follow back Omar');

  expect(
    await screen.findByText('You and Omar are now friends'),
  ).toBeOnTheScreen();
  expect(await findTab('Mutual 1')).toBeOnTheScreen();
});

describe('with 200 friends', () => {
  beforeEach(() => server.addFriends('sam', 200));

  test('mounts only a window of the rows', async () => {
    await openFriends(server, sam);

    await findTab('Mutual 200');

    expect(screen.getAllByText(/^@/).length).toBeLessThan(50);
  });

  test('explains why Follow back is disabled', async () => {
    await createFollower(server, sam, 'omar');
    await openFriends(server, sam);

    await pressTab(/^Followers/);

    expect(
      screen.getByRole('button', {name: 'Follow back Omar'}),
    ).toBeDisabled();
    expect(
      screen.getByText(
        'You can follow up to 200 people. Unfollow someone to make room.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('notification toggle', () => {
  beforeEach(() => server.createFriend(sam, 'maya'));

  const getToggle = () =>
    screen.getByRole('switch', {name: 'Notify me about Maya'});

  test('saves the change', async () => {
    await openFriends(server, sam);

    await userEvent.press(getToggle());

    await screen.findByText('Notifications off for Maya');
    expect(await sam.listItems('/follows')).toMatchObject([{notify: false}]);
  });

  test('changes before the server has answered', async () => {
    const phone = await openFriends(server, sam);
    deferNextResult(phone.api, 'putFollow');

    await userEvent.press(getToggle());

    expect(getToggle()).not.toBeChecked();
  });

  test('returns to its stored value with no connection', async () => {
    const phone = await openFriends(server, sam);
    await phone.network.setOnline(false);

    await userEvent.press(getToggle());

    await screen.findByText(/^No connection/);
    expect(getToggle()).toBeChecked();
  });

  test('is disabled until the permission is granted', async () => {
    await openFriends(server, sam, {permissions: {notifications: 'denied'}});
    expect(getToggle()).toBeDisabled();

    await pressButton('Allow');

    await waitFor(() => expect(getToggle()).toBeEnabled());
  });

  test('leads to the system settings when the permission is blocked', async () => {
    const phone = await openFriends(server, sam, {
      permissions: {notifications: 'blocked'},
    });

    await pressButton('Settings');

    expect(phone.permissions.requests).toEqual(['settings']);
  });

  test('is disabled until the master switch is turned on', async () => {
    await sam.sendRequest('PUT', '/me', {notifyMaster: false});
    await openFriends(server, sam);
    expect(getToggle()).toBeDisabled();

    await pressButton('Turn on');

    await waitFor(() => expect(getToggle()).toBeEnabled());
  });
});

describe('options', () => {
  let phone;

  beforeEach(async () => {
    await server.createFriend(sam, 'maya');
    phone = await openFriends(server, sam);
    await pressButton('Options for Maya');
  });

  test('Unfollow moves a friend to Followers', async () => {
    await pressButton('Unfollow');
    await screen.findByText('Unfollow Maya?');

    await pressButton('Unfollow');

    expect(await findTab('Followers 1')).toBeOnTheScreen();
  });

  test('Block changes nothing when it is cancelled', async () => {
    await pressButton('Block');

    await pressButton('Cancel');

    expect(await sam.listItems('/blocks')).toEqual([]);
  });

  test('Block keeps the friend and says why with no connection', async () => {
    await pressButton('Block');
    await phone.network.setOnline(false);

    await pressButton('Block');

    await screen.findByText(/^No connection/);
    expect(await findTab('Mutual 1')).toBeOnTheScreen();
  });

  test('close when a notification opens Today', async () => {
    await phone.notifications.pressNotification();

    await waitFor(() =>
      expect(screen.queryByText('Block')).not.toBeOnTheScreen(),
    );
  });

  test('Report prepares an e-mail to the support inbox', async () => {
    await pressButton(/^Report/);

    expect(phone.links.openedUrls).toEqual([
      expect.stringContaining(
        'mailto:support@example.com?subject=Report%20%40maya&body=',
      ),
    ]);
  });

  test('Report gives the address when no mail app opens', async () => {
    jest.spyOn(phone.links, 'openUrl').mockRejectedValue(new Error('No app'));

    await pressButton(/^Report/);

    expect(await screen.findByText('support@example.com')).toBeOnTheScreen();
  });
});
