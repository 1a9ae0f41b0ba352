import { Type } from '@sinclair/typebox';
import {
  DEFAULT_RADIUS_KM,
  defineRadiusKm,
  originQueryProperties,
  requireCoordinatePair,
} from '../../lib/geography.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { IdParams, referenceSchema } from '../../lib/schemas.js';
import { getMerchantDetail } from './detail-repository.js';
import { listNearbyMerchants } from './nearby-repository.js';
import {
  filterQueryProperties,
  Merchant,
  MerchantDetail,
  MerchantMatch,
  NameQuery,
  SearchOrigin,
} from './schemas.js';
import { searchMerchants } from './search-repository.js';

const MAX_MAP_RADIUS_KM = 50;

const tags = ['Merchants'];

const NearbyPage = definePage(Merchant, {
  totalCount: Type.Integer({ description: 'Matches on all pages' }),
  origin: referenceSchema(SearchOrigin),
});

export default async function registerMerchantRoutes(app) {
  const getReadParams = request => ({
    ...request.query,
    userId: request.userId,
    now: app.clock.now(),
  });

  app.addHook('preHandler', requireCoordinatePair);

  app.get(
    '/merchants',
    {
      schema: {
        tags,
        summary: 'List active merchants, nearest first',
        description:
          'Without lat and lng, the origin is the saved postal code.',
        querystring: Type.Object({
          ...filterQueryProperties,
          ...pageQueryProperties,
        }),
        response: { 200: NearbyPage },
      },
    },
    request => listNearbyMerchants(app.pool, getReadParams(request)),
  );

  app.get(
    '/merchants/map',
    {
      schema: {
        tags,
        summary: 'List every matching merchant in one page, for the map',
        querystring: Type.Object({
          ...filterQueryProperties,
          radiusKm: defineRadiusKm({
            default: DEFAULT_RADIUS_KM,
            maximum: MAX_MAP_RADIUS_KM,
          }),
        }),
        response: { 200: NearbyPage },
      },
    },
    request =>
      listNearbyMerchants(app.pool, {
        ...getReadParams(request),
        cursor: undefined,
        limit: undefined,
      }),
  );

  app.get(
    '/merchants/search',
    {
      schema: {
        tags,
        summary: 'Find merchants by name, paused and distant ones included',
        description:
          'Without a query, lists the merchants that the supporter follows or has donations from.',
        querystring: Type.Object({ query: NameQuery, ...pageQueryProperties }),
        response: { 200: definePage(MerchantMatch) },
      },
    },
    request => searchMerchants(app.pool, getReadParams(request)),
  );

  app.get(
    '/merchants/:id',
    {
      schema: {
        tags,
        summary: 'Get a merchant with its upcoming events and current offers',
        params: IdParams,
        querystring: Type.Object(originQueryProperties),
        response: { 200: referenceSchema(MerchantDetail) },
      },
    },
    request =>
      getMerchantDetail(app.pool, {
        ...getReadParams(request),
        merchantId: request.params.id,
      }),
  );
}
