import fc from 'fast-check';
import {
  answerError,
  answerHtml,
  forwardRequest,
  loseRequest,
  loseResponse,
  startInterceptedPhone,
} from '../../../../test/support/networkFaults';
import {createDiaryFields} from '../../../../test/support/recordFields';
import {
  startServer,
  startSignedInPhone,
} from '../../../../test/support/testPhone';
import {checkIn, checkOut} from '../../detection/detectionThunks';
import {selectDiaryEntries} from '../../diary/diaryEntriesSlice';
import {deleteDiaryEntry, saveDiaryEntry} from '../../diary/diaryThunks';
import {selectNextNotice} from '../../noticesSlice';
import {selectIsSignedIn} from '../../session/tokenSlice';
import {deleteVisit, saveVisit} from '../../visits/visitThunks';
import {selectAllVisits} from '../../visits/visitsSlice';
import {selectPendingOps} from '../pendingOpsSlice';

const STEP_COUNT = 60;

const FAULTS = [
  forwardRequest,
  forwardRequest,
  forwardRequest,
  forwardRequest,
  forwardRequest,
  loseRequest,
  loseResponse,
  loseResponse,
  answerHtml(200),
  answerError(500, 'internal_error'),
  answerError(401, 'unauthorized'),
];

const USER_ACTIONS = {
  enterGym: phone => phone.location.enterGym(),
  leaveGym: phone => phone.location.leaveGym(),
  checkIn: phone => phone.dispatch(checkIn()),
  checkOut: phone => phone.dispatch(checkOut()),
  saveDiaryEntry: (phone, minutes) =>
    phone.dispatch(
      saveDiaryEntry(
        createDiaryFields(
          `Rowed ${minutes} min`,
          `2027-03-0${(minutes % 4) + 1}`,
        ),
      ),
    ),
  deleteDiaryEntry(phone) {
    const [, entry] = phone.select(selectDiaryEntries);
    return entry && phone.dispatch(deleteDiaryEntry(entry));
  },
  halveVisit(phone) {
    const {id, gymId, start, end, localDate, timeZone} =
      phone.select(selectAllVisits).at(-1) ?? {};
    const middle = new Date((Date.parse(start) + Date.parse(end)) / 2);
    return (
      end &&
      phone.dispatch(
        saveVisit(
          {gymId, start, end: middle.toISOString(), localDate, timeZone},
          id,
        ),
      )
    );
  },
  deleteVisit(phone) {
    const visit = phone.select(selectAllVisits).slice(3).at(-1);
    return visit && phone.dispatch(deleteVisit(visit.id));
  },
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(USER_ACTIONS), 'enterGym', 'leaveGym'),
  minutes: fc.constantFrom(1, 2, 4, 7, 12, 25, 70, 400),
  interruption: fc.constantFrom(
    'restart',
    'signIn',
    'signIn',
    null,
    null,
    null,
    null,
  ),
});

function listRecords(phone) {
  return {
    visits: phone
      .select(selectAllVisits)
      .map(({start, end, source}) => ({start, end, source})),
    entries: phone
      .select(selectDiaryEntries)
      .map(({localDate, text}) => ({localDate, text})),
  };
}

test.each([1, 2])(
  'faults and restarts lose and double nothing (seed %i)',
  async seed => {
    const sample = (arbitrary, numRuns) =>
      fc.sample(arbitrary, {seed, numRuns, unbiased: true});
    const server = await startServer();
    const sam = await server.createAccount('sam');
    await sam.addGym();
    // The same actions on a phone that never connects or restarts give the expected records.
    const referencePhone = await startSignedInPhone(server, sam);
    await referencePhone.network.setOnline(false);
    let {phone, network} = await startInterceptedPhone(server, sam);
    // Each run of FAULTS.length reads, or writes, meets every fault.
    const readFaults = sample(
      fc.shuffledSubarray(FAULTS, {minLength: FAULTS.length}),
      50,
    ).flat();
    const writeFaults = [...readFaults];
    network.setFault((forward, {method}) =>
      (method === 'GET' ? readFaults : writeFaults).shift()(forward),
    );

    for (const {action, minutes, interruption} of sample(step, STEP_COUNT)) {
      await USER_ACTIONS[action](referencePhone, minutes);
      await USER_ACTIONS[action](phone, minutes);
      if (interruption === 'restart') {
        phone = await phone.restartProcess();
      } else if (interruption === 'signIn' && !phone.select(selectIsSignedIn)) {
        await phone.signIn(sam);
      }
      await phone.advanceClock(minutes);
      await referencePhone.clock.setTime(phone.clock.now());
    }
    expect(network.writes.length).toBeGreaterThan(FAULTS.length);
    network.setFault(forwardRequest);
    // A 401 that is still in flight must arrive before the last sign-in.
    await phone.backgroundFetch.runTask();
    await phone.signIn(sam);

    expect(listRecords(phone).visits.length).toBeGreaterThanOrEqual(3);
    expect(listRecords(phone)).toEqual(listRecords(referencePhone));
    expect(new Set(await sam.listItems('/visits'))).toEqual(
      new Set(phone.select(selectAllVisits)),
    );
    expect(new Set(await sam.listItems('/diary-entries'))).toEqual(
      new Set(phone.select(selectDiaryEntries)),
    );
    expect(phone.select(selectPendingOps)).toEqual([]);
    expect(phone.select(selectNextNotice)).toBeUndefined();
  },
);
