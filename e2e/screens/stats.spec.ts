import {DEMO_EMAIL} from '../../dev/devServerClient';
import {expect, test} from '../support/fixtures';
import {DEMO_SERVER, reviewScreen} from '../support/screenReview';
import {getCalendarDay, submitVisit} from '../support/visits';

test.use({serverOptions: DEMO_SERVER});

test('Stats and Day detail with months of visits', async ({openPhone}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.pressTab('Stats');
  await reviewScreen(phone, 'stats');

  await phone
    .getText('Time at the gym')
    .evaluate(title => title.scrollIntoView());
  await reviewScreen(phone, 'stats-scrolled');

  await phone.page.getByRole('button', {name: /^4 – 10 Jan/}).click();
  await phone.pressButton('Previous month');
  await reviewScreen(phone, 'stats-previous-month');

  await phone.pressButton('Back to this month');
  await getCalendarDay(phone, 'Wednesday 20 January').click();
  await reviewScreen(phone, 'day-detail');

  await phone.page
    .getByRole('button', {name: /^Options for/})
    .first()
    .click();
  await reviewScreen(phone, 'visit-options');

  await phone.pressButton('Delete visit');
  await reviewScreen(phone, 'visit-delete');
});

test('Stats while history loads, when it fails to, and with none', async ({
  server,
  openPhone,
}) => {
  const nora = await server.createAccount('nora');
  const phone = await openPhone();
  const blockedRoutes = [];
  await phone.page.route('**/visits*', route => blockedRoutes.push(route));
  await phone.page.evaluate(
    email => window.simulator.signIn(email),
    nora.email,
  );
  await phone.pressTab('Stats');
  await expect(phone.page.getByLabel('Loading your visits')).toBeVisible();
  await reviewScreen(phone, 'stats-loading');

  await phone.page.route('**/visits*', route => route.abort());
  await Promise.all(blockedRoutes.map(route => route.abort()));
  await expect(phone.getText('Can’t load your visits')).toBeVisible();
  await reviewScreen(phone, 'stats-load-error');

  await phone.page.unrouteAll();
  await phone.page.evaluate(() =>
    window.simulator.phone.backgroundFetch.runTask(),
  );
  await expect(phone.getText('It starts with one visit')).toBeVisible();
  await reviewScreen(phone, 'stats-first-run');

  await getCalendarDay(phone, 'Tuesday 19 January').click();
  await reviewScreen(phone, 'day-detail-empty');
});

test('Day detail with every kind of visit', async ({server, openPhone}) => {
  const nora = await server.createAccount('nora');
  const gym = await nora.addGym({
    name: 'Weightlifting and Wellness Club Westside',
  });
  const automatic = {source: 'auto', gymId: gym.id};
  await nora.addVisit('2027-01-21T07:10+01:00', '2027-01-21T07:16+01:00', {
    source: 'auto',
  });
  await nora.addVisit('2027-01-21T18:05+01:00', null, automatic);
  const phone = await openPhone(nora, {
    permissions: {locationWhileUsing: 'denied'},
  });
  await phone.pressTab('Stats');
  await getCalendarDay(phone, 'Thursday 21 January').click();

  await phone.setOnline(false);
  await nora.addVisit('2027-01-21T09:00+01:00', '2027-01-21T10:00+01:00');
  await submitVisit(phone, '09:30', '10:15');
  await expect(phone.getText('Not uploaded yet')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('09:00 – 10:00')).toBeVisible();
  await expect(
    phone.getText('Not counted. It overlaps another visit.'),
  ).toBeVisible();
  await phone.setOnline(false);
  await submitVisit(phone, '12:00', '12:45');
  await expect(phone.getText('Not uploaded yet')).toBeVisible();
  await reviewScreen(phone, 'day-detail-all-kinds');

  await submitVisit(phone, '12:30', '13:30');
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await phone.page.getByRole('button', {name: /^Gym:/}).click();
  await reviewScreen(phone, 'visit-form-overlap');
});

test('Today with a reached goal and an estimated end', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.pressButton('Check in');
  await expect(phone.getText('At the gym now')).toBeVisible();
  await advanceClock(10);
  await expect(phone.getText('Weekly goal reached!')).toBeVisible();
  await reviewScreen(phone, 'today-goal-reached');

  await advanceClock(13 * 60);
  await expect(phone.getText('When did you leave?')).toBeVisible();
  await reviewScreen(phone, 'today-estimated-visit');

  await phone.pressButton('Set the time');
  await reviewScreen(phone, 'visit-form-next-day');
});
