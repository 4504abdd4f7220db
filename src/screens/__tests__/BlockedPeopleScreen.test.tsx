import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';

let sam;
let phone;

beforeEach(async () => {
  const server = await startServer();
  sam = await server.createAccount('sam');
  const maya = await server.createFriend(sam, 'maya');
  await sam.sendRequest('PUT', `/blocks/${maya.id}`);
  phone = await startSignedInPhone(server, sam);
  renderApp(phone);
  await pressTab('Settings');
});

test('unblocks a person', async () => {
  await pressButton(/^Blocked people/);

  await pressButton('Unblock Maya');

  await screen.findByText('You haven’t blocked anyone');
  expect(await sam.listItems('/blocks')).toEqual([]);
});

test('keeps the row and says why when unblocking fails', async () => {
  await pressButton(/^Blocked people/);
  await screen.findByText('@maya');
  await phone.network.setOnline(false);

  await pressButton('Unblock Maya');

  await screen.findByText(/^No connection/);
  expect(screen.getByText('@maya')).toBeOnTheScreen();
});

test('loads on a retry after opening offline', async () => {
  await phone.network.setOnline(false);
  await pressButton(/^Blocked people/);
  await screen.findByText('Can’t load blocked people');

  await phone.network.setOnline(true);
  await pressButton('Try again');

  expect(await screen.findByText('@maya')).toBeOnTheScreen();
});
