import type {Database, SqliteRow} from '../database/Database.ts';
import type {Profile, User} from '../schema.generated.ts';

export const PROFILE_COLUMNS =
  'id, handle, display_name AS displayName, initials';

export function selectUser(db: Database, id: string): User | undefined {
  const row = db.getRow<SqliteRow<User>>(
    `SELECT ${PROFILE_COLUMNS}, email, created_at AS createdAt,
       sharing_paused AS sharingPaused, notify_master AS notifyMaster,
       widget_initials_only AS widgetInitialsOnly,
       weekly_goal_days AS weeklyGoalDays
     FROM users WHERE id = ?`,
    id,
  );
  return (
    row && {
      ...row,
      sharingPaused: Boolean(row.sharingPaused),
      notifyMaster: Boolean(row.notifyMaster),
      widgetInitialsOnly: Boolean(row.widgetInitialsOnly),
    }
  );
}

export function selectUserIdByEmail(
  db: Database,
  email: string,
): string | undefined {
  return db.getValue('SELECT id FROM users WHERE email = ?', email);
}

export function selectUserIdByHandle(
  db: Database,
  handle: string,
): string | undefined {
  return db.getValue('SELECT id FROM users WHERE handle = ?', handle);
}

export function selectUserIdsAfter(
  db: Database,
  afterId: string,
  limit: number,
): string[] {
  return db.getValues(
    'SELECT id FROM users WHERE id > ? ORDER BY id LIMIT ?',
    afterId,
    limit,
  );
}

export function selectProfile(db: Database, id: string): Profile | undefined {
  return db.getRow(`SELECT ${PROFILE_COLUMNS} FROM profiles WHERE id = ?`, id);
}

export function insertUser(
  db: Database,
  user: Pick<User, 'id' | 'email' | 'createdAt' | 'weeklyGoalDays'>,
): void {
  db.run(
    `INSERT INTO users (id, email, created_at, weekly_goal_days)
     VALUES (:id, :email, :createdAt, :weeklyGoalDays)`,
    user,
  );
}

export function updateUser(db: Database, user: User): void {
  db.run(
    `UPDATE users SET handle = :handle, display_name = :displayName,
       initials = :initials, sharing_paused = :sharingPaused,
       widget_initials_only = :widgetInitialsOnly,
       notify_master = :notifyMaster, weekly_goal_days = :weeklyGoalDays
     WHERE id = :id`,
    {
      ...user,
      sharingPaused: Number(user.sharingPaused),
      notifyMaster: Number(user.notifyMaster),
      widgetInitialsOnly: Number(user.widgetInitialsOnly),
    },
  );
}

/** Returns null until one of the user's phones has reported a time zone. */
export function selectTimeZone(db: Database, userId: string): string | null {
  return (
    db.getValue<string>('SELECT time_zone FROM users WHERE id = ?', userId) ??
    null
  );
}

export function updateTimeZone(
  db: Database,
  userId: string,
  timeZone: string,
): void {
  db.run('UPDATE users SET time_zone = ? WHERE id = ?', timeZone, userId);
}

/** Foreign keys cascade the deletion to every record of the user. */
export function deleteUserRow(db: Database, id: string): void {
  db.run('DELETE FROM users WHERE id = ?', id);
}
