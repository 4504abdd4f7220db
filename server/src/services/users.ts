import {randomUUID} from 'node:crypto';
import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {selectRelatedUserIds} from '../repositories/follows.ts';
import {
  insertUser,
  selectUserIdByEmail,
  selectUserIdByHandle,
  updateUser,
} from '../repositories/users.ts';
import {DEFAULT_WEEKLY_GOAL_DAYS} from '../rules/limits.ts';
import type {User, UserUpdate} from '../schema.generated.ts';
import {runUserTransaction} from './authorization.ts';
import {
  publishFollowsChanged,
  publishStatus,
  publishVisibilityChange,
  takeViewerSnapshot,
} from './liveUpdates.ts';
import {refreshStoredStatus} from './statuses.ts';
import {getInitials, parseName} from './text.ts';

/** Returns the id of the user with the normalized `email`. Runs inside a transaction. */
export function findOrCreateUser(context: Context, email: string): string {
  const existingId = selectUserIdByEmail(context.db, email);
  if (existingId) {
    return existingId;
  }
  const id = randomUUID();
  insertUser(context.db, {
    id,
    email,
    createdAt: context.clock.now().toISOString(),
    weeklyGoalDays: DEFAULT_WEEKLY_GOAL_DAYS,
  });
  refreshStoredStatus(context, id);
  return id;
}

function applyUserUpdate(user: User, update: UserUpdate): User {
  if (update.displayName === undefined) {
    return {...user, ...update};
  }
  const displayName = parseName(update.displayName, 'displayName');
  return {...user, ...update, displayName, initials: getInitials(displayName)};
}

function assertHandleAvailable(db: Database, {id, handle}: User): void {
  const ownerId = handle && selectUserIdByHandle(db, handle);
  if (ownerId && ownerId !== id) {
    throw new ApiError('handle_taken', `handle "${handle}" is taken`);
  }
}

export async function updateCurrentUser(
  context: Context,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const {db} = context;
  const {previous, user, viewers} = await runUserTransaction(
    db,
    userId,
    storedUser => {
      const viewerSnapshot = takeViewerSnapshot(db, userId);
      const updatedUser = applyUserUpdate(storedUser, update);
      assertHandleAvailable(db, updatedUser);
      updateUser(db, updatedUser);
      return {previous: storedUser, user: updatedUser, viewers: viewerSnapshot};
    },
  );

  const isRenamed = user.displayName !== previous.displayName;
  if (user.sharingPaused !== previous.sharingPaused) {
    publishVisibilityChange(context, viewers);
  } else if (isRenamed) {
    publishStatus(context, userId);
  }
  if (isRenamed || user.handle !== previous.handle) {
    publishFollowsChanged(context, selectRelatedUserIds(db, userId));
  }
  return user;
}
