import {v4 as createUuid} from 'uuid';
import type {ArrivalNotification} from '../../domain/types';
import {refreshFriendStatuses} from '../friends/friendStatusThunks';
import {selectIsSignedIn} from '../session/tokenSlice';
import {selectSync, syncProgressed} from '../sync/syncSlice';
import type {AppThunk} from '../types';
import {publishWidget} from '../widget';
import {
  selectActiveNotifications,
  selectHasNotificationPermission,
  selectUserIdsAtGym,
} from './notificationSelectors';
import {
  notificationShown,
  notificationsWithdrawn,
  selectShownNotifications,
  type ShownNotification,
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

/** Shows `notification` once, and only while its sender is visible and at the gym. */
export const receiveArrival =
  (notification: ArrivalNotification): AppThunk =>
  async (dispatch, getState, {locks, notifications}) => {
    const isDuplicate = () =>
      selectShownNotifications(getState()).some(
        ({id}) => id === notification.id,
      );
    const isSenderAtGym = () =>
      selectUserIdsAtGym(getState()).has(notification.senderId);

    if (isDuplicate() || !selectIsSignedIn(getState())) {
      return;
    }
    // Either the statuses or the notification are stale. After a failed request, the next poll delivers it again.
    if (!isSenderAtGym()) {
      await dispatch(refreshFriendStatuses());
    }
    if (isDuplicate() || !isSenderAtGym()) {
      return;
    }
    dispatch(notificationShown(notification));
    if (selectHasNotificationPermission(getState())) {
      await locks.notificationDisplay(() =>
        notifications.showArrival(notification),
      );
    }
    await dispatch(publishWidget());
  };

export const cancelArrivals =
  (arrivals: ShownNotification[]): AppThunk =>
  async (dispatch, _getState, {locks, notifications}) => {
    const ids = arrivals.map(({id}) => id);
    if (ids.length > 0) {
      dispatch(notificationsWithdrawn(ids));
      await locks.notificationDisplay(() => notifications.cancelArrivals(ids));
    }
  };

export const cancelAllArrivals = (): AppThunk => (dispatch, getState) =>
  dispatch(cancelArrivals(selectActiveNotifications(getState())));
