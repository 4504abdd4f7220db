import {DEMO_EMAIL, DEV_SIGN_IN_CODE} from '../../dev/devServerClient';
import {expect, test} from '../support/fixtures';
import {DEMO_SERVER, reviewScreen} from '../support/screenReview';
import {addVirtualAuthenticator} from '../support/virtualAuthenticator';

test.use({serverOptions: DEMO_SERVER});

async function reviewScreenWithText(phone, name, text) {
  await expect(phone.getText(text)).toBeVisible();
  await reviewScreen(phone, name);
}

test('sign-up, from Welcome to the passkey offer', async ({openPhone}) => {
  const phone = await openPhone();
  const {page} = phone;
  await reviewScreenWithText(phone, 'welcome', 'Send me a code');

  await phone.setOnline(false);
  await page.getByLabel('E-mail').fill('nora.vik@example.org');
  await phone.pressButton('Send me a code');
  await reviewScreenWithText(phone, 'welcome-unreachable', 'Try again');

  await phone.setOnline(true);
  await phone.pressButton('Try again');
  await page.getByLabel('6-digit code').pressSequentially('482917');
  await reviewScreenWithText(phone, 'code-refused', /code is wrong/);

  await page.keyboard.insertText(` ${DEV_SIGN_IN_CODE} `);
  await page.getByLabel('Display name').fill('Maximiliane-Wilhelmine Okonkwo');
  await page.getByLabel('Handle').fill('maya');
  await phone.pressButton('Continue');
  await reviewScreenWithText(phone, 'profile-setup-taken', /is taken/);

  await page.getByLabel('Handle').fill('nora_vik');
  await phone.pressButton('Continue');
  await phone.pressButton('Skip');
  await phone.pressButton('Not now');
  await phone.restartApp();
  await reviewScreenWithText(phone, 'passkey-offer', 'Add a passkey');

  await phone.pressButton('Not now');
  await phone.pressTab('Settings');
  await phone.setOnline(false);
  await reviewScreenWithText(phone, 'settings-denied-offline', 'Offline');
});

test('Settings and its pages', async ({openPhone}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.pressTab('Settings');
  await reviewScreen(phone, 'settings');

  await phone.pressButton(/@sam/);
  await reviewScreen(phone, 'profile-form');
  await phone.pressButton('Back');

  await phone.pressButton(/^Weekly goal/);
  await reviewScreen(phone, 'weekly-goal');
  await phone.pressButton('Back');

  await phone.pressButton(/^Your privacy/);
  await reviewScreen(phone, 'privacy');
});

test('Passkeys in each state', async ({openPhone}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await addVirtualAuthenticator(phone);
  const listRoute = new Promise(resolve =>
    phone.page.route('**/passkeys', resolve, {times: 1}),
  );
  await phone.pressTab('Settings');
  await phone.pressButton('Passkeys');
  await reviewScreen(phone, 'passkeys-loading');

  await (await listRoute).abort();
  await reviewScreenWithText(phone, 'passkeys-error', 'Try again');

  await phone.pressButton('Try again');
  await reviewScreenWithText(phone, 'passkeys-empty', 'No passkeys yet');

  await phone.pressButton('Add a passkey');
  await expect(phone.getText('Not used yet')).toBeVisible();
  await phone.pressButton('Add a passkey');
  await reviewScreenWithText(
    phone,
    'passkeys-list',
    /already has your passkey/,
  );
});

test('deletion, sign-out and an expired session', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.setOnline(false);
  await phone.pressButton('Check in');
  await phone.pressTab('Settings');
  await phone.pressButton(/^Sign out/);
  await phone.pressButton('Sign out');
  await reviewScreenWithText(phone, 'sign-out-unsent', 'Sign out anyway');
  await phone.pressButton('Keep my changes');

  await advanceClock(91 * 24 * 60);
  await phone.setOnline(true);
  await reviewScreenWithText(phone, 'welcome-expired', /has expired/);

  await phone.signIn({email: DEMO_EMAIL});
  await phone.pressTab('Settings');
  await phone.pressButton('Delete account');
  await reviewScreenWithText(phone, 'delete-account', 'Delete forever');

  await phone.pressButton('Delete forever');
  await reviewScreenWithText(phone, 'welcome-deleted', /is deleted/);
});
