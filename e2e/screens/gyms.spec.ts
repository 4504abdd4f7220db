import {NEW_INSTALL_PERMISSIONS} from '../../dev/fakes/fakePermissions';
import {expect, test} from '../support/fixtures';
import {reviewScreen} from '../support/screenReview';

function pressRow({page}, title) {
  return page.getByRole('button', {name: title}).click();
}

test('the gym and permission steps of onboarding', async ({openPhone}) => {
  const phone = await openPhone(
    {email: 'nora@example.com'},
    {permissions: NEW_INSTALL_PERMISSIONS},
  );
  await phone.page.getByLabel('Display name').fill('Nora Vik');
  await phone.page.getByLabel('Handle').fill('nora');
  await phone.pressButton('Continue');
  await expect(phone.getText('Let’s find your gym')).toBeVisible();
  await reviewScreen(phone, 'gym-setup-explanation');

  await phone.pressButton('Use my location');
  await phone.page
    .getByLabel('Map', {exact: true})
    .click({position: {x: 165, y: 200}});
  await phone.page.getByLabel('Gym name').fill('Harbor Fitness');
  await phone.page.getByRole('slider').click();
  await reviewScreen(phone, 'gym-setup');

  await phone.pressButton('Skip');
  await reviewScreen(phone, 'permissions');

  await phone.setPermissions({
    locationAlways: 'blocked',
    notifications: 'blocked',
  });
  await reviewScreen(phone, 'permissions-blocked');
});

test('My gyms and the gym form', async ({server, openPhone}) => {
  const sam = await server.createAccount('sam');
  await sam.addGym({name: 'Harbor Fitness'});
  await sam.addGym({name: 'Office gym', autoRecord: false});
  await sam.addGym({name: 'Weightlifting and Wellness Club Westside'});
  const phone = await openPhone(sam);
  await phone.pressTab('Settings');
  await pressRow(phone, 'My gyms');
  await reviewScreen(phone, 'gyms-limit');

  await pressRow(phone, 'Weightlifting');
  await phone.setOnline(false);
  await phone.pressButton('Save gym');
  await expect(phone.page.getByRole('alert')).toContainText('No connection');
  await reviewScreen(phone, 'gym-form-offline');

  await phone.pressButton('Delete gym');
  await reviewScreen(phone, 'gym-delete');
});

test('a new gym without a position or a map', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createAccount('sam'), {
    permissions: {locationWhileUsing: 'blocked'},
  });
  await phone.page.evaluate(() => {
    window.simulator.phone.views.GymMap = null;
    window.simulator.phone.location.setHasFix(false);
  });
  await phone.pressTab('Settings');
  await pressRow(phone, 'My gyms');
  await reviewScreen(phone, 'gyms-empty');

  await phone.pressButton('Add a gym');
  await reviewScreen(phone, 'gym-form-blocked');

  await phone.setPermissions({locationWhileUsing: 'granted'});
  await reviewScreen(phone, 'gym-form-no-position');

  await phone.page.evaluate(() =>
    window.simulator.phone.location.setHasFix(true),
  );
  await phone.pressButton('Try again');
  await reviewScreen(phone, 'gym-form-no-map');
});

test('Auto-record, off and on', async ({server, openPhone, advanceClock}) => {
  const sam = await server.createAccount('sam');
  await sam.addGym();
  const phone = await openPhone(sam, {
    permissions: {locationAlways: 'denied', isLocationPrecise: false},
  });
  await reviewScreen(phone, 'auto-record-banner');
  await phone.pressButton('Set up');
  await reviewScreen(phone, 'auto-record-off');

  await phone.setPermissions({
    locationAlways: 'granted',
    isLocationPrecise: true,
  });
  await phone.enterGym();
  await advanceClock(4);
  await expect(phone.getText('Seen today at 18:00')).toBeVisible();
  await reviewScreen(phone, 'auto-record-on');
});
