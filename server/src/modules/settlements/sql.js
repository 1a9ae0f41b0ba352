/** Aggregates ledger entries into the amounts of a settlement or a payout. */
export const ENTRY_TOTALS_SQL = `count(*) AS entry_count,
  sum(greatest(amount_cents, 0)) AS donation_cents,
  sum(greatest(-amount_cents, 0)) AS credit_cents,
  sum(amount_cents) AS total_cents`;

/** A negative balance is not issued, so its entries carry forward. */
export const IS_DUE_SQL = 'sum(amount_cents) >= 0';

/** issued_at and paid_at, given the time in $1. A total of zero is issued as paid. */
export const ISSUE_TIMES_SQL =
  '$1::timestamptz, CASE WHEN total_cents = 0 THEN $1::timestamptz END';

export const PAYMENT_STATUS_SQL =
  "CASE WHEN paid_at IS NULL THEN 'issued' ELSE 'paid' END";
