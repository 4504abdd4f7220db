import type {FriendStatus} from '../domain/types';
import type {Services} from '../services';
import {selectIsForeground} from '../store/device/deviceSlice';
import {selectStoredFriendStatuses} from '../store/friends/friendStatusesSlice';
import {selectShouldRunInstantAlerts} from '../store/notifications/notificationSelectors';
import {
  cancelArrivalsFrom,
  receiveArrival,
} from '../store/notifications/notificationThunks';
import type {TaskRunner} from './taskRunner';

function listUserIdsAtGym(statuses: FriendStatus[]): string[] {
  return statuses
    .filter(status => status.state === 'atGym')
    .map(status => status.userId);
}

export function registerNotificationTasks(
  {dispatch, observeState, runTask}: TaskRunner,
  {instantAlerts, pushGateway}: Services,
) {
  pushGateway.onMessage(notification => runTask(receiveArrival(notification)));

  observeState(selectStoredFriendStatuses, (statuses, previous = []) => {
    const presentIds = new Set(listUserIdsAtGym(statuses));
    return dispatch(
      cancelArrivalsFrom(
        listUserIdsAtGym(previous).filter(id => !presentIds.has(id)),
      ),
    );
  });

  if (instantAlerts.isSupported) {
    observeState(
      state => selectShouldRunInstantAlerts(state) && selectIsForeground(state),
      async canStart => {
        if (canStart) {
          await instantAlerts.start();
        }
      },
    );
    observeState(selectShouldRunInstantAlerts, async shouldRun => {
      if (!shouldRun) {
        await instantAlerts.stop();
      }
    });
  }
}
