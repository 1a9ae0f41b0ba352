import mapValues from 'lodash-es/mapValues.js';
import { queryRow, queryRows } from '../../lib/database.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { PAYMENT_STATUS_SQL } from '../settlements/sql.js';

/**
 * Balances are reported for merchants and for charities. For each side, `amountsSql`
 * returns (party_id, account, cents), and `figures` lists the accounts that each field sums.
 */
export const MERCHANT_SIDE = {
  partyName: 'merchant',
  partiesSql: 'SELECT id, name FROM merchants',
  amountsSql: `
    SELECT merchant_id, 'recorded', net_donation_cents::bigint FROM donations
    UNION ALL
    SELECT id, 'unbilled', (SELECT sum(amount_cents) FROM list_unbilled_entries(merchants.id))
    FROM merchants
    UNION ALL
    SELECT id, 'credit', (
      SELECT -sum(amount_cents)
      FROM list_unbilled_entries(merchants.id) JOIN donation_progress USING (donation_id)
      WHERE kind <> 'donation' AND settlement_id IS NOT NULL
    ) FROM merchants
    UNION ALL
    SELECT merchant_id, ${PAYMENT_STATUS_SQL}, total_cents
    FROM settlements`,
  figures: {
    recordedCents: ['recorded'],
    unbilledCents: ['unbilled'],
    billedCents: ['issued', 'paid'],
    collectedCents: ['paid'],
    outstandingCents: ['issued'],
    merchantCreditCents: ['credit'],
  },
};

export const CHARITY_SIDE = {
  partyName: 'charity',
  partiesSql: `
    SELECT id, name FROM charities WHERE id IN (SELECT charity_id FROM charity_year_totals)`,
  amountsSql: `
    SELECT charity_id, 'recorded', net_donation_cents::bigint FROM donations
    UNION ALL
    SELECT charity_id,
      CASE
        WHEN NOT is_collected THEN 'pending'
        WHEN payout_id IS NOT NULL THEN 'receivable'
        WHEN find_payee_charity_id(charity_id) IS NULL THEN 'held'
        ELSE 'payable'
      END,
      sum(CASE WHEN payout_id IS NULL THEN amount_cents ELSE -amount_cents END)
    FROM unpaid_entries JOIN donation_progress USING (donation_id)
    GROUP BY charity_id, is_collected, payout_id IS NOT NULL
    UNION ALL
    SELECT charity_id, ${PAYMENT_STATUS_SQL}, total_cents
    FROM payouts`,
  figures: {
    recordedCents: ['recorded'],
    pendingCents: ['pending'],
    payableCents: ['payable'],
    heldCents: ['held'],
    issuedPayoutCents: ['issued'],
    paidOutCents: ['paid'],
    charityReceivableCents: ['receivable'],
  },
};

/** Returns the figures of `side`, over all of its parties. */
export function getTotalBalance(db, side) {
  return queryRow(
    db,
    `SELECT ${buildFigureColumns(side)}
     FROM (${side.amountsSql}) AS amounts (party_id, account, cents)`,
  );
}

/** Returns a page of the parties of `side`, or only `partyId`, with their figures. */
export async function listBalances(db, side, { partyId, cursor, limit }) {
  const [afterId = 0] = decodeCursor(cursor);
  const parties = await queryRows(
    db,
    `SELECT id, name FROM (${side.partiesSql}) AS parties
     WHERE id > $1 AND ($2::bigint IS NULL OR id = $2)
     ORDER BY id LIMIT $3`,
    [afterId, partyId, limit + 1],
  );
  const balances = await queryRows(
    db,
    `SELECT party_id, ${buildFigureColumns(side)}
     FROM (${side.amountsSql}) AS amounts (party_id, account, cents)
     WHERE party_id = ANY($1) GROUP BY party_id`,
    [parties.map(party => party.id)],
  );
  const rows = parties.map(({ id, name }) => ({
    id,
    [`${side.partyName}Id`]: id,
    [`${side.partyName}Name`]: name,
    ...mapValues(side.figures, () => 0),
    ...balances.find(balance => balance.partyId === id),
  }));
  return buildPage(rows, limit);
}

function buildFigureColumns({ figures }) {
  return Object.entries(figures)
    .map(
      ([name, accounts]) =>
        `coalesce(sum(cents) FILTER (WHERE account = ANY('{${accounts}}')), 0) AS "${name}"`,
    )
    .join(', ');
}
