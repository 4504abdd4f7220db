import {
  answerError,
  answerHtml,
  forwardRequest,
  loseRequest,
  loseResponse,
  onWrites,
  startInterceptedPhone,
} from '../../../../test/support/networkFaults';
import {
  createDiaryFields,
  createVisitFields,
  parseTimeOfDay,
} from '../../../../test/support/recordFields';
import {startServer, waitUntil} from '../../../../test/support/testPhone';
import {selectDiaryDraft} from '../../diary/diaryDraftsSlice';
import {selectDiaryEntries} from '../../diary/diaryEntriesSlice';
import {saveDiaryEntry} from '../../diary/diaryThunks';
import {selectNextNotice} from '../../noticesSlice';
import {selectIsSignedIn} from '../../session/tokenSlice';
import {deleteVisit, saveVisit} from '../../visits/visitThunks';
import {selectAllVisits, selectVisits} from '../../visits/visitsSlice';
import {selectNextPendingOp, selectPendingOps} from '../pendingOpsSlice';
import {syncWithServer} from '../refreshThunks';
import {flushPendingOps} from '../uploadThunks';

let server;
let sam;
let phone;
let network;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  ({phone, network} = await startInterceptedPhone(server, sam));
});

async function saveAndSync(thunk) {
  await phone.dispatch(thunk);
  await phone.dispatch(syncWithServer());
}

function getDraft() {
  return phone.select(state => selectDiaryDraft(state, '2027-03-08'));
}

describe('retries', () => {
  test('follow after 5 s, 30 s, 2 min, then every 10 min', async () => {
    network.setFault(answerError(500, 'internal_error'));
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:00')));

    const delaysInSeconds = [];
    for (let index = 0; index < 5; index++) {
      const retryAt = new Date(phone.select(selectNextPendingOp).retryAt);
      delaysInSeconds.push((retryAt - phone.clock.now()) / 1000);
      await phone.clock.setTime(retryAt);
    }

    expect(delaysInSeconds).toEqual([5, 30, 120, 600, 600]);
  });

  test.each([
    ['a lost request', loseRequest],
    ['a lost response', loseResponse],
    ['408', answerError(408, 'invalid_request')],
    ['429', answerError(429, 'rate_limited')],
    ['503', answerError(503, 'internal_error')],
    ['an HTML 200', answerHtml(200)],
    ['an HTML 403', answerHtml(403)],
  ])('upload a visit once after %s', async (_name, fault) => {
    network.setFault(fault);
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:00')));
    expect(phone.select(selectPendingOps)).toHaveLength(1);

    network.setFault(forwardRequest);
    await phone.advanceClock(1);

    expect(phone.select(selectPendingOps)).toEqual([]);
    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 60}]);
  });

  test.each([
    ['reconnection', () => phone.network.setOnline(true)],
    ['foreground', () => phone.lifecycle.setForeground(true)],
  ])('do not wait for the backoff on %s', async (_name, triggerFlush) => {
    network.setFault(loseRequest);
    await saveAndSync(saveDiaryEntry(createDiaryFields('Squats')));

    network.setFault(forwardRequest);
    await triggerFlush();

    expect(await sam.listItems('/diary-entries')).toMatchObject([
      {text: 'Squats'},
    ]);
  });

  test('are suspended by a 401 until the same user signs in', async () => {
    network.setFault(answerError(401, 'unauthorized'));
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:00')));
    network.setFault(forwardRequest);
    await phone.advanceClock(60);
    expect(phone.select(selectIsSignedIn)).toBe(false);
    expect(network.writes).toHaveLength(1);

    await phone.signIn(sam);

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 60}]);
  });
});

describe('order', () => {
  test('a deletion is sent before the visit that takes its interval', async () => {
    const {id} = await sam.addVisit(
      parseTimeOfDay('07:00'),
      parseTimeOfDay('08:00'),
    );
    await phone.network.setOnline(false);
    await phone.dispatch(deleteVisit(id));
    await phone.dispatch(saveVisit(createVisitFields('07:30', '08:15')));

    await phone.network.setOnline(true);

    expect(network.writes).toMatchObject([{method: 'DELETE'}, {method: 'PUT'}]);
    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 45}]);
  });

  test('a failing write holds back the later ones', async () => {
    network.setFault((forward, {path}) =>
      path.startsWith('/visits/') ? null : forward(),
    );
    await phone.dispatch(saveVisit(createVisitFields('07:00', '08:00')));

    await saveAndSync(saveDiaryEntry(createDiaryFields('Squats')));

    expect(await sam.listItems('/diary-entries')).toEqual([]);
  });

  test('concurrent flushes send each write once', async () => {
    await Promise.all([
      phone.dispatch(saveVisit(createVisitFields('07:00', '08:00'))),
      phone.dispatch(saveDiaryEntry(createDiaryFields('Squats'))),
      phone.dispatch(flushPendingOps()),
      phone.dispatch(syncWithServer()),
    ]);

    expect(network.writes).toHaveLength(2);
  });
});

describe('a refused visit', () => {
  test('does not block the next write', async () => {
    await sam.addVisit(parseTimeOfDay('07:00'), parseTimeOfDay('08:00'));

    await phone.dispatch(saveVisit(createVisitFields('07:30', '08:15')));
    await saveAndSync(saveVisit(createVisitFields('12:00', '12:30')));

    expect(phone.select(selectVisits)).toMatchObject([
      {minutes: 60},
      {minutes: 30},
    ]);
  });

  test('stays on the phone with its reason', async () => {
    await sam.addVisit(parseTimeOfDay('07:00'), parseTimeOfDay('08:00'));

    await saveAndSync(saveVisit(createVisitFields('07:30', '08:15')));

    expect(phone.select(selectAllVisits).at(-1)).toMatchObject({
      minutes: 45,
      refusal: {code: 'visit_overlap'},
    });
    expect(phone.select(selectNextNotice)).toBe(
      'Your visit on 8 March doesn’t count. It overlaps another visit.',
    );
  });

  test('that another phone deleted stays, and can be saved again', async () => {
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:00')));
    const [{id}] = phone.select(selectVisits);
    await sam.sendRequest('DELETE', `/visits/${id}`);
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:30'), id));
    expect(phone.select(selectAllVisits)).toMatchObject([
      {refusal: {code: 'record_deleted'}},
    ]);

    await saveAndSync(saveVisit(createVisitFields('07:00', '08:30'), id));

    expect(await sam.listItems('/visits')).toMatchObject([{minutes: 90}]);
    expect(phone.select(selectAllVisits)).toHaveLength(1);
  });

  test('deletion brings the stored visit back', async () => {
    await saveAndSync(saveVisit(createVisitFields('07:00', '08:00')));
    network.setFault(onWrites(answerError(400, 'invalid_request')));

    await saveAndSync(deleteVisit(phone.select(selectVisits)[0].id));

    expect(phone.select(selectVisits)).toMatchObject([{minutes: 60}]);
  });
});

describe('diary text becomes a draft beside the stored entry', () => {
  test('when another phone has taken the date', async () => {
    await sam.addDiaryEntry('2027-03-08', {text: 'Rowing'});

    await phone.dispatch(saveDiaryEntry(createDiaryFields('Squats')));

    await waitUntil(() =>
      expect(phone.select(selectDiaryEntries)).toMatchObject([
        {text: 'Rowing'},
      ]),
    );
    expect(getDraft()).toMatchObject({
      origin: 'refused',
      values: {text: 'Squats'},
    });
  });

  test('when another phone has a newer version', async () => {
    const {id} = await sam.addDiaryEntry('2027-03-08', {text: 'Rowing'});
    await phone.dispatch(syncWithServer());
    await sam.sendRequest('PUT', `/diary-entries/${id}`, {
      ...createDiaryFields('Rowing, 5 km'),
      updatedAt: parseTimeOfDay('18:05'),
    });

    await saveAndSync(saveDiaryEntry(createDiaryFields('Squats')));

    expect(phone.select(selectDiaryEntries)).toMatchObject([
      {text: 'Rowing, 5 km'},
    ]);
    expect(getDraft()).toMatchObject({
      origin: 'superseded',
      values: {text: 'Squats'},
    });
    expect(phone.select(selectNextNotice)).toContain(
      'Your text is kept as a draft.',
    );
  });

  test('when an edit is refused', async () => {
    await saveAndSync(saveDiaryEntry(createDiaryFields('Rowing')));
    network.setFault(onWrites(answerError(400, 'invalid_request')));

    await saveAndSync(saveDiaryEntry(createDiaryFields('Squats')));

    expect(phone.select(selectDiaryEntries)).toMatchObject([{text: 'Rowing'}]);
    expect(getDraft()).toMatchObject({
      origin: 'refused',
      values: {text: 'Squats'},
    });
  });
});

test('an edit after the clock was set back still replaces the stored version', async () => {
  await saveAndSync(saveDiaryEntry(createDiaryFields('Rowing')));
  await phone.clock.setTime(parseTimeOfDay('09:00'));

  await saveAndSync(saveDiaryEntry(createDiaryFields('Squats')));

  expect(await sam.listItems('/diary-entries')).toMatchObject([
    {text: 'Squats', updatedAt: '2027-03-08T17:00:00.001Z'},
  ]);
});
