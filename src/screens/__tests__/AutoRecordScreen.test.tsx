import {screen, waitFor} from '@testing-library/react-native';
import {NEW_INSTALL_PERMISSIONS} from '../../../dev/fakes/fakePermissions';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {syncProgressed} from '../../store/sync/syncSlice';

const OFF_TITLE = 'Auto-record is off';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openToday(permissions = {}) {
  const phone = await startSignedInPhone(server, sam, {permissions});
  renderApp(phone);
  await screen.findByText('Hi, Sam');
  return phone;
}

describe('banner on Today', () => {
  test.each([
    [{locationAlways: 'blocked'}, 'Set location to “Always” to log visits.'],
    [{locationWhileUsing: 'blocked'}, 'Allow location to log visits.'],
    [{isLocationPrecise: false}, 'Turn on precise location to log visits.'],
    [
      {isLocationServiceEnabled: false},
      'Turn on your phone’s location services to log visits.',
    ],
  ])('links to the system settings with %j', async (permissions, message) => {
    await sam.addGym();
    const phone = await openToday(permissions);

    await pressButton('Settings');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.permissions.requests).toEqual(['settings']);
  });

  test('disappears when the permission is granted in the system settings', async () => {
    await sam.addGym();
    const phone = await openToday({locationAlways: 'blocked'});
    await screen.findByText(OFF_TITLE);

    await phone.permissions.setState({locationAlways: 'granted'});

    await waitFor(() =>
      expect(screen.queryByText(OFF_TITLE)).not.toBeOnTheScreen(),
    );
  });

  test('leads through the explanation to the prompts on a new phone', async () => {
    await sam.addGym();
    await openToday(NEW_INSTALL_PERMISSIONS);

    await pressButton('Set up');
    await screen.findByText(/even when the app is closed/);
    await pressButton('Allow location while using');
    await pressButton('Allow location always');

    expect(await screen.findByText('Auto-record is on')).toBeOnTheScreen();
  });

  test('leads to the gym form when there is no gym', async () => {
    await openToday();

    await pressButton('Add gym');

    expect(await screen.findByText('New gym')).toBeOnTheScreen();
  });

  test('is absent when every gym is switched off', async () => {
    await sam.addGym({autoRecord: false});

    await openToday({locationAlways: 'blocked'});

    expect(screen.queryByText(OFF_TITLE)).not.toBeOnTheScreen();
  });

  test('is absent until the gyms have loaded', async () => {
    const phone = await startSignedInPhone(server, sam);
    await phone.network.setOnline(false);
    phone.dispatch(syncProgressed({hasLoadedGyms: false}));

    renderApp(phone);

    await screen.findByText('Hi, Sam');
    expect(screen.queryByText(OFF_TITLE)).not.toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('shows the last arrival in the row and on its screen', async () => {
    await sam.addGym();
    const phone = await openToday();
    await phone.advanceClock(5);
    await phone.location.enterGym();
    await phone.advanceClock(4);

    await pressTab('Settings');
    await pressButton(/On · last arrival today at 18:05/);

    expect(await screen.findByText('Seen today at 18:05')).toBeOnTheScreen();
  });

  test('says what to change when every gym is switched off', async () => {
    await sam.addGym({autoRecord: false});
    await openToday();

    await pressTab('Settings');
    await pressButton(/Off · you check in by hand/);

    expect(
      await screen.findByText(/^Switch on “Record automatically”/),
    ).toBeOnTheScreen();
  });
});
