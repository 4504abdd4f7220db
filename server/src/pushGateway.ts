import type {SocketRegistry} from './live/SocketRegistry.ts';
import type {ArrivalNotification} from './schema.generated.ts';

export interface PushGateway {
  send(userId: string, payload: ArrivalNotification): Promise<void>;
}

/**
 * Delivers over /live to each session that has a push token. A phone with no
 * open socket reads the same notification from `GET /notifications`.
 */
export function createLivePushGateway(sockets: SocketRegistry): PushGateway {
  return {
    async send(userId, notification) {
      sockets.sendToSubscribedSessions(userId, {
        type: 'notification',
        notification,
      });
    },
  };
}
