import {selectPermissions} from '../device/deviceSlice';
import {selectPreferences} from '../preferencesSlice';
import {selectCurrentUser} from '../session/sessionSlice';
import {selectIsSignedIn} from '../session/tokenSlice';
import type {RootState} from '../types';

export function selectHasNotificationPermission(state: RootState): boolean {
  return selectPermissions(state).notifications === 'granted';
}

/** Tells whether the Android foreground service should be running. */
export function selectShouldRunInstantAlerts(state: RootState): boolean {
  return (
    selectIsSignedIn(state) &&
    selectHasNotificationPermission(state) &&
    selectCurrentUser(state)?.notifyMaster === true &&
    selectPreferences(state).isInstantAlertsEnabled
  );
}
