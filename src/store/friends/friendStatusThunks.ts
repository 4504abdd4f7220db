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
  async (dispatch, getState, {api}) => {
    const statusesBefore = selectStoredFriendStatuses(getState());
    // Whatever arrives during the request, by `/live` or otherwise, is newer than its outcome.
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
  };
