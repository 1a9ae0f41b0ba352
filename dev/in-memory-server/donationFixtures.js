const CURRENT_YEAR = new Date().getFullYear();

/** A pending donation of 1.20 on 1 January of this year. */
export const buildDonation = overrides => ({
  id: '1',
  reference: 'NK-0000-0001',
  userId: '1',
  transactionId: '1',
  merchantId: '1',
  merchantName: 'Tidemere Market',
  merchantCategory: 'retail',
  merchantTimeZone: 'America/New_York',
  charityId: '1',
  charityName: 'Alder Bay Food Bank',
  purchaseCents: 4000,
  refundedCents: 0,
  netPurchaseCents: 4000,
  rateBps: 300,
  multiplier: 1,
  effectiveRateBps: 300,
  donationCents: 120,
  netDonationCents: 120,
  status: 'pending',
  occurredAt: `${CURRENT_YEAR}-01-01T13:52:00.000Z`,
  localDate: `${CURRENT_YEAR}-01-01`,
  createdAt: `${CURRENT_YEAR}-01-01T14:00:00.000Z`,
  statusChangedAt: `${CURRENT_YEAR}-01-01T14:00:00.000Z`,
  ...overrides,
});

export const buildHistoryEntry = overrides => ({
  status: 'pending',
  cause: 'purchase',
  changedAt: `${CURRENT_YEAR}-01-01T14:00:00.000Z`,
  refundedCents: 0,
  netDonationCents: 120,
  ...overrides,
});

/** The summary of an empty history. */
export const buildDonationSummary = overrides => ({
  totalCents: 0,
  donationCount: 0,
  pendingCents: 0,
  confirmedCents: 0,
  paidOutCents: 0,
  months: [],
  previousYearMonths: [],
  years: [],
  charities: [],
  ...overrides,
});
