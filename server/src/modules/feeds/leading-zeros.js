import {
  findStoredRows,
  findZeroPaddedWidth,
} from './transaction-repository.js';

const DIGITS = /^\d+$/;

/**
 * A spreadsheet saves the feedRef 000123 as 123, which would count its purchase
 * twice. Returns the feedRefs of the `rows` that are stored with the same
 * amount and card, under the same number with other leading zeros.
 */
export async function findRefsStoredWithOtherZeros(client, merchantId, rows) {
  const numericRows = rows.filter(row => DIGITS.test(row.feedRef));
  if (numericRows.length === 0) {
    return new Set();
  }
  const width = await findZeroPaddedWidth(client, merchantId);
  const rowsByOtherRef = new Map(
    numericRows
      .map(row => [toggleLeadingZeros(row.feedRef, width), row])
      .filter(([otherRef, row]) => otherRef !== row.feedRef),
  );
  const storedRows = await findStoredRows(client, merchantId, [
    ...rowsByOtherRef.keys(),
  ]);
  const feedRefs = storedRows.flatMap(storedRow => {
    const row = rowsByOtherRef.get(storedRow.feedRef);
    return hasSameAmountAndCard(row, storedRow) ? [row.feedRef] : [];
  });
  return new Set(feedRefs);
}

function toggleLeadingZeros(feedRef, width) {
  return feedRef.startsWith('0')
    ? feedRef.replace(/^0+/, '')
    : feedRef.padStart(width, '0');
}

/** The time is not compared, because a spreadsheet also drops its seconds. */
function hasSameAmountAndCard(row, storedRow) {
  return (
    row.amountCents === storedRow.amountCents &&
    [null, row.cardFingerprint].includes(storedRow.cardFingerprint)
  );
}
