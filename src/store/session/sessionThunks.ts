import type {Session} from '../../api/schema.generated';
import {checkOut} from '../detection/detectionThunks';
import {reconcileGeofences} from '../detection/geofenceThunks';
import {runBestEffort} from '../errorReporting';
import {
  cancelAllArrivals,
  unregisterPushToken,
} from '../notifications/notificationThunks';
import {saveState} from '../persistence/persistenceThunks';
import {userDataCleared} from '../rootReducer';
import {selectPendingRecordIds} from '../sync/pendingOpsSlice';
import {flushPendingOps} from '../sync/uploadThunks';
import type {AppThunk} from '../types';
import {publishWidget} from '../widget';
import {selectCurrentUser, signedIn} from './sessionSlice';
import {selectToken} from './tokenSlice';
import {activateToken, discardToken} from './tokenThunks';

/** Removes everything of the stored user from the phone. */
const clearUserData = (): AppThunk => async dispatch => {
  await dispatch(runBestEffort(cancelAllArrivals()));
  dispatch(userDataCleared());
  await Promise.all([
    dispatch(discardToken()),
    dispatch(saveState()),
    dispatch(runBestEffort(reconcileGeofences())),
    dispatch(runBestEffort(publishWidget())),
  ]);
};

export const startSession =
  ({token, user}: Session): AppThunk =>
  async (dispatch, getState, {tokenStorage}) => {
    const previousUser = selectCurrentUser(getState());
    if (previousUser && previousUser.id !== user.id) {
      await dispatch(clearUserData());
    }
    await tokenStorage.setToken(token);
    dispatch(signedIn(user));
    dispatch(activateToken(token));
    await dispatch(saveState());
  };

export const sendSignInCode =
  (email: string): AppThunk =>
  (_dispatch, _getState, {api}) =>
    api.sendSignInCode({email});

export const signInWithCode =
  (email: string, code: string): AppThunk =>
  async (dispatch, _getState, {api}) =>
    dispatch(startSession(await api.verifySignInCode({email, code})));

/** Closes the open visit, uploads what it can, and resolves to the count of unsent records. */
export const prepareSignOut =
  (): AppThunk<Promise<number>> => async (dispatch, getState) => {
    await dispatch(checkOut());
    await dispatch(flushPendingOps());
    return selectPendingRecordIds(getState()).size;
  };

/** Also works offline: the token is erased here, and the server expires the idle session. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, {api, live}) => {
    // The server closes the sockets of a revoked session, which would look like an expiry.
    live.disconnect();
    await dispatch(runBestEffort(unregisterPushToken()));
    await dispatch(runBestEffort(() => api.deleteSession()));
    await dispatch(clearUserData());
  };

export const deleteAccount =
  (): AppThunk =>
  async (dispatch, getState, {api, live}) => {
    // The server closes the deleted user's sockets before it answers, which would look like an expiry.
    live.disconnect();
    try {
      await api.deleteAccount();
    } catch (error) {
      const token = selectToken(getState());
      if (token !== null) {
        live.connect(token);
      }
      throw error;
    }
    await dispatch(clearUserData());
  };
