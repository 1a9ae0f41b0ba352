import { BPS_PER_PERCENT, convertBpsToPercent } from '../../../lib/rates.js';
import {
  InvalidFieldError,
  MissingFieldError,
  RowError,
} from '../../../lib/uploads.js';
import { RateBps } from '../fields.js';

// No valid coordinate or rate reaches 1,000, so a comma can only be a decimal separator.
const DEGREES_PATTERN = /^[+-]?\d{1,3}(?:[.,]\d+)?$/;
const BPS_PATTERN = /^(\d+)(?:[.,]0{1,2})?$/;
const PERCENT_PATTERN = /^(?=[.,]?\d)(\d*)(?:[.,](\d{1,2})0*)?\s?%?$/;

export const MERCHANT_FILE_FORMAT = {
  columns: {
    externalId: ['externalId', 'merchant id', 'id'],
    name: ['name', 'merchant name', 'business name', 'merchant'],
    category: ['category'],
    address: ['address', 'street address'],
    lat: ['lat', 'latitude'],
    lng: ['lng', 'longitude', 'lon', 'long'],
    rateBps: ['rateBps', 'bps'],
    ratePercent: ['ratePercent', 'rate %', 'donation rate', 'rate'],
    status: ['status'],
    timeZone: ['timeZone'],
    contactEmail: ['contactEmail', 'email'],
  },
  requiredFields: [
    'externalId',
    'name',
    'category',
    'address',
    'lat',
    'lng',
    ['rateBps', 'ratePercent'],
  ],
};

export function parseMerchantRow(values) {
  if (!values.externalId) {
    throw new MissingFieldError('externalId');
  }
  return {
    externalId: values.externalId,
    name: values.name,
    category: values.category?.toLowerCase(),
    address: values.address,
    lat: values.lat && parseDegrees('lat', values.lat),
    lng: values.lng && parseDegrees('lng', values.lng),
    rateBps: parseRate(values),
    status: values.status?.toLowerCase(),
    timeZone: values.timeZone,
    contactEmail: values.contactEmail,
  };
}

function parseDegrees(field, text) {
  const asciiText = text.replace('\u2212', '-');
  if (!DEGREES_PATTERN.test(asciiText)) {
    throw new InvalidFieldError(field, 'decimal degrees such as -73.99', text);
  }
  return Number(asciiText.replace(',', '.'));
}

function parseRate({ rateBps, ratePercent }) {
  if (!ratePercent) {
    return rateBps && parseBps(rateBps);
  }
  const percentAsBps = parsePercent(ratePercent);
  if (rateBps && parseBps(rateBps) !== percentAsBps) {
    throw new RowError(
      'rateBps',
      `rateBps ${rateBps} and ratePercent ${ratePercent} differ; keep one`,
    );
  }
  return percentAsBps;
}

function parseBps(text) {
  const match = BPS_PATTERN.exec(text);
  if (!match) {
    throw new InvalidFieldError(
      'rateBps',
      'whole basis points, such as 300 for 3%',
      text,
    );
  }
  return Number(match[1]);
}

/** The range refuses both a fraction (0.03) and basis points (300) in a percent column. */
function parsePercent(text) {
  const [, units, hundredths = ''] = PERCENT_PATTERN.exec(text) ?? [];
  const rateBps =
    Number(units) * BPS_PER_PERCENT + Number(hundredths.padEnd(2, '0'));
  const { minimum, maximum } = RateBps;
  if (!(rateBps >= minimum && rateBps <= maximum)) {
    throw new InvalidFieldError(
      'ratePercent',
      `a percentage from ${convertBpsToPercent(minimum)} to ${convertBpsToPercent(maximum)} with at most two decimals, such as 2.5% (name the column rateBps for basis points)`,
      text,
    );
  }
  return rateBps;
}
