import {
  buildClaim,
  buildDonation,
  buildDonationSummary,
  buildHistoryEntry,
  buildPurchaseCheck,
} from './donationFixtures';

const DEFAULT_PAGE_SIZE = 50;

const EXAMPLE_PURCHASE = {
  merchantId: '1',
  cardId: '1',
  purchaseDate: '2026-11-12',
  amountCents: 7500,
};

export const createState = () => {
  const year = new Date().getFullYear();
  const total = { totalCents: 10177, donationCount: 43 };
  return {
    donations: [buildDonation()],
    donationSummary: buildDonationSummary({
      ...total,
      pendingCents: 589,
      confirmedCents: 746,
      paidOutCents: 8842,
      months: [{ month: `${year}-01`, totalCents: 1335, donationCount: 3 }],
      years: [{ year, ...total }],
      charities: [
        { id: '1', name: 'Alder Bay Food Bank' },
        { id: '2', name: 'Mossy Paws Rescue' },
      ],
    }),
    merchantMatches: [
      {
        id: '1',
        name: 'Spokewell Cycles',
        category: 'services',
        address: '88 Canal Street, New York',
        status: 'active',
      },
    ],
    purchaseCheck: buildPurchaseCheck({ isClaimable: true }),
    claims: [],
  };
};

export const routes = {
  'GET /donations': ({ state, query }) => {
    const { charityId, year = '', cursor, limit = DEFAULT_PAGE_SIZE } = query;
    const donations = state.donations
      .filter(donation => !charityId || donation.charityId === charityId)
      .filter(donation => donation.localDate.startsWith(year));
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    return [
      200,
      {
        items: donations.slice(startIndex, endIndex),
        nextCursor: endIndex < donations.length ? String(endIndex) : null,
      },
    ];
  },
  'GET /donations/summary': ({ state }) => [200, state.donationSummary],
  'GET /donations/{id}': ({ state, params }) => {
    const donation = state.donations.find(({ id }) => id === params.id);
    return donation
      ? [
          200,
          {
            cardBrand: 'visa',
            cardLast4: '4242',
            statusHistory: [buildHistoryEntry()],
            ...donation,
          },
        ]
      : [
          404,
          { code: 'not_found', message: `Donation ${params.id} not found` },
        ];
  },
  'GET /merchants/search': ({ state, query: { query = '' } }) => {
    const items = state.merchantMatches.filter(({ name }) =>
      name.toLowerCase().includes(query.toLowerCase()),
    );
    return [200, { items, nextCursor: null }];
  },
  'POST /donation-claims/check': ({ state }) => [200, state.purchaseCheck],
  'POST /donation-claims': ({ state, body }) => {
    const claim = buildClaim({ id: String(state.claims.length + 1), ...body });
    state.claims.unshift(claim);
    return [201, claim];
  },
  'GET /donation-claims': ({ state }) => [
    200,
    { items: state.claims, nextCursor: null },
  ],
};

export const exampleRequests = {
  'POST /donation-claims/check': { body: EXAMPLE_PURCHASE },
  'POST /donation-claims': { body: EXAMPLE_PURCHASE },
};
