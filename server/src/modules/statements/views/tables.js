import { formatCents } from '../../../lib/amounts.js';
import { formatCount } from './format.js';

// A column's `formatLine` shows the first line of a group. Its `formatTotals` shows the
// group's totals, and the statement's in the last row.

export const COUNT_COLUMN = {
  header: 'Purchases',
  width: 60,
  formatTotals: totals => formatCount(totals.donationCount),
};

export const NET_COLUMN = defineCentsColumn(
  'Net',
  totals => totals.donationCents - totals.creditCents,
);

export const AMOUNT_COLUMNS = [
  defineCentsColumn('Donations', totals => totals.donationCents),
  defineCentsColumn('Credits', totals => -totals.creditCents),
  NET_COLUMN,
];

export function defineCentsColumn(header, getCents) {
  return {
    header,
    width: 80,
    formatTotals: totals => formatCents(getCents(totals)),
  };
}

/** A party is a charity of a settlement, or a merchant of a payout. Sorted by name. */
export function groupLinesByParty(lines) {
  return groupLines(lines, line => line.partyId).sort(([a], [b]) =>
    a.partyName.localeCompare(b.partyName, 'en-US'),
  );
}

export function buildTable({ title, columns, groups }) {
  const formatRow = (lines, formatLabel) => {
    const totals = sumLines(lines);
    return columns.map(
      (column, index) =>
        column.formatTotals?.(totals) ?? formatLabel(column, index),
    );
  };
  return {
    title,
    columns,
    rows: groups.map(lines =>
      formatRow(lines, column => column.formatLine(lines[0])),
    ),
    totalRow: formatRow(groups.flat(), (column, index) =>
      index === 0 ? 'Total' : '',
    ),
  };
}

export function groupLines(lines, getKey) {
  const groups = new Map();
  for (const line of lines) {
    const key = getKey(line);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(line);
  }
  return [...groups.values()];
}

function sumLines(lines) {
  const totals = {
    donationCount: 0,
    purchaseCents: 0,
    donationCents: 0,
    creditCents: 0,
  };
  for (const { kind, amountCents, purchaseCents = 0 } of lines) {
    if (kind === 'donation') {
      totals.donationCount += 1;
      totals.purchaseCents += purchaseCents;
      totals.donationCents += amountCents;
    } else {
      totals.creditCents -= amountCents;
    }
  }
  return totals;
}
