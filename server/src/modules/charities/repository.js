import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const SELECT_ADMIN_CHARITIES = `
  SELECT charities.*, (
    SELECT coalesce(sum(total_cents), 0) FROM charity_year_totals
    WHERE charity_id = charities.id
  ) AS total_cents
  FROM charities`;

export function getAdminCharity(db, charityId) {
  return queryCharity(db, `${SELECT_ADMIN_CHARITIES} WHERE id = $1`, charityId);
}

export async function listAdminCharities(db, filters) {
  const { query, active, cursor, limit } = filters;
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `${SELECT_ADMIN_CHARITIES}
     WHERE ($1::bigint IS NULL OR id < $1)
       AND ($2::boolean IS NULL OR active = $2)
       AND ($3::text IS NULL
         OR external_id = $3
         OR replace(tax_id, '-', '') = replace($3, '-', '')
         OR strpos(search_text, normalize_search_text($3)) > 0)
     ORDER BY id DESC
     LIMIT $4`,
    [beforeId, active, query, limit + 1],
  );
  return buildPage(rows, limit);
}

/** Returns the charity, which cannot close until the transaction ends. */
export function lockCharityForShare(client, charityId) {
  const statement = 'SELECT * FROM charities WHERE id = $1 FOR SHARE';
  return queryCharity(client, statement, charityId);
}

export function lockCharityForUpdate(client, charityId) {
  const statement = 'SELECT * FROM charities WHERE id = $1 FOR NO KEY UPDATE';
  return queryCharity(client, statement, charityId);
}

async function queryCharity(db, statement, charityId) {
  const charity = await queryRow(db, statement, [charityId]);
  if (!charity) {
    throw new NotFoundError('Charity', charityId);
  }
  return charity;
}
