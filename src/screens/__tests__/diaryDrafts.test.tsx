import {screen} from '@testing-library/react-native';
import {
  fillField,
  listFieldValues,
  openEditor,
  startServerWithOpenVisit,
} from '../../../test/support/diaryEditor';
import {pressButton} from '../../../test/support/renderApp';
import {startSignedInPhone, waitUntil} from '../../../test/support/testPhone';
import {saveDiaryEntry} from '../../store/diary/diaryThunks';

const localDate = '2027-03-08';

let server;
let sam;

beforeEach(async () => {
  ({server, sam} = await startServerWithOpenVisit());
});

const startEditor = async () =>
  openEditor(await startSignedInPhone(server, sam));

function editOnOtherPhone({id}, text) {
  return sam.sendRequest('PUT', `/diary-entries/${id}`, {
    localDate,
    text,
    exercises: [],
    updatedAt: '2027-03-08T17:05:00.000Z',
  });
}

describe('leaving', () => {
  test('does not ask without changes', async () => {
    await startEditor();

    await pressButton('Close');

    expect(await screen.findByText('Add to your diary')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await startEditor();
    fillField('Diary text', 'Leg day');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(listFieldValues('Diary text')).toEqual(['Leg day']);
  });

  test('can discard the changes', async () => {
    await startEditor();
    fillField('Diary text', 'Leg day');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(await screen.findByText('Add to your diary')).toBeOnTheScreen();
  });

  test('can keep the changes as a draft, up to the last keystroke', async () => {
    await startEditor();
    fillField('Diary text', 'Leg');
    fillField('Diary text', 'Leg day');

    await pressButton('Close');
    await pressButton('Finish later');
    await pressButton('Finish your diary');

    expect(await screen.findByDisplayValue('Leg day')).toBeOnTheScreen();
  });

  test('by a deep link asks first, then follows the link', async () => {
    const phone = await startEditor();
    fillField('Diary text', 'Leg day');

    await phone.links.receiveUrl('gymcheckfriend://invite/maya');
    await pressButton('Finish later');

    expect(
      await screen.findByRole('tab', {name: /Friends/, selected: true}),
    ).toBeOnTheScreen();
  });
});

describe('after the process ends', () => {
  beforeEach(async () => {
    const phone = await startEditor();
    fillField('Diary text', 'Leg day');
    await pressButton('Add exercise');
    fillField('Weight in kg, exercise 1', '62,');
    await phone.advanceClock(1);
    const restartedPhone = await phone.restartProcess();
    screen.unmount();
    await openEditor(restartedPhone);
  });

  test('the draft is restored as typed', () => {
    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
    expect(listFieldValues(/Diary text|Weight/)).toEqual(['Leg day', '62,']);
  });

  test('the restored draft can be discarded', async () => {
    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(listFieldValues(/Diary text|Weight/)).toEqual(['']);
    expect(screen.queryByText('Draft restored')).not.toBeOnTheScreen();
  });
});

describe('an entry from another phone', () => {
  /** Saves "Mine" offline, runs `writeOnOtherPhone`, reconnects and opens the editor. */
  async function openConflict(writeOnOtherPhone) {
    const phone = await startSignedInPhone(server, sam);
    await phone.network.setOnline(false);
    await phone.dispatch(
      saveDiaryEntry({localDate, text: 'Mine', exercises: []}),
    );
    await writeOnOtherPhone();
    await phone.network.setOnline(true);
    await openEditor(phone);
  }

  test('can be chosen over a refused draft', async () => {
    await openConflict(() => sam.addDiaryEntry(localDate, {text: 'Theirs'}));

    await pressButton('Compare');
    await pressButton('Discard draft');

    expect(listFieldValues('Diary text')).toEqual(['Theirs']);
  });

  test('can be replaced by a superseded draft', async () => {
    const entry = await sam.addDiaryEntry(localDate, {text: 'Original'});
    await openConflict(() => editOnOtherPhone(entry, 'Theirs'));

    await pressButton('Compare');
    await pressButton('Keep my draft');
    await pressButton('Save');

    await waitUntil(async () =>
      expect(await sam.listItems('/diary-entries')).toMatchObject([
        {text: 'Mine'},
      ]),
    );
  });

  test('leaves a refused draft when it was deleted there', async () => {
    const {id} = await sam.addDiaryEntry(localDate, {text: 'Original'});

    await openConflict(() => sam.sendRequest('DELETE', `/diary-entries/${id}`));

    expect(screen.getByText('This entry couldn’t be saved')).toBeOnTheScreen();
    expect(listFieldValues('Diary text')).toEqual(['Mine']);
  });

  test('appears in an open editor that has no changes', async () => {
    const phone = await startEditor();

    await sam.addDiaryEntry(localDate, {text: 'Theirs'});
    await phone.backgroundFetch.runTask();

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  test('is announced in an open editor that has changes', async () => {
    const entry = await sam.addDiaryEntry(localDate, {text: 'Original'});
    const phone = await startEditor();
    fillField('Diary text', 'Mine');

    await editOnOtherPhone(entry, 'Theirs');
    await phone.backgroundFetch.runTask();

    expect(
      await screen.findByText('This day has two versions'),
    ).toBeOnTheScreen();
    expect(listFieldValues('Diary text')).toEqual(['Mine']);
  });
});
