export const buildPurchaseCheck = overrides => ({
  outcome: 'no_match',
  donations: [],
  cardExpiredOn: null,
  cardLinkedAt: null,
  receivedThrough: '2026-11-18',
  nextDonationCents: 120,
  isClaimable: false,
  claimId: null,
  ...overrides,
});

export const buildClaim = overrides => ({
  id: '1',
  merchantId: '1',
  merchantName: 'Spokewell Cycles',
  merchantCategory: 'services',
  cardId: '1',
  cardBrand: 'visa',
  cardLast4: '4242',
  purchaseDate: '2026-11-12',
  amountCents: 7500,
  outcome: 'no_match',
  note: null,
  status: 'open',
  answer: null,
  createdAt: '2026-11-19T12:00:00.000Z',
  answeredAt: null,
  ...overrides,
});

const EXAMPLE_PURCHASE = {
  merchantId: '1',
  cardId: '1',
  purchaseDate: '2026-11-12',
  amountCents: 7500,
};

export const createState = () => ({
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
});

export const routes = {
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
