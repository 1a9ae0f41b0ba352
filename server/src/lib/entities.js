import { queryRow, queryRows } from './database.js';
import { NotFoundError } from './errors.js';
import { buildPage, decodeCursor } from './pagination.js';

/** Returns the row of `statement`, whose only parameter is `id`, or throws a 404 for `entityName`. */
export async function getEntity(db, entityName, statement, id) {
  const row = await queryRow(db, statement, [id]);
  if (!row) {
    throw new NotFoundError(entityName, id);
  }
  return row;
}

/** Returns a page of the rows of `selectSql`, by descending `id`. */
export async function listNewestFirst(
  db,
  selectSql,
  values,
  { cursor, limit },
) {
  const [beforeId = Number.MAX_SAFE_INTEGER] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `SELECT * FROM (${selectSql}) AS entities
     WHERE id < $${values.length + 1}
     ORDER BY id DESC
     LIMIT $${values.length + 2}`,
    [...values, beforeId, limit + 1],
  );
  return buildPage(rows, limit);
}
