import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  fillField,
  listFieldValues,
  openEditor,
  startServerWithOpenVisit,
  waitForEditorToClose,
} from '../../../test/support/diaryEditor';
import {pressButton} from '../../../test/support/renderApp';
import {startSignedInPhone, waitUntil} from '../../../test/support/testPhone';
import {selectPendingOps} from '../../store/sync/pendingOpsSlice';

const SQUAT = {name: 'Back squat', sets: 5, reps: 5, weightKg: 80};
const PULL_UP = {name: 'Pull-up', sets: 4, reps: 8, weightKg: 0};

let server;
let sam;

beforeEach(async () => {
  ({server, sam} = await startServerWithOpenVisit());
});

const startEditor = async () =>
  openEditor(await startSignedInPhone(server, sam));

function expectStoredEntries(expected) {
  return waitUntil(async () =>
    expect(await sam.listItems('/diary-entries')).toMatchObject(expected),
  );
}

describe('saving', () => {
  test('stores text and a line with a decimal comma', async () => {
    await startEditor();
    fillField('Diary text', 'Push day');
    await pressButton('Add exercise');
    fillField('Name, exercise 1', 'Bench press');
    fillField('Sets, exercise 1', '3');
    fillField('Reps, exercise 1', '8');
    fillField('Weight in kg, exercise 1', '62,5');

    await pressButton('Save');

    expect(await screen.findByText('In your diary')).toBeOnTheScreen();
    await expectStoredEntries([
      {
        localDate: '2027-03-08',
        text: 'Push day',
        exercises: [{name: 'Bench press', sets: 3, reps: 8, weightKg: 62.5}],
      },
    ]);
  });

  test('queues one write for a double tap', async () => {
    const phone = await startEditor();
    await phone.network.setOnline(false);
    fillField('Diary text', 'Push day');

    fireEvent.press(screen.getByLabelText('Save'));
    fireEvent.press(screen.getByLabelText('Save'));

    await waitForEditorToClose();
    expect(phone.select(selectPendingOps)).toHaveLength(1);
  });

  test('queues no write for an unchanged entry', async () => {
    await sam.addDiaryEntry('2027-03-08', {text: 'Leg day'});
    const phone = await startEditor();
    await phone.network.setOnline(false);

    await pressButton('Save');

    await waitForEditorToClose();
    expect(phone.select(selectPendingOps)).toEqual([]);
  });

  test('keeps the input on screen when the phone cannot store it', async () => {
    const phone = await startEditor();
    fillField('Diary text', 'Push day');
    phone.storage.setMany = () => Promise.reject(new Error('Disk full'));

    await pressButton('Save');

    await screen.findByText('Something went wrong. Please try again.');
    expect(listFieldValues('Diary text')).toEqual(['Push day']);
  });

  test('deletes the entry after a confirmation', async () => {
    await sam.addDiaryEntry('2027-03-08', {text: 'Leg day'});
    await startEditor();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('Add to your diary')).toBeOnTheScreen();
    await expectStoredEntries([]);
  });
});

describe('validation', () => {
  test('keeps and explains pasted text that is too long', async () => {
    await startEditor();

    fillField('Diary text', 'a'.repeat(2500));

    expect(screen.getByText('2,500/2,000')).toBeOnTheScreen();
    expect(
      screen.getByText('That’s 500 characters too long. Shorten it to save.'),
    ).toBeOnTheScreen();
  });

  test('shows a line’s error until it is corrected', async () => {
    await sam.addDiaryEntry('2027-03-08', {exercises: [SQUAT]});
    await startEditor();
    fillField('Sets, exercise 1', '51');
    await pressButton('Save');
    await screen.findByText('Sets must be a whole number from 1 to 50.');

    fillField('Sets, exercise 1', '50');

    await waitFor(() =>
      expect(screen.queryAllByText(/^Sets must/).length).toBe(0),
    );
  });
});

describe('lines', () => {
  test('copies a line, so that one exercise has several', async () => {
    await sam.addDiaryEntry('2027-03-08', {exercises: [SQUAT, PULL_UP]});
    await startEditor();

    await pressButton('Copy exercise 1 to a new line');
    fillField('Weight in kg, exercise 2', '90');
    await pressButton('Save');

    await expectStoredEntries([
      {exercises: [SQUAT, {...SQUAT, weightKg: 90}, PULL_UP]},
    ]);
  });

  test('offers no line after the 100th', async () => {
    await sam.addDiaryEntry('2027-03-08', {exercises: Array(100).fill(SQUAT)});

    await startEditor();

    expect(screen.queryByLabelText('Add exercise')).not.toBeOnTheScreen();
    expect(
      screen.getByLabelText('Copy exercise 100 to a new line'),
    ).toBeDisabled();
  });

  test('collapses all but the last 12 lines', async () => {
    await sam.addDiaryEntry('2027-03-08', {
      exercises: [PULL_UP, ...Array(12).fill(SQUAT)],
    });

    await startEditor();

    expect(listFieldValues(/^Name,/)).toHaveLength(12);
    expect(screen.getByText('4 × 8 · body weight')).toBeOnTheScreen();
  });

  test('removes a line', async () => {
    await sam.addDiaryEntry('2027-03-08', {exercises: [SQUAT, PULL_UP]});
    await startEditor();

    await pressButton('Remove exercise 1');
    await pressButton('Save');

    await expectStoredEntries([{exercises: [PULL_UP]}]);
  });

  test.each(['Name, exercise 2', 'Reps, exercise 2'])(
    'a keystroke in "%s" renders no other field',
    async label => {
      await sam.addDiaryEntry('2027-03-08', {exercises: Array(12).fill(SQUAT)});
      const phone = await startEditor();
      const listInputProps = () =>
        screen
          .getAllByLabelText(/, exercise|Diary text/)
          .map(input => input.props);
      const previousProps = new Set(listInputProps());

      fillField(label, '1');
      fillField(label, '12');
      await phone.advanceClock(1);

      const renderedProps = listInputProps().filter(
        props => !previousProps.has(props),
      );
      expect(renderedProps.map(props => props['aria-label'])).toEqual([label]);
    },
  );
});

describe('earlier workouts', () => {
  beforeEach(async () => {
    await sam.addDiaryEntry('2027-03-05', {exercises: [SQUAT, PULL_UP]});
    await sam.addDiaryEntry('2027-03-06', {text: 'Rest day'});
  });

  test('repeats the last entry that has exercises', async () => {
    await startEditor();

    await pressButton('Repeat last workout');

    expect(listFieldValues(/^Name,/)).toEqual(['Back squat', 'Pull-up']);
  });

  test('adds a recent exercise with its last values', async () => {
    await startEditor();

    await pressButton('Add Pull-up');

    expect(listFieldValues(/, exercise 1/)).toEqual(['Pull-up', '4', '8', '']);
    expect(screen.queryByLabelText('Add Pull-up')).not.toBeOnTheScreen();
  });

  test('completes a partly typed name', async () => {
    await startEditor();
    await pressButton('Add exercise');
    fireEvent(screen.getByLabelText('Name, exercise 1'), 'focus');
    fillField('Name, exercise 1', 'squ');

    await pressButton('Use Back squat');

    expect(listFieldValues(/, exercise 1/)).toEqual([
      'Back squat',
      '5',
      '5',
      '80',
    ]);
  });

  test('takes "Last time" from an earlier day, not from the edited one', async () => {
    await sam.addDiaryEntry('2027-03-08', {
      exercises: [{...PULL_UP, weightKg: 5}],
    });

    await startEditor();

    expect(
      screen.getByText('Last time: 4 × 8 · body weight'),
    ).toBeOnTheScreen();
  });
});
