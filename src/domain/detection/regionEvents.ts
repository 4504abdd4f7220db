import {findOverlappingVisit, getCapDeadline} from '../rules';
import type {Visit} from '../types';
import {applyDeadlines} from './deadlines';
import {
  DWELL_MS,
  REENTRY_WINDOW_MS,
  REPEATED_ENTRY_WINDOW_MS,
  type DetectionContext,
  type DetectionModel,
  type RegionEvent,
} from './model';
import {findPresence, removePresence, setPresence} from './presences';
import {
  clearEstimate,
  closeVisit,
  closeVisitAsEstimate,
  findOpenVisit,
  updateVisit,
} from './visitTransitions';

export function isAutoRecorded(
  gymId: string,
  {gyms}: DetectionContext,
): boolean {
  return gyms.some(gym => gym.id === gymId && gym.autoRecord);
}

function findReopenableVisit(
  {lastExit, visits}: DetectionModel,
  {gymId, time}: RegionEvent,
): Visit | undefined {
  if (
    lastExit?.gymId !== gymId ||
    time.getTime() - Date.parse(lastExit.exitedAt) > REENTRY_WINDOW_MS
  ) {
    return undefined;
  }
  // A different end means that the user has edited the visit since the exit.
  const visit = visits.find(
    ({id, end}) => id === lastExit.visitId && end === lastExit.exitedAt,
  );
  const canReopen =
    visit &&
    time < getCapDeadline(visit.start) &&
    !findOpenVisit(visits) &&
    !findOverlappingVisit({...visit, end: null}, visits);
  return canReopen ? visit : undefined;
}

function applyEntry(
  previous: DetectionModel,
  event: RegionEvent,
  context: DetectionContext,
): DetectionModel {
  const {gymId, time} = event;
  const previousEntry = findPresence(previous, gymId)?.enteredAt;
  const isRepeated =
    previousEntry &&
    time.getTime() - Date.parse(previousEntry) <= REPEATED_ENTRY_WINDOW_MS;
  if (isRepeated || !isAutoRecorded(gymId, context)) {
    return previous;
  }

  const model = applyDeadlines(previous, event, context);
  const enteredAt = time.toISOString();
  const reopenable = findReopenableVisit(model, event);
  if (reopenable) {
    const reopened = updateVisit(
      {...model, lastExit: null},
      reopenable,
      {end: null},
      context,
    );
    return setPresence(reopened, {
      gymId,
      enteredAt,
      dwell: null,
      visitId: reopenable.id,
    });
  }
  return setPresence(model, {
    gymId,
    enteredAt,
    dwell: {startedAt: enteredAt, restartCount: 0},
    visitId: findPresence(model, gymId)?.visitId ?? null,
  });
}

/** The system reports a dwell after `DWELL_MS` inside, so it dates the entry. */
function applyDwell(
  previous: DetectionModel,
  event: RegionEvent,
  context: DetectionContext,
): DetectionModel {
  const enteredAt = new Date(event.time.getTime() - DWELL_MS);
  const model = applyEntry(previous, {...event, time: enteredAt}, context);
  const presence = findPresence(model, event.gymId);

  // An entry that was delivered late would put the deadline after this wake-up.
  if (
    presence?.dwell?.restartCount === 0 &&
    Date.parse(presence.dwell.startedAt) > enteredAt.getTime()
  ) {
    return setPresence(model, {
      ...presence,
      dwell: {startedAt: enteredAt.toISOString(), restartCount: 0},
    });
  }
  return model;
}

function applyExit(
  previous: DetectionModel,
  event: RegionEvent,
  context: DetectionContext,
): DetectionModel {
  const {gymId, time} = event;
  const current = applyDeadlines(previous, event, context);
  const presence = findPresence(current, gymId);
  const visit = current.visits.find(({id}) => id === presence?.visitId);
  const model = removePresence(current, gymId);
  if (!presence || !visit) {
    return model;
  }

  if (visit.end !== null) {
    const correctsEstimate =
      model.estimatedVisitIds.includes(visit.id) &&
      time.getTime() < Date.parse(visit.end);
    return correctsEstimate
      ? closeVisit(clearEstimate(model, visit.id), visit, time, context)
      : model;
  }
  // With a new dwell running, the visit's own exit was missed some time ago.
  if (presence.dwell) {
    return closeVisitAsEstimate(model, visit, time, context);
  }
  const lastExit = {gymId, visitId: visit.id, exitedAt: time.toISOString()};
  return closeVisit({...model, lastExit}, visit, time, context);
}

const EVENT_HANDLERS = {enter: applyEntry, dwell: applyDwell, exit: applyExit};

function isOutdated(
  {lastEventAt}: DetectionModel,
  event: RegionEvent,
  now: Date,
): boolean {
  // A `lastEventAt` in the future means that the device clock was set back.
  return (
    lastEventAt !== null &&
    event.time < new Date(lastEventAt) &&
    new Date(lastEventAt) <= now
  );
}

export function applyRegionEvent(
  model: DetectionModel,
  event: RegionEvent,
  context: DetectionContext,
): DetectionModel {
  if (isOutdated(model, event, context.now)) {
    return model;
  }
  return EVENT_HANDLERS[event.type](
    {...model, lastEventAt: event.time.toISOString()},
    event,
    context,
  );
}
