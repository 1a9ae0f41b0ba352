import sumBy from 'lodash-es/sumBy.js';
import uniqBy from 'lodash-es/uniqBy.js';

/**
 * Builds a DonationSummary from `subtotals`: one row for each month, charity
 * and status in a supporter's whole history, newest month first.
 */
export function buildDonationSummary(subtotals, { charityId, year }) {
  const charityRows = subtotals.filter(
    row => !charityId || row.charityId === Number(charityId),
  );
  const rows = charityRows.filter(row => !year || row.year === year);
  const previousYearRows = charityRows.filter(
    row => year && row.year === year - 1,
  );
  return {
    ...sumSubtotals(rows),
    pendingCents: sumStatusCents(rows, 'pending'),
    confirmedCents: sumStatusCents(rows, 'confirmed'),
    paidOutCents: sumStatusCents(rows, 'paid_out'),
    months: sumByField(rows, 'month'),
    previousYearMonths: sumByField(previousYearRows, 'month'),
    years: sumByField(charityRows, 'year'),
    charities: listCharities(subtotals),
  };
}

function sumSubtotals(rows) {
  return {
    totalCents: sumBy(rows, 'totalCents'),
    donationCount: sumBy(rows, 'donationCount'),
  };
}

function sumStatusCents(rows, status) {
  return sumSubtotals(rows.filter(row => row.status === status)).totalCents;
}

function sumByField(rows, fieldName) {
  const values = new Set(rows.map(row => row[fieldName]));
  return [...values].map(value => ({
    [fieldName]: value,
    ...sumSubtotals(rows.filter(row => row[fieldName] === value)),
  }));
}

function listCharities(rows) {
  return uniqBy(rows, 'charityId')
    .map(row => ({ id: row.charityId, name: row.charityName }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en-US'));
}
