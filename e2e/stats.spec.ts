import {expect, test} from './support/fixtures';
import {getCalendarDay, submitVisit} from './support/visits';

const FILLED_DAY_COLOR = 'rgb(19, 62, 135)';
const EMPTY_DAY_COLOR = 'rgb(234, 248, 255)';

let sam;

test.beforeEach(async ({server}) => {
  sam = await server.createAccount('sam');
  await sam.addGym({radiusM: 100});
});

function addEveningVisit(localDate) {
  return sam.addVisit(`${localDate}T18:00+01:00`, `${localDate}T19:00+01:00`);
}

function getFigure({page}, name) {
  return page.getByRole('group', {name, exact: true});
}

function expectDayColor(phone, name, color) {
  const square = getCalendarDay(phone, name).locator('> div').last();
  return expect(square).toHaveCSS('background-color', color);
}

/** Swipes by touch, as on a phone. A mouse drag would end with a click on the day. */
async function swipeFromDay(phone, name, distance) {
  const {x, y} = await getCalendarDay(phone, name).boundingBox();
  const session = await phone.page.context().newCDPSession(phone.page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', {type, touchPoints});
  const getPoint = fraction => ({x: x + 20 + fraction * distance, y: y + 20});

  await dispatchTouch('touchStart', [getPoint(0)]);
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    await dispatchTouch('touchMove', [getPoint(fraction)]);
  }
  await dispatchTouch('touchEnd', []);
}

test('acceptance check 2: an exit at eight minutes discards the visit', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone(sam);
  await phone.enterGym();
  await advanceClock(4);
  await expect(phone.getText('At the gym now')).toBeVisible();

  await advanceClock(4);
  await phone.leaveGym();

  await expect
    .poll(() => sam.listItems('/visits'))
    .toMatchObject([{state: 'discarded', minutes: 8}]);
  await phone.pressTab('Stats');
  await expectDayColor(
    phone,
    'Monday 8 March, today, no visit',
    EMPTY_DAY_COLOR,
  );
});

test('acceptance check 6: a manual visit today extends a streak of three days', async ({
  openPhone,
}) => {
  await Promise.all(
    ['2027-03-05', '2027-03-06', '2027-03-07'].map(addEveningVisit),
  );
  const phone = await openPhone(sam);
  await phone.pressTab('Stats');
  await expect(getFigure(phone, 'Current streak: 3 days')).toBeVisible();

  await getCalendarDay(phone, 'Monday 8 March').click();
  await submitVisit(phone, '07:00', '08:00');
  await phone.pressButton('Back');

  await expect(getFigure(phone, 'Current streak: 4 days')).toBeVisible();
  await expectDayColor(
    phone,
    'Monday 8 March, today, visited',
    FILLED_DAY_COLOR,
  );
});

test('acceptance check 7: an overlapping manual visit is refused inline', async ({
  openPhone,
}) => {
  const storedVisit = await addEveningVisit('2027-03-07');
  const phone = await openPhone(sam);
  await phone.pressTab('Stats');
  await getCalendarDay(phone, 'Sunday 7 March').click();

  await submitVisit(phone, '18:30', '19:30');

  await expect(
    phone.getText('This overlaps your visit from 18:00 to 19:00.'),
  ).toBeVisible();
  await phone.pressButton('Cancel');
  await expect(getFigure(phone, 'Visit: 1')).toBeVisible();
  expect(await sam.listItems('/visits')).toEqual([storedVisit]);
});

test('a friend sees a manual visit appear and disappear', async ({
  server,
  openPhone,
}) => {
  const samPhone = await openPhone(sam);
  const mayaPhone = await openPhone(await server.createFriend(sam, 'maya'));
  await samPhone.pressTab('Stats');
  await getCalendarDay(samPhone, 'Monday 8 March').click();

  await submitVisit(samPhone, '07:00', '07:45');
  await expect(
    mayaPhone.page.getByLabel('Sam, Visited today, 45 min'),
  ).toBeVisible();

  await samPhone.pressButton('Options for 07:00 – 07:45');
  await samPhone.pressButton('Delete visit');
  await samPhone.pressButton('Delete');
  await expect(mayaPhone.page.getByLabel('Sam, Not yet today')).toBeVisible();
});

test('swipes page through the months up to this one', async ({openPhone}) => {
  await addEveningVisit('2027-03-07');
  const phone = await openPhone(sam, {hasTouch: true});
  await phone.pressTab('Stats');

  await swipeFromDay(phone, 'Thursday 4 March', -130);
  await swipeFromDay(phone, 'Thursday 4 March', 130);
  await expect(phone.getText('February 2027')).toBeVisible();

  await swipeFromDay(phone, 'Thursday 4 February', -130);
  await expect(phone.getText('March 2027')).toBeVisible();
});

test('a tap on a drawn bar selects that bar’s week', async ({openPhone}) => {
  await addEveningVisit('2026-12-22');
  const phone = await openPhone(sam, {viewport: {width: 320, height: 1100}});
  await phone.pressTab('Stats');
  const firstBar = phone.page.locator('rect[opacity]').first();
  const {x, y} = await firstBar.boundingBox();

  await phone.page.mouse.click(x + 1, y + 1);

  await expect(phone.getText('21 – 27 Dec · 1 visit')).toBeVisible();
});

test('the animated goal celebration lets a tap through', async ({
  openPhone,
  advanceClock,
}) => {
  await sam.sendRequest('PUT', '/me', {weeklyGoalDays: 1});
  const phone = await openPhone(sam, {reducedMotion: 'no-preference'});
  await phone.enterGym();
  await advanceClock(10);
  await expect(phone.getText('Weekly goal reached!')).toBeVisible();

  await phone.pressButton('Your profile');

  await expect(phone.getText('Hi, Sam')).toBeHidden();
});
