import {createEmitter} from '../../src/domain/emitter';
import {getLocalDate} from '../../src/domain/rules';
import type {ArrivalNotification} from '../../src/domain/types';
import type {PushGateway} from '../../src/services/notifications';

interface Send {
  userId: string;
  payload: ArrivalNotification;
}

/** A gateway with no server. It records each send, and `pollMessages` delivers those for `recipientId`. */
export function createFakePushGateway(recipientId: string, timeZone: string) {
  const messages = createEmitter<ArrivalNotification>();
  const sendsByPairAndDate = new Map<string, Send>();
  const listSends = () => Array.from(sendsByPairAndDate.values());
  let isRegistered = false;

  const gateway: PushGateway = {
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage: messages.subscribe,
    async pollMessages() {
      for (const {userId, payload} of listSends()) {
        if (isRegistered && userId === recipientId) {
          await messages.emit(payload);
        }
      }
    },
  };

  return {
    ...gateway,
    listSends,
    /** Keeps only the first push for each sender, recipient and date. */
    send(userId: string, payload: ArrivalNotification) {
      const localDate = getLocalDate(new Date(payload.since), timeZone);
      const key = `${payload.senderId}/${userId}/${localDate}`;
      if (!sendsByPairAndDate.has(key)) {
        sendsByPairAndDate.set(key, {userId, payload});
      }
    },
  };
}
