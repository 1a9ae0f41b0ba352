import pg from 'pg';

const TIMEOUT_MS = 10_000;

/**
 * One connection, outside the pool, that listens for signal_streams(). It opens
 * on the first `getClient()`, and again on the first one after `onDisconnect`.
 */
export function createStreamListener({ databaseUrl, onSignal, onDisconnect }) {
  let connection = null;

  function openConnection() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'nearkind-streams',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('notification', ({ payload }) => onSignal(payload));
    client.on('error', () => {
      if (connection?.client === client) {
        closeConnection();
        onDisconnect();
      }
    });
    const listening = client
      .connect()
      .then(() => client.query('LISTEN notification_streams'));
    return { client, listening };
  }

  async function getClient() {
    connection ??= openConnection();
    const { client, listening } = connection;
    await listening;
    return client;
  }

  async function closeConnection() {
    const client = connection?.client;
    connection = null;
    await client?.end();
  }

  return { getClient, closeConnection };
}
