import { loadDatabaseConfig } from '../src/config.js';
import { runCommand } from '../src/lib/command.js';
import { migrateDatabase } from '../src/lib/migrations.js';

await runCommand(async () => {
  const names = await migrateDatabase(loadDatabaseConfig().databaseUrl);
  console.log(`Applied migrations: ${names.join(', ') || 'none'}`);
});
