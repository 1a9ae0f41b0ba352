import {
  DOLLAR_FORMAT_DESCRIPTION,
  formatCents,
  parseDollars,
} from '../../lib/amounts.js';
import {
  assertUnroundedId,
  InvalidFieldError,
  MissingFieldError,
  RowError,
} from '../../lib/uploads.js';
import { MAX_PURCHASE_CENTS } from '../donations/rules.js';

const MAX_TEXT_LENGTH = 255;
// Control characters and unpaired surrogates, some of which PostgreSQL cannot store.
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}]/u;

export function readText(field, value) {
  const text = typeof value === 'string' ? value.trim() : value;
  if (text === undefined || text === null || text === '') {
    throw new MissingFieldError(field);
  }
  if (typeof text !== 'string' || UNPRINTABLE_CHARACTER.test(text)) {
    throw new InvalidFieldError(
      field,
      'a string of printable characters',
      value,
    );
  }
  if (text.length > MAX_TEXT_LENGTH) {
    throw new RowError(
      field,
      `${field} must have at most ${MAX_TEXT_LENGTH} characters, received ${text.length}`,
    );
  }
  return text;
}

export function readReference(field, value) {
  const reference = readText(field, value);
  assertUnroundedId(field, reference);
  return reference;
}

export function readCurrency(value) {
  const currency = readText('currency', value).toUpperCase();
  if (!/^[A-Z]{3}$/.test(currency)) {
    throw new InvalidFieldError('currency', 'a code such as USD', value);
  }
  return currency;
}

/** Returns the cents in whichever of the two values is present, or undefined. */
export function readAmount({ centsField, dollarsField }, cents, dollars) {
  const fromCents = readCents(centsField, cents);
  const fromDollars = readDollars(dollarsField, dollars);
  const amountCents = fromCents ?? fromDollars;
  if (fromDollars !== undefined && fromDollars !== amountCents) {
    const expected = `equal to ${centsField} (${formatCents(fromCents)})`;
    throw new InvalidFieldError(dollarsField, expected, dollars);
  }
  return amountCents;
}

function readCents(field, value) {
  if (value === undefined || value === null) {
    return undefined;
  }
  const isDigitString = typeof value === 'string' && /^\d+$/.test(value);
  const cents = isDigitString ? Number(value) : value;
  if (!Number.isInteger(cents) || cents < 0) {
    const expected = 'a whole number of cents without a sign, such as 1250';
    throw new InvalidFieldError(field, expected, value);
  }
  return checkAmountLimit(field, cents, value);
}

function readDollars(field, value) {
  if (value === undefined) {
    return undefined;
  }
  const cents = parseDollars(readText(field, value));
  if (cents === undefined) {
    const expected = `unsigned ${DOLLAR_FORMAT_DESCRIPTION}`;
    throw new InvalidFieldError(field, expected, value);
  }
  return checkAmountLimit(field, cents, value);
}

function checkAmountLimit(field, cents, value) {
  if (cents > MAX_PURCHASE_CENTS) {
    const expected = `at most ${formatCents(MAX_PURCHASE_CENTS)}`;
    throw new InvalidFieldError(field, expected, value);
  }
  return cents;
}
