import { Type } from '@sinclair/typebox';
import { prepareStatement, queryRows } from '../../lib/database.js';
import { InvalidRequestError } from '../../lib/errors.js';
import { ORIGIN_SQL } from '../../lib/geography.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { findPostalCode } from '../postal/lookup.js';
import { addTodayRate } from './rules.js';
import { SUPPORTER_COLUMNS } from './supporter-columns.js';

const DistanceCursor = Type.Tuple([Type.Number(), Type.Integer()]);

// The outer join returns the origin and the count even when the page is empty.
const LIST_NEARBY_MERCHANTS = prepareStatement(
  `WITH ${ORIGIN_SQL},
   matches AS (
     SELECT id, get_distance_km(merchants.lat, merchants.lng, origin.lat, origin.lng) AS distance_km
     FROM origin
     JOIN merchants ON is_within_radius(merchants.lat, merchants.lng, origin.lat, origin.lng, $5)
     WHERE status = 'active'
       AND ($6::text IS NULL OR category = $6)
       AND (NOT $7 OR id IN (SELECT merchant_id FROM follows WHERE user_id = $1))
       AND ($8::text IS NULL OR strpos(search_name, (SELECT normalize_search_text($8))) > 0)
   ),
   page AS (
     SELECT * FROM matches WHERE (distance_km, id) > ($9, $10) ORDER BY distance_km, id LIMIT $11
   )
   SELECT origin.postal_code, (SELECT count(*) FROM matches) AS total_count,
     page.distance_km, ${SUPPORTER_COLUMNS}
   FROM origin
   LEFT JOIN (page JOIN merchants ON merchants.id = page.id) ON true
   ORDER BY page.distance_km, page.id`,
);

/** Returns a page of active merchants, nearest first. Without `limit`, returns every match. */
export async function listNearbyMerchants(db, params) {
  const { userId, lat, lng, now, radiusKm, category, followed, query, limit } =
    params;
  const [afterDistanceKm = -1, afterId = 0] = decodeCursor(
    params.cursor,
    DistanceCursor,
  );
  const rows = await queryRows(db, LIST_NEARBY_MERCHANTS, [
    userId,
    lat,
    lng,
    now,
    radiusKm,
    category,
    followed,
    query,
    afterDistanceKm,
    afterId,
    limit && limit + 1,
  ]);
  const [{ postalCode, totalCount }] = rows;
  const merchants = rows.filter(row => row.id !== null).map(addTodayRate);
  return {
    ...buildPage(merchants, limit ?? Infinity, row => [row.distanceKm, row.id]),
    totalCount,
    origin: describeOrigin({ lat, postalCode }),
  };
}

function describeOrigin({ lat, postalCode }) {
  if (lat !== undefined) {
    return { type: 'coordinates' };
  }
  if (postalCode === null) {
    throw new InvalidRequestError(
      'lat and lng are required when the profile has no postalCode',
    );
  }
  return { type: 'postal_code', ...findPostalCode(postalCode) };
}
