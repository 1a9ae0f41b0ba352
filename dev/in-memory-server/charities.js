export const buildCharity = overrides => ({
  id: '1',
  name: 'Alder Bay Food Bank',
  alternateName: null,
  taxId: '00-1234567',
  city: 'New York',
  state: 'NY',
  logoUrl: null,
  active: true,
  ...overrides,
});

export const buildSupportedCharity = overrides => ({
  ...buildCharity(),
  addedAt: '2025-04-02T15:00:00.000Z',
  raisedCents: 0,
  raisedSince: null,
  year: new Date().getFullYear(),
  communityTotalCents: 1824050,
  supporterCount: 412,
  goalCents: 2500000,
  goalPercent: 72,
  ...overrides,
});

const SECOND_CHARITY = { id: '2', name: 'Mossy Paws Rescue', city: 'Brooklyn' };

export const createState = () => ({
  supportedCharities: [
    buildSupportedCharity({ raisedCents: 8496, raisedSince: '2025-04-09' }),
    buildSupportedCharity(SECOND_CHARITY),
  ],
  charityDirectory: [
    buildCharity(),
    buildCharity(SECOND_CHARITY),
    buildCharity({ id: '3', name: 'Brightpage Readers', city: 'Queens' }),
  ],
});

const serializeSupportedCharity = (state, charity) => ({
  ...charity,
  charityId: charity.id,
  isActive: charity.id === state.profile.activeCharityId,
});

export const routes = {
  'GET /charities': ({ state }) => {
    const items = state.supportedCharities.map(charity =>
      serializeSupportedCharity(state, charity),
    );
    return [200, { items, nextCursor: null }];
  },
  'GET /charities/search': ({ state, query: { query = '' } }) => {
    const items = state.charityDirectory.filter(({ name, city }) =>
      `${name} ${city}`.toLowerCase().includes(query.toLowerCase()),
    );
    return [200, { items, nextCursor: null }];
  },
  'POST /charities': ({ state, body }) => {
    const charity = buildSupportedCharity(
      state.charityDirectory.find(({ id }) => id === body.charityId),
    );
    if (!state.supportedCharities.some(({ id }) => id === charity.id)) {
      state.supportedCharities.push(charity);
    }
    state.profile.activeCharityId ??= charity.id;
    return [201, serializeSupportedCharity(state, charity)];
  },
  'DELETE /charities/{id}': ({ state, params }) => {
    state.supportedCharities = state.supportedCharities.filter(
      ({ id }) => id !== params.id,
    );
    return [204];
  },
};

export const exampleRequests = {
  'POST /charities': { body: { charityId: '3' } },
};
