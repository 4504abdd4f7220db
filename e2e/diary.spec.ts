import {expect, test} from './support/fixtures';
import {getCalendarDay} from './support/visits';

const STORED_ENTRY = {
  localDate: '2027-03-08',
  text: 'Push day',
  exercises: [{name: 'Bench press', sets: 3, reps: 8, weightKg: 62.5}],
};

let sam;

test.beforeEach(async ({server}) => {
  sam = await server.createAccount('sam');
});

async function openDayDetail(phone) {
  await phone.pressTab('Stats');
  await getCalendarDay(phone, 'Monday 8 March').click();
}

async function openEditorWithLines(openPhone, lineCount) {
  const exercises = Array.from({length: lineCount}, (_, index) => ({
    name: `Lift ${index + 1}`,
    sets: 3,
    reps: 8,
    weightKg: 60,
  }));
  await sam.addDiaryEntry('2027-03-08', {exercises});
  const phone = await openPhone(sam);
  await phone.pressButton('In your diary');
  return phone;
}

async function saveEntry(phone) {
  await phone.pressButton('Write an entry');
  await phone.page.getByLabel('Diary text').fill('Push day');
  await phone.pressButton('Add exercise');
  await phone.page.getByLabel('Name, exercise 1').fill('Bench press');
  await phone.page.getByLabel('Sets, exercise 1').fill('3');
  await phone.page.getByLabel('Reps, exercise 1').fill('8');
  await phone.page.getByLabel('Weight in kg, exercise 1').fill('62,5');
  await phone.pressButton('Save');
}

async function expectPendingEntry(phone) {
  await expect(phone.getText('3 × 8 · 62.5 kg')).toBeVisible();
  await expect(phone.getText('Push day')).toBeVisible();
  await expect(phone.getText('Not uploaded yet')).toBeVisible();
}

async function expectOneUploadedEntry(phone) {
  await expect(phone.getText('Not uploaded yet')).toBeHidden();
  await expect(phone.getText('Push day')).toBeVisible();
  await expect(phone.getText('Review your diary draft')).toBeHidden();
  expect(await sam.listItems('/diary-entries')).toMatchObject([STORED_ENTRY]);
}

test('acceptance check 8: an entry saved offline is shown, then uploaded once', async ({
  openPhone,
}) => {
  const phone = await openPhone(sam);
  await phone.setOnline(false);
  await openDayDetail(phone);

  await saveEntry(phone);
  await expect(
    phone.getText('Saved on this phone. It uploads when you’re back online.'),
  ).toBeVisible();
  await expectPendingEntry(phone);
  expect(await sam.listItems('/diary-entries')).toEqual([]);

  await phone.setOnline(true);
  await expectOneUploadedEntry(phone);
});

test('acceptance check 8: the entry survives a restart while offline', async ({
  openPhone,
}) => {
  const phone = await openPhone(sam);
  await phone.setOnline(false);
  await openDayDetail(phone);
  await saveEntry(phone);
  await expectPendingEntry(phone);

  await phone.restartApp();
  await openDayDetail(phone);
  await expectPendingEntry(phone);

  await phone.setOnline(true);
  await expectOneUploadedEntry(phone);
});

test('acceptance check 8: a lost response causes no duplicate', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone(sam);
  await phone.page.route('**/diary-entries/*', async route => {
    await route.fetch();
    await route.abort();
  });
  await openDayDetail(phone);
  await saveEntry(phone);
  await expect.poll(() => sam.listItems('/diary-entries')).toHaveLength(1);
  await expectPendingEntry(phone);

  await phone.page.unrouteAll({behavior: 'wait'});
  await advanceClock(10);

  await expectOneUploadedEntry(phone);
});

test('Save reveals an invalid, collapsed line among 100', async ({
  openPhone,
}) => {
  const phone = await openEditorWithLines(openPhone, 100);
  await phone.page.getByRole('button', {name: 'Lift 70'}).click();
  await phone.page.getByLabel('Reps, exercise 70').fill('501');
  await phone.pressButton('Close');
  await phone.pressButton('Finish later');
  await phone.pressButton('Finish your diary');

  await phone.pressButton('Save');

  await expect(phone.page.getByLabel('Reps, exercise 70')).toBeFocused();
  await expect(
    phone.getText('Reps must be a whole number from 1 to 500.'),
  ).toBeInViewport({ratio: 1});
});

test('a new line stays in view when the keyboard shrinks the screen', async ({
  openPhone,
}) => {
  const phone = await openEditorWithLines(openPhone, 2);
  await phone.pressButton('Add exercise');
  await expect(phone.page.getByLabel('Name, exercise 3')).toBeFocused();

  await phone.page.setViewportSize({width: 390, height: 450});

  await expect(phone.page.getByLabel('Name, exercise 3')).toBeInViewport();
  await expect(phone.page.getByLabel('Sets, exercise 3')).toBeInViewport();
});
