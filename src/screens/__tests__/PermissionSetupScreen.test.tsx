import {screen} from '@testing-library/react-native';
import {NEW_INSTALL_PERMISSIONS} from '../../../dev/fakes/fakePermissions';
import {pressButton, renderApp} from '../../../test/support/renderApp';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {
  onboardingStepChanged,
  selectOnboardingStep,
} from '../../store/session/sessionSlice';

let phone;

beforeEach(async () => {
  const server = await startServer();
  phone = await startSignedInPhone(server, await server.createAccount('sam'), {
    permissions: NEW_INSTALL_PERMISSIONS,
  });
  phone.dispatch(onboardingStepChanged('permissions'));
  renderApp(phone);
});

test('explains background location before any prompt', async () => {
  expect(
    await screen.findByText(/even when the app is closed/),
  ).toBeOnTheScreen();
  expect(phone.permissions.requests).toEqual([]);
});

test('offers "always" only after "while using"', async () => {
  expect(
    await screen.findByRole('button', {name: 'Allow location always'}),
  ).toBeDisabled();

  await pressButton('Allow location while using');
  await pressButton('Allow location always');

  expect(phone.permissions.requests).toEqual([
    'locationWhileUsing',
    'locationAlways',
  ]);
});

test('says that auto-record is off when "always" is blocked', async () => {
  phone.permissions.answers.locationAlways = 'blocked';

  await pressButton('Allow location while using');
  await pressButton('Allow location always');

  expect(await screen.findByText('Auto-record is off')).toBeOnTheScreen();
});

test('marks a refusal that can be requested again', async () => {
  phone.permissions.answers.locationWhileUsing = 'denied';

  await pressButton('Allow location while using');

  expect(
    await screen.findByText('Off. Allow it to find your gym'),
  ).toBeOnTheScreen();
});

test('links blocked notifications to the system settings', async () => {
  phone.permissions.answers.notifications = 'blocked';

  await pressButton('Allow notifications');
  await pressButton('Settings for notifications');

  expect(phone.permissions.requests).toEqual(['notifications', 'settings']);
});

test('opens the app’s settings page for notifications while location services are off', async () => {
  const openSettings = jest.spyOn(phone.permissions, 'openSettings');
  await phone.permissions.setState({
    isLocationServiceEnabled: false,
    notifications: 'blocked',
  });

  await pressButton('Settings for notifications');

  expect(openSettings).toHaveBeenCalledWith('app');
});

test('leads to Today on a phone without passkeys', async () => {
  await pressButton('Not now');

  expect(await screen.findByText('Hi, Sam')).toBeOnTheScreen();
});

test('leads to the passkey step on a phone with passkeys', async () => {
  phone.passkeys.isSupported = () => true;

  await pressButton('Not now');

  expect(phone.select(selectOnboardingStep)).toBe('passkey');
});
