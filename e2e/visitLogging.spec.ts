import {expect, test} from './support/fixtures';

let sam;

test.beforeEach(async ({server}) => {
  sam = await server.createAccount('sam');
  await sam.addGym({radiusM: 100});
});

test('acceptance check 1: four minutes inside the gym open a visit', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone(sam);

  await phone.enterGym();
  await advanceClock(4);

  await expect(phone.getText('At the gym now')).toBeVisible();
  await expect(phone.getText('4:00')).toBeVisible();
  await expect
    .poll(() => sam.listItems('/visits'))
    .toMatchObject([
      {state: 'open', source: 'auto', start: '2027-03-08T17:00:00.000Z'},
    ]);
});

test('acceptance check 3: a re-entry after five minutes continues the visit', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone(sam);
  await phone.enterGym();
  await advanceClock(20);

  await phone.leaveGym();
  await advanceClock(5);
  await phone.enterGym();

  await expect(phone.getText('25:00')).toBeVisible();
  await expect
    .poll(() => sam.listItems('/visits'))
    .toMatchObject([{state: 'open', start: '2027-03-08T17:00:00.000Z'}]);
});

test('a mutual friend follows a visit live, from arrival to exit', async ({
  server,
  openPhone,
  advanceClock,
}) => {
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(await server.createFriend(sam, 'maya'));

  await samPhone.enterGym();
  await advanceClock(4);
  await expect(
    mayaPhone.page.getByLabel('Sam, At the gym since 18:00, 4 min'),
  ).toBeVisible();

  await advanceClock(41);
  await samPhone.leaveGym();
  await expect(
    mayaPhone.page.getByLabel('Sam, Visited today, 45 min'),
  ).toBeVisible();
});
