import { queryRow, queryRows } from '../../lib/database.js';
import { getEntity, listNewestFirst } from '../../lib/entities.js';
import {
  ENTRY_TOTALS_SQL,
  IS_DUE_SQL,
  ISSUE_TIMES_SQL,
  PAYMENT_STATUS_SQL,
} from '../settlements/sql.js';

const SELECT_BATCHES = `SELECT *, ${PAYMENT_STATUS_SQL} AS status FROM payout_batches`;

const SELECT_PAYOUTS = `
  SELECT *, ${PAYMENT_STATUS_SQL} AS status,
    (SELECT name FROM charities WHERE id = charity_id) AS charity_name,
    (SELECT name FROM charities WHERE id = payee_charity_id) AS payee_name
  FROM payouts`;

/**
 * Returns the id of the new batch, or undefined when nothing is due. One
 * statement, so that a refund committed meanwhile is in neither a total nor a link.
 */
export async function insertPayoutBatch(client, now) {
  const batch = await queryRow(
    client,
    `WITH balances AS MATERIALIZED (
       SELECT charity_id, find_payee_charity_id(charity_id) AS payee_charity_id,
         array_agg(id) AS entry_ids, ${ENTRY_TOTALS_SQL}
       FROM unpaid_entries JOIN donation_progress USING (donation_id)
       WHERE is_collected
       GROUP BY charity_id HAVING ${IS_DUE_SQL}
     ), payable AS (
       SELECT * FROM balances WHERE payee_charity_id IS NOT NULL
     ), batch AS (
       INSERT INTO payout_batches (payout_count, total_cents, issued_at, paid_at)
       SELECT totals.*, ${ISSUE_TIMES_SQL}
       FROM (SELECT count(*), sum(total_cents) AS total_cents FROM payable HAVING count(*) > 0)
         AS totals
       RETURNING id
     ), issued AS (
       INSERT INTO payouts (
         batch_id, charity_id, payee_charity_id, entry_count, donation_cents, credit_cents,
         total_cents, issued_at, paid_at
       )
       SELECT batch.id, charity_id, payee_charity_id, entry_count, donation_cents, credit_cents,
         total_cents, ${ISSUE_TIMES_SQL}
       FROM batch, payable ORDER BY charity_id
       RETURNING id, charity_id
     ), links AS (
       INSERT INTO payout_entries (entry_id, payout_id)
       SELECT unnest(entry_ids), id FROM issued JOIN payable USING (charity_id) ORDER BY 1
     )
     SELECT id FROM batch`,
    [now],
  );
  return batch?.id;
}

/** Returns false when the batch was already paid. */
export async function markBatchPaid(client, params) {
  const { rowCount } = await client.query(
    `WITH batch AS (
       UPDATE payout_batches SET paid_at = $2, payment_reference = $3
       WHERE id = $1 AND paid_at IS NULL
       RETURNING id
     )
     UPDATE payouts SET paid_at = $2, payment_reference = $3
     WHERE batch_id = (SELECT id FROM batch) AND paid_at IS NULL`,
    [params.batchId, params.now, params.paymentReference],
  );
  return rowCount > 0;
}

/** Returns the donations whose first entry is in a paid payout of the batch. */
export async function listPaidOutDonationIds(db, batchId) {
  const rows = await queryRows(
    db,
    `SELECT donation_id FROM donation_progress
     WHERE payout_id IN (SELECT id FROM payouts WHERE batch_id = $1 AND paid_at IS NOT NULL)`,
    [batchId],
  );
  return rows.map(row => row.donationId);
}

export async function getPayoutBatch(db, batchId) {
  const statement = `${SELECT_BATCHES} WHERE id = $1`;
  const batch = await getEntity(db, 'Payout batch', statement, batchId);
  const payouts = await queryRows(
    db,
    `${SELECT_PAYOUTS} WHERE batch_id = $1 ORDER BY id`,
    [batchId],
  );
  return { ...batch, payouts };
}

export function listPayoutBatches(db, { status, ...page }) {
  return listNewestFirst(
    db,
    `${SELECT_BATCHES} WHERE $1::text IS NULL OR ${PAYMENT_STATUS_SQL} = $1`,
    [status],
    page,
  );
}

export function listPayouts(db, { charityId, ...page }) {
  return listNewestFirst(
    db,
    `${SELECT_PAYOUTS} WHERE $1::bigint IS NULL OR charity_id = $1`,
    [charityId],
    page,
  );
}
