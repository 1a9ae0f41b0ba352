import { prepareStatement, queryRow } from '../../lib/database.js';

const COUNT_NEARBY_MERCHANTS = prepareStatement(
  `SELECT count(*) FROM merchants
   WHERE status = 'active' AND is_within_radius(lat, lng, $1, $2, $3)`,
);

export async function countNearbyMerchants(db, { lat, lng, radiusKm }) {
  const row = await queryRow(db, COUNT_NEARBY_MERCHANTS, [lat, lng, radiusKm]);
  return row.count;
}
