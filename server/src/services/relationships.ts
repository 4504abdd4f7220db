import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import type {Database} from '../database/Database.ts';
import {
  hasBlockBetween,
  insertBlock,
  selectBlockedProfiles,
} from '../repositories/blocks.ts';
import {
  countFollowees,
  deleteFollowRow,
  selectFollows,
  selectNotify,
  upsertFollow,
} from '../repositories/follows.ts';
import {selectProfile, selectUserIdByHandle} from '../repositories/users.ts';
import {compareNames} from '../rules/dailyStatus.ts';
import {MAX_FOLLOW_COUNT} from '../rules/limits.ts';
import {normalizeHandle} from '../rules/normalization.ts';
import type {Follow, FollowInput, Profile} from '../schema.generated.ts';
import {runUserTransaction} from './authorization.ts';
import {
  publishFollowsChanged,
  publishVisibilityChange,
  takeViewerSnapshot,
} from './liveUpdates.ts';

interface RelationshipChange<Result> {
  result: Result;
  /** The users whose `GET /follows` result has changed. */
  affectedIds: string[];
}

/** Commits a change between two users, then publishes it to their open apps. */
async function changeRelationship<Result>(
  context: Context,
  userId: string,
  otherId: string,
  write: () => RelationshipChange<Result>,
): Promise<Result> {
  const {db} = context;
  const change = await runUserTransaction(db, userId, () => {
    const snapshots = [userId, otherId].map(id => takeViewerSnapshot(db, id));
    return {snapshots, ...write()};
  });
  for (const snapshot of change.snapshots) {
    publishVisibilityChange(context, snapshot);
  }
  publishFollowsChanged(context, change.affectedIds);
  return change.result;
}

function sortByName<Item extends {displayName: string}>(items: Item[]): Item[] {
  return items.sort((a, b) => compareNames(a.displayName, b.displayName));
}

function assertOtherUser(userId: string, otherId: string): void {
  if (userId === otherId) {
    throw new ApiError('self_reference', "userId must not be the caller's id");
  }
}

// A blocked user and an unknown one get the identical answer.
function throwUserNotFound(): never {
  throw new ApiError('not_found', 'User not found');
}

function getProfile(db: Database, id: string): Profile {
  return selectProfile(db, id) ?? throwUserNotFound();
}

function getUnblockedProfile(
  db: Database,
  userId: string,
  otherId: string,
): Profile {
  return hasBlockBetween(db, userId, otherId)
    ? throwUserNotFound()
    : getProfile(db, otherId);
}

function assertCanAddFollow(db: Database, userId: string): void {
  if (!selectProfile(db, userId)) {
    throw new ApiError(
      'profile_incomplete',
      'handle and displayName must be set before following',
    );
  }
  if (countFollowees(db, userId) >= MAX_FOLLOW_COUNT) {
    throw new ApiError(
      'follow_limit_reached',
      `A user can follow at most ${MAX_FOLLOW_COUNT} users`,
    );
  }
}

export function getProfileByHandle(
  {db}: Context,
  userId: string,
  handle: string,
): Profile {
  const otherId =
    selectUserIdByHandle(db, normalizeHandle(handle)) ?? throwUserNotFound();
  return getUnblockedProfile(db, userId, otherId);
}

export function listFollows({db}: Context, userId: string): Follow[] {
  return sortByName(selectFollows(db, userId));
}

export function listBlocks({db}: Context, userId: string): Profile[] {
  return sortByName(selectBlockedProfiles(db, userId));
}

export function putFollow(
  context: Context,
  userId: string,
  otherId: string,
  input: FollowInput,
): Promise<Follow> {
  const {db, clock} = context;
  return changeRelationship(context, userId, otherId, () => {
    assertOtherUser(userId, otherId);
    const {id, ...names} = getUnblockedProfile(db, userId, otherId);
    const storedNotify = selectNotify(db, userId, otherId);
    const isNewFollow = storedNotify === undefined;
    if (isNewFollow) {
      assertCanAddFollow(db, userId);
    }
    const notify = input.notify ?? storedNotify ?? true;
    upsertFollow(db, userId, otherId, notify, clock.now());

    const isFollower = selectNotify(db, otherId, userId) !== undefined;
    const result = {
      userId: id,
      ...names,
      isFollowing: true,
      isFollower,
      notify,
    };
    if (isNewFollow) {
      return {result, affectedIds: [userId, otherId]};
    }
    return {result, affectedIds: notify === storedNotify ? [] : [userId]};
  });
}

export function deleteFollow(
  context: Context,
  userId: string,
  otherId: string,
): Promise<void> {
  return changeRelationship(context, userId, otherId, () => {
    const wasFollowing = deleteFollowRow(context.db, userId, otherId);
    return {
      result: undefined,
      affectedIds: wasFollowing ? [userId, otherId] : [],
    };
  });
}

export function putBlock(
  context: Context,
  userId: string,
  otherId: string,
): Promise<Profile> {
  const {db} = context;
  return changeRelationship(context, userId, otherId, () => {
    assertOtherUser(userId, otherId);
    const profile = getProfile(db, otherId);
    insertBlock(db, userId, otherId);
    const wasFollowing = deleteFollowRow(db, userId, otherId);
    const wasFollowed = deleteFollowRow(db, otherId, userId);
    return {
      result: profile,
      affectedIds: wasFollowing || wasFollowed ? [userId, otherId] : [],
    };
  });
}
