import { extractColumns, queryRows } from '../../../lib/database.js';

const UPSERT_KEYS = [
  'externalId',
  'name',
  'category',
  'address',
  'lat',
  'lng',
  'rateBps',
  'status',
  'timeZone',
  'contactEmail',
];

/**
 * Locks and returns the merchants with `externalIds`. One advisory lock for each
 * would overflow the lock table; the row lock also waits for a running feed,
 * whose feed_imports row references the merchant.
 */
export function lockMerchantsByExternalId(client, externalIds) {
  return queryRows(
    client,
    `SELECT external_id, lat, lng, status, time_zone, contact_email FROM merchants
     WHERE external_id = ANY ($1) ORDER BY id FOR UPDATE`,
    [externalIds],
  );
}

export async function upsertMerchants(client, { merchants, now }) {
  await client.query(
    `INSERT INTO merchants (
       created_at, external_id, name, category, address, lat, lng, rate_bps, status, time_zone,
       contact_email
     )
     SELECT $1, * FROM unnest(
       $2::text[], $3::text[], $4::text[], $5::text[], $6::float8[], $7::float8[], $8::integer[],
       $9::text[], $10::text[], $11::text[]
     )
     ON CONFLICT (external_id) DO UPDATE SET
       name = excluded.name, category = excluded.category, address = excluded.address,
       lat = excluded.lat, lng = excluded.lng, rate_bps = excluded.rate_bps,
       status = excluded.status, time_zone = excluded.time_zone,
       contact_email = excluded.contact_email`,
    [now, ...extractColumns(merchants, UPSERT_KEYS)],
  );
}
