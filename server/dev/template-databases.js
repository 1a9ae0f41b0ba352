import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { migrateDatabase } from '../src/lib/migrations.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  hasDatabase,
  replaceDatabaseName,
  runOnDatabaseServer,
} from './databases.js';
import { DATABASE_URL } from './environment.js';

const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

/**
 * Copies the template database for `purpose` and returns the copy's address.
 * The template is migrated, and filled by `populateDatabase(databaseUrl)`, once
 * for each role and version of migrations/.
 */
export async function createDatabaseFromTemplate(purpose, populateDatabase) {
  const templateName = `nearkind_template_${purpose}_${hashTemplateInputs()}`;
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
    await populateDatabase?.(draftUrl);
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  });

  const databaseUrl = generateDatabaseUrl(purpose);
  await createDatabaseIfMissing(databaseUrl, templateName);
  return databaseUrl;
}

export function generateDatabaseUrl(purpose) {
  const databaseName = `nearkind_${purpose}_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(DATABASE_URL, databaseName);
}

/** Includes the role, because only a database's owner or a superuser can copy it. */
function hashTemplateInputs() {
  const hash = createHash('sha256').update(new URL(DATABASE_URL).username);
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash.update(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY)));
  }
  return hash.digest('hex').slice(0, 12);
}
