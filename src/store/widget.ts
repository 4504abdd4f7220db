import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {createWidgetSnapshot} from '../domain/widgetSnapshot';
import {
  selectFriendStatusesUpdatedAt,
  selectStoredFriendStatuses,
} from './friends/friendStatusesSlice';
import {selectCurrentUser} from './session/sessionSlice';
import {selectIsSignedIn} from './session/tokenSlice';
import {selectIsOffline} from './sync/connectionSlice';
import type {AppThunk, RootState} from './types';

function selectInitialsOnly(state: RootState): boolean {
  return selectCurrentUser(state)?.widgetInitialsOnly === true;
}

export const selectWidgetSnapshot = createSelector(
  [
    selectIsSignedIn,
    selectStoredFriendStatuses,
    selectFriendStatusesUpdatedAt,
    selectIsOffline,
    selectInitialsOnly,
  ],
  (isSignedIn, statuses, updatedAt, isOffline, initialsOnly) =>
    isSignedIn
      ? createWidgetSnapshot(statuses, {updatedAt, isOffline, initialsOnly})
      : null,
  {memoize: lruMemoize},
);

export const publishWidget =
  (): AppThunk =>
  (_dispatch, getState, {locks, widget}) =>
    locks.publishWidget(() =>
      widget.publishSnapshot(selectWidgetSnapshot(getState())),
    );
