import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {compareNames, MAX_FOLLOW_COUNT} from '../../domain/rules';
import type {Follow} from '../../domain/types';

/** `isSeen` is true once the Followers tab has shown this user on this phone. */
type StoredFollow = Follow & {isSeen: boolean};

const initialState: StoredFollow[] = [];

export const followsSlice = createSlice({
  name: 'follows',
  initialState,
  reducers: {
    followsReceived(follows, {payload}: PayloadAction<Follow[]>) {
      const seenIds = new Set(
        follows.filter(follow => follow.isSeen).map(follow => follow.userId),
      );
      return payload.map(follow => ({
        ...follow,
        isSeen: follow.isFollowing || seenIds.has(follow.userId),
      }));
    },
    followSaved: (follows, {payload}: PayloadAction<Follow>) => [
      ...follows.filter(follow => follow.userId !== payload.userId),
      {...payload, isSeen: true},
    ],
    followDeleted: (follows, {payload: userId}: PayloadAction<string>) =>
      follows
        .map(follow =>
          follow.userId === userId
            ? {...follow, isFollowing: false, notify: false}
            : follow,
        )
        .filter(follow => follow.isFollowing || follow.isFollower),
    userBlocked: (follows, {payload: userId}: PayloadAction<string>) =>
      follows.filter(follow => follow.userId !== userId),
    followersSeen(follows) {
      for (const follow of follows) {
        follow.isSeen = true;
      }
    },
  },
  selectors: {
    selectFollows: follows => follows,
    selectFollowByUserId: (follows, userId: string): Follow | undefined =>
      follows.find(follow => follow.userId === userId),
    selectNewFollowerCount: follows =>
      follows.filter(follow => !follow.isSeen).length,
    selectIsFollowLimitReached: follows =>
      follows.filter(follow => follow.isFollowing).length >= MAX_FOLLOW_COUNT,
  },
});

export const {
  followsReceived,
  followSaved,
  followDeleted,
  userBlocked,
  followersSeen,
} = followsSlice.actions;
export const {
  selectFollows,
  selectFollowByUserId,
  selectNewFollowerCount,
  selectIsFollowLimitReached,
} = followsSlice.selectors;

/** Each related user is in exactly one group, sorted by name. */
export const selectFollowGroups = createSelector([selectFollows], follows => {
  const sorted: Follow[] = [...follows].sort((a, b) =>
    compareNames(a.displayName, b.displayName),
  );
  return {
    mutual: sorted.filter(follow => follow.isFollowing && follow.isFollower),
    following: sorted.filter(follow => !follow.isFollower),
    followers: sorted.filter(follow => !follow.isFollowing),
  };
});
