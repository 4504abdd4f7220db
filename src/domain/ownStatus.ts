import type {RunningDwell} from './detection/presences';
import {findOpenVisit} from './detection/visitTransitions';
import {sumMinutes} from './statistics';
import type {Visit} from './types';

/** What the user's own status card shows. */
export type OwnStatus =
  | {kind: 'atGym'; visit: Visit}
  | {kind: 'arriving'; dwell: RunningDwell}
  | {kind: 'visited'; visit: Visit; visitCount: number; totalMinutes: number}
  | {kind: 'tooShort'; visit: Visit}
  | {kind: 'notYet'};

/** `visits` are oldest first; `visit` in the result is the latest of its kind. */
export function getOwnStatus(
  visits: readonly Visit[],
  dwell: RunningDwell | undefined,
  today: string,
): OwnStatus {
  const openVisit = findOpenVisit(visits);
  if (openVisit) {
    return {kind: 'atGym', visit: openVisit};
  }
  if (dwell) {
    return {kind: 'arriving', dwell};
  }
  const visitsToday = visits.filter(visit => visit.localDate === today);
  const counted = visitsToday.filter(visit => visit.state === 'closed');
  const lastCounted = counted.at(-1);
  if (lastCounted) {
    return {
      kind: 'visited',
      visit: lastCounted,
      visitCount: counted.length,
      totalMinutes: sumMinutes(counted),
    };
  }
  const lastDiscarded = visitsToday.at(-1);
  return lastDiscarded
    ? {kind: 'tooShort', visit: lastDiscarded}
    : {kind: 'notYet'};
}
