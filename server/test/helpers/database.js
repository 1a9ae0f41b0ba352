import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import {
  createDatabaseIfMissing,
  dropDatabase,
  hasDatabase,
  replaceDatabaseName,
  runOnDatabaseServer,
} from '../../dev/databases.js';
import { DATABASE_URL } from '../../dev/environment.js';
import { migrateDatabase } from '../../src/lib/migrations.js';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Creates an empty, migrated database and returns its address. */
export async function createTestDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, await prepareTemplate());
  return databaseUrl;
}

export function generateDatabaseUrl() {
  const databaseName = `nearkind_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(DATABASE_URL, databaseName);
}

/** Migrates one template database for each version of migrations/, and returns its name. */
async function prepareTemplate() {
  const templateName = `nearkind_template_${hashMigrations()}`;
  await runOnDatabaseServer(DATABASE_URL, async client => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    if (await hasDatabase(client, templateName)) {
      return;
    }
    const draftName = `${templateName}_draft`;
    const draftUrl = replaceDatabaseName(DATABASE_URL, draftName);
    await dropDatabase(draftUrl);
    await createDatabaseIfMissing(draftUrl);
    await migrateDatabase(draftUrl);
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  });
  return templateName;
}

function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash.update(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY)));
  }
  return hash.digest('hex').slice(0, 12);
}
