import type {AppThunk} from '../types';
import {tokenChanged} from './tokenSlice';

export const activateToken =
  (token: string | null): AppThunk<void> =>
  (dispatch, _getState, {api}) => {
    api.setToken(token);
    dispatch(tokenChanged(token));
  };

/** Keeps the user's data: after a 401, detection continues and the queue waits for a sign-in. */
export const discardToken =
  (): AppThunk =>
  async (dispatch, _getState, {tokenStorage}) => {
    dispatch(activateToken(null));
    await tokenStorage.clearToken();
  };
