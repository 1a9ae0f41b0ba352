import { Type } from '@sinclair/typebox';
import { InvalidRequestError } from './errors.js';

export const DEFAULT_RADIUS_KM = 10;

export const Latitude = Type.Number({ minimum: -90, maximum: 90 });

export const Longitude = Type.Number({ minimum: -180, maximum: 180 });

export const originQueryProperties = {
  lat: Type.Optional(Latitude),
  lng: Type.Optional(Longitude),
};

export function defineRadiusKm(options) {
  return Type.Optional(
    Type.Number({ minimum: 0.01, maximum: 500, ...options }),
  );
}

/** A preHandler hook for the routes that take `originQueryProperties`. */
export async function requireCoordinatePair({ query: { lat, lng } }) {
  if (lat === undefined && lng !== undefined) {
    throw new InvalidRequestError('lat is required when lng is given');
  }
  if (lng === undefined && lat !== undefined) {
    throw new InvalidRequestError('lng is required when lat is given');
  }
}

/**
 * The CTE `origin`, for a statement whose first parameters are userId, lat and
 * lng. Without lat and lng it is the center of the user's postal code, or NULL.
 */
export const ORIGIN_SQL = `origin AS (
  SELECT coalesce($2, home_lat) AS lat, coalesce($3, home_lng) AS lng, postal_code
  FROM users WHERE id = $1
)`;
