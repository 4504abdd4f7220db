import {isCertainlyOutside} from '../distance';
import {getCapDeadline} from '../rules';
import type {PositionFix, Visit} from '../types';
import {confirmArrival} from './arrival';
import {
  DWELL_MS,
  type DetectionContext,
  type DetectionModel,
  type Presence,
} from './model';
import {
  findRunningDwell,
  removePresence,
  setPresence,
  type RunningDwell,
} from './presences';
import {capOpenVisit} from './visitTransitions';

/** Returns the next instant at which time alone changes the model. */
export function getNextDeadline(
  presences: readonly Presence[],
  openVisit: Visit | undefined,
): Date | null {
  const deadlines = [
    findRunningDwell(presences)?.deadline,
    openVisit && getCapDeadline(openVisit.start),
  ];
  return (
    deadlines
      .filter(deadline => deadline !== undefined)
      .sort((a, b) => a.getTime() - b.getTime())[0] ?? null
  );
}

function finishDwell(
  model: DetectionModel,
  {presence, startedAt, deadline}: RunningDwell,
  {time, position}: {time: Date; position?: PositionFix | null},
  context: DetectionContext,
): DetectionModel {
  const gym = context.gyms.find(({id}) => id === presence.gymId);
  if (!gym) {
    return removePresence(model, presence.gymId);
  }
  // A position taken long after the deadline says nothing about the dwell.
  const isTimely = time.getTime() - deadline.getTime() <= DWELL_MS;
  if (position && isTimely && isCertainlyOutside(position, gym)) {
    const restartCount = (presence.dwell?.restartCount ?? 0) + 1;
    return setPresence(model, {
      ...presence,
      dwell: {startedAt: time.toISOString(), restartCount},
    });
  }
  return confirmArrival(model, presence, startedAt, context);
}

/** Applies, oldest first, each dwell and cap deadline up to `input.time`. */
export function applyDeadlines(
  model: DetectionModel,
  input: {time: Date; position?: PositionFix | null},
  context: DetectionContext,
): DetectionModel {
  const dwell = findRunningDwell(model.presences);
  if (!dwell || dwell.deadline > input.time) {
    return capOpenVisit(model, input.time);
  }
  const finished = finishDwell(
    capOpenVisit(model, dwell.deadline),
    dwell,
    input,
    context,
  );
  return applyDeadlines(finished, input, context);
}
