import {expect, test} from './support/fixtures';

test('acceptance check 10: with "always" refused, Today shows the banner and manual check-in works', async ({
  server,
  openPhone,
}) => {
  const sam = await server.createAccount('sam');
  await sam.addGym();
  const phone = await openPhone(sam, {
    permissions: {locationAlways: 'blocked'},
  });
  await expect(phone.getText('Auto-record is off')).toBeVisible();

  await phone.pressButton('Check in');

  await expect(phone.getText('At the gym now')).toBeVisible();
  await expect
    .poll(() => sam.listItems('/visits'))
    .toMatchObject([{state: 'open', source: 'manual'}]);
});
