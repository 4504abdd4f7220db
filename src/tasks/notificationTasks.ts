import {createMutex} from '../domain/mutex';
import type {Services} from '../services';
import {selectIsForeground} from '../store/device/deviceSlice';
import {
  selectOutdatedNotifications,
  selectShouldRunInstantAlerts,
} from '../store/notifications/notificationSelectors';
import {
  cancelArrivals,
  receiveArrival,
} from '../store/notifications/notificationThunks';
import type {TaskRunner} from './taskRunner';

export function registerNotificationTasks(
  {dispatch, observeState, runTask}: TaskRunner,
  {instantAlerts, pushGateway}: Services,
) {
  pushGateway.onMessage(notification => runTask(receiveArrival(notification)));
  observeState(selectOutdatedNotifications, outdated =>
    dispatch(cancelArrivals(outdated)),
  );

  if (instantAlerts.isSupported) {
    // A stop during an unfinished start would leave the service running.
    const runExclusive = createMutex();
    observeState(
      state => selectShouldRunInstantAlerts(state) && selectIsForeground(state),
      async canStart => {
        if (canStart) {
          await runExclusive(() => instantAlerts.start());
        }
      },
    );
    observeState(selectShouldRunInstantAlerts, async shouldRun => {
      if (!shouldRun) {
        await runExclusive(() => instantAlerts.stop());
      }
    });
  }
}
