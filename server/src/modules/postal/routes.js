import { Type } from '@sinclair/typebox';
import { ApiError } from '../../lib/errors.js';
import { DEFAULT_RADIUS_KM } from '../../lib/geography.js';
import { referenceSchema } from '../../lib/schemas.js';
import { findPostalCode } from './lookup.js';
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
      const center = findPostalCode(request.params.code);
      if (!center) {
        throw new ApiError(
          404,
          'postal_code_not_found',
          'Postal code not found',
        );
      }
      const area = { ...center, radiusKm: DEFAULT_RADIUS_KM };
      return {
        ...area,
        merchantCount: await countNearbyMerchants(app.pool, area),
      };
    },
  );
}
