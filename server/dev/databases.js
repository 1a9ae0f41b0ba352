import pg from 'pg';

const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `callback(client)` in the `postgres` database on the server of `databaseUrl`. */
export async function runOnDatabaseServer(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start the server, or set DATABASE_URL in the environment or in server/.env.',
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client, databaseName) {
  const { rowCount } = await client.query(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  return rowCount === 1;
}

export function createDatabaseIfMissing(
  databaseUrl,
  templateName = 'template0',
) {
  const databaseName = getDatabaseName(databaseUrl);
  return runOnDatabaseServer(databaseUrl, async client => {
    if (await hasDatabase(client, databaseName)) {
      return;
    }
    try {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
         TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
      );
    } catch (error) {
      // Another process created the database after the check above.
      if (!DUPLICATE_DATABASE_CODES.includes(error.code)) {
        throw error;
      }
    }
  });
}

export function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnDatabaseServer(databaseUrl, client =>
    client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`),
  );
}
