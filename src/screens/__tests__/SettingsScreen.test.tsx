import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import {createSoftwarePasskeys} from '../../../test/support/testPasskeys';
import {startServer, startSignedInPhone} from '../../../test/support/testPhone';
import {RequestError} from '../../domain/requestError';
import {saveDiaryEntry} from '../../store/diary/diaryThunks';
import {registerPasskey} from '../../store/session/passkeyThunks';
import {selectOpenVisit} from '../../store/visits/visitsSlice';

const DIARY_ENTRY = {localDate: '2027-03-08', text: 'Leg day', exercises: []};
const NETWORK_ERROR = new RequestError('network_unavailable');

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openSettings(options?) {
  const phone = await startSignedInPhone(server, sam, options);
  renderApp(phone);
  await pressTab('Settings');
  return phone;
}

const findSwitch = name => screen.findByRole('switch', {name});

async function pressSheetButton(sheetTitle, name) {
  const sheet = within(await screen.findByLabelText(sheetTitle));
  await userEvent.press(
    await sheet.findByRole('button', {name, disabled: false}),
  );
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectStoredUser(fields) {
  return waitFor(async () =>
    expect(await sam.sendRequest('GET', '/me')).toMatchObject(fields),
  );
}

describe('switches', () => {
  test.each([
    [/Notifications/, {notifyMaster: false}],
    [/Pause sharing/, {sharingPaused: true}],
    [/Initials only/, {widgetInitialsOnly: true}],
  ])('%s stores %j', async (name, expected) => {
    await openSettings();

    await userEvent.press(await findSwitch(name));

    await expectStoredUser(expected);
  });

  test('return to the stored value offline', async () => {
    const phone = await openSettings();
    await phone.network.setOnline(false);

    await userEvent.press(await findSwitch(/Pause sharing/));

    await screen.findByText(
      'No connection. Try again when you’re back online.',
    );
    expect(await findSwitch(/Pause sharing/)).not.toBeChecked();
  });

  test('turning instant alerts off stops the service', async () => {
    const phone = await openSettings();

    await userEvent.press(await findSwitch(/Instant alerts/));

    await waitFor(() => expect(phone.instantAlerts.isRunning()).toBe(false));
  });

  test('instant alerts are absent where unsupported', async () => {
    await openSettings({supportsInstantAlerts: false});

    await findSwitch(/Notifications/);
    expect(screen.queryByText('Instant alerts')).toBeNull();
  });

  test('both notification switches are disabled without permission', async () => {
    await openSettings({permissions: {notifications: 'denied'}});

    expect(await findSwitch(/Notifications/)).toBeDisabled();
    expect(await findSwitch(/Instant alerts/)).toBeDisabled();
  });

  test.each([
    ['denied', 'Allow', 'notifications'],
    ['blocked', 'Settings', 'settings'],
  ])('a %s permission offers "%s"', async (notifications, label, request) => {
    const phone = await openSettings({permissions: {notifications}});

    await pressButton(label);

    expect(phone.permissions.requests).toEqual([request]);
  });
});

describe('profile', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton(/@sam$/);
    fireEvent.changeText(await screen.findByLabelText('Handle'), 'sam_r');
  });

  test('shows a saved handle in Settings', async () => {
    await pressButton('Save');

    await expectText('@sam_r');
  });

  test('asks before discarding changes', async () => {
    await pressButton('Back');

    await expectText('Discard your changes?');
  });
});

describe('weekly goal', () => {
  test('saves a new goal', async () => {
    await openSettings();
    await pressButton(/Weekly goal/);

    await pressButton('More days');
    await pressButton('Save');

    await expectStoredUser({weeklyGoalDays: 4});
  });

  test.each([
    [1, 'Fewer days'],
    [7, 'More days'],
  ])('a goal of %i disables "%s"', async (weeklyGoalDays, name) => {
    await sam.sendRequest('PUT', '/me', {weeklyGoalDays});
    await openSettings();

    await pressButton(/Weekly goal/);

    expect(await screen.findByRole('button', {name})).toBeDisabled();
  });
});

describe('passkeys', () => {
  let phone;

  beforeEach(async () => {
    phone = await openSettings({
      services: {passkeys: createSoftwarePasskeys()},
    });
  });

  test('lists an added passkey', async () => {
    await pressButton('Passkeys');

    await pressButton('Add a passkey');

    await expectText('Added 8 Mar 2027');
  });

  test('removes a passkey after confirmation', async () => {
    await phone.dispatch(registerPasskey());
    await pressButton('Passkeys');

    await pressButton('Remove the passkey added 8 Mar 2027');
    await pressButton('Remove');

    await screen.findByText('No passkeys yet');
    expect(await sam.listItems('/passkeys')).toEqual([]);
  });

  test('retries a failed load', async () => {
    jest.spyOn(phone.api, 'listPasskeys').mockRejectedValueOnce(NETWORK_ERROR);
    await pressButton('Passkeys');

    await pressButton('Try again');

    await expectText('No passkeys yet');
  });
});

test('the privacy page says that friends learn when the day ends', async () => {
  await openSettings();

  await pressButton(/Your privacy/);

  await expectText(/when your day ends/);
});

test('the export contains a record that was still queued', async () => {
  const phone = await openSettings();
  jest.spyOn(phone.api, 'putDiaryEntry').mockRejectedValueOnce(NETWORK_ERROR);
  await phone.dispatch(saveDiaryEntry(DIARY_ENTRY));

  await pressButton('Export my data');

  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const [{fileName, json}] = phone.sharing.sharedFiles;
  expect(fileName).toBe('gym-check-friend-2027-03-08.json');
  expect(JSON.parse(json).diaryEntries).toMatchObject([{text: 'Leg day'}]);
});

describe('support', () => {
  test('opens the mail app', async () => {
    const phone = await openSettings();

    await pressButton('Contact support');

    expect(phone.links.openedUrls[0]).toMatch(
      /^mailto:support@example.com\?subject=/,
    );
  });

  test('shows the address when there is no mail app', async () => {
    const phone = await openSettings();
    jest
      .spyOn(phone.links, 'openUrl')
      .mockRejectedValue(new Error('No handler for mailto:'));

    await pressButton('Contact support');

    await expectText('No mail app found. Write to support@example.com');
  });
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSettings();

  await pressButton('Delete account');

  await screen.findByText('Delete your account?');
  expect(screen.queryByRole('button', {name: 'Passkeys'})).toBeNull();
});

describe('sign-out', () => {
  test('returns to Welcome after confirmation', async () => {
    await openSettings();

    await pressButton(/Sign out/);
    await pressSheetButton('Sign out?', 'Sign out');

    await expectText('Send me a code');
  });

  test('keeps the visit open when cancelled', async () => {
    await sam.addVisit('2027-03-08T17:15:00+01:00', null);
    const phone = await openSettings();

    await pressButton(/Sign out/);
    await pressSheetButton('Sign out?', 'Cancel');

    expect(phone.select(selectOpenVisit).state).toBe('open');
  });

  test('warns with the count of unsent records before signing out', async () => {
    await sam.addVisit('2027-03-08T17:15:00+01:00', null);
    const phone = await openSettings();
    await phone.network.setOnline(false);
    await phone.dispatch(saveDiaryEntry(DIARY_ENTRY));

    await pressButton(/Sign out/);
    await pressSheetButton('Sign out?', 'Sign out');
    await pressSheetButton('2 changes haven’t been sent', 'Sign out anyway');

    await expectText('Send me a code');
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete forever');
  }

  test('is confirmed on Welcome', async () => {
    await openSettings();

    await confirmDeletion();

    await expectText('Your account is deleted');
  });

  test('says offline that nothing was deleted', async () => {
    const phone = await openSettings();
    await phone.network.setOnline(false);

    await confirmDeletion();

    await expectText(/^Your account wasn’t deleted. No connection./);
  });

  test('can be retried after no answer', async () => {
    const phone = await openSettings();
    jest.spyOn(phone.api, 'deleteAccount').mockRejectedValueOnce(NETWORK_ERROR);
    await confirmDeletion();

    await pressSheetButton('We couldn’t confirm the deletion', 'Try again');

    await expectText('Your account is deleted');
  });
});
