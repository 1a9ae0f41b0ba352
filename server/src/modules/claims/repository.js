import {
  insertRow,
  prepareStatement,
  queryRow,
  queryRows,
} from '../../lib/database.js';
import { getEntity } from '../../lib/entities.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const SELECT_CLAIMS = `
  SELECT claims.*, merchants.name AS merchant_name, merchants.category AS merchant_category,
    cards.brand AS card_brand, cards.last4 AS card_last4
  FROM donation_claims AS claims
  JOIN merchants ON merchants.id = claims.merchant_id
  JOIN cards ON cards.id = claims.card_id`;

const LIST_USER_CLAIMS = prepareStatement(`
  ${SELECT_CLAIMS}
  WHERE claims.user_id = $1 AND ($2::bigint IS NULL OR claims.id < $2)
  ORDER BY claims.id DESC
  LIMIT $3`);

export async function listUserClaims(db, userId, { cursor, limit }) {
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(db, LIST_USER_CLAIMS, [
    userId,
    beforeId,
    limit + 1,
  ]);
  return buildPage(rows, limit);
}

export async function listClaims(db, { status, merchantId, cursor, limit }) {
  const [afterId = 0] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `${SELECT_CLAIMS}
     WHERE claims.id > $1
       AND ($2::text IS NULL OR claims.status = $2)
       AND ($3::bigint IS NULL OR claims.merchant_id = $3)
     ORDER BY claims.id
     LIMIT $4`,
    [afterId, status, merchantId, limit + 1],
  );
  return buildPage(rows, limit);
}

export function getClaim(db, claimId) {
  const statement = `${SELECT_CLAIMS} WHERE claims.id = $1`;
  return getEntity(db, 'Claim', statement, claimId);
}

export async function countOpenClaims(db, userId) {
  const { claimCount } = await queryRow(
    db,
    `SELECT count(*) AS claim_count FROM donation_claims WHERE user_id = $1 AND status = 'open'`,
    [userId],
  );
  return claimCount;
}

export function insertClaim(db, fields) {
  return insertRow(db, 'donation_claims', fields);
}

/** Returns false when `claimId` is not an open claim. */
export async function setClaimAnswer(db, { claimId, answer, now }) {
  const { rowCount } = await db.query(
    `UPDATE donation_claims SET answer = $2, answered_at = $3 WHERE id = $1 AND status = 'open'`,
    [claimId, answer, now],
  );
  return rowCount === 1;
}

/** Claims reference cards, so this runs before the cards of `userId` are deleted. */
export async function deleteUserClaims(client, userId) {
  await client.query('DELETE FROM donation_claims WHERE user_id = $1', [
    userId,
  ]);
}
