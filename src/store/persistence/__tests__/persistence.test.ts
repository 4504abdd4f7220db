import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {createVisitFields} from '../../../../test/support/recordFields';
import {
  startPhone,
  startServer,
  startSignedInPhone,
} from '../../../../test/support/testPhone';
import {addLocalDays} from '../../../domain/rules';
import {selectLoadStatus} from '../../device/deviceSlice';
import {INITIAL_STATE} from '../../rootReducer';
import {selectIsSignedIn} from '../../session/tokenSlice';
import {selectVisits} from '../../visits/visitsSlice';
import {createStateStorage} from '../stateStorage';
import {splitState} from '../storageFormat';

describe('on a signed-in phone', () => {
  let server;
  let gym;
  let phone;

  beforeEach(async () => {
    server = await startServer();
    const sam = await server.createAccount('sam');
    gym = await sam.addGym();
    phone = await startSignedInPhone(server, sam);
    await phone.location.enterGym();
  });

  test('a visit, its detection state and its PendingOp are stored in one write', async () => {
    const setMany = jest.spyOn(phone.storage, 'setMany');

    await phone.advanceClock(3);

    const write = setMany.mock.calls
      .flat()
      .find(entries => entries['visits/0']);
    const [{id}] = JSON.parse(write['visits/0']);
    expect(JSON.parse(write['pendingOps/0'])).toMatchObject([{payload: {id}}]);
    expect(JSON.parse(write.detection).presences).toMatchObject([
      {visitId: id},
    ]);
  });

  test.each([
    ['a truncated value', 'session', '{"user":', 'JSON'],
    ['a missing value', 'session', null, 'no value for manifest key "session"'],
    ['an empty manifest', 'manifest', '', 'JSON'],
    [
      'a newer version',
      'manifest',
      '{"version":2,"keys":[]}',
      'Unsupported storage version 2; expected <= 1',
    ],
  ])(
    '%s fails the load, and no task changes anything stored',
    async (_name, key, value, message) => {
      phone.location.storeEvent('exit', gym.id);
      await phone.terminateProcess();
      const expectedDisk = new Map(phone.disk.set(`storage/${key}`, value));

      const restarted = await phone.restartProcess();
      await restarted.location.runTask();
      await restarted.backgroundFetch.runTask();

      expect(restarted.select(selectLoadStatus)).toBe('failed');
      expect(restarted.crashReporter.errors[0].message).toContain(message);
      expect(restarted.disk).toEqual(expectedDisk);
    },
  );

  test('a locked keychain is not a sign-out, and the next task catches up', async () => {
    await phone.advanceClock(45);
    phone.location.storeEvent('exit', gym.id);
    const getToken = jest
      .fn(phone.tokenStorage.getToken)
      .mockRejectedValueOnce(new Error('Locked'));
    const restarted = await phone.restartProcess({
      services: {tokenStorage: {...phone.tokenStorage, getToken}},
    });
    expect(restarted.select(selectLoadStatus)).toBe('failed');

    await restarted.location.runTask();

    expect(restarted.select(selectIsSignedIn)).toBe(true);
    expect(restarted.select(selectVisits)).toMatchObject([{minutes: 45}]);
  });

  test('a token that outlived a reinstall is erased', async () => {
    const disk = new Map([['token', phone.disk.get('token')]]);

    const reinstalled = await startPhone(server, {disk});

    expect(reinstalled.select(selectIsSignedIn)).toBe(false);
    expect(await reinstalled.tokenStorage.getToken()).toBeNull();
  });
});

describe('the storage format', () => {
  const localDates = Array.from({length: 3653}, (_, index) =>
    addLocalDays('2017-03-08', index),
  );
  const recordFields = {
    id: randomUUID(),
    userId: randomUUID(),
    updatedAt: '2027-03-08T17:00:00.000Z',
  };
  const visit = {
    ...recordFields,
    ...createVisitFields('07:00', '08:00'),
    gymId: randomUUID(),
    timeZone: 'America/Argentina/ComodRivadavia',
    minutes: 360,
    source: 'manual',
    state: 'discarded',
  };
  const visits = localDates.map(localDate => ({...visit, localDate}));

  function createMemoryStorage() {
    const values = {};
    return {
      values,
      getMany: async () => values,
      setMany: jest.fn(async entries => Object.assign(values, entries)),
    };
  }

  test('keeps each value under 1 MB with ten years of maximal, unsent history', () => {
    // JSON escapes a control character to 6 bytes, the most for one code point.
    const createText = length => '\u0001'.repeat(length);
    const text = createText(2000);
    const exercises = Array(100).fill({
      name: createText(60),
      sets: 50,
      reps: 500,
      weightKg: 999.75,
    });
    const diaryEntries = localDates.map(localDate => ({
      ...recordFields,
      localDate,
      text,
      exercises,
    }));

    const values = splitState({
      ...INITIAL_STATE,
      detection: {
        ...INITIAL_STATE.detection,
        estimatedVisitIds: visits.map(({id}) => id),
      },
      visits: visits.flatMap(item => Array(10).fill(item)),
      diaryEntries,
      diaryDrafts: localDates.map(localDate => ({
        localDate,
        origin: 'superseded',
        values: {text, exercises},
      })),
      pendingOps: diaryEntries.map(payload => ({
        ...recordFields,
        kind: 'putDiaryEntry',
        payload,
      })),
    });

    // The items of each list have one size, so its first chunk is its largest.
    const oversizedKeys = Array.from(values.keys())
      .filter(key => !/\/[1-9]/.test(key))
      .filter(
        key => Buffer.byteLength(JSON.stringify(values.get(key))) > 1_000_000,
      );
    expect(values.has('diaryEntries/0')).toBe(true);
    expect(oversizedKeys).toEqual([]);
  });

  test('reads ten years of visits back in order', async () => {
    const storage = createMemoryStorage();
    await createStateStorage(storage).writeState({...INITIAL_STATE, visits});

    const stored = await createStateStorage(storage).readState();

    expect(stored.visits.map(({localDate}) => localDate)).toEqual(localDates);
  });

  test('writes only the last chunk for a new visit', async () => {
    const storage = createMemoryStorage();
    const {writeState} = createStateStorage(storage);
    await writeState({...INITIAL_STATE, visits});

    await writeState({...INITIAL_STATE, visits: [...visits, visit]});

    expect(Object.keys(storage.setMany.mock.lastCall[0])).toEqual([
      'visits/14',
      'manifest',
    ]);
  });

  test('repeats the values of a failed write in the next one', async () => {
    const storage = createMemoryStorage();
    const {writeState} = createStateStorage(storage);
    const state = {...INITIAL_STATE, visits: [visit]};
    storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(writeState(state)).rejects.toThrow('SQLITE_FULL');

    await writeState(state);

    expect(JSON.parse(storage.values['visits/0'])).toEqual([visit]);
  });

  test('erases the content of a chunk that is no longer used', async () => {
    const storage = createMemoryStorage();
    const {writeState} = createStateStorage(storage);
    await writeState({...INITIAL_STATE, visits: [visit]});

    await writeState(INITIAL_STATE);

    expect(storage.values['visits/0']).toBe('[]');
  });
});
