import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from '../../src/utils/dates';
import { getLocalDate } from '../../src/utils/merchantDates';

const TIME_ZONE = 'America/New_York';

/** Returns the date `dayOffset` days from the fixture merchants' today. */
export const getFixtureDate = dayOffset =>
  formatIsoDate(addDays(parseISO(getLocalDate(TIME_ZONE)), dayOffset));

export const buildMerchant = overrides => ({
  id: '1',
  name: 'Rye & Wren Bakery',
  category: 'food',
  address: '214 Quillon Street, New York',
  status: 'active',
  lat: 40.7467,
  lng: -73.9925,
  timeZone: TIME_ZONE,
  rateBps: 300,
  distanceKm: 0.4,
  isFollowed: false,
  localDate: getFixtureDate(0),
  isDoubleToday: false,
  effectiveRateBps: 300,
  isRateCapped: false,
  example: {
    purchaseCents: 4000,
    usualDonationCents: 120,
    todayDonationCents: 120,
  },
  contribution: {
    totalCents: 0,
    yearTotalCents: 0,
    yearPurchaseCount: 0,
    lastPurchaseDate: null,
  },
  offers: [],
  ...overrides,
});

export const buildDoubleDayMerchant = overrides =>
  buildMerchant({
    isDoubleToday: true,
    effectiveRateBps: 500,
    isRateCapped: true,
    example: {
      purchaseCents: 4000,
      usualDonationCents: 120,
      todayDonationCents: 200,
    },
    ...overrides,
  });

export const buildEvent = overrides => ({
  id: '1',
  merchantId: '1',
  date: getFixtureDate(1),
  title: 'Harvest bake day',
  multiplier: 2,
  cancelled: false,
  rateBps: 300,
  effectiveRateBps: 500,
  isRateCapped: true,
  ...overrides,
});

export const POSTAL_AREAS = [
  {
    postalCode: '10001',
    city: 'New York',
    state: 'NY',
    lat: 40.7484,
    lng: -73.9967,
    radiusKm: 10,
    merchantCount: 18,
  },
  {
    postalCode: '11201',
    city: 'Brooklyn',
    state: 'NY',
    lat: 40.694,
    lng: -73.9903,
    radiusKm: 10,
    merchantCount: 12,
  },
];
