import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../test/support/renderApp';
import {
  createFailingPasskeys,
  createSoftwarePasskeys,
} from '../../../test/support/testPasskeys';
import {
  startPhone,
  startServer,
  startSignedInPhone,
} from '../../../test/support/testPhone';
import {registerPasskey} from '../../store/session/passkeyThunks';
import {onboardingStepChanged} from '../../store/session/sessionSlice';
import {signOut} from '../../store/session/sessionThunks';

let server;
let sam;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
});

async function openWelcome(options?) {
  const phone = await startPhone(server, options);
  renderApp(phone);
  return phone;
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function requestCode(email) {
  await enterText('E-mail', email);
  await pressButton('Send me a code');
}

async function openCodeEntry() {
  const phone = await openWelcome();
  await requestCode('sam@example.com');
  await screen.findByText('Check your e-mail');
  return phone;
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('Welcome', () => {
  test('signs in to the same account whatever the address’s case and spaces', async () => {
    await openWelcome();

    await requestCode('Sam@Example.com ');
    await enterText('6-digit code', '123456');

    await expectText('Hi, Sam');
  });

  test.each(['sam', 'sam@example'])(
    'refuses the address "%s" inline',
    async email => {
      await openWelcome();

      await requestCode(email);

      await expectText('That doesn’t look like an e-mail address.');
    },
  );

  test('retries when sign-in was unreachable', async () => {
    const phone = await openWelcome();
    await phone.network.setOnline(false);
    await requestCode('sam@example.com');
    await screen.findByText("Can't reach sign-in, try again");
    await phone.network.setOnline(true);

    await pressButton('Try again');

    await expectText('Check your e-mail');
  });

  test('explains the rate limit', async () => {
    const phone = await openWelcome();
    await Promise.all(
      Array.from({length: 10}, () =>
        phone.api.sendSignInCode({email: 'sam@example.com'}),
      ),
    );

    await requestCode('sam@example.com');

    await expectText('Too many tries. Wait a little, then try again.');
  });
});

describe('Welcome after the session has expired', () => {
  beforeEach(async () => {
    const phone = await startSignedInPhone(server, sam);
    await server.setTime(new Date('2027-07-01T00:00:00Z'));
    await phone.backgroundFetch.runTask();
    renderApp(phone);
  });

  test('says that unsent workouts are kept', async () => {
    await expectText(
      'Unsent workouts are kept on this phone until you sign in again.',
    );
  });

  test('prefills the address', async () => {
    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(
      'sam@example.com',
    );
  });

  test('forgets the address on sign-out', async () => {
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

    expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test('signs in as soon as a code with spaces is pasted', async () => {
    await openCodeEntry();

    await enterText('6-digit code', ' 123 456 ');

    await expectText('Hi, Sam');
  });

  test('refuses five digits', async () => {
    await openCodeEntry();

    await enterText('6-digit code', '23456');
    await pressButton('Sign in');

    await expectText('Enter all 6 digits.');
  });

  test('refuses a wrong code', async () => {
    await openCodeEntry();

    await enterText('6-digit code', '482917');

    await expectText('That code is wrong or has expired.');
  });

  test('refuses an expired code', async () => {
    const phone = await openCodeEntry();
    await phone.advanceClock(11);

    await enterText('6-digit code', '123456');

    await expectText('That code is wrong or has expired.');
  });

  test('retries the same code when sign-in was unreachable', async () => {
    const phone = await openCodeEntry();
    await phone.network.setOnline(false);
    await enterText('6-digit code', '123456');
    await screen.findByText("Can't reach sign-in, try again");
    await phone.network.setOnline(true);

    await pressButton('Try again');

    await expectText('Hi, Sam');
  });

  test('counts down to the resend', async () => {
    const phone = await openCodeEntry();

    await phone.advanceClock(0.1);

    await expectText('Send a new code in 0:24');
  });

  test('replaces an expired code with a new one', async () => {
    const phone = await openCodeEntry();
    await phone.advanceClock(11);

    await pressButton('Send a new code');
    await screen.findByText('Send a new code in 0:30');
    await enterText('6-digit code', '123456');

    await expectText('Hi, Sam');
  });
});

describe('profile setup', () => {
  async function submitProfile(displayName, handle) {
    renderApp(await startSignedInPhone(server, {email: 'nora@example.com'}));
    await enterText('Display name', displayName);
    await enterText('Handle', handle);
    await pressButton('Continue');
  }

  test('saves the profile and continues with the gym', async () => {
    await submitProfile('Nora Vik', '@Nora');

    await screen.findByText('Where do you train?');
    expect(await sam.sendRequest('GET', '/handles/nora')).toMatchObject({
      displayName: 'Nora Vik',
    });
  });

  test('refuses a taken handle inline', async () => {
    await submitProfile('Nora Vik', 'Sam');

    await expectText('@sam is taken. Try another.');
  });

  test('refuses a name of invisible characters inline', async () => {
    await submitProfile('\u200b', 'nora');

    await expectText('Enter the name that friends know you by.');
  });
});

describe('passkey sign-in', () => {
  test('needs nothing typed', async () => {
    const phone = await startSignedInPhone(server, sam, {
      services: {passkeys: createSoftwarePasskeys()},
    });
    await phone.dispatch(registerPasskey());
    await phone.dispatch(signOut());
    renderApp(phone);

    await pressButton('Sign in with a passkey');

    await expectText('Hi, Sam');
  });

  test.each([
    ['cancelled', 'Passkey sign-in was cancelled.'],
    ['unsupported', 'This phone can’t use passkeys.'],
    ['no_passkey', 'There’s no passkey on this phone.'],
  ])(
    'leads back to e-mail after %s, with no crash report',
    async (errorCode, cause) => {
      const phone = await openWelcome({
        services: {passkeys: createFailingPasskeys(errorCode)},
      });

      await pressButton('Sign in with a passkey');

      await expectText(`${cause} Use your e-mail instead.`);
      expect(phone.crashReporter.errors).toEqual([]);
    },
  );
});

describe('passkey offer', () => {
  async function openOffer(passkeys) {
    const phone = await startSignedInPhone(server, sam, {services: {passkeys}});
    phone.dispatch(onboardingStepChanged('passkey'));
    renderApp(phone);
  }

  test('adds a passkey and finishes onboarding', async () => {
    await openOffer(createSoftwarePasskeys());

    await pressButton('Add a passkey');

    await screen.findByText('Hi, Sam');
    expect(await sam.listItems('/passkeys')).toHaveLength(1);
  });

  test('can be skipped after a cancellation', async () => {
    await openOffer(createFailingPasskeys('cancelled'));
    await pressButton('Add a passkey');
    await screen.findByText(
      'No passkey was added. E-mail sign-in still works.',
    );

    await pressButton('Not now');

    await expectText('Hi, Sam');
  });
});
