import type {Visit} from '../types';
import {
  DWELL_MS,
  MAX_DWELL_RESTARTS,
  type DetectionModel,
  type Presence,
} from './model';

export function findPresence(
  model: DetectionModel,
  gymId: string,
): Presence | undefined {
  return model.presences.find(presence => presence.gymId === gymId);
}

/** Returns the open visit that the exit of `presence` would close. */
export function findLinkedOpenVisit(
  model: DetectionModel,
  {visitId}: Presence,
): Visit | undefined {
  return model.visits.find(({id, state}) => id === visitId && state === 'open');
}

export function removePresence(
  model: DetectionModel,
  gymId: string,
): DetectionModel {
  return {
    ...model,
    presences: model.presences.filter(presence => presence.gymId !== gymId),
  };
}

/** Stores `presence` as the most recent one. */
export function setPresence(
  model: DetectionModel,
  presence: Presence,
): DetectionModel {
  return {
    ...model,
    presences: [...removePresence(model, presence.gymId).presences, presence],
  };
}

/** Tells whether the dwell has used up its restarts and now needs a position inside. */
export function isAwaitingPosition({dwell}: Presence): boolean {
  return dwell !== null && dwell.restartCount >= MAX_DWELL_RESTARTS;
}

export interface RunningDwell {
  presence: Presence;
  startedAt: Date;
  deadline: Date;
  restartCount: number;
}

/** Returns the running dwell that ends first. */
export function findRunningDwell(
  presences: readonly Presence[],
): RunningDwell | undefined {
  return presences
    .flatMap(presence => {
      if (presence.dwell === null || isAwaitingPosition(presence)) {
        return [];
      }
      const startedAt = new Date(presence.dwell.startedAt);
      return {
        presence,
        startedAt,
        deadline: new Date(startedAt.getTime() + DWELL_MS),
        restartCount: presence.dwell.restartCount,
      };
    })
    .sort((a, b) => a.deadline.getTime() - b.deadline.getTime())[0];
}
