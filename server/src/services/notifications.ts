import type {Context} from '../context.ts';
import {
  selectOpenVisitNotifications,
  type NotificationRow,
} from '../repositories/notifications.ts';
import {updatePushToken, type StoredSession} from '../repositories/sessions.ts';
import {selectProfile} from '../repositories/users.ts';
import {getCapDeadline} from '../rules/visit.ts';
import type {ArrivalNotification, Visit} from '../schema.generated.ts';

function toNotification({
  senderId,
  senderName,
  localDate,
  since,
}: NotificationRow): ArrivalNotification {
  // The id is the same on every delivery path, so a phone shows it once.
  return {
    id: `${senderId}:${localDate}`,
    senderId,
    title: `${senderName} is at the gym`,
    since,
  };
}

async function sendPush(
  {pushGateway, logger}: Context,
  recipientId: string,
  notification: ArrivalNotification,
): Promise<void> {
  try {
    await pushGateway.send(recipientId, notification);
  } catch (error) {
    logger.error({err: error}, 'PushGateway.send failed');
  }
}

/** Does not wait for the gateway, so a slow or failing send cannot affect the visit. */
export function sendArrivalNotifications(
  context: Context,
  visit: Visit,
  recipientIds: string[],
): void {
  const sender = selectProfile(context.db, visit.userId);
  if (!sender) {
    return;
  }
  const notification = toNotification({
    senderId: sender.id,
    senderName: sender.displayName,
    localDate: visit.localDate,
    since: visit.start,
  });
  for (const recipientId of recipientIds) {
    void sendPush(context, recipientId, notification);
  }
}

export function listNotifications(
  {db, clock}: Context,
  userId: string,
): ArrivalNotification[] {
  return selectOpenVisitNotifications(db, userId)
    .filter(({since}) => clock.now() < getCapDeadline(since))
    .map(toNotification);
}

/** A null `pushToken` unsubscribes the session. */
export function setPushToken(
  {db, sockets}: Context,
  session: StoredSession,
  pushToken: string | null,
): void {
  updatePushToken(db, session.tokenHash, pushToken);
  sockets.setSubscribed(session, pushToken !== null);
}
