import { queryRows } from '../../lib/database.js';

const IS_IN_MONTH = `local_date >= $1 AND local_date < $1::date + interval '1 month'`;

/** `firstDate` is the first day of the month. */
export async function listSummaryRecipientIds(db, firstDate) {
  const rows = await queryRows(
    db,
    `SELECT DISTINCT user_id FROM donations WHERE ${IS_IN_MONTH} AND net_donation_cents > 0`,
    [firstDate],
  );
  return rows.map(row => row.userId);
}

/** Returns the month's `total`, and its `charities` and `merchants`, largest first. */
export async function summarizeMonth(db, userId, firstDate) {
  const rows = await queryRows(
    db,
    `SELECT charities.name AS charity_name, merchants.name AS merchant_name,
       coalesce(sum(net_donation_cents), 0) AS total_cents, count(*) AS donation_count
     FROM donations
     JOIN charities ON charities.id = charity_id
     JOIN merchants ON merchants.id = merchant_id
     WHERE user_id = $2 AND ${IS_IN_MONTH} AND donations.status <> 'reversed'
     GROUP BY GROUPING SETS ((), (charities.id, charities.name), (merchants.id, merchants.name))
     ORDER BY total_cents DESC, charity_name, merchant_name`,
    [firstDate, userId],
  );
  return {
    total: rows.find(row => !row.charityName && !row.merchantName),
    charities: rows.filter(row => row.charityName),
    merchants: rows.filter(row => row.merchantName),
  };
}
