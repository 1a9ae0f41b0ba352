import { getEntity, listNewestFirst } from '../../lib/entities.js';

const SELECT_ADMIN_CHARITIES = `
  SELECT charities.*, (
    SELECT coalesce(sum(total_cents), 0) FROM charity_year_totals
    WHERE charity_id = charities.id
  ) AS total_cents
  FROM charities`;

export function getAdminCharity(db, charityId) {
  return getEntity(
    db,
    'Charity',
    `${SELECT_ADMIN_CHARITIES} WHERE id = $1`,
    charityId,
  );
}

export function listAdminCharities(db, { active, query, ...page }) {
  return listNewestFirst(
    db,
    `${SELECT_ADMIN_CHARITIES}
     WHERE ($1::boolean IS NULL OR active = $1)
       AND ($2::text IS NULL
         OR external_id = $2
         OR replace(tax_id, '-', '') = replace($2, '-', '')
         OR strpos(search_text, normalize_search_text($2)) > 0)`,
    [active, query],
    page,
  );
}

/** Returns the charity, which cannot close until the transaction ends. */
export function lockCharityForShare(client, charityId) {
  const statement = 'SELECT * FROM charities WHERE id = $1 FOR SHARE';
  return getEntity(client, 'Charity', statement, charityId);
}

export function lockCharityForUpdate(client, charityId) {
  const statement = 'SELECT * FROM charities WHERE id = $1 FOR NO KEY UPDATE';
  return getEntity(client, 'Charity', statement, charityId);
}
