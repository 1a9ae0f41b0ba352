import { encodeArray, extractColumns, queryRows } from '../../lib/database.js';
import { listNewestFirst } from '../../lib/entities.js';

/**
 * Returns the stored purchases and refund rows that have one of `feedRefs`.
 * LATERAL keeps this an index lookup per reference: the statistics do not
 * include the rows that the running import has added.
 */
export function findStoredRows(client, merchantId, feedRefs) {
  return queryRows(
    client,
    `SELECT input.feed_ref, type, amount_cents, currency, card_fingerprint, original_feed_ref,
       round(date_part('epoch', occurred_at) * 1000) AS occurred_at_ms
     FROM unnest($2::text[]) AS input (feed_ref), LATERAL (
       SELECT 'purchase' AS type, amount_cents, occurred_at, currency, card_fingerprint,
         NULL::text AS original_feed_ref
       FROM transactions WHERE merchant_id = $1 AND feed_ref = input.feed_ref AND NOT is_voided
       UNION ALL
       SELECT 'refund', amount_cents, occurred_at, NULL, NULL, original_feed_ref
       FROM refunds WHERE merchant_id = $1 AND feed_ref = input.feed_ref AND NOT is_voided
       LIMIT 1
     ) AS stored`,
    [merchantId, encodeArray(feedRefs)],
  );
}

/** Returns the length of the merchant's feedRefs that start with 0, or 0 when it has none. */
export async function findZeroPaddedWidth(client, merchantId) {
  const [transaction] = await queryRows(
    client,
    `SELECT feed_ref FROM transactions
     WHERE merchant_id = $1 AND feed_ref LIKE '0%' AND NOT is_voided
     ORDER BY feed_ref LIMIT 1`,
    [merchantId],
  );
  return transaction?.feedRef.length ?? 0;
}

/** Returns a Map from feedRef to transaction id, for the purchases that qualified. */
export async function insertTransactions(
  client,
  { merchantId, importId, purchases, evaluations },
) {
  const rows = await queryRows(
    client,
    `WITH inserted AS (
       INSERT INTO transactions (
         merchant_id, import_id, feed_ref, card_fingerprint, amount_cents, currency,
         occurred_at, local_date, card_id, unqualified_reason
       )
       SELECT $1, $2, unnest($3::text[]), unnest($4::text[]), unnest($5::int[]), unnest($6::text[]),
         to_timestamp(unnest($7::float8[]) / 1000), unnest($8::date[]), unnest($9::bigint[]),
         unnest($10::text[])
       RETURNING id, feed_ref, unqualified_reason
     )
     SELECT id, feed_ref FROM inserted WHERE unqualified_reason IS NULL`,
    [
      merchantId,
      importId,
      ...extractColumns(purchases, [
        'feedRef',
        'cardFingerprint',
        'amountCents',
        'currency',
        'occurredAtMs',
        'localDate',
      ]),
      ...extractColumns(evaluations, ['cardId', 'unqualifiedReason']),
    ],
  );
  return new Map(rows.map(row => [row.feedRef, row.id]));
}

/** Frees the feedRefs of an import's purchases and returns the ids of their donations. */
export async function voidTransactions(client, importId) {
  const donations = await queryRows(
    client,
    `WITH voided AS (UPDATE transactions SET is_voided = true WHERE import_id = $1 RETURNING id)
     SELECT donations.id FROM voided JOIN donations ON donations.transaction_id = voided.id`,
    [importId],
  );
  return donations.map(donation => donation.id);
}

/** The feedRef index starts with merchant_id, so a feedRef is looked up once for each merchant. */
export function listTransactions(
  db,
  { merchantId, importId, feedRef, unqualifiedReason, ...page },
) {
  return listNewestFirst(
    db,
    `SELECT transactions.*, donations.id AS donation_id, donations.net_donation_cents,
       donations.status AS donation_status
     FROM transactions
     LEFT JOIN donations ON donations.transaction_id = transactions.id
     WHERE ($1::bigint IS NULL OR transactions.merchant_id = $1)
       AND (import_id = $2 OR ($2::bigint IS NULL AND NOT is_voided))
       AND ($3::text IS NULL OR (
         feed_ref = $3 AND transactions.merchant_id = ANY(ARRAY(SELECT id FROM merchants))
       ))
       AND ($4::text IS NULL OR unqualified_reason = $4)`,
    [merchantId, importId, feedRef, unqualifiedReason],
    page,
  );
}

/**
 * Erases the fingerprints of a user's cards, on their purchases and on those
 * that matched no card. Call it before the user's cards are deleted.
 */
export async function eraseUserFingerprints(client, userId) {
  await client.query(
    `UPDATE transactions SET card_fingerprint = NULL, card_id = NULL
     WHERE card_id = ANY(ARRAY(SELECT id FROM cards WHERE user_id = $1))
       OR (
         card_id IS NULL
         AND card_fingerprint = ANY(ARRAY(SELECT fingerprint FROM cards WHERE user_id = $1))
       )`,
    [userId],
  );
}

export async function eraseUnmatchedFingerprints(client, importId) {
  await client.query(
    `UPDATE transactions SET card_fingerprint = NULL
     WHERE import_id = $1 AND card_id IS NULL`,
    [importId],
  );
}
