import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {selectFriendStatus, selectViewerIds} from '../repositories/statuses.ts';
import {createStatusAdvancer} from './statuses.ts';

// The publish functions run after the commit. They read the status and its
// viewers again, so concurrent writes cannot send a stale or hidden status.

/** The users who could see `ownerId` before a write. */
export interface ViewerSnapshot {
  ownerId: string;
  viewerIds: string[];
}

export function takeViewerSnapshot(
  db: Database,
  ownerId: string,
): ViewerSnapshot {
  return {ownerId, viewerIds: selectViewerIds(db, ownerId)};
}

function sendStatus(
  context: Context,
  ownerId: string,
  viewerIds: string[],
): void {
  const storedStatus = selectFriendStatus(context.db, ownerId);
  if (storedStatus) {
    const status = createStatusAdvancer(context)(storedStatus);
    context.sockets.sendToUsers(viewerIds, {type: 'status', status});
  }
}

export function publishStatus(context: Context, ownerId: string): void {
  sendStatus(context, ownerId, selectViewerIds(context.db, ownerId));
}

/** Sends the status to viewers added since the snapshot, and `statusRemoved` to former ones. */
export function publishVisibilityChange(
  context: Context,
  {ownerId, viewerIds: previousIds}: ViewerSnapshot,
): void {
  const currentIds = selectViewerIds(context.db, ownerId);
  const addedIds = currentIds.filter(id => !previousIds.includes(id));
  const removedIds = previousIds.filter(id => !currentIds.includes(id));
  sendStatus(context, ownerId, addedIds);
  context.sockets.sendToUsers(removedIds, {
    type: 'statusRemoved',
    userId: ownerId,
  });
}

export function publishFollowsChanged(
  {sockets}: Context,
  userIds: string[],
): void {
  sockets.sendToUsers(userIds, {type: 'followsChanged'});
}
