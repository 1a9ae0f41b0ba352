import { getNumberFormatSettings } from 'react-native-localize';

// Either separator may precede the cents, because Android's keypad may not offer the locale's own.
const AMOUNT_PATTERN = /^(.*?)(?:[.,](\d{0,2}))?$/;
const DOLLARS_PATTERN = /^(\d*|[1-9]\d{0,2}( \d{3})+)$/;

/** Returns the cents in `text`, typed in the device locale, or undefined. No float is involved. */
export const parseAmount = text => {
  const { groupingSeparator } = getNumberFormatSettings();
  const [, dollarText, cents = ''] = AMOUNT_PATTERN.exec(
    text.replace(/\s|(US)?\$/g, ''),
  );
  const groups = dollarText.split(groupingSeparator || ' ');
  if (!DOLLARS_PATTERN.test(groups.join(' ')) || !(dollarText || cents)) {
    return undefined;
  }
  return Number(groups.join('') + cents.padEnd(2, '0'));
};
