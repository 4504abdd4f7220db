import {expect, test} from './support/fixtures';

const DWELL_MINUTES = 4;

let sam;

test.beforeEach(async ({server}) => {
  sam = await server.createAccount('sam');
});

/** Resolves once the phone has fetched everything that the server holds for it. */
function refreshPhone({page}) {
  return page.evaluate(() => window.simulator.phone.backgroundFetch.runTask());
}

function waitForVisitStates(account, expected) {
  return expect
    .poll(async () =>
      (await account.listItems('/visits')).map(({state}) => state),
    )
    .toEqual(expected);
}

function getStatusRow({page}, name) {
  return page.getByRole('group', {name: new RegExp(`^${name}, `)});
}

test('acceptance check 4: a status is visible only after the follow is returned', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const maya = await server.createAccount('maya');
  await maya.addGym();
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(maya);
  await samPhone.pressTab('Friends');
  await samPhone.page.getByLabel('Search by exact handle').fill('@Maya');
  await samPhone.page.keyboard.press('Enter');
  await samPhone.pressButton('Follow Maya');
  await samPhone.pressTab('Today');

  await mayaPhone.enterGym();
  await advanceClock(DWELL_MINUTES);
  await waitForVisitStates(maya, ['open']);
  await refreshPhone(samPhone);
  await expect(samPhone.getText('Waiting for a follow back')).toBeVisible();
  await expect(getStatusRow(samPhone, 'Maya')).toHaveCount(0);
  expect(await samPhone.listNotificationTitles()).toEqual([]);

  await mayaPhone.pressTab('Friends, 1 new');
  await mayaPhone.pressButton('Follow back Sam');
  await expect(getStatusRow(samPhone, 'Maya')).toContainText(
    'At the gym since 18:00',
    {timeout: 5000},
  );
});

test('acceptance check 5: a friend’s arrivals send one push a day', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const maya = await server.createFriend(sam, 'maya');
  await maya.addGym();
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(maya);

  await mayaPhone.enterGym();
  await advanceClock(DWELL_MINUTES);
  await expect
    .poll(samPhone.listNotificationTitles)
    .toEqual(['Maya is at the gym']);

  await advanceClock(56);
  await mayaPhone.leaveGym();
  await advanceClock(60);
  await mayaPhone.enterGym();
  await advanceClock(DWELL_MINUTES);
  await expect(getStatusRow(samPhone, 'Maya')).toContainText(
    'At the gym since 20:00',
  );
  await refreshPhone(samPhone);
  expect(await samPhone.listNotificationTitles()).toEqual([
    'Maya is at the gym',
  ]);
});

test('acceptance check 11: a block hides both statuses and stops both pushes', async ({
  server,
  openPhone,
}) => {
  const maya = await server.createFriend(sam, 'maya');
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(maya);
  await expect(getStatusRow(samPhone, 'Maya')).toBeVisible();
  await expect(getStatusRow(mayaPhone, 'Sam')).toBeVisible();

  await samPhone.pressTab('Friends');
  await samPhone.pressButton('Options for Maya');
  await samPhone.pressButton('Block');
  await expect(samPhone.getText('Block Maya?')).toBeVisible();
  await samPhone.pressButton('Block');
  await samPhone.pressTab('Today');
  await expect(mayaPhone.getText('No friends yet.')).toBeVisible();

  await samPhone.pressButton('Check in');
  await mayaPhone.pressButton('Check in');
  await waitForVisitStates(sam, ['open']);
  await waitForVisitStates(maya, ['open']);
  for (const phone of [samPhone, mayaPhone]) {
    await refreshPhone(phone);
    await expect(phone.getText('No friends yet.')).toBeVisible();
    expect(await phone.listNotificationTitles()).toEqual([]);
  }
});
