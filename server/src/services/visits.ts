import {normalizeTimestamp} from '../clock.ts';
import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {upsertNotifications} from '../repositories/notifications.ts';
import {selectOwnerId} from '../repositories/ownedRecords.ts';
import {selectTimeZone, updateTimeZone} from '../repositories/users.ts';
import {
  selectChangedVisits,
  selectVisit,
  toVisit,
  upsertVisit,
  type VisitRow,
} from '../repositories/visits.ts';
import type {Visit, VisitInput, VisitPage} from '../schema.generated.ts';
import {runUserTransaction} from './authorization.ts';
import {publishStatus} from './liveUpdates.ts';
import {sendArrivalNotifications} from './notifications.ts';
import {refreshStoredStatus} from './statuses.ts';
import {
  assertRecordWritable,
  deleteSyncedRecord,
  getChangePage,
} from './sync.ts';
import {assertNoOverlap, assertValidVisit} from './visitValidation.ts';

interface VisitWriteResult {
  visit: Visit;
  isChanged: boolean;
  recipientIds: string[];
}

function toVisitRow(
  db: Database,
  userId: string,
  id: string,
  input: VisitInput,
): VisitRow {
  const isOwnGym =
    input.gymId !== null && selectOwnerId(db, 'gyms', input.gymId) === userId;
  return {
    ...input,
    id,
    userId,
    gymId: isOwnGym ? input.gymId : null,
    start: normalizeTimestamp(input.start),
    end: input.end && normalizeTimestamp(input.end),
    updatedAt: normalizeTimestamp(input.updatedAt),
  };
}

function writeVisit(context: Context, row: VisitRow): VisitWriteResult {
  const {db, clock} = context;
  const {id, userId} = row;
  const now = clock.now();
  assertRecordWritable(db, 'visits', userId, id);
  const storedVisit = selectVisit(db, id, now);
  if (storedVisit && row.updatedAt <= storedVisit.updatedAt) {
    return {visit: storedVisit, isChanged: false, recipientIds: []};
  }

  const visit = toVisit(row, now);
  assertNoOverlap(db, visit, now);
  upsertVisit(db, row);
  // A queued first visit can arrive before the phone's first PUT /status.
  if (selectTimeZone(db, userId) === null) {
    updateTimeZone(db, userId, row.timeZone);
  }
  refreshStoredStatus(context, userId);

  const isArrival = visit.state === 'open' && storedVisit?.state !== 'open';
  const recipientIds = isArrival ? upsertNotifications(db, visit) : [];
  return {visit, isChanged: true, recipientIds};
}

export async function putVisit(
  context: Context,
  userId: string,
  id: string,
  input: VisitInput,
): Promise<Visit> {
  const {db, clock} = context;
  assertValidVisit(input, clock.now());
  const {visit, isChanged, recipientIds} = await runUserTransaction(
    db,
    userId,
    () => writeVisit(context, toVisitRow(db, userId, id, input)),
  );
  if (isChanged) {
    publishStatus(context, userId);
    sendArrivalNotifications(context, visit, recipientIds);
  }
  return visit;
}

export async function deleteVisit(
  context: Context,
  userId: string,
  id: string,
): Promise<void> {
  await runUserTransaction(context.db, userId, () => {
    deleteSyncedRecord(context.db, 'visits', userId, id);
    refreshStoredStatus(context, userId);
  });
  publishStatus(context, userId);
}

export function listVisits(
  {db, clock, limits}: Context,
  userId: string,
  cursor: number,
): VisitPage {
  return getChangePage(
    db,
    {table: 'visits', userId, cursor, pageSize: limits.visitsPerPage},
    range => selectChangedVisits(db, range, clock.now()),
  );
}
