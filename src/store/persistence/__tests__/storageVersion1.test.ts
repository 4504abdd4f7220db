import {startPhone, startServer} from '../../../../test/support/testPhone';
import {selectDiaryDraft} from '../../diary/diaryDraftsSlice';
import {INITIAL_STATE} from '../../rootReducer';
import {selectStreaks} from '../../stats/habitSelectors';
import {selectPendingOps} from '../../sync/pendingOpsSlice';
import {createStateStorage} from '../stateStorage';
// The storage of a phone that is offline at the gym, with one write of each kind
// queued. Phones hold this format: add a migration instead of editing the file.
import storedValues from './storageVersion1.json';

const jsonEntries = Object.entries(storedValues).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);

function readStoredState() {
  return createStateStorage({
    getMany: async () => Object.fromEntries(jsonEntries),
  }).readState();
}

async function startStoredPhone() {
  const server = await startServer({now: '2027-03-08T19:00:00+01:00'});
  const sam = await server.createAccount('sam');
  const {token} = await server.createSession(sam.email);
  const disk = new Map(
    jsonEntries.map(([key, json]) => [`storage/${key}`, json]),
  )
    .set('token', JSON.stringify(token))
    .set('isOnline', 'false');
  return {sam, phone: await startPhone(server, {disk})};
}

test('every stored value is loaded', async () => {
  const expected = Object.fromEntries(
    storedValues.manifest.keys.map(key => [
      key.replace('/0', ''),
      storedValues[key],
    ]),
  );

  expect(await readStoredState()).toMatchObject(expected);
});

test('each loaded slice has exactly the fields of its current shape', async () => {
  const state = await readStoredState();
  const listFields = source =>
    Object.keys(state)
      .filter(name => !Array.isArray(source[name]))
      .flatMap(name =>
        Object.keys(source[name]).map(field => `${name}.${field}`),
      );

  expect(listFields(state)).toEqual(listFields(INITIAL_STATE));
});

test('the history and the draft are usable offline', async () => {
  const {phone} = await startStoredPhone();

  expect(phone.select(selectStreaks).currentStreakDays).toBe(2);
  expect(
    phone.select(state => selectDiaryDraft(state, '2027-03-07')).values.text,
  ).toBe('Bench day');
});

test('an exit closes the open visit, and the server accepts the queue', async () => {
  const {sam, phone} = await startStoredPhone();
  phone.location.storeEvent('exit', storedValues.gyms[0].id);

  await phone.network.setOnline(true);

  expect(await sam.listItems('/visits')).toContainEqual(
    expect.objectContaining({source: 'auto', minutes: 60}),
  );
  expect(await sam.listItems('/diary-entries')).toContainEqual(
    expect.objectContaining({text: 'Leg day'}),
  );
  expect(phone.select(selectPendingOps)).toEqual([]);
  expect(phone.crashReporter.errors).toEqual([]);
});
