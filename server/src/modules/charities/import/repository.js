import { extractColumns, queryRows } from '../../../lib/database.js';

const INPUT_KEYS = [
  'id',
  'externalId',
  'name',
  'alternateName',
  'taxId',
  'city',
  'state',
  'postalCode',
  'lat',
  'lng',
  'logoUrl',
  'contactEmail',
  'goalCents',
  'active',
  'isIrsRow',
];

const INPUT_ROWS = `unnest(
  $1::bigint[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[],
  $8::text[], $9::float8[], $10::float8[], $11::text[], $12::text[], $13::bigint[],
  $14::boolean[], $15::boolean[]
) AS input (
  id, external_id, name, alternate_name, tax_id, city, state,
  postal_code, lat, lng, logo_url, contact_email, goal_cents,
  active, is_irs_row
)`;

const NAME_COLUMNS = ['name', 'alternate_name', 'city'];
const OTHER_COLUMNS = [
  'external_id',
  'tax_id',
  'state',
  'postal_code',
  'lat',
  'lng',
  'logo_url',
  'contact_email',
  'goal_cents',
];
const COLUMNS = [...NAME_COLUMNS, ...OTHER_COLUMNS];

// The IRS file carries no case, accents or apostrophes, so it keeps those that are stored.
const MERGED_VALUES = [
  ...NAME_COLUMNS.map(
    column => `CASE
      WHEN is_irs_row
        AND normalize_search_text(input.${column}) = normalize_search_text(stored.${column})
      THEN stored.${column} ELSE coalesce(input.${column}, stored.${column}) END`,
  ),
  ...OTHER_COLUMNS.map(column => `coalesce(input.${column}, stored.${column})`),
];

export function listCharitiesByKeys(db, { externalIds, taxIds }) {
  return queryRows(
    db,
    `SELECT id, external_id, tax_id FROM charities
     WHERE external_id = ANY($1) OR replace(tax_id, '-', '') = ANY($2)
     ORDER BY id`,
    [externalIds, taxIds],
  );
}

export async function insertCharities(client, { charities, now }) {
  await client.query(
    `INSERT INTO charities (${COLUMNS}, active, created_at)
     SELECT ${COLUMNS}, coalesce(active, true), $16 FROM ${INPUT_ROWS}`,
    [...extractColumns(charities, INPUT_KEYS), now],
  );
}

/** Sets the defined fields of `charities`, and returns the ids of those that this closed. */
export async function updateCharities(client, charities) {
  await client.query(
    `UPDATE charities AS stored SET (${COLUMNS}) = (${MERGED_VALUES})
     FROM ${INPUT_ROWS}
     WHERE stored.id = input.id AND stored.id = ANY($1)
       AND (${COLUMNS.map(column => `stored.${column}`)}) IS DISTINCT FROM (${MERGED_VALUES})`,
    extractColumns(charities, INPUT_KEYS),
  );
  const changedCharities = await queryRows(
    client,
    `UPDATE charities AS stored SET active = input.active
     FROM unnest($1::bigint[], $2::boolean[]) AS input (id, active)
     WHERE stored.id = input.id AND stored.id = ANY($1) AND stored.active <> input.active
     RETURNING stored.id, stored.active`,
    extractColumns(charities, ['id', 'active']),
  );
  return changedCharities.filter(({ active }) => !active).map(({ id }) => id);
}
