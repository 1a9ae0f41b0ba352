import { loadDatabaseConfig } from '../src/config.js';
import { runCommand } from '../src/lib/command.js';
import { createPool } from '../src/lib/database.js';
import { generateToken } from '../src/lib/tokens.js';
import {
  insertAdminToken,
  revokeAdminToken,
} from '../src/modules/admins/repository.js';

const ACTIONS = new Map([
  ['create', createToken],
  ['revoke', revokeToken],
]);

async function createToken(pool, name) {
  const token = generateToken();
  if (!(await insertAdminToken(pool, { name, token, now: new Date() }))) {
    throw new Error(`name "${name}" already has an active token`);
  }
  console.log(token);
}

async function revokeToken(pool, name) {
  if (!(await revokeAdminToken(pool, { name, now: new Date() }))) {
    throw new Error(`name "${name}" has no active token`);
  }
  console.log(`Revoked the token of "${name}"`);
}

await runCommand(async () => {
  const [actionName, name] = process.argv.slice(2);
  const runAction = ACTIONS.get(actionName);
  if (!runAction || !name?.trim()) {
    throw new Error('Usage: npm run admin-token -- <create|revoke> <name>');
  }
  const pool = createPool(loadDatabaseConfig());
  await runAction(pool, name);
  await pool.end();
});
