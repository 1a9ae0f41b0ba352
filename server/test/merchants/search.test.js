import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { followMerchant } from '../helpers/merchants.js';
import { listAllPages } from '../helpers/requests.js';

const app = await createTestApp();

async function searchNames(user, query) {
  const items = await listAllPages(app, user, '/merchants/search', {
    query,
    limit: 1,
  });
  return items.map(item => item.name);
}

test('finds a paused merchant for a supporter with no postal code', async () => {
  await createMerchant(app, { name: 'Quillon Deli', status: 'paused' });

  assert.deepEqual(await searchNames(await createSupporter(app), 'quillon'), [
    'Quillon Deli',
  ]);
});

test('ranks prefix matches first, then by distance from the postal code', async () => {
  const user = await createSupporter(app, { homeLat: 40.73, homeLng: -73.99 });
  await createMerchant(app, { name: 'Paper Heron' });
  await createMerchant(app, {
    name: 'Heron Honolulu',
    lat: 21.3,
    lng: -157.86,
  });
  await createMerchant(app, { name: 'Heron Boston', lat: 42.36, lng: -71.06 });

  assert.deepEqual(await searchNames(user, 'heron'), [
    'Heron Boston',
    'Heron Honolulu',
    'Paper Heron',
  ]);
});

test('reads _ literally', async () => {
  await createMerchant(app, { name: 'snake_case' });
  await createMerchant(app, { name: 'Okra' });

  assert.deepEqual(await searchNames(await createSupporter(app), '_'), [
    'snake_case',
  ]);
});

test('a blank query lists the followed merchants', async () => {
  const user = await createSupporter(app);
  await followMerchant(
    app,
    user,
    await createMerchant(app, { name: 'Spokewell' }),
  );
  await createMerchant(app);

  assert.deepEqual(await searchNames(user, ' '), ['Spokewell']);
});
