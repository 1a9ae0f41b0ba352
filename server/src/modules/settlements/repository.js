import { queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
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

export async function findMerchantIdsDue(db) {
  const rows = await queryRows(
    db,
    `SELECT id FROM merchants
     WHERE (SELECT ${IS_DUE_SQL} FROM list_unbilled_entries(merchants.id))
     ORDER BY id`,
  );
  return rows.map(row => row.id);
}

export async function getUnbilledCents(db, merchantId) {
  const [merchant] = await queryRows(
    db,
    `SELECT (SELECT coalesce(sum(amount_cents), 0) FROM list_unbilled_entries($1)) AS cents
     FROM merchants WHERE id = $1`,
    [merchantId],
  );
  if (!merchant) {
    throw new NotFoundError('Merchant', merchantId);
  }
  return merchant.cents;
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
export async function findBilledDonationIds(db, settlementIds) {
  const rows = await queryRows(
    db,
    'SELECT donation_id FROM donation_progress WHERE settlement_id = ANY($1)',
    [settlementIds],
  );
  return rows.map(row => row.donationId);
}

export function findSettlements(db, settlementIds) {
  return queryRows(db, `${SELECT_SETTLEMENTS} WHERE id = ANY($1) ORDER BY id`, [
    settlementIds,
  ]);
}

export async function getSettlement(db, settlementId) {
  const [settlement] = await findSettlements(db, [settlementId]);
  if (!settlement) {
    throw new NotFoundError('Settlement', settlementId);
  }
  return settlement;
}

export async function listSettlements(db, filters) {
  const { merchantId, status, cursor, limit } = filters;
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `${SELECT_SETTLEMENTS}
     WHERE ($1::bigint IS NULL OR id < $1)
       AND ($2::bigint IS NULL OR merchant_id = $2)
       AND ($3::text IS NULL OR ${PAYMENT_STATUS_SQL} = $3)
     ORDER BY id DESC
     LIMIT $4`,
    [beforeId, merchantId, status, limit + 1],
  );
  return buildPage(rows, limit);
}
