import type {Session} from '../../api/schema.generated';
import {checkOut} from '../detection/detectionThunks';
import {reconcileGeofences} from '../detection/geofenceThunks';
import {runBestEffort} from '../errorReporting';
import {unregisterPushToken} from '../notifications/notificationThunks';
import {saveState} from '../persistence/persistenceThunks';
import {flushPendingOps} from '../sync/uploadThunks';
import type {AppThunk} from '../types';
import {selectUnsentCount} from './sessionSelectors';
import {
  deletionRequested,
  selectCurrentUser,
  selectDeletionRequestedAt,
  signedIn,
} from './sessionSlice';
import {selectIsSignedIn} from './tokenSlice';
import {activateToken, discardToken, resetUserState} from './tokenThunks';

/** Resolves once everything of the stored user is off the phone. */
const clearUserData = (): AppThunk => async dispatch => {
  await Promise.all([
    dispatch(resetUserState()),
    dispatch(saveState()),
    dispatch(runBestEffort(reconcileGeofences())),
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
    return selectUnsentCount(getState());
  };

/** Also works offline: the token is erased here, and the server expires the idle session. */
export const signOut =
  (): AppThunk =>
  async (dispatch, getState, {api, live}) => {
    if (selectIsSignedIn(getState())) {
      // The server closes the sockets of a revoked session, which would look like an expiry.
      live.disconnect();
      await dispatch(runBestEffort(unregisterPushToken()));
      await dispatch(runBestEffort(() => api.deleteSession()));
    }
    await dispatch(clearUserData());
  };

/** Stores the request before sending it, so that a later 401 can stand in for a lost response. */
const requestDeletion =
  (): AppThunk =>
  (dispatch, _getState, {api, clock, locks}) =>
    locks.user(async () => {
      // Proves that the session has not already expired.
      await api.getCurrentUser();
      dispatch(deletionRequested(clock.now().toISOString()));
      await dispatch(runBestEffort(saveState()));
      await api.deleteAccount();
    });

/**
 * Resolves to true once the phone is cleared, and to false while it is unknown whether
 * the server received the request. Rejects if no request was sent.
 */
export const deleteAccount =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    try {
      await dispatch(requestDeletion());
    } catch (error) {
      if (selectDeletionRequestedAt(getState())) {
        return false;
      }
      // Without a user, a 401 or the closed socket has already cleared the phone.
      if (selectCurrentUser(getState())) {
        throw error;
      }
    }
    await dispatch(runBestEffort(discardToken()));
    await dispatch(runBestEffort(saveState()));
    await dispatch(runBestEffort(reconcileGeofences()));
    return true;
  };
