import { Type } from '@sinclair/typebox';
import {
  escapeLikePattern,
  prepareStatement,
  queryRows,
} from '../../lib/database.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const RankCursor = Type.Tuple([Type.Integer(), Type.Number(), Type.Integer()]);

const SEARCH_BY_NAME = prepareSearch(
  "search_name LIKE (SELECT '%' || normalize_search_text($2) || '%')",
);

const LIST_FOLLOWED_OR_VISITED = prepareSearch(
  `merchants.id IN (
     SELECT merchant_id FROM follows WHERE user_id = $1
     UNION SELECT merchant_id FROM donations WHERE user_id = $1
   )`,
);

/**
 * Finds merchants at any distance, paused ones included. A blank `query` lists
 * those that the user follows or has donations from.
 */
export async function searchMerchants(
  db,
  { userId, query = '', cursor, limit },
) {
  const [rank = -1, distanceKm = 0, id = 0] = decodeCursor(cursor, RankCursor);
  const rows = await queryRows(
    db,
    query.trim() ? SEARCH_BY_NAME : LIST_FOLLOWED_OR_VISITED,
    [userId, escapeLikePattern(query), rank, distanceKm, id, limit + 1],
  );
  return buildPage(rows, limit, row => [row.rank, row.distanceKm, row.id]);
}

function prepareSearch(condition) {
  return prepareStatement(
    `SELECT * FROM (
       SELECT merchants.id, name, category, address, status,
         (search_name NOT LIKE (SELECT normalize_search_text($2) || '%'))::integer AS rank,
         coalesce(get_distance_km(lat, lng, home_lat, home_lng), 0) AS distance_km
       FROM merchants
       JOIN users ON users.id = $1
       WHERE ${condition}
     ) AS matches
     WHERE (rank, distance_km, id) > ($3, $4, $5)
     ORDER BY rank, distance_km, id
     LIMIT $6`,
  );
}
