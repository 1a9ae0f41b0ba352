import { prepareStatement, queryRow, queryRows } from '../../lib/database.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const INBOX_LOCK_COUNT = 32;

const IS_PREFERENCE_OFF = `(CASE
  WHEN type IN ('donation_recorded', 'donation_confirmed', 'donation_paid_out')
    THEN prefs.push_donation
  WHEN type = 'double_day' THEN prefs.push_double_day
END IS FALSE)`;

const SELECT_NOTIFICATIONS = `
  SELECT id, type, created_at, is_read, is_muted OR ${IS_PREFERENCE_OFF} AS is_muted,
    merchant_id, details,
    (SELECT name FROM merchants WHERE id = merchant_id) AS merchant_name,
    (SELECT name FROM charities WHERE id = charity_id) AS charity_name
  FROM notifications
  LEFT JOIN notification_prefs prefs USING (user_id)`;

const LIST_NOTIFICATIONS = prepareStatement(
  `${SELECT_NOTIFICATIONS} WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`,
);

const LIST_STREAM_UPDATES = prepareStatement(
  `SELECT stream.number - 1 AS stream_index, notification.*
   FROM unnest($1::bigint[], $2::bigint[]) WITH ORDINALITY AS stream (session_id, last_id, number)
   JOIN sessions ON sessions.id = stream.session_id AND sessions.expires_at > $3
   LEFT JOIN LATERAL (
     ${SELECT_NOTIFICATIONS}
     WHERE user_id = sessions.user_id AND id > stream.last_id ORDER BY id LIMIT $4
   ) notification ON true
   ORDER BY notification.id`,
);

const COUNT_UNREAD = prepareStatement(
  'SELECT count(*) AS unread_count FROM notifications WHERE user_id = $1 AND NOT is_read',
);

/**
 * Inserts a notification for each row of `selectSql`, except those of deleted
 * users. `selectSql` returns user_id, merchant_id, charity_id and details.
 *
 * Each recipient's inbox lock is taken before an id is generated and held until
 * the commit. One user's notifications therefore commit in id order, and a
 * reader that continues after an id skips none.
 */
export async function insertNotifications(
  client,
  { type, now, selectSql, values },
) {
  const statement = prepareStatement(
    `WITH drafts AS MATERIALIZED (
       SELECT draft.*, $${values.length + 1}::text AS type
       FROM (${selectSql}) draft (user_id, merchant_id, charity_id, details)
       JOIN users ON users.id = draft.user_id AND users.deleted_at IS NULL
       FOR KEY SHARE OF users
     ), inbox_locks AS MATERIALIZED (
       SELECT count(pg_advisory_xact_lock(hashtext('inbox'), lock_index::integer))
       FROM (
         SELECT DISTINCT user_id % ${INBOX_LOCK_COUNT} AS lock_index FROM drafts ORDER BY 1
       ) lock_indexes
     ), inserted AS (
       INSERT INTO notifications
         (user_id, merchant_id, charity_id, details, type, is_muted, created_at)
       SELECT drafts.*, ${IS_PREFERENCE_OFF}, $${values.length + 2}
       FROM inbox_locks, drafts LEFT JOIN notification_prefs prefs USING (user_id)
       RETURNING user_id
     )
     SELECT signal_streams(array_agg(user_id)) FROM inserted`,
  );
  await queryRows(client, statement, [...values, type, now]);
}

export async function listNotifications(db, userId, { cursor, limit }) {
  const [beforeId = Number.MAX_SAFE_INTEGER] = decodeCursor(cursor);
  const rows = await queryRows(db, LIST_NOTIFICATIONS, [
    userId,
    beforeId,
    limit + 1,
  ]);
  return buildPage(rows.map(mergeDetails), limit);
}

/**
 * For each of `streams`, returns up to `limit` notifications after its `lastId`,
 * oldest first, or undefined when its session has ended.
 */
export async function listStreamUpdates(db, { streams, now, limit }) {
  const rows = await queryRows(db, LIST_STREAM_UPDATES, [
    streams.map(stream => stream.sessionId),
    streams.map(stream => stream.lastId),
    now,
    limit,
  ]);
  const updates = [];
  for (const row of rows) {
    updates[row.streamIndex] ??= [];
    if (row.id !== null) {
      updates[row.streamIndex].push(mergeDetails(row));
    }
  }
  return updates;
}

/** Returns 0 for an empty inbox. */
export async function findLatestNotificationId(db, userId) {
  const { id } = await queryRow(
    db,
    'SELECT coalesce(max(id), 0) AS id FROM notifications WHERE user_id = $1',
    [userId],
  );
  return id;
}

export function countUnreadNotifications(db, userId) {
  return queryRow(db, COUNT_UNREAD, [userId]);
}

/** Returns false when `userId` has no notification `id`. */
export async function markNotificationRead(db, userId, id) {
  const { rowCount } = await db.query(
    'UPDATE notifications SET is_read = true WHERE user_id = $1 AND id = $2',
    [userId, id],
  );
  return rowCount === 1;
}

export async function markNotificationsRead(db, userId, throughId) {
  await db.query(
    'UPDATE notifications SET is_read = true WHERE user_id = $1 AND id <= $2 AND NOT is_read',
    [userId, throughId],
  );
}

function mergeDetails(row) {
  return Object.assign(row, row.details);
}
