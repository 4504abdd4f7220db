import {DEMO_EMAIL} from '../../dev/devServerClient';
import {test} from '../support/fixtures';
import {DEMO_SERVER, reviewScreen} from '../support/screenReview';
import {getCalendarDay} from '../support/visits';

test.use({serverOptions: DEMO_SERVER});

test('Diary from Today, through a draft to a saved entry', async ({
  openPhone,
}) => {
  const phone = await openPhone({email: DEMO_EMAIL});
  await phone.pressButton('Check in');
  await reviewScreen(phone, 'diary-prompt');

  await phone.pressButton('Add to your diary');
  await reviewScreen(phone, 'diary-editor-empty');

  await phone.page
    .getByLabel('Diary text')
    .fill('Leg day. Squats finally felt smooth, so try 90 next time.');
  await phone.pressButton('Repeat last workout');
  await phone.pressButton('Remove exercise 3');
  await reviewScreen(phone, 'diary-editor');

  await phone.pressButton('Add exercise');
  await phone.page.getByLabel('Name, exercise 3').fill('pre');
  await reviewScreen(phone, 'diary-suggestions');

  await phone.pressButton('Save');
  await reviewScreen(phone, 'diary-invalid-line');

  await phone.pressButton('Remove exercise 3');
  await phone.pressButton('Close');
  await reviewScreen(phone, 'diary-leave');

  await phone.pressButton('Finish later');
  await phone.pressButton('Finish your diary');
  await reviewScreen(phone, 'diary-restored');

  await phone.pressButton('Save');
  await reviewScreen(phone, 'diary-prompt-saved');
});

test('Diary from Day detail, offline and in conflict with another phone', async ({
  server,
  openPhone,
}) => {
  const nora = await server.createAccount('nora');
  const phone = await openPhone(nora);
  await phone.setOnline(false);
  await phone.pressTab('Stats');
  await getCalendarDay(phone, 'Wednesday 20 January').click();
  await reviewScreen(phone, 'diary-section-empty');

  await phone.pressButton('Write an entry');
  await phone.page.getByLabel('Diary text').fill('One more set. '.repeat(150));
  await reviewScreen(phone, 'diary-too-long');

  await phone.page.getByLabel('Diary text').fill('Easy spin and stretching.');
  await phone.pressButton('Save');
  await reviewScreen(phone, 'diary-section-pending');

  await nora.addDiaryEntry('2027-01-20', {
    text: 'Pull day, written on my other phone.',
    exercises: [
      {name: 'Pull-up', sets: 4, reps: 8, weightKg: 0},
      {
        name: 'Single-arm chest-supported dumbbell row with a slow lowering',
        sets: 50,
        reps: 500,
        weightKg: 102.25,
      },
    ],
  });
  await phone.setOnline(true);
  await phone.getText('Pull-up').scrollIntoViewIfNeeded();
  await reviewScreen(phone, 'diary-section-conflict');

  await phone.pressButton('Review your diary draft');
  await reviewScreen(phone, 'diary-conflict');

  await phone.pressButton('Compare');
  await reviewScreen(phone, 'diary-compare');

  await phone.pressButton('Discard draft');
  await phone.pressButton('Delete entry');
  await reviewScreen(phone, 'diary-delete');
});
