import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const SELECT_MERCHANTS = `
  SELECT merchants.*, feed.latest_purchase_at
  FROM merchants
  CROSS JOIN LATERAL (
    SELECT max(latest_purchase_at) AS latest_purchase_at FROM feed_imports
    WHERE merchant_id = merchants.id AND voided_at IS NULL
  ) AS feed`;

/** Returns the merchant `merchantId` as admins see it, or throws a 404. */
export async function getMerchant(db, merchantId) {
  const merchant = await queryRow(db, `${SELECT_MERCHANTS} WHERE id = $1`, [
    merchantId,
  ]);
  if (!merchant) {
    throw new NotFoundError('Merchant', merchantId);
  }
  return merchant;
}

export async function listMerchants(
  db,
  { query, status, silentSince, cursor, limit },
) {
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `${SELECT_MERCHANTS}
     WHERE ($1::bigint IS NULL OR id < $1)
       AND ($2::text IS NULL OR external_id = $2
         OR strpos(search_name, normalize_search_text($2)) > 0)
       AND ($3::text IS NULL OR status = $3)
       AND ($4::date IS NULL OR latest_purchase_at IS NULL
         OR get_local_date(latest_purchase_at, time_zone) < $4)
     ORDER BY id DESC
     LIMIT $5`,
    [beforeId, query, status, silentSince, limit + 1],
  );
  return buildPage(rows, limit);
}

/** Sets the time at which the history trigger records this transaction's changes. */
export async function setHistoryTime(client, now) {
  await client.query("SELECT set_config('nearkind.now', $1, true)", [
    now.toISOString(),
  ]);
}
