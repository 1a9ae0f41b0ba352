import { queryRow } from '../../lib/database.js';
import { hashToken } from '../../lib/tokens.js';

/** Counts one attempt for `key`. An expired counter starts a new window of `windowMs`. */
export async function incrementCounter(db, { key, windowMs, now }) {
  const counter = await queryRow(
    db,
    `INSERT INTO rate_limit_counters AS counter (key_hash, attempt_count, expires_at)
     VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING attempt_count, expires_at`,
    [hashToken(key), now, new Date(now.getTime() + windowMs)],
  );
  return convertToStoreResult(counter, now);
}

export async function decrementCounter(db, { key, now }) {
  const counter = await queryRow(
    db,
    `UPDATE rate_limit_counters SET attempt_count = greatest(attempt_count - 1, 0)
     WHERE key_hash = $1 AND expires_at > $2
     RETURNING attempt_count, expires_at`,
    [hashToken(key), now],
  );
  return convertToStoreResult(counter, now);
}

export async function deleteExpiredCounters(db, now) {
  await db.query('DELETE FROM rate_limit_counters WHERE expires_at <= $1', [
    now,
  ]);
}

/** Returns `counter`, which may be undefined, as @fastify/rate-limit expects it from a store. */
function convertToStoreResult(counter, now) {
  return counter
    ? { current: counter.attemptCount, ttl: counter.expiresAt - now }
    : { current: 0, ttl: 0 };
}
