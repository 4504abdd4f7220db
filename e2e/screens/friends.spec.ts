import {DEMO_EMAIL} from '../../dev/devServerClient';
import {expect, test} from '../support/fixtures';
import {DEMO_SERVER, reviewScreen} from '../support/screenReview';

const LONG_HANDLE = 'maximiliane_okonkwo1';
const LONG_NAME = 'Maximiliane-Wilhelmine Okonkwo';

test.use({serverOptions: DEMO_SERVER});

async function searchHandle({page}, query, expectedText) {
  await page.getByLabel('Search by exact handle').fill(query);
  await page.keyboard.press('Enter');
  await expect(page.getByText(expectedText)).toBeVisible();
}

test('Friends with its tabs, search results and sheets', async ({
  openPhone,
}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.pressTab('Friends');
  await reviewScreen(phone, 'friends-mutual');

  await phone.pressButton('Options for Maya Chen');
  await reviewScreen(phone, 'friends-options');
  await phone.pressButton('Block');
  await reviewScreen(phone, 'friends-block');
  await phone.pressButton('Cancel');

  await phone.page.evaluate(() => {
    window.simulator.phone.links.openUrl = () =>
      Promise.reject(new Error('No app opens mailto: URLs'));
  });
  await phone.pressButton('Options for Maya Chen');
  await phone.pressButton(/^Report/);
  await reviewScreen(phone, 'friends-report-address');
  await phone.pressButton('Done');

  await phone.pressTab('Followers');
  await searchHandle(phone, '@jonas_k', 'Jonas Klein');
  await reviewScreen(phone, 'friends-followers');

  await phone.pressTab('Following');
  await searchHandle(phone, 'maya', 'You’re friends');
  await reviewScreen(phone, 'friends-following');

  await phone.setOnline(false);
  await searchHandle(phone, 'jonas_k', 'Can’t search right now');
  await reviewScreen(phone, 'friends-offline');
});

test('Friends for a new member, from loading to empty', async ({
  server,
  openPhone,
}) => {
  const nora = await server.createAccount('nora');
  const phone = await openPhone();
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await phone.page.route('**/follows', route =>
    failure.then(() => route.abort()),
  );
  await phone.page.evaluate(
    email => window.simulator.signIn(email),
    nora.email,
  );
  await phone.pressTab('Friends');
  await expect(phone.page.getByLabel('Loading your list')).toBeVisible();
  await reviewScreen(phone, 'friends-loading');

  failRequests();
  await expect(phone.getText('Can’t load your list')).toBeVisible();
  await phone.page.getByLabel('Search by exact handle').fill('finn');
  await reviewScreen(phone, 'friends-load-error');

  await phone.page.unroute('**/follows');
  await phone.pressButton('Try again');
  await searchHandle(phone, 'finn', 'No one goes by @finn');
  await reviewScreen(phone, 'friends-empty-mutual');

  await phone.pressTab('Following');
  await searchHandle(phone, 'Finn Berg', 'A handle has');
  await reviewScreen(phone, 'friends-empty-following');

  await phone.pressTab('Followers');
  await searchHandle(phone, 'nora', 'That’s you');
  await reviewScreen(phone, 'friends-empty-followers');
});

test('Friends at the limit, with long names and notifications off', async ({
  server,
  openPhone,
}) => {
  const nora = await server.createAccount('nora');
  await server.addFriends('nora', 200);
  const follower = await server.createAccount(LONG_HANDLE, {
    displayName: LONG_NAME,
  });
  await follower.followUser(nora);
  const phone = await openPhone(nora, {permissions: {notifications: 'denied'}});
  await phone
    .getText('Notify me')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await reviewScreen(phone, 'today-notification-prompt');

  await phone.setPermissions({notifications: 'blocked'});
  await phone.pressTab('Friends');
  await reviewScreen(phone, 'friends-notifications-off');

  await phone.pressTab('Followers');
  await reviewScreen(phone, 'friends-limit');
});

test('Blocked people', async ({server, openPhone}) => {
  const nora = await server.createAccount('nora');
  const blocked = await server.createAccount(LONG_HANDLE, {
    displayName: LONG_NAME,
  });
  await nora.sendRequest('PUT', `/blocks/${blocked.id}`);
  const phone = await openPhone(nora);
  await phone.setOnline(false);
  await phone.pressTab('Settings');
  await phone.pressButton(/^Blocked people/);
  await expect(phone.getText('Can’t load blocked people')).toBeVisible();
  await reviewScreen(phone, 'blocked-load-error');

  await phone.setOnline(true);
  await phone.pressButton('Try again');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await reviewScreen(phone, 'blocked-list');

  await phone.pressButton(`Unblock ${LONG_NAME}`);
  await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
  await reviewScreen(phone, 'blocked-empty');
});
