import {v4 as createUuid} from 'uuid';
import type {ArrivalNotification} from '../../domain/types';
import {runBestEffort} from '../errorReporting';
import {refreshFriendStatuses} from '../friends/friendStatusThunks';
import {selectIsSignedIn} from '../session/tokenSlice';
import {selectIsLiveConnected} from '../sync/connectionSlice';
import {selectSync, syncProgressed} from '../sync/syncSlice';
import type {AppThunk} from '../types';
import {publishWidget} from '../widget';
import {selectHasNotificationPermission} from './notificationSelectors';
import {
  notificationShown,
  selectShownNotifications,
} from './shownNotificationsSlice';

/** Registers the session for pushes if needed, then receives any that it missed. */
export const pollPushMessages =
  (): AppThunk =>
  async (dispatch, getState, {pushGateway}) => {
    if (!selectSync(getState()).isPushRegistered) {
      await pushGateway.register(createUuid());
      dispatch(syncProgressed({isPushRegistered: true}));
    }
    await pushGateway.pollMessages();
  };

export const unregisterPushToken =
  (): AppThunk =>
  (_dispatch, _getState, {pushGateway}) =>
    pushGateway.unregister();

export const receiveArrival =
  (notification: ArrivalNotification): AppThunk =>
  async (dispatch, getState, {notifications}) => {
    const isDuplicate = selectShownNotifications(getState()).some(
      ({id}) => id === notification.id,
    );
    if (isDuplicate || !selectIsSignedIn(getState())) {
      return;
    }
    dispatch(notificationShown(notification));
    if (selectHasNotificationPermission(getState())) {
      await notifications.showArrival(notification);
    }
    // A connected socket has already delivered the friend's new status.
    if (!selectIsLiveConnected(getState())) {
      await dispatch(runBestEffort(refreshFriendStatuses()));
    }
    await dispatch(publishWidget());
  };

/** Withdraws the notifications about friends who have left or are no longer visible. */
export const cancelArrivalsFrom =
  (senderIds: string[]): AppThunk =>
  async (_dispatch, getState, {notifications}) => {
    const outdated = selectShownNotifications(getState()).filter(({senderId}) =>
      senderIds.includes(senderId),
    );
    if (outdated.length > 0) {
      await notifications.cancelArrivals(outdated.map(({id}) => id));
    }
  };

export const cancelAllArrivals = (): AppThunk => (dispatch, getState) =>
  dispatch(
    cancelArrivalsFrom(
      selectShownNotifications(getState()).map(({senderId}) => senderId),
    ),
  );
