import {createHash, randomUUID} from 'node:crypto';
import {addMilliseconds} from '../src/clock.ts';
import {insertUser, selectTimeZone} from '../src/repositories/users.ts';
import {selectVisitsByStart} from '../src/repositories/visits.ts';
import {DAY_MS, MINUTE_MS} from '../src/rules/durations.ts';
import {DEFAULT_WEEKLY_GOAL_DAYS} from '../src/rules/limits.ts';
import {getLocalDate} from '../src/rules/localTime.ts';
import {MAX_VISIT_MS} from '../src/rules/visit.ts';
import type {Visit} from '../src/schema.generated.ts';
import {putFollow} from '../src/services/relationships.ts';
import {reportTimeZone} from '../src/services/timeZones.ts';
import {updateCurrentUser} from '../src/services/users.ts';
import {putVisit} from '../src/services/visits.ts';
import type {DevContext} from './devContext.ts';

const ACCOUNT_AGE_MS = 160 * DAY_MS;
const TIME_SINCE_DEPARTURE_MS = 30 * MINUTE_MS;

/** Returns the same UUID for the same `seed`. Avatar colors depend on the user id. */
export function createSeededUuid(seed: string): string {
  return createHash('sha256')
    .update(seed)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export async function createSimulatedUser(
  context: DevContext,
  email: string,
  handle: string,
  displayName: string,
): Promise<string> {
  const id = createSeededUuid(email);
  const createdAt = addMilliseconds(
    context.clock.now(),
    -ACCOUNT_AGE_MS,
  ).toISOString();
  insertUser(context.db, {
    id,
    email,
    createdAt,
    weeklyGoalDays: DEFAULT_WEEKLY_GOAL_DAYS,
  });
  await reportTimeZone(context, id, context.timeZone);
  await updateCurrentUser(context, id, {handle, displayName});
  return id;
}

export async function createMutualFollow(
  context: DevContext,
  userId: string,
  friendId: string,
): Promise<void> {
  await putFollow(context, userId, friendId, {});
  await putFollow(context, friendId, userId, {});
}

function findOpenVisit(
  {db, clock}: DevContext,
  userId: string,
): Visit | undefined {
  const now = clock.now();
  const range = {from: addMilliseconds(now, -MAX_VISIT_MS), to: now};
  return selectVisitsByStart(db, userId, range, now).find(
    visit => visit.state === 'open',
  );
}

// `localDate` is today even if `start` is not, so the demo has every state just after midnight too.
async function addVisitToday(
  context: DevContext,
  userId: string,
  start: Date,
  end: Date | null,
): Promise<void> {
  const now = context.clock.now();
  const timeZone = selectTimeZone(context.db, userId) ?? context.timeZone;
  await putVisit(context, userId, randomUUID(), {
    gymId: null,
    start: start.toISOString(),
    end: end && end.toISOString(),
    source: 'auto',
    localDate: getLocalDate(now, timeZone),
    timeZone,
    updatedAt: now.toISOString(),
  });
}

/** Opens a visit, unless the user has an open one. */
export async function simulateArrival(
  context: DevContext,
  userId: string,
  minutesAgo = 0,
): Promise<void> {
  if (!findOpenVisit(context, userId)) {
    const start = addMilliseconds(context.clock.now(), -minutesAgo * MINUTE_MS);
    await addVisitToday(context, userId, start, null);
  }
}

/** Closes the user's open visit, if there is one. */
export async function simulateDeparture(
  context: DevContext,
  userId: string,
): Promise<void> {
  const visit = findOpenVisit(context, userId);
  if (visit) {
    // On a frozen clock, `end` and `updatedAt` must still advance.
    const endMs = Math.max(
      context.clock.now().getTime(),
      Date.parse(visit.updatedAt) + 1,
    );
    const end = new Date(endMs).toISOString();
    await putVisit(context, userId, visit.id, {...visit, end, updatedAt: end});
  }
}

export async function simulateFinishedVisit(
  context: DevContext,
  userId: string,
  minutes: number,
): Promise<void> {
  const end = addMilliseconds(context.clock.now(), -TIME_SINCE_DEPARTURE_MS);
  const start = addMilliseconds(end, -minutes * MINUTE_MS);
  await addVisitToday(context, userId, start, end);
}
