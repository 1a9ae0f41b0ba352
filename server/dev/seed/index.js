import { insertAdminToken } from '../../src/modules/admins/repository.js';
import { ADMIN_TOKEN } from '../test-logins.js';

export async function seedDatabaseOnce({ pool, clock }) {
  await insertAdminToken(pool, {
    name: 'Development',
    token: ADMIN_TOKEN,
    now: clock.now(),
  });
}
