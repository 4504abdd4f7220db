import type {Context} from '../context.ts';
import {selectChangedDiaryEntries} from '../repositories/diaryEntries.ts';
import {selectRelatedUserIds} from '../repositories/follows.ts';
import {selectGyms} from '../repositories/gyms.ts';
import {selectPasskeys} from '../repositories/passkeys.ts';
import {deleteSignInRecords} from '../repositories/signInCodes.ts';
import {deleteUserRow} from '../repositories/users.ts';
import {selectChangedVisits} from '../repositories/visits.ts';
import type {AccountExport} from '../schema.generated.ts';
import {getCurrentUser, runUserTransaction} from './authorization.ts';
import {
  publishFollowsChanged,
  publishVisibilityChange,
  takeViewerSnapshot,
} from './liveUpdates.ts';
import {listBlocks, listFollows} from './relationships.ts';
import {computeHmac} from './signInCodes.ts';
import {getStatus, getTimeZone} from './statuses.ts';

export function exportAccount(context: Context, userId: string): AccountExport {
  const {db, clock} = context;
  const allChanges = {userId, after: 0, through: Number.MAX_SAFE_INTEGER};
  return {
    exportedAt: clock.now().toISOString(),
    user: getCurrentUser(db, userId),
    timeZone: getTimeZone(db, userId),
    status: getStatus(context, userId),
    gyms: selectGyms(db, userId),
    visits: selectChangedVisits(db, allChanges, clock.now()),
    diaryEntries: selectChangedDiaryEntries(db, allChanges),
    follows: listFollows(context, userId),
    blocks: listBlocks(context, userId),
    passkeys: selectPasskeys(db, userId),
  };
}

export async function deleteAccount(
  context: Context,
  userId: string,
): Promise<void> {
  const {db, sockets} = context;
  const previous = await runUserTransaction(db, userId, user => {
    const viewers = takeViewerSnapshot(db, userId);
    const relatedUserIds = selectRelatedUserIds(db, userId);
    deleteSignInRecords(db, computeHmac(context, user.email));
    deleteUserRow(db, userId);
    return {viewers, relatedUserIds};
  });
  sockets.revokeUser(userId);
  publishVisibilityChange(context, previous.viewers);
  publishFollowsChanged(context, previous.relatedUserIds);
}
