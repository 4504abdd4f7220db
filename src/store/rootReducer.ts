import {
  combineSlices,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {detectionSlice} from './detection/detectionSlice';
import {deviceSlice} from './device/deviceSlice';
import {diaryDraftsSlice} from './diary/diaryDraftsSlice';
import {diaryEntriesSlice} from './diary/diaryEntriesSlice';
import {followsSlice} from './friends/followsSlice';
import {friendStatusesSlice} from './friends/friendStatusesSlice';
import {gymsSlice} from './gyms/gymsSlice';
import {noticesSlice} from './noticesSlice';
import {shownNotificationsSlice} from './notifications/shownNotificationsSlice';
import {pendingLinkSlice} from './pendingLinkSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './session/sessionSlice';
import {tokenSlice} from './session/tokenSlice';
import {connectionSlice} from './sync/connectionSlice';
import {pendingOpsSlice} from './sync/pendingOpsSlice';
import {syncSlice} from './sync/syncSlice';
import {visitsSlice} from './visits/visitsSlice';

const combinedReducer = combineSlices(
  connectionSlice,
  detectionSlice,
  deviceSlice,
  diaryDraftsSlice,
  diaryEntriesSlice,
  followsSlice,
  friendStatusesSlice,
  gymsSlice,
  noticesSlice,
  pendingLinkSlice,
  pendingOpsSlice,
  preferencesSlice,
  sessionSlice,
  shownNotificationsSlice,
  syncSlice,
  tokenSlice,
  visitsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const INITIAL_STATE = combinedReducer(undefined, {
  type: 'root/initialized',
});

export const storedStateLoaded = createAction<Partial<RootState>>(
  'root/storedStateLoaded',
);
export const userDataCleared = createAction('root/userDataCleared');

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && storedStateLoaded.match(action)) {
    return {...state, ...action.payload};
  }
  if (state && userDataCleared.match(action)) {
    // Every slice that is not named here returns to its initial state.
    const {device, pendingLink} = state;
    return combinedReducer({device, pendingLink}, action);
  }
  return combinedReducer(state, action);
}
