import {getEndOfLocalDate, getLocalDate} from './localTime.ts';
import {
  applyVisitCap,
  getCapDeadline,
  getElapsedMinutes,
  type VisitInterval,
  type VisitOutcome,
} from './visit.ts';

export interface StatusFields {
  localDate: string;
  state: 'none' | 'atGym' | 'visited';
  /** The start of the open visit. */
  since: string | null;
  /** The total at `updatedAt`. */
  minutesToday: number;
  updatedAt: string;
  expiresAt: string;
}

type DatedVisit = VisitInterval & VisitOutcome & {localDate: string};

/**
 * Derives a user's status at `now`. A visit that is open across midnight keeps
 * the status on that visit's `localDate`, to which all of its minutes belong.
 */
export function deriveDailyStatus(
  visits: readonly DatedVisit[],
  timeZone: string,
  now: Date,
): StatusFields {
  const cappedVisits = visits.map(visit => applyVisitCap(visit, now));
  const openVisit = cappedVisits.find(visit => visit.state === 'open');
  const localDate = openVisit?.localDate ?? getLocalDate(now, timeZone);
  const closedMinutes = cappedVisits
    .filter(visit => visit.state === 'closed' && visit.localDate === localDate)
    .reduce((total, visit) => total + (visit.minutes ?? 0), 0);
  const dates = {
    localDate,
    updatedAt: now.toISOString(),
    expiresAt: getEndOfLocalDate(localDate, timeZone).toISOString(),
  };

  if (openVisit) {
    const minutesToday =
      closedMinutes + getElapsedMinutes(openVisit.start, now);
    return {...dates, state: 'atGym', since: openVisit.start, minutesToday};
  }
  const state = closedMinutes > 0 ? 'visited' : 'none';
  return {...dates, state, since: null, minutesToday: closedMinutes};
}

function advanceOpenVisit<T extends StatusFields>(status: T, now: Date): T {
  if (status.since === null) {
    return status;
  }
  const addedMinutes =
    getElapsedMinutes(status.since, now) -
    getElapsedMinutes(status.since, new Date(status.updatedAt));
  const advanced = {
    ...status,
    minutesToday: status.minutesToday + addedMinutes,
    updatedAt: now.toISOString(),
  };
  if (now >= getCapDeadline(status.since)) {
    return {...advanced, state: 'visited', since: null};
  }
  return addedMinutes === 0 ? status : advanced;
}

/**
 * Advances a stored status to `now` without its visits: minutes grow, `atGym`
 * becomes `visited` at the cap, and `visited` becomes `none` at `expiresAt`.
 * Returns the same object when nothing changes.
 */
export function advanceStatus<T extends StatusFields>(status: T, now: Date): T {
  const advanced = advanceOpenVisit(status, now);
  const isExpired =
    advanced.state === 'visited' &&
    now.getTime() >= Date.parse(advanced.expiresAt);
  return isExpired ? {...advanced, state: 'none', minutesToday: 0} : advanced;
}

type SortableStatus = Pick<StatusFields, 'state' | 'since'> & {
  displayName: string;
};

const STATE_ORDER = {atGym: 0, visited: 1, none: 2};

export const compareNames = new Intl.Collator('en').compare;

function getSinceMs({since}: SortableStatus): number {
  return since === null ? 0 : Date.parse(since);
}

/** Orders by at the gym (latest arrival first), visited, not yet; then by name. */
export function compareFriendStatuses(
  a: SortableStatus,
  b: SortableStatus,
): number {
  return (
    STATE_ORDER[a.state] - STATE_ORDER[b.state] ||
    getSinceMs(b) - getSinceMs(a) ||
    compareNames(a.displayName, b.displayName)
  );
}
