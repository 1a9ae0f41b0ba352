/**
 * Each `sql` compares tables that are written independently, and returns the
 * id of every row of `table` that violates the invariant. It also runs in psql.
 */
export const INVARIANTS = [
  {
    invariant: 'donation_matches_transaction',
    description:
      'Each qualifying purchase, and no other, has a donation with its merchant, date and amounts',
    table: 'transactions',
    sql: `
      SELECT coalesce(purchase.id, donation.transaction_id) AS id FROM transactions AS purchase
      FULL JOIN donations AS donation ON donation.transaction_id = purchase.id
      WHERE purchase.id IS NULL
        OR (purchase.unqualified_reason IS NULL) <> (donation.id IS NOT NULL)
        OR purchase.merchant_id <> donation.merchant_id
        OR purchase.local_date <> donation.local_date
        OR purchase.amount_cents <> donation.purchase_cents
        OR purchase.refunded_cents <> donation.refunded_cents
        OR (purchase.is_voided AND donation.net_donation_cents <> 0)`,
  },
  {
    invariant: 'ledger_matches_donation',
    description:
      "A donation's ledger entries start at its donationCents and sum to its netDonationCents",
    table: 'donations',
    sql: `
      SELECT DISTINCT id FROM donations
      FULL JOIN (
        SELECT donation_id AS id, merchant_id, charity_id, sum(amount_cents) AS net_cents,
          sum(amount_cents) FILTER (WHERE kind = 'donation') AS first_cents
        FROM ledger_entries GROUP BY donation_id, merchant_id, charity_id
      ) AS entries USING (id, merchant_id, charity_id)
      WHERE (donation_cents, net_donation_cents) IS DISTINCT FROM (first_cents, net_cents)`,
  },
  {
    invariant: 'charity_totals_match_donations',
    description: "A charity's yearly total and count equal its donations",
    table: 'charities',
    sql: `
      SELECT DISTINCT charity_id AS id FROM charity_year_totals
      FULL JOIN (
        SELECT charity_id, date_part('year', local_date)::integer AS year,
          sum(net_donation_cents) AS net_cents,
          count(*) FILTER (WHERE status <> 'reversed') AS row_count
        FROM donations GROUP BY 1, 2
      ) AS recorded USING (charity_id, year)
      WHERE coalesce(total_cents, 0) <> coalesce(net_cents, 0)
        OR coalesce(donation_count, 0) <> coalesce(row_count, 0)`,
  },
  {
    invariant: 'recorded_equals_unbilled_plus_billed',
    description:
      "A merchant's donations equal its unbilled entries plus its settlements",
    table: 'merchants',
    sql: `
      SELECT id FROM (
        SELECT merchant_id AS id, -net_donation_cents AS cents FROM donations
        UNION ALL
        SELECT merchant_id, total_cents FROM settlements
        UNION ALL
        SELECT id, (SELECT sum(amount_cents) FROM list_unbilled_entries(merchants.id))
        FROM merchants
      ) AS amounts
      GROUP BY id HAVING sum(cents) <> 0`,
  },
  {
    invariant: 'settlement_matches_entries',
    description: "A settlement's total equals its merchant's linked entries",
    table: 'settlements',
    sql: `
      SELECT DISTINCT id FROM settlements
      FULL JOIN (
        SELECT settlement_id AS id, merchant_id, sum(amount_cents) AS cents, count(*) AS row_count
        FROM settlement_entries JOIN ledger_entries ON id = entry_id GROUP BY 1, 2
      ) AS entries USING (id, merchant_id)
      WHERE (total_cents, entry_count) IS DISTINCT FROM (cents, row_count)`,
  },
  {
    invariant: 'payout_matches_entries',
    description:
      "A payout's total equals its charity's linked entries, all of collected donations",
    table: 'payouts',
    sql: `
      SELECT DISTINCT id FROM payouts
      FULL JOIN (
        SELECT payout_entries.payout_id AS id, charity_id, sum(amount_cents) AS cents,
          count(*) FILTER (WHERE is_collected) AS row_count
        FROM payout_entries
        JOIN ledger_entries ON id = entry_id
        JOIN donation_progress USING (donation_id)
        GROUP BY 1, 2
      ) AS entries USING (id, charity_id)
      WHERE (total_cents, entry_count) IS DISTINCT FROM (cents, row_count)`,
  },
  {
    invariant: 'batch_matches_payouts',
    description: "A payout batch's total and status equal those of its payouts",
    table: 'payout_batches',
    sql: `
      SELECT batch.id FROM payout_batches AS batch
      LEFT JOIN payouts ON payouts.batch_id = batch.id
      GROUP BY batch.id
      HAVING (batch.total_cents, batch.payout_count, batch.paid_at IS NULL) IS DISTINCT FROM
        (sum(payouts.total_cents), count(payouts.id), bool_or(payouts.paid_at IS NULL))`,
  },
  {
    invariant: 'status_matches_payments',
    description:
      "A donation's status follows the payment of its settlement and its payout",
    table: 'donations',
    sql: `
      SELECT id FROM donations
      JOIN donation_progress ON donation_id = id
      WHERE status <> CASE
        WHEN status = 'reversed' AND net_donation_cents = 0 THEN 'reversed'
        WHEN is_paid_out THEN 'paid_out'
        WHEN is_collected THEN 'confirmed'
        ELSE 'pending'
      END`,
  },
];
