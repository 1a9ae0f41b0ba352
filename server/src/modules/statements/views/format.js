import { DateTime } from 'luxon';

/** "2026-11-19" becomes "Nov 19, 2026". */
export function formatDate(isoDate) {
  return DateTime.fromISO(isoDate, { locale: 'en-US' }).toFormat('MMM d, y');
}

/** "2026-11-19" becomes "November 2026". */
export function formatMonth(isoDate) {
  return DateTime.fromISO(isoDate, { locale: 'en-US' }).toFormat('MMMM y');
}

export function formatCount(count) {
  return count.toLocaleString('en-US');
}

/** Nine digits are written as an EIN: 01-2345678. */
export function formatTaxId(taxId) {
  return taxId.replace(/^(\d{2})(\d{7})$/, '$1-$2');
}
