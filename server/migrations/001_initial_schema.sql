-- Timestamps are UTC in Date.toISOString() form, so text order is time order.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  handle TEXT UNIQUE,
  display_name TEXT,
  initials TEXT,
  created_at TEXT NOT NULL,
  sharing_paused INTEGER NOT NULL DEFAULT 0,
  widget_initials_only INTEGER NOT NULL DEFAULT 0,
  notify_master INTEGER NOT NULL DEFAULT 1,
  weekly_goal_days INTEGER NOT NULL,
  time_zone TEXT,
  -- Counts changes per user, so a cursor reveals nothing about other users.
  change_sequence INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token TEXT,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email_hmac TEXT PRIMARY KEY,
  code_hmac TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- An event counts toward its address's rate limit until expires_at.
CREATE TABLE sign_in_events (
  id INTEGER PRIMARY KEY,
  email_hmac TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('sent', 'failed')),
  expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sign_in_events_by_email ON sign_in_events (email_hmac, kind);

CREATE TABLE passkeys (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id TEXT NOT NULL UNIQUE,
  public_key BLOB NOT NULL,
  counter INTEGER NOT NULL,
  transports_json TEXT NOT NULL,
  created_at TEXT NOT NULL,
  last_used_at TEXT
) STRICT;
CREATE INDEX passkeys_by_user ON passkeys (user_id);

-- user_id is set for a registration and null for a sign-in.
CREATE TABLE passkey_challenges (
  challenge TEXT PRIMARY KEY,
  user_id TEXT REFERENCES users ON DELETE CASCADE,
  expires_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX passkey_challenges_by_user ON passkey_challenges (user_id);

CREATE TABLE gyms (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  name TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  radius_m INTEGER NOT NULL,
  auto_record INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX gyms_by_user ON gyms (user_id);

-- minutes, state and the 6-hour cap are derived on read.
CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  gym_id TEXT REFERENCES gyms ON DELETE SET NULL,
  start_at TEXT NOT NULL,
  end_at TEXT CHECK (end_at > start_at),
  source TEXT NOT NULL CHECK (source IN ('auto', 'manual')),
  local_date TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  change_sequence INTEGER NOT NULL
) STRICT;
CREATE INDEX visits_by_start ON visits (user_id, start_at);
CREATE INDEX visits_by_change ON visits (user_id, change_sequence);
CREATE INDEX visits_by_gym ON visits (gym_id);

CREATE TABLE diary_entries (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date TEXT NOT NULL,
  text TEXT NOT NULL,
  exercises_json TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  change_sequence INTEGER NOT NULL,
  UNIQUE (user_id, local_date)
) STRICT;
CREATE INDEX diary_entries_by_change ON diary_entries (user_id, change_sequence);

CREATE TABLE tombstones (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  table_name TEXT NOT NULL CHECK (table_name IN ('visits', 'diary_entries')),
  record_id TEXT NOT NULL,
  change_sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, table_name, record_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE daily_statuses (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  local_date TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('none', 'atGym', 'visited')),
  since TEXT,
  minutes_today INTEGER NOT NULL,
  updated_at TEXT NOT NULL,
  expires_at TEXT NOT NULL,
  -- These two give the status of a later date without reading visits.
  time_zone TEXT NOT NULL,
  has_later_visit INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE follows (
  follower_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  notify INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
) STRICT, WITHOUT ROWID;
-- Covers notify, so an arrival reads its followers' settings from adjacent entries.
CREATE INDEX follows_by_followee ON follows (followee_id, follower_id, notify);

CREATE TABLE blocks (
  blocker_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- The latest notification of each pair; its local_date is the daily limit. An
-- arrival updates adjacent rows, whereas inserts would write one page of the
-- recipient index per friend. visit_id is not a foreign key, because the limit
-- outlives a deleted visit.
CREATE TABLE notifications (
  sender_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  PRIMARY KEY (sender_id, recipient_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX notifications_by_recipient ON notifications (recipient_id);

-- The public fields of each user who has finished profile setup.
CREATE VIEW profiles AS
SELECT id, handle, display_name, initials
FROM users
WHERE handle IS NOT NULL AND display_name IS NOT NULL;

-- The only definition of who sees whose status: REST, /live and push read it.
CREATE VIEW status_visibility AS
SELECT
  viewer_follow.follower_id AS viewer_id,
  viewer_follow.followee_id AS owner_id,
  viewer_follow.notify
    AND (SELECT notify_master FROM users WHERE id = viewer_follow.follower_id)
    AS should_notify
FROM follows AS viewer_follow
JOIN follows AS owner_follow
  ON owner_follow.follower_id = viewer_follow.followee_id
  AND owner_follow.followee_id = viewer_follow.follower_id
JOIN users AS owner ON owner.id = viewer_follow.followee_id
WHERE NOT owner.sharing_paused
  AND NOT EXISTS (
    SELECT 1 FROM blocks
    WHERE (blocker_id = owner.id AND blocked_id = viewer_follow.follower_id)
      OR (blocker_id = viewer_follow.follower_id AND blocked_id = owner.id)
  );
