import {sendJsonRequest} from '../dev/devServerClient';
import {HOME_POSITION} from '../dev/fakes/positions';
import {getDistanceM} from '../src/domain/distance';
import {expect, test} from './support/fixtures';
import {signUp} from './support/signIn';

const EMAIL = 'nora@example.com';

/** Drags from the center of `locator` by `offsetX` pixels. */
async function dragElement(locator, offsetX) {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2, {
    steps: 40,
  });
  await mouse.up();
}

async function listGyms(server) {
  const {token} = await server.createSession(EMAIL);
  return (await sendJsonRequest('GET', `${server.url}/gyms`, undefined, token))
    .items;
}

test('a new user signs up, sets a gym, allows the permissions and reaches Today', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signUp(phone, EMAIL);

  await phone.pressButton('Use my location');
  await dragElement(phone.page.getByLabel('Gym location'), 100);
  await dragElement(phone.page.getByRole('slider'), -70);
  await phone.page.getByLabel('Gym name').fill('Iron Loft');
  await phone.pressButton('Save gym');

  await phone.pressButton('Allow location always');
  await phone.pressButton('Allow notifications');
  await phone.pressButton('Continue');
  await phone.pressButton('Not now');

  await expect(phone.getText('We’ll check you in at Iron Loft')).toBeVisible();
  const [gym] = await listGyms(server);
  expect(gym.radiusM).toBe(120);
  expect(getDistanceM(HOME_POSITION, gym)).toBeCloseTo(160, -1);
});

test('onboarding resumes at its step after a restart', async ({openPhone}) => {
  const phone = await openPhone();
  await signUp(phone, EMAIL);
  await expect(phone.getText('Where do you train?')).toBeVisible();

  await phone.restartApp();
  await phone.pressButton('Skip');
  await phone.restartApp();

  await expect(phone.getText('Let visits log themselves')).toBeVisible();
});
