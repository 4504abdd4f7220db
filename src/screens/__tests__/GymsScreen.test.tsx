import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {syncProgressed} from '../../store/sync/syncSlice';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  await sam.addGym({name: 'Harbor Fitness', lat: 48.1, lng: 11.5});
});

async function openGyms(options?) {
  const phone = await startSignedInPhone(server, sam, options);
  renderApp(phone);
  await pressTab('Settings');
  await pressButton(/My gyms/);
  return phone;
}

async function typeName(name) {
  fireEvent.changeText(await screen.findByLabelText('Gym name'), name);
}

test('shows a skeleton until the gyms have loaded', async () => {
  const phone = await openGyms();

  phone.dispatch(syncProgressed({hasLoadedGyms: false}));

  expect(await screen.findByLabelText('Loading gyms')).toBeOnTheScreen();
});

test('shows an error when the gyms cannot load offline', async () => {
  const phone = await openGyms();

  await phone.network.setOnline(false);
  phone.dispatch(syncProgressed({hasLoadedGyms: false}));

  expect(await screen.findByText('Can’t load your gyms')).toBeOnTheScreen();
});

test('lists a gym after it is added', async () => {
  await openGyms();

  await pressButton('Add a gym');
  await typeName('Iron Loft');
  await pressButton('Save gym');
  await pressButton('Yes, save');

  expect(await screen.findByText('Iron Loft')).toBeOnTheScreen();
  expect(screen.getByText(/^2 of 3 gyms/)).toBeOnTheScreen();
});

test('explains the limit at three gyms', async () => {
  await sam.addGym({name: 'Iron Loft'});
  await sam.addGym({name: 'Campus Gym'});

  await openGyms();

  expect(
    await screen.findByText(
      'You can save up to 3 gyms. Delete one to add another.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add a gym'})).toBeDisabled();
});

test.each(['granted', 'blocked'])(
  'a rename keeps the position when location is %s',
  async locationWhileUsing => {
    await openGyms({permissions: {locationWhileUsing}});

    await pressButton(/Harbor Fitness/);
    await typeName('Harbor Club');
    await pressButton('Save gym');

    await screen.findByText('Gym saved');
    expect(await sam.listItems('/gyms')).toMatchObject([
      {name: 'Harbor Club', lat: 48.1, lng: 11.5},
    ]);
  },
);

test('switching "Record automatically" off removes the geofence', async () => {
  const phone = await openGyms();
  await pressButton(/Harbor Fitness/);

  await userEvent.press(
    await screen.findByRole('switch', {name: /Record automatically/}),
  );
  await pressButton('Save gym');

  await screen.findByText('100 m · check in by hand');
  await waitFor(async () =>
    expect(await phone.geofencing.listGeofences()).toEqual([]),
  );
});

test('deletes a gym after a confirmation', async () => {
  await openGyms();
  await pressButton(/Harbor Fitness/);

  await pressButton('Delete gym');
  await pressButton('Delete');

  expect(await screen.findByText('No gym yet')).toBeOnTheScreen();
  expect(await sam.listItems('/gyms')).toEqual([]);
});

test('gives the reason when a deletion fails offline', async () => {
  const phone = await openGyms();
  await pressButton(/Harbor Fitness/);
  await phone.network.setOnline(false);

  await pressButton('Delete gym');
  await pressButton('Delete');

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await openGyms();
  await pressButton(/Harbor Fitness/);
  await typeName('Harbor Club');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('Harbor Fitness')).toBeOnTheScreen();
});
