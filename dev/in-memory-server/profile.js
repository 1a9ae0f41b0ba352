export const buildProfile = overrides => ({
  id: '1',
  email: 'maya@example.com',
  displayName: 'Maya Okafor',
  postalCode: '10001',
  city: 'New York',
  countryCode: 'US',
  currency: 'USD',
  homeLat: 40.7484,
  homeLng: -73.9967,
  activeCharityId: '1',
  isEmailVerified: true,
  followCount: 1,
  createdAt: '2025-04-02T15:00:00.000Z',
  deletedAt: null,
  ...overrides,
});

export const createState = () => ({
  token: 'dev-supporter-token',
  profile: buildProfile(),
});

export const routes = {
  'POST /auth/session': ({ state }) => [
    201,
    { token: state.token, user: state.profile },
  ],
  'DELETE /auth/session': () => [204],
  'GET /me': ({ state }) => [200, state.profile],
  'PATCH /me': ({ state, body }) => {
    state.profile = { ...state.profile, ...body };
    return [200, state.profile];
  },
  'DELETE /me': () => [204],
  'POST /me/verification-email': () => [204],
};

export const exampleRequests = {
  'PATCH /me': { body: { displayName: 'Maya Bell' } },
};
