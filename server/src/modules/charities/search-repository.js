import { prepareStatement, queryRow, queryRows } from '../../lib/database.js';
import { findPostalCode } from '../postal/lookup.js';

const SUGGESTIONS_PER_SOURCE = 25;
// About 40 km. Suggestions need no great-circle precision.
const NEARBY_DEGREES = 0.4;

const CHARITY_COLUMNS =
  'id, name, alternate_name, tax_id, city, state, logo_url, active';

const FIND_MATCHES = prepareStatement(`
  SELECT ${CHARITY_COLUMNS}
  FROM unnest(search_charities($1, $2)) WITH ORDINALITY AS matches (id, rank)
  JOIN charities USING (id)
  ORDER BY rank`);

const FIND_USER_POSTAL_CODE = prepareStatement(
  'SELECT postal_code FROM users WHERE id = $1',
);

// Each source of candidates reads a fixed number of entries from one index.
const FIND_SUGGESTIONS = prepareStatement(`
  WITH candidates (id) AS (
    (SELECT charity_id FROM charity_supporter_counts
     ORDER BY supporter_count DESC, charity_id LIMIT ${SUGGESTIONS_PER_SOURCE})
    UNION
    (SELECT id FROM charities WHERE active AND lat IS NOT NULL AND $1::float8 IS NOT NULL
     ORDER BY point(lng, lat) <-> point($2, $1) LIMIT ${SUGGESTIONS_PER_SOURCE})
    UNION
    (SELECT id FROM charities WHERE active AND search_city = (SELECT normalize_search_text($3))
     ORDER BY search_name, id LIMIT ${SUGGESTIONS_PER_SOURCE})
    UNION
    (SELECT id FROM charities WHERE active ORDER BY id LIMIT ${SUGGESTIONS_PER_SOURCE})
  )
  SELECT ${CHARITY_COLUMNS}
  FROM candidates
  JOIN charities USING (id)
  WHERE active
  ORDER BY
    coalesce(
      point(lng, lat) <-> point($2, $1) < ${NEARBY_DEGREES},
      search_city = (SELECT normalize_search_text($3)) AND coalesce(upper(state), $4) = $4,
      false
    ) DESC,
    coalesce((SELECT supporter_count FROM charity_supporter_counts WHERE charity_id = id), 0) DESC,
    point(lng, lat) <-> point($2, $1), search_name, id
  LIMIT $5`);

/** Without a `query`, lists the charities near the user, then the most supported. */
export function searchCharities(db, { userId, query, maxCount }) {
  return query?.trim()
    ? queryRows(db, FIND_MATCHES, [query, maxCount])
    : findSuggestions(db, userId, maxCount);
}

async function findSuggestions(db, userId, maxCount) {
  const user = await queryRow(db, FIND_USER_POSTAL_CODE, [userId]);
  const { lat, lng, city, state } = findPostalCode(user.postalCode) ?? {};
  return queryRows(db, FIND_SUGGESTIONS, [lat, lng, city, state, maxCount]);
}
