import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedDatabaseOnce } from '../../dev/seed/index.js';
import { DEMO_SUPPORTER } from '../../dev/test-logins.js';
import { createTestApp } from '../helpers/app.js';
import { getReconciliation } from '../helpers/money-flow.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();
// Half an hour into the year in New York.
app.clock.setTime('2028-01-01T05:30:00Z');
await seedDatabaseOnce(app);

test('the demo supporter has every status in a year that has just begun', async () => {
  const { items } = await requestJson(
    app,
    DEMO_SUPPORTER,
    'GET /donations?year=2028',
  );

  assert.deepEqual(
    new Set(items.map(donation => donation.status)),
    new Set(['pending', 'confirmed', 'paid_out', 'reversed']),
  );
});

test('the demo data violates no invariant', async () => {
  const { violations } = await getReconciliation(app);

  assert.deepEqual(violations, []);
});

test('a second start adds no data', async () => {
  await seedDatabaseOnce(app);

  const { items } = await requestJson(
    app,
    ADMIN,
    'GET /admin/merchants?limit=100',
  );
  assert.equal(items.length, 60);
});
