import {getDeletionOutcome} from '../../domain/accountDeletion';
import {runBestEffort} from '../errorReporting';
import {cancelAllArrivals} from '../notifications/notificationThunks';
import {userDataCleared} from '../rootReducer';
import type {AppThunk} from '../types';
import {publishWidget} from '../widget';
import {
  deletionOutcomeChanged,
  selectDeletionRequestedAt,
} from './sessionSlice';
import {tokenChanged} from './tokenSlice';

export const activateToken =
  (token: string | null): AppThunk<void> =>
  (dispatch, _getState, {api}) => {
    api.setToken(token);
    dispatch(tokenChanged(token));
  };

const eraseToken =
  (): AppThunk =>
  async (dispatch, _getState, {tokenStorage}) => {
    dispatch(activateToken(null));
    await tokenStorage.clearToken();
  };

/** Removes the user's token, state, notifications and widget content. */
export const resetUserState = (): AppThunk => async dispatch => {
  // Reads the notification ids before they are cleared.
  const cancellation = dispatch(runBestEffort(cancelAllArrivals()));
  dispatch(userDataCleared());
  await Promise.all([
    cancellation,
    dispatch(eraseToken()),
    dispatch(runBestEffort(publishWidget())),
  ]);
};

/**
 * Handles a token that the server no longer accepts. The user's data stays, so that
 * detection continues and the queue waits for a sign-in, unless they requested deletion.
 */
export const discardToken =
  (): AppThunk =>
  async (dispatch, getState, {clock}) => {
    const requestedAt = selectDeletionRequestedAt(getState());
    if (!requestedAt) {
      return dispatch(eraseToken());
    }
    // The tasks that observe the state remove the geofences and store the result.
    await dispatch(resetUserState());
    dispatch(
      deletionOutcomeChanged(getDeletionOutcome(requestedAt, clock.now())),
    );
  };
