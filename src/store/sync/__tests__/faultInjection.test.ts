import fc from 'fast-check';
import {
  answerError,
  answerHtml,
  forwardRequest,
  loseRequest,
  loseResponse,
  startProxiedPhone,
} from '../../../../test/support/faultProxy';
import {createDiaryFields} from '../../../../test/support/recordFields';
import {startServer} from '../../../../test/support/testPhone';
import {compareStrings} from '../../../domain/records';
import {checkIn, checkOut} from '../../detection/detectionThunks';
import {selectDiaryEntries} from '../../diary/diaryEntriesSlice';
import {deleteDiaryEntry, saveDiaryEntry} from '../../diary/diaryThunks';
import {selectNextNotice} from '../../noticesSlice';
import {deleteVisit, saveVisit} from '../../visits/visitThunks';
import {selectAllVisits} from '../../visits/visitsSlice';
import {selectPendingOps} from '../pendingOpsSlice';

const STEP_COUNT = 70;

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

/** Runs `steps` on a new server, each request meeting the next of `faults`, and then lets the phone finish. */
async function runSteps(steps, faults) {
  const server = await startServer();
  const sam = await server.createAccount('sam');
  await sam.addGym();
  let {phone, proxy} = await startProxiedPhone(server, sam);
  const readFaults = [...faults];
  const writeFaults = [...faults];
  proxy.setFault((forward, {method}) => {
    const fault = (method === 'GET' ? readFaults : writeFaults).shift();
    return fault ? fault(forward) : forward();
  });

  for (const {action, minutes, interruption} of steps) {
    await USER_ACTIONS[action](phone, minutes);
    if (interruption === 'restart') {
      phone = await phone.restartProcess();
    } else if (interruption === 'signIn') {
      await phone.signIn(sam);
    }
    await phone.advanceClock(minutes);
  }
  proxy.setFault(forwardRequest);
  await phone.backgroundFetch.runTask();
  await phone.signIn(sam);

  const visits = await sam.listItems('/visits');
  const entries = await sam.listItems('/diary-entries');
  return {
    phone,
    appliedFaults: new Set(faults.slice(0, faults.length - writeFaults.length)),
    visits: visits.sort((a, b) => compareStrings(a.start, b.start)),
    entries: entries.sort((a, b) => compareStrings(a.localDate, b.localDate)),
  };
}

function omitIds({visits, entries}) {
  return {
    visits: visits.map(({start, end, source}) => ({start, end, source})),
    entries: entries.map(({localDate, text}) => ({localDate, text})),
  };
}

test.each([1, 2, 3])(
  'faults and restarts lose and double nothing (seed %i)',
  async seed => {
    const steps = fc.sample(step, {seed, numRuns: STEP_COUNT, unbiased: true});
    const faults = fc.sample(fc.constantFrom(...FAULTS), {
      seed,
      numRuns: 500,
      unbiased: true,
    });
    const reference = await runSteps(
      steps.map(({action, minutes}) => ({action, minutes})),
      [],
    );

    const {phone, appliedFaults, ...stored} = await runSteps(steps, faults);

    expect(appliedFaults).toEqual(new Set(FAULTS));
    expect(stored.visits.length).toBeGreaterThanOrEqual(3);
    expect(omitIds(stored)).toEqual(omitIds(reference));
    expect(phone.select(selectAllVisits)).toEqual(stored.visits);
    expect(phone.select(selectDiaryEntries)).toEqual(stored.entries);
    expect(phone.select(selectPendingOps)).toEqual([]);
    expect(phone.select(selectNextNotice)).toBeUndefined();
  },
);
