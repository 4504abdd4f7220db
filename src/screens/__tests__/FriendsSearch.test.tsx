import {act, screen, waitFor} from '@testing-library/react-native';
import {deferNextResult} from '../../../test/support/deferResult';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {
  startPhone,
  startServer,
  startSignedInPhone,
} from '../../../test/support/testPhone';
import {TODAY_URL} from '../../domain/deepLinks';
import {RequestError} from '../../domain/requestError';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {updateUser} from '../../store/session/userThunks';
import {openFriends, submitQuery, typeQuery} from './friendsSupport';

const INVITE_URL = 'gymcheckfriend://invite/jonas';

let server;
let sam;
let jonas;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  jonas = await server.createAccount('jonas');
});

const findFollowButton = () =>
  screen.findByRole('button', {name: 'Follow Jonas'});

describe('search', () => {
  test('finds a handle as people type it, and follows that user', async () => {
    await openFriends(server, sam);

    submitQuery(' @Jonas ');
    await pressButton('Follow Jonas');

    await screen.findByText(/You follow them/);
    expect(await sam.listItems('/follows')).toMatchObject([
      {handle: 'jonas', isFollowing: true},
    ]);
  });

  test('marks a follower', async () => {
    await jonas.followUser(sam);
    await openFriends(server, sam);

    submitQuery('jonas');

    expect(await screen.findByText(/Follows you/)).toBeOnTheScreen();
  });

  test('offers Unfollow for a mutual friend', async () => {
    await server.createFriend(sam, 'maya');
    await openFriends(server, sam);

    submitQuery('maya');

    expect(
      await screen.findByRole('button', {name: 'Unfollow Maya'}),
    ).toBeOnTheScreen();
  });

  test.each([
    {query: 'jona', expected: /No one goes by @jona/},
    {query: 'sam', expected: /That’s you/},
    {query: 'Jonas Klein', expected: /A handle has 3–20 characters/},
  ])('answers "$query" with $expected', async ({query, expected}) => {
    await openFriends(server, sam);

    submitQuery(query);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('sends one request, however many keys were typed', async () => {
    const phone = await openFriends(server, sam);
    const getProfile = jest.spyOn(phone.api, 'getProfileByHandle');

    ['jon', 'jona', 'jonas'].forEach(typeQuery);
    await pressButton('Search for @jonas');

    await findFollowButton();
    expect(getProfile.mock.calls).toEqual([['jonas']]);
  });

  test('ignores the late answer to an earlier query', async () => {
    const phone = await openFriends(server, sam);
    const response = deferNextResult(phone.api, 'getProfileByHandle');
    submitQuery('sam');
    submitQuery('jonas');
    await findFollowButton();

    await response.completion;
    await act(async () => response.releaseResult());

    expect(screen.queryByText(/That’s you/)).not.toBeOnTheScreen();
  });

  test('can be repeated after it failed offline', async () => {
    const phone = await openFriends(server, sam);
    await phone.network.setOnline(false);
    submitQuery('jonas');
    await screen.findByText(/^No connection/);

    await phone.network.setOnline(true);
    await pressButton('Search again');

    expect(await findFollowButton()).toBeOnTheScreen();
  });

  test('explains the server’s search limit', async () => {
    const phone = await openFriends(server, sam);
    jest
      .spyOn(phone.api, 'getProfileByHandle')
      .mockRejectedValue(new RequestError('rate_limited', 429));

    submitQuery('jonas');

    expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  });

  test('drops a result once that user is blocked', async () => {
    await openFriends(server, sam);
    submitQuery('jonas');
    await pressButton('Options for Jonas');

    await pressButton('Block');
    await pressButton('Block');

    await screen.findByText('You blocked Jonas');
    expect(screen.queryByText('@jonas')).not.toBeOnTheScreen();
  });
});

describe('invite', () => {
  test('shares a link to the user’s handle', async () => {
    const phone = await openFriends(server, sam);

    await pressButton('Invite');

    expect(phone.sharing.sharedTexts).toEqual([
      expect.stringContaining(`${server.url}/invite/sam`),
    ]);
  });

  test('opens Friends on the handle when its link launches the app', async () => {
    renderApp(await startSignedInPhone(server, sam, {initialUrl: INVITE_URL}));

    expect(await findFollowButton()).toBeOnTheScreen();
  });

  test('opens the same link a second time', async () => {
    const phone = await openFriends(server, sam);
    await phone.links.receiveUrl(INVITE_URL);
    await findFollowButton();
    await pressButton('Clear search');
    await pressTab('Today');

    await phone.links.receiveUrl(INVITE_URL);

    expect(await findFollowButton()).toBeOnTheScreen();
  });

  test('opens after a sign-up that a restart interrupted', async () => {
    const firstProcess = await startPhone(server);
    await firstProcess.links.receiveUrl(INVITE_URL);
    const phone = await firstProcess.restartProcess();
    await phone.signIn({email: 'nora@example.com'});
    renderApp(phone);

    await phone.dispatch(updateUser({handle: 'nora', displayName: 'Nora'}));
    phone.dispatch(onboardingStepChanged(null));

    expect(await findFollowButton()).toBeOnTheScreen();
  });

  test('survives a tap on the widget before sign-in', async () => {
    const phone = await startPhone(server);
    await phone.links.receiveUrl(INVITE_URL);

    await phone.links.receiveUrl(TODAY_URL);
    await phone.signIn(sam);
    renderApp(phone);

    expect(await findFollowButton()).toBeOnTheScreen();
  });
});

test('a tap on a notification leaves Friends for Today', async () => {
  const phone = await openFriends(server, sam);

  await phone.notifications.pressNotification();

  await waitFor(() =>
    expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected(),
  );
});
