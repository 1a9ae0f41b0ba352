import { buildEvent, buildMerchant, POSTAL_AREAS } from './merchantFixtures';
import { buildPage } from './pagination';

const findMerchant = (state, merchantId) =>
  state.merchants.find(merchant => merchant.id === merchantId);

const findPostalArea = code =>
  POSTAL_AREAS.find(area => area.postalCode === code);

const buildMerchantPage = ({ state, query }, limit) => {
  const { category, followed, query: searchText = '', cursor, lat } = query;
  const matches = state.merchants.filter(
    merchant =>
      merchant.status === 'active' &&
      merchant.distanceKm <= (query.radiusKm ?? 10) &&
      (!category || merchant.category === category) &&
      (!followed || merchant.isFollowed) &&
      merchant.name.toLowerCase().includes(searchText.toLowerCase()),
  );
  return {
    ...buildPage(matches, { cursor, limit }),
    totalCount: matches.length,
    origin: lat
      ? { type: 'coordinates' }
      : { type: 'postal_code', ...findPostalArea(state.profile.postalCode) },
  };
};

const addMerchantFields = (state, event) => {
  const { name, category, timeZone, isFollowed, distanceKm } = findMerchant(
    state,
    event.merchantId,
  );
  return {
    ...event,
    merchantName: name,
    category,
    timeZone,
    isFollowed,
    distanceKm,
  };
};

const createFollowHandler =
  isFollowed =>
  ({ state, params }) => {
    findMerchant(state, params.merchantId).isFollowed = isFollowed;
    return [204];
  };

export const createState = () => ({
  merchants: [
    buildMerchant(),
    buildMerchant({
      id: '2',
      name: 'Paper Heron Books',
      category: 'retail',
      distanceKm: 0.8,
    }),
    buildMerchant({
      id: '3',
      name: 'Spokewell Cycles',
      category: 'services',
      distanceKm: 1.2,
      isFollowed: true,
    }),
  ],
  events: [buildEvent()],
});

export const routes = {
  'GET /merchants': request => [200, buildMerchantPage(request)],
  'GET /merchants/map': request => [200, buildMerchantPage(request, Infinity)],
  'GET /merchants/{id}': ({ state, params: { id } }) => {
    const merchant = findMerchant(state, id);
    const events = state.events.filter(event => event.merchantId === id);
    return merchant
      ? [200, { ...merchant, events }]
      : [404, { code: 'not_found', message: `Merchant ${id} not found` }];
  },
  'POST /follows/{merchantId}': createFollowHandler(true),
  'DELETE /follows/{merchantId}': createFollowHandler(false),
  'GET /events': ({ state, query }) => {
    const items = state.events
      .map(event => addMerchantFields(state, event))
      .filter(event => !query.followed || event.isFollowed);
    return [200, { items, nextCursor: null }];
  },
  'GET /postal/{code}': ({ params }) => {
    const area = findPostalArea(params.code);
    return area
      ? [200, area]
      : [
          404,
          { code: 'postal_code_not_found', message: 'Postal code not found' },
        ];
  },
};

export const exampleRequests = {
  'GET /postal/{code}': { params: { code: '10001' } },
};
