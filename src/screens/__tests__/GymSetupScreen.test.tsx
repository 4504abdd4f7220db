import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {NEW_INSTALL_PERMISSIONS} from '../../../dev/fakes/fakePermissions';
import {pressButton, renderApp} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {RequestError} from '../../domain/requestError';
import {onboardingStepChanged} from '../../store/session/sessionSlice';

const MAP_HINT = 'Tap your gym, or drag the pin';
const NEXT_STEP_TITLE = 'Let visits log themselves';
const APPROXIMATE_FIX = {lat: 53.5, lng: 10, accuracyM: 3000};

let sam;
let phone;

beforeEach(async () => {
  const server = await startServer();
  sam = await server.createAccount('sam');
  phone = await startSignedInPhone(server, sam);
  phone.dispatch(onboardingStepChanged('gym'));
});

async function openForm(name = 'Harbor Fitness') {
  renderApp(phone);
  fireEvent.changeText(await screen.findByLabelText('Gym name'), name);
}

/** Taps 160 m north of the map's center. */
async function tapMap() {
  await screen.findByText(MAP_HINT);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [
      {state: State.ACTIVE, x: 0, y: -100},
    ]),
  );
}

async function listGymsAfterStep() {
  await screen.findByText(NEXT_STEP_TITLE);
  return sam.listItems('/gyms');
}

describe('position', () => {
  test('prompts for location only after the explanation', async () => {
    await phone.permissions.setState(NEW_INSTALL_PERMISSIONS);
    await openForm();
    expect(phone.permissions.requests).toEqual([]);

    await pressButton('Use my location');

    expect(await screen.findByText(MAP_HINT)).toBeOnTheScreen();
    expect(phone.permissions.requests).toEqual(['locationWhileUsing']);
  });

  test('links to the system settings when location is blocked', async () => {
    await phone.permissions.setState({locationWhileUsing: 'blocked'});
    await openForm();

    await pressButton('Open Settings');

    expect(phone.permissions.requests).toEqual(['settings']);
  });

  test('shows the map once location services are turned on', async () => {
    await phone.permissions.setState({isLocationServiceEnabled: false});
    await openForm();
    await screen.findByText('Location is switched off');

    await phone.permissions.setState({isLocationServiceEnabled: true});

    expect(await screen.findByText(MAP_HINT)).toBeOnTheScreen();
  });

  test('shows progress while the fix is pending', async () => {
    phone.position.getForegroundPosition = () => new Promise(() => {});

    await openForm();

    expect(screen.getByText('Finding you…')).toBeOnTheScreen();
  });

  test('shows the map when a retry gets a fix', async () => {
    phone.location.setHasFix(false);
    await openForm();
    await screen.findByText('We can’t tell where you are');

    phone.location.setHasFix(true);
    await pressButton('Try again');

    expect(await screen.findByText(MAP_HINT)).toBeOnTheScreen();
  });

  test.each([
    ['no fix', null],
    ['an approximate fix', APPROXIMATE_FIX],
  ])('refuses to save with %s and no chosen position', async (_name, fix) => {
    phone.position.getForegroundPosition = async () => fix;
    await openForm();

    await pressButton('Save gym');

    expect(
      await screen.findByText('Show us where your gym is first.'),
    ).toBeOnTheScreen();
  });

  test('saves at the device’s position only after a confirmation', async () => {
    phone.location.setCoordinate({lat: 48.1, lng: 11.5});
    await openForm();
    await screen.findByText(MAP_HINT);
    await pressButton('Save gym');
    await screen.findByText('Are you at the gym now?');
    expect(await sam.listItems('/gyms')).toEqual([]);

    await pressButton('Yes, save');

    expect(await listGymsAfterStep()).toMatchObject([{lat: 48.1, lng: 11.5}]);
  });

  test('keeps a chosen pin when the map returns to the device', async () => {
    phone.location.setCoordinate({lat: 53.55, lng: 10});
    await openForm();
    await tapMap();

    await pressButton('Show where I am');
    await pressButton('Save gym');

    expect(await listGymsAfterStep()).toMatchObject([
      {lat: expect.closeTo(53.55144, 5)},
    ]);
  });
});

describe('the auto-record banner', () => {
  test('appears when "always" was refused', async () => {
    await phone.permissions.setState({locationAlways: 'blocked'});

    await openForm();

    expect(await screen.findByText('Auto-record is off')).toBeOnTheScreen();
  });

  test('is absent before "always" is requested', async () => {
    await phone.permissions.setState({locationAlways: 'denied'});

    await openForm();

    await screen.findByText(MAP_HINT);
    expect(screen.queryByText('Auto-record is off')).not.toBeOnTheScreen();
  });
});

describe('without a map', () => {
  beforeEach(() => {
    phone.views.GymMap = null;
  });

  test('saves the position at the time of the tap', async () => {
    await openForm();
    await screen.findByText('Set it when you’re there');
    phone.location.setCoordinate({lat: 48.1, lng: 11.5});

    await pressButton('I’m at the gym now');
    await screen.findByText('Position set');
    await pressButton('Save gym');

    expect(await listGymsAfterStep()).toMatchObject([{lat: 48.1, lng: 11.5}]);
  });

  test('refuses an approximate fix', async () => {
    phone.position.getForegroundPosition = async () => APPROXIMATE_FIX;
    await openForm();

    await pressButton('I’m at the gym now');

    expect(
      await screen.findByText(/^Your position is too rough/),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test.each([
    ['blank', '  '],
    ['invisible', '\u200B'],
  ])('refuses a name that is %s', async (_description, name) => {
    await openForm(name);
    await tapMap();

    await pressButton('Save gym');

    expect(await screen.findByText('Give your gym a name.')).toBeOnTheScreen();
  });

  test('keeps the input and gives the reason when offline', async () => {
    await openForm('Harbor Fitness');
    await tapMap();
    await phone.network.setOnline(false);

    await pressButton('Save gym');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Gym name')).toHaveDisplayValue(
      'Harbor Fitness',
    );
  });

  test('creates one gym when a save is repeated after a lost response', async () => {
    const {putGym} = phone.api;
    jest.spyOn(phone.api, 'putGym').mockImplementationOnce(async (...args) => {
      await putGym(...args);
      throw new RequestError('network_unavailable');
    });
    await openForm();
    await tapMap();
    await pressButton('Save gym');
    await screen.findByText(/^No connection/);

    await pressButton('Save gym');

    expect(await listGymsAfterStep()).toHaveLength(1);
  });

  test('Skip moves on without a gym', async () => {
    await openForm();

    await pressButton('Skip');

    expect(await listGymsAfterStep()).toEqual([]);
  });
});
