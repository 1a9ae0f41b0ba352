import { waitUntil } from './wait.js';

/** Begins a transaction on its own connection, which closes when the test ends. */
export async function beginTransaction(testContext, app) {
  const client = await app.pool.connect();
  testContext.after(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

export function waitForBlockedQueries(app, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await app.pool.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= expectedCount;
  });
}
