import { getEntity, listNewestFirst } from '../../lib/entities.js';

const SELECT_MERCHANTS = `
  SELECT merchants.*, feed.latest_purchase_at
  FROM merchants
  CROSS JOIN LATERAL (
    SELECT max(latest_purchase_at) AS latest_purchase_at FROM feed_imports
    WHERE merchant_id = merchants.id AND voided_at IS NULL
  ) AS feed`;

export function getMerchant(db, merchantId) {
  const statement = `${SELECT_MERCHANTS} WHERE id = $1`;
  return getEntity(db, 'Merchant', statement, merchantId);
}

export function listMerchants(db, { query, status, silentSince, ...page }) {
  return listNewestFirst(
    db,
    `${SELECT_MERCHANTS}
     WHERE ($1::text IS NULL OR external_id = $1
         OR strpos(search_name, normalize_search_text($1)) > 0)
       AND ($2::text IS NULL OR status = $2)
       AND ($3::date IS NULL OR latest_purchase_at IS NULL
         OR get_local_date(latest_purchase_at, time_zone) < $3)`,
    [query, status, silentSince],
    page,
  );
}

/** Sets the time at which the history trigger records this transaction's changes. */
export async function setHistoryTime(client, now) {
  await client.query("SELECT set_config('nearkind.now', $1, true)", [
    now.toISOString(),
  ]);
}
