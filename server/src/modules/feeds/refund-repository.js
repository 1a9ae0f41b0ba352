import {
  encodeArray,
  extractColumns,
  queryRow,
  queryRows,
} from '../../lib/database.js';

/**
 * Stores refund rows, and cumulative figures (no `feedRef`) that exceed the
 * stored one. Returns the number stored.
 */
export async function insertRefunds(client, { merchantId, importId, refunds }) {
  const { rowCount } = await client.query(
    `INSERT INTO refunds (merchant_id, import_id, feed_ref, original_feed_ref, amount_cents, occurred_at)
     SELECT $1, $2, feed_ref, original_feed_ref, amount_cents, to_timestamp(occurred_at_ms / 1000)
     FROM unnest($3::text[], $4::text[], $5::int[], $6::float8[])
       AS input (feed_ref, original_feed_ref, amount_cents, occurred_at_ms)
     WHERE input.feed_ref IS NOT NULL OR input.amount_cents > (
       SELECT coalesce(max(amount_cents) FILTER (WHERE feed_ref IS NULL), 0) FROM refunds
       WHERE merchant_id = $1 AND original_feed_ref = input.original_feed_ref AND NOT is_voided
     )`,
    [
      merchantId,
      importId,
      ...extractColumns(refunds, [
        'feedRef',
        'originalFeedRef',
        'amountCents',
        'occurredAtMs',
      ]),
    ],
  );
  return rowCount;
}

/** Returns those of `feedRefs` that a stored refund refers to. */
export async function filterRefundedFeedRefs(client, merchantId, feedRefs) {
  const refunds = await queryRows(
    client,
    `SELECT original_feed_ref FROM refunds
     WHERE merchant_id = $1 AND original_feed_ref = ANY($2) AND NOT is_voided`,
    [merchantId, encodeArray(feedRefs)],
  );
  return refunds.map(refund => refund.originalFeedRef);
}

/** Returns the stored purchases among `feedRefs` that have refunds, with both refund totals. */
export function findRefundedPurchases(client, merchantId, feedRefs) {
  return queryRows(
    client,
    `SELECT purchase.*, refund.*,
       (SELECT id FROM donations WHERE transaction_id = purchase.id) AS donation_id
     FROM unnest($2::text[]) AS input (feed_ref), LATERAL (
       SELECT original_feed_ref,
         coalesce(max(amount_cents) FILTER (WHERE feed_ref IS NULL), 0) AS cumulative_cents,
         coalesce(sum(amount_cents) FILTER (WHERE feed_ref IS NOT NULL), 0) AS refund_row_cents
       FROM refunds
       WHERE merchant_id = $1 AND original_feed_ref = input.feed_ref AND NOT is_voided
       GROUP BY original_feed_ref
     ) AS refund, LATERAL (
       SELECT id, amount_cents, refunded_cents FROM transactions
       WHERE merchant_id = $1 AND feed_ref = refund.original_feed_ref AND NOT is_voided
       LIMIT 1
     ) AS purchase`,
    [merchantId, encodeArray(feedRefs)],
  );
}

export async function saveRefundedCents(client, purchases) {
  await client.query(
    `UPDATE transactions SET refunded_cents = input.refunded_cents
     FROM unnest($1::bigint[], $2::int[]) AS input (id, refunded_cents)
     WHERE transactions.id = input.id AND transactions.id = ANY($1)`,
    extractColumns(purchases, ['id', 'refundedCents']),
  );
}

/** Returns a purchase of another import that a refund of `importId` applies to, or undefined. */
export function findPurchaseRefundedByImport(client, importId) {
  return queryRow(
    client,
    `SELECT transactions.feed_ref, transactions.import_id
     FROM refunds
     JOIN transactions ON transactions.merchant_id = refunds.merchant_id
       AND transactions.feed_ref = refunds.original_feed_ref AND NOT transactions.is_voided
     WHERE refunds.import_id = $1 AND transactions.import_id <> $1
     LIMIT 1`,
    [importId],
  );
}

export async function voidRefunds(client, importId) {
  await client.query(
    'UPDATE refunds SET is_voided = true WHERE import_id = $1',
    [importId],
  );
}
