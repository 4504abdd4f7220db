import type {Database} from './database/Database.ts';
import type {SocketRegistry} from './live/SocketRegistry.ts';
import {selectSubscribedSessions} from './repositories/sessions.ts';
import type {ArrivalNotification} from './schema.generated.ts';

export interface PushGateway {
  send(userId: string, payload: ArrivalNotification): Promise<void>;
}

/**
 * Delivers over /live to each session that has a push token. A phone with no
 * open socket reads the same notification from `GET /notifications`.
 */
export function createLivePushGateway(
  db: Database,
  sockets: SocketRegistry,
): PushGateway {
  return {
    async send(userId, notification) {
      if (!sockets.hasUser(userId)) {
        return;
      }
      for (const session of selectSubscribedSessions(db, userId)) {
        sockets.sendToSession(session, {type: 'notification', notification});
      }
    },
  };
}
