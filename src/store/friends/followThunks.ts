import {hasErrorCode} from '../../domain/requestError';
import type {Follow, Profile} from '../../domain/types';
import type {AppThunk} from '../types';
import {
  followDeleted,
  followSaved,
  followsReceived,
  selectFollows,
  userBlocked,
} from './followsSlice';
import {friendStatusRemoved} from './friendStatusesSlice';

export const refreshFollows =
  (): AppThunk =>
  (dispatch, _getState, {api, locks}) =>
    locks.refreshFollows(async () => {
      dispatch(followsReceived(await api.listFollows()));
    });

export const listFollows =
  (): AppThunk<Promise<Follow[]>> => async (dispatch, getState) => {
    await dispatch(refreshFollows());
    return selectFollows(getState());
  };

/** Resolves to null if no visible user has exactly this handle. */
export const findProfile =
  (handle: string): AppThunk<Promise<Profile | null>> =>
  async (_dispatch, _getState, {api}) => {
    try {
      return await api.getProfileByHandle(handle);
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  };

/** Follows `userId`, or changes `notify` on the existing follow. */
export const saveFollow =
  (userId: string, input: {notify?: boolean} = {}): AppThunk =>
  (dispatch, _getState, {api, locks}) =>
    locks.follows(async () => {
      dispatch(followSaved(await api.putFollow(userId, input)));
    });

export const unfollowUser =
  (userId: string): AppThunk =>
  (dispatch, _getState, {api, locks}) =>
    locks.follows(async () => {
      await api.deleteFollow(userId);
      dispatch(followDeleted(userId));
      dispatch(friendStatusRemoved(userId));
    });

export const blockUser =
  (userId: string): AppThunk =>
  (dispatch, _getState, {api, locks}) =>
    locks.follows(async () => {
      await api.putBlock(userId);
      dispatch(userBlocked(userId));
      dispatch(friendStatusRemoved(userId));
    });

export const unblockUser =
  (userId: string): AppThunk =>
  (_dispatch, _getState, {api}) =>
    api.deleteBlock(userId);

export const listBlockedProfiles =
  (): AppThunk<Promise<Profile[]>> =>
  (_dispatch, _getState, {api}) =>
    api.listBlocks();
