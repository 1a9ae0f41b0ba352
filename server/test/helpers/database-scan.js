import escapeRegExp from 'lodash-es/escapeRegExp.js';
import { queryRows } from '../../src/lib/database.js';

/** Returns the tables, of every schema, in which a row holds one of `texts` as text or as bytes. */
export async function findTablesContaining(app, texts) {
  const patterns = texts.flatMap(text => [
    // Without the boundaries, a postal code could match inside a digest.
    `(?<!\\w)${escapeRegExp(text)}(?!\\w)`,
    Buffer.from(text).toString('hex'),
  ]);
  const tables = await queryRows(
    app.pool,
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
     FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  return filterTables(app, tables, 'stored_row::text ~* ANY ($1)', patterns);
}

/** Returns the tables whose `user_id` column holds the id of `user`. */
export async function findTablesWithUserId(app, user) {
  const tables = await queryRows(
    app.pool,
    `SELECT format('%I.%I', table_schema, table_name)::regclass::text AS name
     FROM information_schema.columns WHERE column_name = 'user_id'`,
  );
  return filterTables(app, tables, 'user_id = $1', user.id);
}

async function filterTables(app, tables, conditionSql, value) {
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await app.pool.query(
      `SELECT 1 FROM ${name} stored_row WHERE ${conditionSql} LIMIT 1`,
      [value],
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}
