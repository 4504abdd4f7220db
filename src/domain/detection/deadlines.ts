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
  {presence, startedAt, restartCount}: RunningDwell,
  {time, position}: {time: Date; position?: PositionFix | null},
  context: DetectionContext,
): DetectionModel {
  const gym = context.gyms.find(({id}) => id === presence.gymId);
  if (!gym) {
    return removePresence(model, presence.gymId);
  }
  const elapsedDwellCount = Math.floor(
    (time.getTime() - startedAt.getTime()) / DWELL_MS,
  );
  // A position taken long after the deadline says nothing about the dwell, unless
  // the previous one was outside too: the two then cover the checks between them.
  const isRelevant = elapsedDwellCount === 1 || restartCount > 0;
  if (position && isRelevant && isCertainlyOutside(position, gym)) {
    return setPresence(model, {
      ...presence,
      dwell: {
        startedAt: time.toISOString(),
        restartCount: restartCount + elapsedDwellCount,
      },
    });
  }
  return confirmArrival(
    model,
    {presence, start: startedAt, source: 'auto'},
    context,
  );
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
