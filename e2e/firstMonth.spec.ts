import {MINUTE_MS} from '../src/domain/rules';
import {expect, test} from './support/fixtures';
import {signInWithCode, signUp} from './support/signIn';
import {getCalendarDay} from './support/visits';

test.use({serverOptions: {now: '2027-03-01T12:00:00+01:00'}});

test('a new member’s first month', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  test.slow();
  const maya = await server.createAccount('maya');
  const mayaPhone = await openPhone(maya);
  const noraRow = mayaPhone.page.getByRole('group', {name: /^Nora Vik, /});
  let phone = await openPhone();

  /** `time` is the day of March and the time in Berlin, as in "03T18:00". */
  async function advanceTo(time) {
    const target = Date.parse(`2027-03-${time}+01:00`);
    await advanceClock((target - (await server.getTime())) / MINUTE_MS);
  }

  async function visitGym(time, minutes = 60) {
    await advanceTo(time);
    await phone.enterGym();
    await advanceClock(minutes);
    await phone.leaveGym();
  }

  function changeTimeZone(timeZone) {
    return phone.page.evaluate(name => {
      window.simulator.phone.clock.setTimeZone(name);
      return window.simulator.phone.backgroundFetch.runTask();
    }, timeZone);
  }

  await test.step('signs up at the gym', async () => {
    await signUp(phone, ' Nora.Vik@Example.org');
    await phone.pressButton('Use my location');
    await phone.page.getByLabel('Gym name').fill('Iron Loft');
    await phone.pressButton('Save gym');
    await phone.pressButton('Yes, save');
    await phone.leaveGym();
    await phone.pressButton('Allow location always');
    await phone.pressButton('Allow notifications');
    await phone.pressButton('Continue');
    await phone.pressButton('Not now');
    await expect(
      phone.getText('We’ll check you in at Iron Loft'),
    ).toBeVisible();
  });

  await test.step('invites a friend', async () => {
    await phone.pressButton('Add some');
    await phone.pressButton('Invite');
    const invitation = await phone.page.evaluate(
      () => window.simulator.phone.sharing.sharedTexts[0],
    );
    await mayaPhone.page.evaluate(
      url => window.simulator.phone.links.receiveUrl(url),
      invitation.match(/http\S+/)[0],
    );
    await mayaPhone.pressButton('Follow Nora Vik');
    await mayaPhone.pressTab('Today');
    await phone.pressTab('Followers');
    await phone.pressButton('Follow back Maya');
    await phone.pressTab('Today');
    await expect(noraRow).toContainText('Not yet today');
  });

  await test.step('trains three times in a week', async () => {
    await visitGym('01T18:00');
    await visitGym('03T18:00');
    await visitGym('05T18:00');
    await expect(phone.getText('3 of 3')).toBeVisible();
    await expect(noraRow).toContainText('Visited today');
  });

  await test.step('trains across midnight', async () => {
    await visitGym('08T23:30');
    await expect(phone.getText('Go today to make it 2 in a row')).toBeVisible();
    await expect(noraRow).toContainText('Not yet today');
  });

  await test.step('trains with no connection', async () => {
    await phone.setOnline(false);
    await visitGym('10T18:00', 45);
    await phone.restartApp();
    await phone.setOnline(true);
    await expect(noraRow).toContainText('45 min');
  });

  await test.step('forgets to check out', async () => {
    await advanceTo('12T19:00');
    await phone.pressButton('Check in');
    await expect(noraRow).toContainText('At the gym since 19:00');
    await advanceTo('13T08:00');
    await phone.pressButton('Set the time');
    await phone.page.getByLabel('End (24-hour hh:mm)').fill('20:15');
    await phone.pressButton('Save');
    await expect(phone.getText('When did you leave?')).toBeHidden();
  });

  await test.step('trains in Tokyo', async () => {
    await advanceTo('15T23:00');
    await changeTimeZone('Asia/Tokyo');
    await phone.pressButton('Check in');
    await expect(noraRow).toContainText('At the gym since 23:00');
    await advanceClock(60);
    await phone.pressButton('Check out');
    await expect(phone.getText('Iron Loft · 07:00 – 08:00')).toBeVisible();
    await changeTimeZone('Europe/Berlin');
    await visitGym('19T18:00');
    await visitGym('20T18:00', 30);
    await expect(noraRow).toContainText('Visited today');
  });

  await test.step('finds everything on a new phone', async () => {
    await phone.page.close();
    await advanceTo('25T12:00');
    phone = await openPhone();
    await signInWithCode(phone, 'nora.vik@example.org');
    await expect(phone.getText('Auto-record is off')).toBeVisible();
    await expect(phone.getText('3-week streak')).toBeVisible();
    await phone.pressTab('Stats');
    await expect(
      phone.page.getByLabel('Total this month: 510 min'),
    ).toBeVisible();
    await getCalendarDay(phone, 'Tuesday 16 March').click();
    await expect(phone.getText('07:00 – 08:00')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('blocks and unblocks the friend', async () => {
    await phone.pressTab('Friends');
    await phone.pressButton('Options for Maya');
    await phone.pressButton('Block');
    await expect(phone.getText('Block Maya?')).toBeVisible();
    await phone.pressButton('Block');
    await expect(mayaPhone.getText('No friends yet.')).toBeVisible();
    await phone.pressTab('Settings');
    await phone.pressButton('Blocked people');
    await phone.pressButton('Unblock Maya');
    await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
    await phone.pressButton('Back');
  });

  await test.step('deletes the account', async () => {
    await phone.pressButton('Delete account');
    await phone.pressButton('Delete forever');
    await expect(phone.getText('Send me a code')).toBeVisible();
    await expect(maya.sendRequest('GET', '/handles/nora')).rejects.toThrow(
      '404',
    );
  });
});
