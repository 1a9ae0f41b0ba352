import { insertRow, queryRow, updateRow } from '../../lib/database.js';
import { generateToken, hashToken } from '../../lib/tokens.js';
import { lockUserIfExists } from '../users/repository.js';
import { getTokenExpiry } from './rules.js';

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(db, { userId, now }) {
  const token = generateToken();
  await insertRow(db, 'sessions', {
    userId,
    tokenHash: hashToken(token),
    createdAt: now,
    expiresAt: getTokenExpiry('session', now),
  });
  return token;
}

export function setSessionPushToken(db, sessionId, pushToken) {
  return updateRow(db, 'sessions', sessionId, { pushToken });
}

export async function deleteSession(db, sessionId) {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Returns a new token for `purpose`. Only its hash is stored. */
export async function createUserToken(db, { now, ...fields }) {
  const token = generateToken();
  await insertRow(db, 'user_tokens', {
    ...fields,
    tokenHash: hashToken(token),
    expiresAt: getTokenExpiry(fields.purpose, now),
  });
  return token;
}

export function findUserToken(db, { token, purpose, now }) {
  return queryRow(
    db,
    `SELECT user_id, email FROM user_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3`,
    [hashToken(token), purpose, now],
  );
}

/**
 * Deletes an unexpired token and returns its row, or undefined. It locks the
 * user first, so that it cannot overlap revokeUserAccess.
 */
export async function consumeUserToken(client, params) {
  const userToken = await findUserToken(client, params);
  if (!userToken) {
    return undefined;
  }
  await lockUserIfExists(client, userToken.userId);
  return queryRow(
    client,
    'DELETE FROM user_tokens WHERE token_hash = $1 RETURNING user_id, code_challenge',
    [hashToken(params.token)],
  );
}

/** Deletes every session and token of `userId`, whose row the caller has locked. */
export async function revokeUserAccess(client, userId) {
  await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM user_tokens WHERE user_id = $1', [userId]);
}

export async function deleteExpiredTokens(db, now) {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM user_tokens WHERE expires_at <= $1', [now]);
}
