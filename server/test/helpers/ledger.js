import { queryRow, queryRows } from '../../src/lib/database.js';

export function listStoredDonations(app, merchant) {
  return queryRows(
    app.pool,
    'SELECT *, charity_id::text FROM donations WHERE merchant_id = $1 ORDER BY id',
    [merchant.id],
  );
}

export function listStoredTransactions(app, merchant) {
  return queryRows(
    app.pool,
    'SELECT * FROM transactions WHERE merchant_id = $1 ORDER BY id',
    [merchant.id],
  );
}

export async function listLedgerCents(app, merchant) {
  const entries = await queryRows(
    app.pool,
    'SELECT amount_cents FROM ledger_entries WHERE merchant_id = $1 ORDER BY id',
    [merchant.id],
  );
  return entries.map(entry => entry.amountCents);
}

export function getCharityTotals(app, charity) {
  return queryRow(
    app.pool,
    `SELECT sum(total_cents) AS total_cents, sum(donation_count) AS donation_count,
       sum(supporter_count) AS supporter_count
     FROM charity_year_totals WHERE charity_id = $1`,
    [charity.id],
  );
}
