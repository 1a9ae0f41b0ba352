import { prepareStatement, queryRow, updateRow } from '../../lib/database.js';
import { ApiError } from '../../lib/errors.js';

const FIND_USER = prepareStatement(
  `SELECT id, email, display_name, postal_code, country_code, home_lat, home_lng,
     active_charity_id, created_at, deleted_at,
     email_verified_at IS NOT NULL AS is_email_verified,
     (SELECT count(*) FROM follows WHERE user_id = users.id) AS follow_count
   FROM users
   WHERE id = $1 AND deleted_at IS NULL`,
);

/** The account was deleted after its request was authenticated. */
export class DeletedUserError extends ApiError {
  constructor() {
    super(401, 'unauthorized', 'This account has been deleted');
  }
}

export function findUser(db, userId) {
  return queryRow(db, FIND_USER, [userId]);
}

export function findCredentials(db, email) {
  return queryRow(
    db,
    'SELECT id AS user_id, password_hash FROM users WHERE lower(email) = lower($1)',
    [email],
  );
}

/** Returns the new user's credentials, or undefined when `email` already has an account. */
export function insertUser(db, { email, displayName, passwordHash, now }) {
  return queryRow(
    db,
    `INSERT INTO users (email, display_name, password_hash, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING
     RETURNING id AS user_id, password_hash`,
    [email, displayName, passwordHash, now],
  );
}

export function updateUser(db, userId, fields) {
  return updateRow(db, 'users', userId, fields);
}

export async function markEmailVerified(db, { userId, now }) {
  await db.query(
    `UPDATE users SET email_verified_at = $2
     WHERE id = $1 AND email_verified_at IS NULL AND deleted_at IS NULL`,
    [userId, now],
  );
}

/** Like lockUser, but returns undefined for a deleted user. */
export function lockUserIfExists(client, userId) {
  return queryRow(
    client,
    'SELECT * FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
}

/**
 * Serializes the changes of one user until the transaction ends, and returns
 * the row. It does not block a feed, which locks users FOR KEY SHARE.
 */
export async function lockUser(client, userId) {
  const user = await lockUserIfExists(client, userId);
  if (!user) {
    throw new DeletedUserError();
  }
  return user;
}

/** Waits for every import that has matched `userId`, and blocks later ones until the commit. */
export async function lockUserForDeletion(client, userId) {
  await client.query('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [userId]);
}

export async function eraseUser(client, { userId, now }) {
  await client.query(
    `UPDATE users SET
       email = NULL, email_verified_at = NULL, password_hash = NULL, display_name = NULL,
       postal_code = NULL, home_lat = NULL, home_lng = NULL, active_charity_id = NULL,
       deleted_at = $2
     WHERE id = $1 AND deleted_at IS NULL`,
    [userId, now],
  );
}
