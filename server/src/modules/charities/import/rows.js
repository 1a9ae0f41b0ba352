import {
  DOLLAR_FORMAT_DESCRIPTION,
  parseDollars,
} from '../../../lib/amounts.js';
import { InvalidFieldError } from '../../../lib/uploads.js';
import { findPostalCode } from '../../postal/lookup.js';
import {
  convertToTitleCase,
  IRS_COLUMNS,
  isEligibleOrganization,
  isIrsFile,
} from './irs.js';

const TAX_ID_LENGTH = 9;
// What a spreadsheet makes of a number: 1.03E+07, 10,342,663 or 10342663.00.
const FORMATTED_NUMBER = /^[\d.,\s]+(e[+-]?\d+)?$/i;

const BOOLEANS = new Map([
  ...['true', 'yes', 'y', '1'].map(text => [text, true]),
  ...['false', 'no', 'n', '0'].map(text => [text, false]),
]);

/** Each `parseText` returns undefined for text that is not `expected`. */
const CELL_TYPES = {
  taxId: { parseText: parseTaxId, expected: 'a tax id such as 01-2345678' },
  postalCode: { parseText: parsePostalCode, expected: 'a US postal code' },
  goal: { parseText: parseDollars, expected: DOLLAR_FORMAT_DESCRIPTION },
  goalCents: {
    parseText: text => (/^\d+$/.test(text) ? Number(text) : undefined),
    expected: 'a whole number of cents, such as 2500000',
  },
  active: {
    parseText: text => BOOLEANS.get(text.toLowerCase()),
    expected: 'true or false',
  },
};

export const CHARITY_FILE_FORMAT = {
  columns: {
    externalId: ['externalId'],
    name: ['name', 'charity name', 'organization name'],
    alternateName: ['alternateName', 'SORT_NAME'],
    taxId: ['taxId', 'EIN'],
    city: ['city'],
    state: ['state'],
    postalCode: ['postalCode', 'ZIP', 'ZIP code'],
    logoUrl: ['logoUrl'],
    contactEmail: ['contactEmail', 'email'],
    goalCents: ['goalCents'],
    goal: ['goal'],
    active: ['active'],
    ...IRS_COLUMNS,
  },
  requiredFields: ['name', 'taxId', 'city'],
};

/** An empty cell gives an undefined field, which leaves the stored value as it is. */
export function parseCharityRow(values, headers) {
  const isIrsRow = isIrsFile(headers);
  if (isIrsRow && !isEligibleOrganization(values)) {
    return null;
  }
  const formatName = text =>
    isIrsRow ? convertToTitleCase(normalizeName(text)) : normalizeName(text);
  // The IRS file has foreign and retired postal codes, which an admin cannot correct.
  const location = isIrsRow
    ? parsePostalCode(values.postalCode ?? '')
    : parseCell(values, 'postalCode');
  return {
    externalId: values.externalId,
    name: formatName(values.name),
    alternateName: formatName(values.alternateName),
    taxId: parseCell(values, 'taxId'),
    city: formatName(values.city),
    state: values.state,
    postalCode: location?.postalCode,
    lat: location?.lat,
    lng: location?.lng,
    logoUrl: values.logoUrl,
    contactEmail: values.contactEmail,
    goalCents: parseCell(values, 'goalCents') ?? parseCell(values, 'goal'),
    active: parseCell(values, 'active'),
    isIrsRow,
  };
}

/** A cell can hold line breaks, no-break spaces and decomposed accents. */
function normalizeName(text) {
  return text?.normalize().replace(/\s+/g, ' ');
}

function parseCell(values, field) {
  if (values[field] === undefined) {
    return undefined;
  }
  const { parseText, expected } = CELL_TYPES[field];
  const value = parseText(values[field]);
  if (value === undefined) {
    throw new InvalidFieldError(field, expected, values[field]);
  }
  return value;
}

/** Restores the leading zeros that a spreadsheet dropped. */
function parseTaxId(text) {
  if (/^\d+$/.test(text)) {
    return text.padStart(TAX_ID_LENGTH, '0');
  }
  return /\d/.test(text) && !FORMATTED_NUMBER.test(text) ? text : undefined;
}

/** Restores the leading zeros that a spreadsheet dropped from a ZIP or ZIP+4 code. */
function parsePostalCode(text) {
  return findPostalCode(
    text.replace(/^\d{3,8}$/, digits =>
      digits.padStart(digits.length > 5 ? 9 : 5, '0'),
    ),
  );
}
