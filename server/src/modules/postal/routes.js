import { Type } from '@sinclair/typebox';
import { DEFAULT_RADIUS_KM } from '../../lib/geography.js';
import { referenceSchema } from '../../lib/schemas.js';
import { getPostalCode } from './lookup.js';
import { countNearbyMerchants } from './repository.js';
import { PostalArea } from './schemas.js';

export default async function registerPostalRoutes(app) {
  app.get(
    '/postal/:code',
    {
      schema: {
        tags: ['Merchants'],
        summary: 'Look up a ZIP or ZIP+4 code',
        params: Type.Object({ code: Type.String({ examples: ['10003'] }) }),
        response: { 200: referenceSchema(PostalArea) },
      },
    },
    async request => {
      const center = getPostalCode(request.params.code);
      const area = { ...center, radiusKm: DEFAULT_RADIUS_KM };
      return {
        ...area,
        merchantCount: await countNearbyMerchants(app.pool, area),
      };
    },
  );
}
