import type {Database, SqliteRow} from '../database/Database.ts';
import type {Follow} from '../schema.generated.ts';

const SELECT_RELATED_USER_IDS = `
  SELECT followee_id FROM follows WHERE follower_id = :userId
  UNION
  SELECT follower_id FROM follows WHERE followee_id = :userId`;

/** Returns each user who follows or is followed by `userId`. */
export function selectRelatedUserIds(db: Database, userId: string): string[] {
  return db.getValues(SELECT_RELATED_USER_IDS, {userId});
}

export function selectFollows(db: Database, userId: string): Follow[] {
  const rows = db.getRows<SqliteRow<Follow>>(
    `SELECT id AS userId, handle, display_name AS displayName, initials,
       outgoing.follower_id IS NOT NULL AS isFollowing,
       incoming.follower_id IS NOT NULL AS isFollower,
       coalesce(outgoing.notify, 0) AS notify
     FROM profiles
     LEFT JOIN follows AS outgoing
       ON outgoing.follower_id = :userId AND outgoing.followee_id = id
     LEFT JOIN follows AS incoming
       ON incoming.follower_id = id AND incoming.followee_id = :userId
     WHERE id IN (${SELECT_RELATED_USER_IDS})`,
    {userId},
  );
  return rows.map(row => ({
    ...row,
    isFollowing: Boolean(row.isFollowing),
    isFollower: Boolean(row.isFollower),
    notify: Boolean(row.notify),
  }));
}

/** Returns the follow's `notify`, or undefined if the follow does not exist. */
export function selectNotify(
  db: Database,
  followerId: string,
  followeeId: string,
): boolean | undefined {
  const row = db.getRow<{notify: number}>(
    'SELECT notify FROM follows WHERE follower_id = ? AND followee_id = ?',
    followerId,
    followeeId,
  );
  return row && Boolean(row.notify);
}

export function countFollowees(db: Database, followerId: string): number {
  return Number(
    db.getValue(
      'SELECT count(*) FROM follows WHERE follower_id = ?',
      followerId,
    ),
  );
}

export function upsertFollow(
  db: Database,
  followerId: string,
  followeeId: string,
  notify: boolean,
  now: Date,
): void {
  db.run(
    `INSERT INTO follows (follower_id, followee_id, notify, created_at)
     VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET notify = excluded.notify`,
    followerId,
    followeeId,
    Number(notify),
    now.toISOString(),
  );
}

/** Returns whether the follow existed. */
export function deleteFollowRow(
  db: Database,
  followerId: string,
  followeeId: string,
): boolean {
  const {changes} = db.run(
    'DELETE FROM follows WHERE follower_id = ? AND followee_id = ?',
    followerId,
    followeeId,
  );
  return changes > 0;
}
