import {
  createSelector,
  createSlice,
  current,
  lruMemoize,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {advanceStatus, compareFriendStatuses} from '../../domain/rules';
import type {FriendStatus} from '../../domain/types';
import {selectNowMs} from '../device/deviceSlice';

interface FriendStatusesState {
  items: FriendStatus[];
  /** The last time at which `items` was known to be current; null before the first response. */
  updatedAt: string | null;
}

const initialState: FriendStatusesState = {items: [], updatedAt: null};

function omitFriend(items: FriendStatus[], userId: string): FriendStatus[] {
  return items.filter(item => item.userId !== userId);
}

export const friendStatusesSlice = createSlice({
  name: 'friendStatuses',
  initialState,
  reducers: {
    friendStatusesReceived: (
      _state,
      {payload}: PayloadAction<FriendStatusesState>,
    ) => payload,
    friendStatusReceived: (
      state,
      {
        payload: {status, updatedAt},
      }: PayloadAction<{status: FriendStatus; updatedAt: string}>,
    ) => ({
      items: [...omitFriend(current(state).items, status.userId), status],
      updatedAt,
    }),
    friendStatusRemoved(state, {payload: userId}: PayloadAction<string>) {
      state.items = omitFriend(state.items, userId);
    },
    friendStatusesConfirmed(
      state,
      {payload: updatedAt}: PayloadAction<string>,
    ) {
      if (state.updatedAt !== null && updatedAt > state.updatedAt) {
        state.updatedAt = updatedAt;
      }
    },
  },
  selectors: {
    selectStoredFriendStatuses: state => state.items,
    selectFriendStatusesUpdatedAt: state => state.updatedAt,
  },
});

export const {
  friendStatusesReceived,
  friendStatusReceived,
  friendStatusRemoved,
  friendStatusesConfirmed,
} = friendStatusesSlice.actions;
export const {selectStoredFriendStatuses, selectFriendStatusesUpdatedAt} =
  friendStatusesSlice.selectors;

/** The statuses as of the last clock tick, in Today's order. */
export const selectFriendStatuses = createSelector(
  [selectStoredFriendStatuses, selectNowMs],
  (statuses, nowMs) =>
    statuses
      .map(status => advanceStatus(status, new Date(nowMs)))
      .sort(compareFriendStatuses),
  // The default cache would keep one result for every tick.
  {memoize: lruMemoize},
);
