import pg from 'pg';
import { queryRows } from './database.js';
import { ConflictError, formatValue } from './errors.js';
import { assertUnroundedId, RowError } from './uploads.js';

export class DuplicateExternalIdError extends ConflictError {
  constructor(entityName, externalId) {
    super(
      'duplicate_external_id',
      `externalId ${formatValue(externalId)} belongs to another ${entityName}`,
    );
  }
}

/**
 * Returns a function that throws a RowError for an externalId that a spreadsheet
 * has altered. Saving 007 as 7 would otherwise duplicate its row in `table`.
 */
export async function createExternalIdAssertion(db, table) {
  const paddedIds = await loadZeroPaddedIds(db, table);
  return externalId => {
    assertUnroundedId('externalId', externalId);
    if (paddedIds.has(externalId)) {
      throw new RowError(
        'externalId',
        `externalId "${externalId}" is the stored "${paddedIds.get(externalId)}" without its leading zeros; format the column as text`,
      );
    }
  };
}

/** Returns a Map from "7" to a stored "007", unless "7" is stored too. */
async function loadZeroPaddedIds(db, table) {
  const tableSql = pg.escapeIdentifier(table);
  const rows = await queryRows(
    db,
    `SELECT external_id, unpadded_id FROM ${tableSql}, ltrim(external_id, '0') AS unpadded_id
     WHERE external_id ~ '^0[0-9]+$'
       AND NOT EXISTS (SELECT FROM ${tableSql} WHERE external_id = unpadded_id)`,
  );
  return new Map(rows.map(row => [row.unpaddedId, row.externalId]));
}
