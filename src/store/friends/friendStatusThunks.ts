import type {FriendStatus} from '../../domain/types';
import {hasErrorCode} from '../../domain/requestError';
import {offlineChanged} from '../sync/connectionSlice';
import type {AppThunk} from '../types';
import {
  friendStatusesReceived,
  selectStoredFriendStatuses,
} from './friendStatusesSlice';

export const replaceFriendStatuses =
  (items: FriendStatus[]): AppThunk<void> =>
  (dispatch, _getState, {clock}) => {
    dispatch(
      friendStatusesReceived({items, updatedAt: clock.now().toISOString()}),
    );
    dispatch(offlineChanged(false));
  };

export const refreshFriendStatuses =
  (): AppThunk =>
  (dispatch, getState, {api, locks}) =>
    locks.refreshFriendStatuses(async () => {
      const statusesBefore = selectStoredFriendStatuses(getState());
      // A `/live` message, unfollow or block during the request can be newer than its response.
      const isOutdated = () =>
        selectStoredFriendStatuses(getState()) !== statusesBefore;
      try {
        const items = await api.listFriendStatuses();
        if (!isOutdated()) {
          dispatch(replaceFriendStatuses(items));
        }
      } catch (error) {
        if (
          !isOutdated() &&
          !hasErrorCode(error, 'unauthorized', 'session_changed')
        ) {
          dispatch(offlineChanged(true));
        }
        throw error;
      }
    });
