import { queryRow, queryRows, updateRow } from '../../lib/database.js';

/** Returns false when the broadcast exists. A concurrent insert waits for the first to commit. */
export async function insertBroadcast(client, { type, subjectId, date }, now) {
  const { rowCount } = await client.query(
    `INSERT INTO broadcasts (type, subject_id, date, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [type, subjectId, date, now],
  );
  return rowCount === 1;
}

export async function listFollowerIds(db, merchantId) {
  const rows = await queryRows(
    db,
    'SELECT user_id FROM follows WHERE merchant_id = $1',
    [merchantId],
  );
  return rows.map(row => row.userId);
}

/** Returns `{ emailId }` for each of `userIds` that is not deleted. */
export function insertBroadcastEmails(
  client,
  { type, subjectId, date },
  userIds,
) {
  return queryRows(
    client,
    `INSERT INTO broadcast_emails (user_id, type, subject_id, date)
     SELECT id, $1, $2, $3 FROM users WHERE id = ANY ($4) AND deleted_at IS NULL FOR KEY SHARE
     RETURNING id AS email_id`,
    [type, subjectId, date, userIds],
  );
}

/** Returns undefined when the email was sent, or its user is deleted or not verified. */
export function findSendableEmail(db, emailId) {
  return queryRow(
    db,
    `SELECT user_id, type, subject_id, date, unsubscribe_token, users.email AS address
     FROM broadcast_emails
     JOIN users ON users.id = user_id AND users.email_verified_at IS NOT NULL
     WHERE broadcast_emails.id = $1 AND sent_at IS NULL`,
    [emailId],
  );
}

export function markEmailSent(db, emailId, sentAt) {
  return updateRow(db, 'broadcast_emails', emailId, { sentAt });
}

export function findEmailByUnsubscribeToken(db, token) {
  return queryRow(
    db,
    'SELECT user_id, type FROM broadcast_emails WHERE unsubscribe_token = $1',
    [token],
  );
}
