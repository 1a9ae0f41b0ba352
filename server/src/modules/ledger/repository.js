import { extractColumns, queryRows } from '../../lib/database.js';

/** Inserts pending donations with their first ledger entries; returns `{ id, transactionId }`. */
export function insertDonations(client, { merchantId, donations, now }) {
  return queryRows(
    client,
    `WITH inserted AS (
       INSERT INTO donations (
         merchant_id, created_at, status_changed_at, transaction_id, user_id, charity_id,
         occurred_at, local_date, purchase_cents, rate_bps, multiplier,
         donation_cents, net_donation_cents
       )
       SELECT $1, $2, $2, transaction_id, user_id, charity_id,
         to_timestamp(occurred_at_ms / 1000), local_date, purchase_cents, rate_bps, multiplier,
         donation_cents, donation_cents
       FROM unnest(
         $3::bigint[], $4::bigint[], $5::bigint[], $6::float8[], $7::date[],
         $8::int[], $9::int[], $10::int[], $11::int[]
       ) AS input (
         transaction_id, user_id, charity_id, occurred_at_ms, local_date,
         purchase_cents, rate_bps, multiplier, donation_cents
       )
       RETURNING id, transaction_id, charity_id, donation_cents
     ), entries AS (
       INSERT INTO ledger_entries (donation_id, merchant_id, charity_id, created_at, amount_cents, kind)
       SELECT id, $1, charity_id, $2, donation_cents, 'donation' FROM inserted
     )
     SELECT id, transaction_id FROM inserted`,
    [
      merchantId,
      now,
      ...extractColumns(donations, [
        'transactionId',
        'userId',
        'charityId',
        'occurredAtMs',
        'localDate',
        'purchaseCents',
        'rateBps',
        'multiplier',
        'donationCents',
      ]),
    ],
  );
}

/** Locks and returns donations. Their users are locked first, in account deletion's order. */
export async function lockDonations(client, donationIds) {
  await client.query(
    `SELECT FROM users WHERE id IN (SELECT user_id FROM donations WHERE id = ANY($1))
     ORDER BY id FOR KEY SHARE`,
    [donationIds],
  );
  return queryRows(
    client,
    `SELECT id, user_id, charity_id, local_date, purchase_cents, rate_bps, multiplier,
       refunded_cents, net_donation_cents, status
     FROM donations WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [donationIds],
  );
}

/**
 * Writes each of `changes` to its donation, its history and, where
 * `differenceCents` is not 0, the ledger.
 */
export async function saveDonationChanges(client, { changes, cause, now }) {
  await client.query(
    `WITH changed AS (
       UPDATE donations SET
         status = change.status,
         refunded_cents = change.refunded_cents,
         net_donation_cents = change.net_donation_cents,
         status_changed_at =
           CASE WHEN donations.status = change.status THEN status_changed_at ELSE $2 END
       FROM unnest($3::bigint[], $4::text[], $5::int[], $6::int[], $7::int[])
         AS change (id, status, refunded_cents, net_donation_cents, difference_cents)
       WHERE donations.id = change.id AND donations.id = ANY($3)
       RETURNING change.*, merchant_id, charity_id
     ), history AS (
       INSERT INTO donation_status_history
         (donation_id, changed_at, refunded_cents, net_donation_cents, status, cause)
       SELECT id, $2, refunded_cents, net_donation_cents, status, $1 FROM changed
     )
     INSERT INTO ledger_entries (donation_id, merchant_id, charity_id, created_at, amount_cents, kind)
     SELECT id, merchant_id, charity_id, $2, difference_cents, $1
     FROM changed WHERE difference_cents <> 0`,
    [
      cause,
      now,
      ...extractColumns(changes, [
        'id',
        'status',
        'refundedCents',
        'netDonationCents',
        'differenceCents',
      ]),
    ],
  );
}

/** Detaches a deleted user from their donations. No charity's totals change. */
export async function anonymizeDonations(client, userId) {
  await client.query('UPDATE donations SET user_id = NULL WHERE user_id = $1', [
    userId,
  ]);
  await client.query('DELETE FROM charity_year_supporters WHERE user_id = $1', [
    userId,
  ]);
}
