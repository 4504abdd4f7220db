import type {ApiClient} from '../api/apiClient';
import type {LiveClient} from '../api/liveClient';
import {createEmitter} from '../domain/emitter';
import type {ArrivalNotification} from '../domain/types';
import type {PushGateway} from './notifications';

/** Returns the gateway that receives pushes from the app's own server, by `/live` or by polling. */
export function createServerPushGateway(
  api: ApiClient,
  live: LiveClient,
): PushGateway {
  const notifications = createEmitter<ArrivalNotification>();

  live.onMessage(async message => {
    if (message.type === 'notification') {
      await notifications.emit(message.notification);
    }
  });

  return {
    async register(pushToken) {
      await api.putPushToken({pushToken});
    },
    unregister: api.deletePushToken,
    onMessage: notifications.subscribe,
    async pollMessages() {
      for (const notification of await api.listNotifications()) {
        await notifications.emit(notification);
      }
    },
  };
}
