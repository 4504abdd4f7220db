import type {Database} from '../database/Database.ts';
import type {DailyStatus, FriendStatus} from '../schema.generated.ts';

export interface StoredStatus extends FriendStatus {
  timeZone: string;
  /** Whether a visit has a later `localDate`, which takes a skewed clock or another time zone. */
  hasLaterVisit: 0 | 1;
}

const SELECT_FRIEND_STATUSES = `
  SELECT user_id AS userId, local_date AS localDate, state, since,
    minutes_today AS minutesToday, updated_at AS updatedAt,
    expires_at AS expiresAt, display_name AS displayName, initials,
    time_zone AS timeZone, has_later_visit AS hasLaterVisit
  FROM daily_statuses JOIN profiles ON profiles.id = user_id`;

export function selectFriendStatus(
  db: Database,
  ownerId: string,
): StoredStatus | undefined {
  return db.getRow(`${SELECT_FRIEND_STATUSES} WHERE user_id = ?`, ownerId);
}

export function selectVisibleStatuses(
  db: Database,
  viewerId: string,
): StoredStatus[] {
  return db.getRows(
    `${SELECT_FRIEND_STATUSES}
     JOIN status_visibility ON owner_id = user_id WHERE viewer_id = ?`,
    viewerId,
  );
}

export function selectViewerIds(db: Database, ownerId: string): string[] {
  return db.getValues(
    'SELECT viewer_id FROM status_visibility WHERE owner_id = ?',
    ownerId,
  );
}

export function upsertStatus(
  db: Database,
  status: DailyStatus,
  timeZone: string,
): void {
  // A `localDate` is within a day of its start, so the start_at condition only narrows the index range.
  db.run(
    `INSERT OR REPLACE INTO daily_statuses (user_id, local_date, state, since,
       minutes_today, updated_at, expires_at, time_zone, has_later_visit)
     VALUES (:userId, :localDate, :state, :since,
       :minutesToday, :updatedAt, :expiresAt, :timeZone, EXISTS (
         SELECT 1 FROM visits WHERE user_id = :userId
           AND start_at >= :localDate AND local_date > :localDate
       ))`,
    {...status, timeZone},
  );
}
