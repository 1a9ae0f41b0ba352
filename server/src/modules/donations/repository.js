import { prepareStatement, queryRow, queryRows } from '../../lib/database.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { getEffectiveRateBps } from './rules.js';

const DONATION_COLUMNS = `
  donations.id, donations.user_id, donations.transaction_id, donations.merchant_id,
  donations.charity_id, donations.purchase_cents, donations.refunded_cents, donations.rate_bps,
  donations.multiplier, donations.donation_cents, donations.net_donation_cents, donations.status,
  donations.occurred_at, donations.local_date, donations.created_at, donations.status_changed_at,
  merchants.name AS merchant_name, merchants.category AS merchant_category,
  merchants.time_zone AS merchant_time_zone, charities.name AS charity_name`;

const DONATION_JOINS = `
  JOIN merchants ON merchants.id = donations.merchant_id
  JOIN charities ON charities.id = donations.charity_id`;

// The cursor holds only an id, because a JavaScript Date would drop the microseconds of occurred_at.
const LIST_DONATIONS = prepareStatement(`
  SELECT ${DONATION_COLUMNS}
  FROM (
    SELECT * FROM donations
    WHERE user_id = $1
      AND ($2::bigint IS NULL OR charity_id = $2)
      AND ($3::integer IS NULL OR date_part('year', local_date) = $3)
      AND (occurred_at, id) < (
        coalesce((SELECT occurred_at FROM donations WHERE id = $4 AND user_id = $1), 'infinity'),
        coalesce($4, 0)
      )
    ORDER BY occurred_at DESC, id DESC
    LIMIT $5
  ) AS donations ${DONATION_JOINS}
  ORDER BY donations.occurred_at DESC, donations.id DESC`);

const FIND_DONATION = prepareStatement(`
  SELECT ${DONATION_COLUMNS},
    cards.brand AS card_brand, cards.last4 AS card_last4,
    ARRAY(
      SELECT json_build_object(
        'status', status, 'cause', cause, 'changedAt', changed_at,
        'refundedCents', refunded_cents, 'netDonationCents', net_donation_cents
      )
      FROM donation_status_history
      WHERE donation_id = donations.id
      ORDER BY id
    ) AS changes
  FROM donations ${DONATION_JOINS}
  JOIN transactions ON transactions.id = donations.transaction_id
  JOIN cards ON cards.id = transactions.card_id
  WHERE donations.id = $1 AND donations.user_id = $2`);

const LIST_SUBTOTALS = prepareStatement(`
  SELECT date_part('year', local_date) AS year, to_char(local_date, 'YYYY-MM') AS month,
    status, charity_id, (SELECT name FROM charities WHERE id = charity_id) AS charity_name,
    sum(net_donation_cents) AS total_cents,
    count(*) FILTER (WHERE status <> 'reversed') AS donation_count
  FROM donations
  WHERE user_id = $1
  GROUP BY month, year, charity_id, status
  ORDER BY month DESC`);

export async function listDonationPage(
  db,
  userId,
  { cursor, limit, ...filter },
) {
  const [afterId] = decodeCursor(cursor);
  const donations = await listDonations(db, userId, filter, {
    afterId,
    limit: limit + 1,
  });
  return buildPage(donations, limit);
}

/** Returns the donations of `userId`, newest first; without `limit`, all of them. */
export async function listDonations(
  db,
  userId,
  { charityId, year },
  { afterId, limit } = {},
) {
  const rows = await queryRows(db, LIST_DONATIONS, [
    userId,
    charityId,
    year,
    afterId,
    limit,
  ]);
  return rows.map(addDerivedFields);
}

export async function listTransactionDonations(db, transactionIds) {
  const rows = await queryRows(
    db,
    `SELECT ${DONATION_COLUMNS}
     FROM donations ${DONATION_JOINS}
     WHERE donations.transaction_id = ANY($1)
     ORDER BY donations.occurred_at DESC, donations.id DESC`,
    [transactionIds],
  );
  return rows.map(addDerivedFields);
}

export async function findDonationDetail(db, userId, donationId) {
  const row = await queryRow(db, FIND_DONATION, [donationId, userId]);
  return (
    row && { ...addDerivedFields(row), statusHistory: buildStatusHistory(row) }
  );
}

export function listDonationSubtotals(db, userId) {
  return queryRows(db, LIST_SUBTOTALS, [userId]);
}

function addDerivedFields(row) {
  return Object.assign(row, {
    reference: formatReference(row.id),
    netPurchaseCents: row.purchaseCents - row.refundedCents,
    effectiveRateBps: getEffectiveRateBps(row),
  });
}

/** The digits are `donationId`, so an admin can look up a reference that a supporter quotes. */
function formatReference(donationId) {
  const digits = String(donationId).padStart(8, '0');
  return `NK-${digits.slice(0, -4)}-${digits.slice(-4)}`;
}

function buildStatusHistory({ createdAt, donationCents, changes }) {
  return [
    {
      status: 'pending',
      cause: 'purchase',
      changedAt: createdAt,
      refundedCents: 0,
      netDonationCents: donationCents,
    },
    ...changes.map(change => ({
      ...change,
      changedAt: new Date(change.changedAt),
    })),
  ];
}
