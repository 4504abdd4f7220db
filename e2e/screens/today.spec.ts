import {DEMO_EMAIL} from '../../dev/devServerClient';
import {expect, test} from '../support/fixtures';
import {DEMO_SERVER, reviewScreen} from '../support/screenReview';

test.use({serverOptions: DEMO_SERVER});

test('Today through a visit', async ({openPhone, advanceClock}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await reviewScreen(phone, 'today-not-yet');

  await phone.enterGym();
  await advanceClock(1);
  await reviewScreen(phone, 'today-arriving');

  await advanceClock(5);
  await phone.leaveGym();
  await reviewScreen(phone, 'today-too-short');

  await phone.enterGym();
  await advanceClock(31);
  await expect(phone.getText('Weekly goal reached!')).toBeVisible();
  await advanceClock(0.2);
  await reviewScreen(phone, 'today-at-gym');

  await advanceClock(27);
  await phone.leaveGym();
  await reviewScreen(phone, 'today-visited');
});

test('Today offline', async ({openPhone}) => {
  const phone = await openPhone(
    {email: DEMO_EMAIL},
    {permissions: {locationAlways: 'blocked'}},
  );
  await phone.setOnline(false);
  await reviewScreen(phone, 'today-offline');
});

test('Today for a new member', async ({server, openPhone}) => {
  const nora = await server.createAccount('nora');
  await nora.addGym();
  const phone = await openPhone(nora);
  await reviewScreen(phone, 'today-new-member');

  await nora.followUser(await server.createAccount('finn'));
  await expect(phone.getText('Waiting for a follow back')).toBeVisible();
  await reviewScreen(phone, 'today-waiting');
});

test('Today with a long name, 200 friends and sharing paused', async ({
  server,
  openPhone,
}) => {
  const account = await server.createAccount('max', {
    displayName: 'Maximiliane-Wilhelmine Okonkwo',
    sharingPaused: true,
  });
  await account.addGym({name: 'Weightlifting and Wellness Club Westside'});
  await server.addFriends('max', 200);
  await reviewScreen(await openPhone(account), 'today-200-friends');
});

test('Today while friends load and when they fail to', async ({
  server,
  openPhone,
}) => {
  const nora = await server.createAccount('nora');
  const phone = await openPhone();
  await phone.page.route('**/follows', () => {});
  await phone.page.evaluate(
    email => window.simulator.signIn(email),
    nora.email,
  );
  await expect(phone.page.getByLabel('Loading friends')).toBeVisible();
  await reviewScreen(phone, 'today-loading');

  await phone.setOnline(false);
  await reviewScreen(phone, 'today-load-error');
});

test('the recovery screen after a failed read of storage', async ({
  openPhone,
}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.page.addInitScript(() => {
    window.sessionStorage.setItem('storage/manifest', '{');
    // The preview prints the crash report, which is expected here.
    console.error = () => {};
  });
  await phone.restartApp();
  await expect(phone.getText('We couldn’t open your data')).toBeVisible();
  await reviewScreen(phone, 'recovery');
});
