import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';
import sumBy from 'lodash-es/sumBy.js';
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
  return groupLines(lines, line => line.partyId).sort(([first], [second]) =>
    first.partyName.localeCompare(second.partyName, 'en-US'),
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
  return Object.values(groupBy(lines, getKey));
}

function sumLines(lines) {
  const [donations, credits] = partition(lines, { kind: 'donation' });
  return {
    donationCount: donations.length,
    purchaseCents: sumBy(donations, 'purchaseCents'),
    donationCents: sumBy(donations, 'amountCents'),
    creditCents: -sumBy(credits, 'amountCents'),
  };
}
