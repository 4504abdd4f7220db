import {
  forwardRequest,
  loseRequest,
  onWrites,
  startInterceptedPhone,
} from '../../../../test/support/networkFaults';
import {
  createDiaryFields,
  createVisitFields,
  parseTimeOfDay,
} from '../../../../test/support/recordFields';
import {
  startServer,
  startSignedInPhone,
} from '../../../../test/support/testPhone';
import {selectEstimatedVisit} from '../../detection/detectionSelectors';
import {checkIn, checkOut} from '../../detection/detectionThunks';
import {selectDiaryEntries} from '../../diary/diaryEntriesSlice';
import {saveDiaryEntry} from '../../diary/diaryThunks';
import {selectGyms} from '../../gyms/gymsSlice';
import {deleteVisit, saveVisit} from '../../visits/visitThunks';
import {selectVisits} from '../../visits/visitsSlice';
import {refreshApp} from '../refreshThunks';

let server;
let sam;
let phone;
let network;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  ({phone, network} = await startInterceptedPhone(server, sam));
});

const refreshPhone = () => phone.dispatch(refreshApp());

async function addDownloadedVisit(fields?) {
  const visit = await sam.addVisit(
    parseTimeOfDay('07:00'),
    parseTimeOfDay('08:00'),
    fields,
  );
  await refreshPhone();
  return visit;
}

test('a new phone restores the gyms, visits and diary', async () => {
  const gym = await sam.addGym();
  const visit = await addDownloadedVisit({gymId: gym.id});
  const entry = await sam.addDiaryEntry('2027-03-08', {text: 'Rowing'});

  const newPhone = await startSignedInPhone(server, sam);

  expect(newPhone.select(selectGyms)).toEqual([gym]);
  expect(newPhone.select(selectVisits)).toEqual([visit]);
  expect(newPhone.select(selectDiaryEntries)).toEqual([entry]);
});

describe('a refresh', () => {
  test('transfers only what changed', async () => {
    await addDownloadedVisit();
    const listVisits = jest.spyOn(phone.api, 'listVisits');
    await sam.addVisit(parseTimeOfDay('12:00'), parseTimeOfDay('12:30'));

    await refreshPhone();

    expect((await listVisits.mock.results[0].value).items).toMatchObject([
      {minutes: 30},
    ]);
    expect(phone.select(selectVisits)).toMatchObject([
      {minutes: 60},
      {minutes: 30},
    ]);
  });

  test('requests pages until the server has no more', async () => {
    const first = await sam.addVisit(
      parseTimeOfDay('07:00'),
      parseTimeOfDay('08:00'),
    );
    await sam.addVisit(parseTimeOfDay('12:00'), parseTimeOfDay('12:30'));
    jest.spyOn(phone.api, 'listVisits').mockResolvedValueOnce({
      items: [first],
      deletedIds: [],
      cursor: 1,
      hasMore: true,
    });

    await refreshPhone();

    expect(phone.select(selectVisits)).toMatchObject([
      {minutes: 60},
      {minutes: 30},
    ]);
  });

  test('removes a visit that another phone deleted', async () => {
    const {id} = await addDownloadedVisit();
    await sam.sendRequest('DELETE', `/visits/${id}`);

    await refreshPhone();

    expect(phone.select(selectVisits)).toEqual([]);
  });

  test('keeps the visits of a deleted gym, with gymId null', async () => {
    const gym = await sam.addGym();
    await addDownloadedVisit({gymId: gym.id});
    await sam.sendRequest('DELETE', `/gyms/${gym.id}`);

    await refreshPhone();

    expect(phone.select(selectVisits)).toMatchObject([
      {gymId: null, minutes: 60},
    ]);
  });

  test('reports a changed time zone', async () => {
    phone.clock.setTimeZone('Asia/Tokyo');

    await refreshPhone();

    expect(await sam.sendRequest('GET', '/status')).toMatchObject({
      localDate: '2027-03-09',
    });
  });
});

describe('a refresh does not overwrite', () => {
  async function editOnOtherPhone({id}) {
    await sam.sendRequest('PUT', `/visits/${id}`, {
      ...createVisitFields('07:00', '07:20'),
      source: 'manual',
      updatedAt: parseTimeOfDay('18:05'),
    });
  }

  beforeEach(() => network.setFault(onWrites(loseRequest)));

  test('a pending visit edit', async () => {
    const visit = await addDownloadedVisit();
    await phone.dispatch(
      saveVisit(createVisitFields('07:00', '08:30'), visit.id),
    );
    await editOnOtherPhone(visit);

    await refreshPhone();

    expect(phone.select(selectVisits)).toMatchObject([{minutes: 90}]);
  });

  test('a pending visit deletion', async () => {
    const visit = await addDownloadedVisit();
    await phone.dispatch(deleteVisit(visit.id));
    await editOnOtherPhone(visit);

    await refreshPhone();

    expect(phone.select(selectVisits)).toEqual([]);
  });

  test('a pending diary entry, until the server refuses it', async () => {
    await phone.dispatch(saveDiaryEntry(createDiaryFields('Squats')));
    await sam.addDiaryEntry('2027-03-08', {text: 'Rowing'});
    await refreshPhone();
    expect(phone.select(selectDiaryEntries)).toMatchObject([{text: 'Squats'}]);

    network.setFault(forwardRequest);
    await refreshPhone();

    expect(phone.select(selectDiaryEntries)).toMatchObject([{text: 'Rowing'}]);
  });
});

describe('"When did you leave?"', () => {
  test('is asked when both the server and the phone have applied the cap', async () => {
    await phone.dispatch(checkIn());
    await phone.advanceClock(7 * 60);

    await refreshPhone();

    expect(phone.select(selectEstimatedVisit)).toMatchObject({minutes: 360});
  });

  test('is not asked when another phone recorded the end', async () => {
    await phone.dispatch(checkIn());
    await refreshPhone();
    const otherPhone = await startSignedInPhone(server, sam);
    await otherPhone.advanceClock(50);
    await otherPhone.dispatch(checkOut());
    await otherPhone.dispatch(refreshApp());
    await phone.advanceClock(7 * 60);

    await refreshPhone();

    expect(phone.select(selectVisits)).toMatchObject([{minutes: 50}]);
    expect(phone.select(selectEstimatedVisit)).toBeUndefined();
  });
});

test('a server restored from a backup receives the records that it lost', async () => {
  await phone.dispatch(saveVisit(createVisitFields('07:00', '08:00')));
  await phone.dispatch(saveDiaryEntry(createDiaryFields('Squats')));
  await refreshPhone();
  // A second server stands for a backup that was taken before the first record.
  const restoredServer = await startServer();
  const restoredSam = await restoredServer.createAccount('sam');
  const {token} = await restoredServer.createSession(sam.email);
  network.setFault(forward =>
    forward({origin: restoredServer.url, authorization: `Bearer ${token}`}),
  );

  await refreshPhone();

  expect(await restoredSam.listItems('/visits')).toMatchObject([{minutes: 60}]);
  expect(await restoredSam.listItems('/diary-entries')).toMatchObject([
    {text: 'Squats'},
  ]);
});
