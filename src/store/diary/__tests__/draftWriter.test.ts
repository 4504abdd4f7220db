import {
  startServer,
  startSignedInPhone,
} from '../../../../test/support/testPhone';
import {userDataCleared} from '../../rootReducer';
import {selectDiaryDraft} from '../diaryDraftsSlice';
import {saveDiaryEntry} from '../diaryThunks';
import {openDraftWriter} from '../draftWriter';

const localDate = '2027-03-08';
const HALF_SECOND_IN_MINUTES = 0.5 / 60;

let phone;
let writer;

beforeEach(async () => {
  const server = await startServer();
  phone = await startSignedInPhone(server, await server.createAccount('sam'));
  writer = phone.dispatch(
    openDraftWriter(localDate, {text: '', exercises: []}),
  );
});

function writeTexts(...texts) {
  texts.forEach(text => writer.writeValues({text, exercises: []}));
}

function getDraftText({select} = phone) {
  return select(state => selectDiaryDraft(state, localDate))?.values.text;
}

test('writes only the first of several quick changes at once', () => {
  writeTexts('L', 'Le', 'Leg');

  expect(getDraftText()).toBe('L');
});

test('restores the draft when the process ends half a second after typing', async () => {
  writeTexts('L', 'Le', 'Leg');

  await phone.advanceClock(HALF_SECOND_IN_MINUTES);

  expect(getDraftText(await phone.restartProcess())).toBe('Leg');
});

test('stores the last keystroke when the app goes to the background', async () => {
  writeTexts('L', 'Le', 'Leg');

  await phone.lifecycle.setForeground(false);

  expect(getDraftText(await phone.restartProcess())).toBe('Leg');
});

test('writes the last keystroke on close', () => {
  writeTexts('L', 'Le', 'Leg');

  writer.close();

  expect(getDraftText()).toBe('Leg');
});

test('discards the draft when the changes are undone', () => {
  writeTexts('L', 'Le', '');

  writer.close();

  expect(getDraftText()).toBeUndefined();
});

test('a delayed write does not recreate the draft of a saved entry', async () => {
  writeTexts('L', 'Leg');

  await phone.dispatch(saveDiaryEntry({localDate, text: 'Leg', exercises: []}));
  writer.close();

  expect(getDraftText()).toBeUndefined();
});

test('a delayed write does not outlive the user’s data', () => {
  writeTexts('L', 'Leg');

  phone.dispatch(userDataCleared());
  writer.close();

  expect(getDraftText()).toBeUndefined();
});
