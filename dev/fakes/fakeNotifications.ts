import {createEmitter} from '../../src/domain/emitter';
import type {ArrivalNotification} from '../../src/domain/types';
import type {
  InstantAlerts,
  NotificationDisplay,
} from '../../src/services/notifications';
import {createStoredValue, type DeviceMemory} from './deviceMemory';

export function createFakeNotifications(memory: DeviceMemory) {
  const shown = createStoredValue<ArrivalNotification[]>(
    memory,
    'shownNotifications',
    [],
  );
  const cancelledIds = createStoredValue<string[]>(
    memory,
    'cancelledNotificationIds',
    [],
  );
  const presses = createEmitter();

  const display: NotificationDisplay = {
    showArrival: async notification =>
      shown.set([...shown.get(), notification]),
    cancelArrivals: async ids =>
      cancelledIds.set([...cancelledIds.get(), ...ids]),
    onPress: presses.subscribe,
  };

  return {
    ...display,
    /** The title of every notification ever displayed. */
    listShownTitles: () => shown.get().map(({title}) => title),
    /** The notifications that are still in the tray. */
    listVisible: () =>
      shown.get().filter(({id}) => !cancelledIds.get().includes(id)),
    pressNotification: presses.emit,
  };
}

export function createFakeInstantAlerts(isSupported: boolean) {
  let isRunning = false;
  const instantAlerts: InstantAlerts = {
    isSupported,
    async start() {
      isRunning = true;
    },
    async stop() {
      isRunning = false;
    },
  };
  return {...instantAlerts, isRunning: () => isRunning};
}
