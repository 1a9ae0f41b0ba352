import { Type } from '@sinclair/typebox';
import { prepareStatement, queryRows } from '../../lib/database.js';
import { ORIGIN_SQL } from '../../lib/geography.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';
import { describeRate } from './rules.js';

const DateCursor = Type.Tuple([
  Type.String({ pattern: '^\\d{4}-\\d\\d-\\d\\d$' }),
  Type.Integer(),
]);

const FOLLOWED_IDS = 'SELECT merchant_id FROM follows WHERE user_id = $1';

const ACTIVE_MERCHANTS =
  "SELECT id, time_zone FROM merchants WHERE status = 'active'";

const FOLLOWED_MERCHANTS = `${ACTIVE_MERCHANTS} AND id = ANY (ARRAY(${FOLLOWED_IDS}))`;

const NEARBY_MERCHANTS = `
  SELECT id, time_zone FROM merchants, origin
  WHERE status = 'active'
    AND is_within_radius(merchants.lat, merchants.lng, origin.lat, origin.lng, $9)`;

const LIST_ALL = prepareList(ACTIVE_MERCHANTS);
const LIST_FOLLOWED = prepareList(FOLLOWED_MERCHANTS);
const LIST_FOLLOWED_OR_NEARBY = prepareList(
  `${FOLLOWED_MERCHANTS} UNION ${NEARBY_MERCHANTS}`,
);

/** Returns a page of the live events of active merchants, soonest first. */
export async function listUpcomingEvents(db, params) {
  const { userId, lat, lng, now, from, cursor, limit } = params;
  const [afterDate, afterId = 0] = decodeCursor(cursor, DateCursor);
  const [statement, ...filterValues] = chooseStatement(params);
  const rows = await queryRows(db, statement, [
    userId,
    lat,
    lng,
    now,
    from,
    afterDate,
    afterId,
    limit + 1,
    ...filterValues,
  ]);
  const events = rows.map(row => Object.assign(row, describeRate(row)));
  return buildPage(events, limit, event => [event.date, event.id]);
}

function chooseStatement({ followed, radiusKm }) {
  if (followed) {
    return [LIST_FOLLOWED];
  }
  return radiusKm ? [LIST_FOLLOWED_OR_NEARBY, radiusKm] : [LIST_ALL];
}

// No zone is behind Etc/GMT+12, so its date starts the index scan for every merchant.
function prepareList(candidatesSql) {
  return prepareStatement(
    `WITH ${ORIGIN_SQL},
     page AS (
       SELECT events.id
       FROM (${candidatesSql}) AS candidates
       JOIN events ON merchant_id = candidates.id AND NOT cancelled
       WHERE (date, events.id) > (coalesce($6, $5, get_local_date($4, 'Etc/GMT+12')), $7)
         AND date >= coalesce($5, get_local_date($4, time_zone))
       ORDER BY date, events.id
       LIMIT $8
     )
     SELECT events.id, merchant_id, date, title, multiplier, cancelled,
       name AS merchant_name, category, time_zone, rate_bps,
       merchant_id = ANY (ARRAY(${FOLLOWED_IDS})) AS is_followed,
       get_distance_km(merchants.lat, merchants.lng, origin.lat, origin.lng) AS distance_km
     FROM origin, page
     JOIN events ON events.id = page.id
     JOIN merchants ON merchants.id = merchant_id
     ORDER BY date, events.id`,
  );
}
