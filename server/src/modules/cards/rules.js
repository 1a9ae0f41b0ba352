import { getLocalDate } from '../../lib/dates.js';

export const MAX_ACTIVE_CARDS = 5;
export const EXPIRY_REMINDER_DAYS = 30;
export const SETUP_LIFETIME_MS = 60 * 60 * 1000;
export const CARD_BRANDS = ['visa', 'mastercard', 'amex', 'discover', 'other'];

// A date ends later in American Samoa than anywhere else in the US: one hour after Honolulu.
const LAST_TIME_ZONE = 'Pacific/Pago_Pago';

export function normalizeBrand(providerBrand) {
  return CARD_BRANDS.includes(providerBrand) ? providerBrand : 'other';
}

/** A card has expired at every merchant once its `expiresOn` is before this date. */
export function getEarliestLocalDate(now) {
  return getLocalDate(now, LAST_TIME_ZONE);
}
