import { createHash } from 'node:crypto';

export const DECLINED_CARD_NUMBER = '4000000000000002';

const BRAND_PREFIXES = {
  visa: /^4/,
  mastercard: /^(5[1-5]|2[2-7])/,
  amex: /^3[47]/,
  discover: /^(6011|65)/,
  jcb: /^35/,
};

export function isValidCardNumber(cardNumber) {
  return /^\d{12,19}$/.test(cardNumber) && getLuhnSum(cardNumber) % 10 === 0;
}

/** Appends the digit that makes `digits` pass the Luhn check. */
export function appendCheckDigit(digits) {
  return digits + ((10 - (getLuhnSum(`${digits}0`) % 10)) % 10);
}

/** The same `cardNumber` gives the same fingerprint in every run. */
export function describeCardNumber(cardNumber) {
  const brand = Object.keys(BRAND_PREFIXES).find(name =>
    BRAND_PREFIXES[name].test(cardNumber),
  );
  const digest = createHash('sha256').update(cardNumber).digest('hex');
  return {
    fingerprint: `fp${digest.slice(0, 14)}`,
    brand: brand ?? 'unknown',
    last4: cardNumber.slice(-4),
  };
}

function getLuhnSum(digits) {
  return [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
}
