import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';

const PROMPT_TITLE = 'Know when a friend gets there';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openToday(notifications) {
  const phone = await startSignedInPhone(server, sam, {
    permissions: {notifications},
  });
  renderApp(phone);
  await screen.findByText('Hi, Sam');
  return phone;
}

test('appears with the first mutual friend', async () => {
  await openToday('denied');
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

  await server.createFriend(sam, 'maya');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});

describe('with a mutual friend', () => {
  beforeEach(() => server.createFriend(sam, 'maya'));

  test.each(['granted', 'blocked'])(
    'is absent when the permission is %s',
    async status => {
      await openToday(status);

      expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
    },
  );

  test('requests the permission', async () => {
    const phone = await openToday('denied');

    await pressButton('Notify me');

    await screen.findByText('Notifications are on');
    expect(phone.permissions.requests).toEqual(['notifications']);
  });

  test('does not ask again after a refusal', async () => {
    const phone = await openToday('denied');
    phone.permissions.answers.notifications = 'denied';

    await pressButton('Notify me');

    await screen.findByText(/^Notifications stay off/);
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openToday('denied');

    await pressButton('Not now');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});
