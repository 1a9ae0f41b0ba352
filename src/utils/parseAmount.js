import { getNumberFormatSettings } from 'react-native-localize';

// Either separator may precede the cents, because Android's keypad may not offer the locale's own.
const AMOUNT_PATTERN = /^(.*?)(?:[.,](\d{0,2}))?$/s;
const DOLLARS_PATTERN = /^(\d*|[1-9]\d{0,2}(\s\d{3})+)$/;

/** Returns the cents in `text`, typed in the device locale, or undefined. No float is involved. */
export const parseAmount = text => {
  const { groupingSeparator } = getNumberFormatSettings();
  const [, dollarText, cents = ''] = AMOUNT_PATTERN.exec(
    text.replace(/(US)?\$/, '').trim(),
  );
  const dollars = dollarText.split(groupingSeparator || ' ').join(' ');
  if (!DOLLARS_PATTERN.test(dollars) || !(dollars || cents)) {
    return undefined;
  }
  return Number(dollars.replace(/\s/g, '') + cents.padEnd(2, '0'));
};
