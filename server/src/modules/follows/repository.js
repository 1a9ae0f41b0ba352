import { queryRow } from '../../lib/database.js';

/** Returns false when `merchantId` does not exist. A repeated call changes nothing. */
export async function insertFollow(db, { userId, merchantId, now }) {
  const merchant = await queryRow(
    db,
    `WITH merchant AS (SELECT id FROM merchants WHERE id = $2),
     inserted AS (
       INSERT INTO follows (user_id, merchant_id, created_at)
       SELECT $1, id, $3 FROM merchant
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM merchant`,
    [userId, merchantId, now],
  );
  return merchant !== undefined;
}

export async function deleteFollow(db, { userId, merchantId }) {
  await db.query(
    'DELETE FROM follows WHERE user_id = $1 AND merchant_id = $2',
    [userId, merchantId],
  );
}

export async function deleteUserFollows(db, userId) {
  await db.query('DELETE FROM follows WHERE user_id = $1', [userId]);
}
