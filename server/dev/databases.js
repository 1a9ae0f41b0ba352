import pg from 'pg';

const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];
const TERMINATION_TIMEOUT_MS = 30_000;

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

/** Refuses new connections to `databaseName`, and ends those of the current role. */
export async function blockConnections(client, databaseName) {
  await client.query(
    `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS false`,
  );
  await client.query(
    `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName, TERMINATION_TIMEOUT_MS],
  );
}

/** Avoids WITH (FORCE), which fails during an autovacuum unless the role is a superuser. */
export function dropDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  return runOnDatabaseServer(databaseUrl, async client => {
    if (await hasDatabase(client, databaseName)) {
      await blockConnections(client, databaseName);
      await client.query(`DROP DATABASE ${pg.escapeIdentifier(databaseName)}`);
    }
  });
}
