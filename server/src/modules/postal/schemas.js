import { Type } from '@sinclair/typebox';
import { Latitude, Longitude } from '../../lib/geography.js';

export const PostalArea = Type.Object(
  {
    postalCode: Type.String({ examples: ['10003'] }),
    city: Type.String(),
    state: Type.String({ examples: ['NY'] }),
    lat: Latitude,
    lng: Longitude,
    radiusKm: Type.Number(),
    merchantCount: Type.Integer({
      description: 'Active merchants within radiusKm',
    }),
  },
  { $id: 'PostalArea' },
);
