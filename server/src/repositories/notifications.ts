import type {Database} from '../database/Database.ts';
import type {Visit} from '../schema.generated.ts';

export interface NotificationRow {
  senderId: string;
  senderName: string;
  localDate: string;
  since: string;
}

/** Returns the recipients who had no notification from this sender on or after the visit's `localDate`. */
export function upsertNotifications(db: Database, visit: Visit): string[] {
  return db.getValues(
    `INSERT INTO notifications (sender_id, local_date, recipient_id, visit_id)
     SELECT owner_id, :localDate, viewer_id, :id FROM status_visibility
     WHERE owner_id = :userId AND should_notify
     ON CONFLICT DO UPDATE SET local_date = :localDate, visit_id = :id
       WHERE local_date < :localDate
     RETURNING recipient_id`,
    visit,
  );
}

/** Returns the notifications that the recipient may still see and whose visit has no stored end. */
export function selectOpenVisitNotifications(
  db: Database,
  recipientId: string,
): NotificationRow[] {
  return db.getRows(
    `SELECT sender_id AS senderId, display_name AS senderName,
       notifications.local_date AS localDate, start_at AS since
     FROM notifications
     JOIN visits ON visits.id = visit_id AND visits.user_id = sender_id
     JOIN status_visibility ON viewer_id = recipient_id AND owner_id = sender_id
     JOIN profiles ON profiles.id = sender_id
     WHERE recipient_id = ? AND should_notify AND end_at IS NULL
     ORDER BY start_at`,
    recipientId,
  );
}

export function deleteNotificationsBefore(
  db: Database,
  senderIds: string[],
  localDate: string,
): void {
  db.run(
    `DELETE FROM notifications
     WHERE sender_id IN (SELECT value FROM json_each(?)) AND local_date < ?`,
    JSON.stringify(senderIds),
    localDate,
  );
}
