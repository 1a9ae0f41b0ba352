import { queryRows } from '../../lib/database.js';
import { getEntity, listNewestFirst } from '../../lib/entities.js';
import {
  ENTRY_TOTALS_SQL,
  IS_DUE_SQL,
  ISSUE_TIMES_SQL,
  PAYMENT_STATUS_SQL,
} from './sql.js';

const SELECT_SETTLEMENTS = `
  SELECT *, ${PAYMENT_STATUS_SQL} AS status,
    (SELECT name FROM merchants WHERE id = merchant_id) AS merchant_name
  FROM settlements`;

export async function listDueMerchantIds(db) {
  const rows = await queryRows(
    db,
    `SELECT id FROM merchants
     WHERE (SELECT ${IS_DUE_SQL} FROM list_unbilled_entries(merchants.id))
     ORDER BY id`,
  );
  return rows.map(row => row.id);
}

export async function getUnbilledCents(db, merchantId) {
  const merchant = await getEntity(
    db,
    'Merchant',
    `SELECT (SELECT coalesce(sum(amount_cents), 0) FROM list_unbilled_entries($1)) AS unbilled_cents
     FROM merchants WHERE id = $1`,
    merchantId,
  );
  return merchant.unbilledCents;
}

/** Bills those of `merchantIds` that are due, whose locks the caller holds. Returns the new ids. */
export async function insertSettlements(client, { merchantIds, now }) {
  const rows = await queryRows(
    client,
    `WITH issued AS (
       INSERT INTO settlements (
         merchant_id, last_entry_id, entry_count, donation_cents, credit_cents, total_cents,
         issued_at, paid_at
       )
       SELECT merchant.id, totals.*, ${ISSUE_TIMES_SQL}
       FROM unnest($2::bigint[]) AS merchant (id), LATERAL (
         SELECT max(id), ${ENTRY_TOTALS_SQL}
         FROM list_unbilled_entries(merchant.id) HAVING ${IS_DUE_SQL}
       ) AS totals
       RETURNING id, merchant_id
     ), links AS (
       INSERT INTO settlement_entries (settlement_id, entry_id)
       SELECT id, unnest(ARRAY(SELECT id FROM list_unbilled_entries(issued.merchant_id)))
       FROM issued
     )
     SELECT id FROM issued`,
    [now, merchantIds],
  );
  return rows.map(row => row.id);
}

/** Returns false when the settlement was already paid. */
export async function markSettlementPaid(client, params) {
  const { rowCount } = await client.query(
    `UPDATE settlements SET paid_at = $2, payment_reference = $3
     WHERE id = $1 AND paid_at IS NULL`,
    [params.settlementId, params.now, params.paymentReference],
  );
  return rowCount === 1;
}

/** Returns the donations whose first entry is in one of `settlementIds`. */
export async function listBilledDonationIds(db, settlementIds) {
  const rows = await queryRows(
    db,
    'SELECT donation_id FROM donation_progress WHERE settlement_id = ANY($1)',
    [settlementIds],
  );
  return rows.map(row => row.donationId);
}

export function listSettlementsByIds(db, settlementIds) {
  return queryRows(db, `${SELECT_SETTLEMENTS} WHERE id = ANY($1) ORDER BY id`, [
    settlementIds,
  ]);
}

export function getSettlement(db, settlementId) {
  const statement = `${SELECT_SETTLEMENTS} WHERE id = $1`;
  return getEntity(db, 'Settlement', statement, settlementId);
}

export function listSettlements(db, { merchantId, status, ...page }) {
  return listNewestFirst(
    db,
    `${SELECT_SETTLEMENTS}
     WHERE ($1::bigint IS NULL OR merchant_id = $1)
       AND ($2::text IS NULL OR ${PAYMENT_STATUS_SQL} = $2)`,
    [merchantId, status],
    page,
  );
}
