import { createHash } from 'node:crypto';
import memoize from 'lodash-es/memoize.js';
import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;
const CONNECTION_TIMEOUT_MS = 10_000;

// Ids and cent totals stay below 2^53. A date stays YYYY-MM-DD, so no time zone can shift it.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const getColumnKey = memoize(convertToCamelCase);

export function createPool({ databaseUrl, databasePoolSize }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection rejects its query and leaves the pool. Without these
  // listeners its 'error' event would also terminate the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

/** Names the statement `text`, so that each connection parses and plans it once. */
export function prepareStatement(text) {
  return { text, name: createHash('sha1').update(text).digest('hex') };
}

/**
 * Returns the rows of `statement` with camelCase keys.
 * @param {pg.Pool | pg.PoolClient} db
 * @param {string | { text: string, name: string }} statement
 */
export async function queryRows(db, statement, values) {
  const { text, name } =
    typeof statement === 'string' ? { text: statement } : statement;
  const result = await db.query({ text, name, values, rowMode: 'array' });
  const keys = result.fields.map(field => getColumnKey(field.name));
  return result.rows.map(columns => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = columns[index];
    });
    return row;
  });
}

/** Returns the first row of `statement`, or undefined. */
export async function queryRow(db, statement, values) {
  const [row] = await queryRows(db, statement, values);
  return row;
}

/**
 * Runs `callback(client)` in a transaction and returns its result. A deadlock
 * runs `callback` again, so it must have no effect outside the database.
 * With `isDryRun`, the transaction is rolled back.
 */
export async function runInTransaction(
  pool,
  callback,
  { isDryRun = false, isolationLevel = 'READ COMMITTED' } = {},
) {
  for (let attempt = 1; ; attempt += 1) {
    const client = await pool.connect();
    let rollbackError;
    try {
      await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
      const result = await callback(client);
      await client.query(isDryRun ? 'ROLLBACK' : 'COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(cause => {
        rollbackError = cause;
      });
      const canRetry =
        error.code === DEADLOCK_DETECTED && attempt < MAX_TRANSACTION_ATTEMPTS;
      if (!canRetry) {
        throw error;
      }
    } finally {
      client.release(rollbackError);
    }
  }
}

/**
 * Inserts `fields` into `table` and returns the row. `table` and the keys of
 * `fields` are quoted as identifiers; camelCase keys become snake_case columns.
 */
export function insertRow(db, table, fields) {
  const { columns, values } = splitFields(fields);
  const placeholders = values.map((value, index) => `$${index + 1}`);
  return queryRow(
    db,
    `INSERT INTO ${pg.escapeIdentifier(table)} (${columns.join(', ')})
     VALUES (${placeholders.join(', ')}) RETURNING *`,
    values,
  );
}

/** Sets at least one of `fields` on the row `id` and returns it, or undefined. */
export function updateRow(db, table, id, fields) {
  const { columns, values } = splitFields(fields);
  const assignments = columns.map(
    (column, index) => `${column} = $${index + 2}`,
  );
  return queryRow(
    db,
    `UPDATE ${pg.escapeIdentifier(table)} SET ${assignments.join(', ')}
     WHERE id = $1 RETURNING *`,
    [id, ...values],
  );
}

/** Returns one array for each of `keys`: the parameters of an `unnest` over `rows`. */
export function extractColumns(rows, keys) {
  return keys.map(key => encodeArray(rows.map(row => row[key])));
}

/**
 * Returns an array parameter for the scalars in `values`. JSON without escapes
 * differs from an array literal only in its brackets, and is much faster to
 * build than pg's own literal. pg encodes the arrays that need escapes.
 */
export function encodeArray(values) {
  const json = JSON.stringify(values);
  return json.includes('\\') ? values : `{${json.slice(1, -1)}}`;
}

/** Escapes `text` so that %, _ and \ are literal in a LIKE pattern. */
export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

function splitFields(fields) {
  const keys = Object.keys(fields).filter(key => fields[key] !== undefined);
  return {
    columns: keys.map(key => pg.escapeIdentifier(convertToSnakeCase(key))),
    values: keys.map(key => fields[key]),
  };
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

function convertToSnakeCase(key) {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}
