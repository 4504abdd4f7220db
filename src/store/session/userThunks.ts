import type {UserUpdate} from '../../domain/types';
import type {AppThunk} from '../types';
import {userReceived} from './sessionSlice';

export const refreshUser =
  (): AppThunk =>
  async (dispatch, _getState, {api, locks}) => {
    dispatch(userReceived(await locks.user(api.getCurrentUser)));
  };

export const updateUser =
  (update: UserUpdate): AppThunk =>
  async (dispatch, _getState, {api, locks}) => {
    dispatch(
      userReceived(await locks.user(() => api.updateCurrentUser(update))),
    );
  };
