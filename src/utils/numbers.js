import { createFormatter } from './locale';

const CENTS_PER_DOLLAR = 100;
const BPS_PER_UNIT = 10000;

const createNumberFormatter = options =>
  createFormatter(Intl.NumberFormat, options);

const formatDollars = createNumberFormatter({
  style: 'currency',
  currency: 'USD',
});
const formatTenths = createNumberFormatter({ maximumFractionDigits: 1 });

export const formatCount = createNumberFormatter({ maximumFractionDigits: 0 });

/** Formats a ratio: 0.73 is "73%". */
export const formatPercent = createNumberFormatter({
  style: 'percent',
  maximumFractionDigits: 2,
});

export const formatMoney = cents => formatDollars(cents / CENTS_PER_DOLLAR);

export const formatRate = rateBps => formatPercent(rateBps / BPS_PER_UNIT);

/** The SI symbol is the same in every locale, and Hermes supports the `unit` style only in part. */
export const formatDistance = distanceKm =>
  `${formatTenths(distanceKm)}\u00a0km`;
