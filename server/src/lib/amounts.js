// Three decimals (1.000) and a decimal comma (12,50) do not match: both are ambiguous.
const DOLLAR_AMOUNT =
  /^(?:\$\s?)?(?=\.?\d)(\d{1,13}|[1-9]\d{0,2}(?:,\d{3}){1,3})?(?:\.(\d{1,2}))?$/;

const dollarFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

export const DOLLAR_FORMAT_DESCRIPTION =
  'dollars with a decimal point and at most two decimals, such as 12.50 or $1,000.00';

/** Returns the cents in the dollar amount `text`, or undefined. No float is involved. */
export function parseDollars(text) {
  const match = DOLLAR_AMOUNT.exec(text);
  if (!match) {
    return undefined;
  }
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replaceAll(',', '') + cents.padEnd(2, '0'));
}

/** 100050 becomes "$1,000.50". */
export function formatCents(cents) {
  return dollarFormat.format(formatCentsAsDecimal(cents));
}

/** 100050 becomes "1000.50". */
export function formatCentsAsDecimal(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
