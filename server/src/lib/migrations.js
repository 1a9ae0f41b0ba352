import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies the job queue's migrations, then ours, and returns the names of ours. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({ connectionString: databaseUrl }).catch(error => {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
