import {createSelector} from '@reduxjs/toolkit';
import {selectPermissions} from '../device/deviceSlice';
import {selectFriendStatuses} from '../friends/friendStatusesSlice';
import {selectPreferences} from '../preferencesSlice';
import {selectCurrentUser} from '../session/sessionSlice';
import {selectIsSignedIn} from '../session/tokenSlice';
import type {RootState} from '../types';
import {selectShownNotifications} from './shownNotificationsSlice';

export function selectHasNotificationPermission(state: RootState): boolean {
  return selectPermissions(state).notifications === 'granted';
}

/** Tells whether both the system permission and the master switch allow notifications. */
export function selectAreNotificationsEnabled(state: RootState): boolean {
  return (
    selectHasNotificationPermission(state) &&
    selectCurrentUser(state)?.notifyMaster === true
  );
}

/** Tells whether the Android foreground service should be running. */
export function selectShouldRunInstantAlerts(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    selectAreNotificationsEnabled(state) &&
    selectPreferences(state).isInstantAlertsEnabled
  );
}

export const selectUserIdsAtGym = createSelector(
  [selectFriendStatuses],
  statuses =>
    new Set(
      statuses.filter(({state}) => state === 'atGym').map(({userId}) => userId),
    ),
);

export const selectActiveNotifications = createSelector(
  [selectShownNotifications],
  shown => shown.filter(({isWithdrawn}) => !isWithdrawn),
);

/** The active notifications about friends who have left or are no longer visible; all, once signed out. */
export const selectOutdatedNotifications = createSelector(
  [selectActiveNotifications, selectUserIdsAtGym, selectIsSignedIn],
  (active, userIdsAtGym, isSignedIn) =>
    active.filter(({senderId}) => !isSignedIn || !userIdsAtGym.has(senderId)),
);
