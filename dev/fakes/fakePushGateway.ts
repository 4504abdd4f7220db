import {createEmitter} from '../../src/domain/emitter';
import {getLocalDate} from '../../src/domain/rules';
import type {ArrivalNotification} from '../../src/domain/types';
import type {PushGateway} from '../../src/services/notifications';

/** A gateway with no server: it records each send and delivers it on `pollMessages`. */
export function createFakePushGateway(timeZone: string) {
  const messages = createEmitter<ArrivalNotification>();
  const sentByPairAndDate = new Map<string, ArrivalNotification>();
  let pushToken: string | null = null;

  const gateway: PushGateway = {
    async register(token) {
      pushToken = token;
    },
    async unregister() {
      pushToken = null;
    },
    onMessage: messages.subscribe,
    async pollMessages() {
      if (pushToken !== null) {
        await Promise.all(
          Array.from(sentByPairAndDate.values(), messages.emit),
        );
      }
    },
  };

  return {
    ...gateway,
    /** Keeps only the first push for each sender, recipient and date. */
    send(userId: string, payload: ArrivalNotification) {
      const key = [
        payload.senderId,
        userId,
        getLocalDate(new Date(payload.since), timeZone),
      ].join('/');
      if (!sentByPairAndDate.has(key)) {
        sentByPairAndDate.set(key, payload);
      }
    },
  };
}
