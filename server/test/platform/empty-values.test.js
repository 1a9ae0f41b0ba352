import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { listAdminCharities, importCharities } from '../helpers/charities.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { listMerchantNames } from '../helpers/merchants.js';
import { ADMIN, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

for (const contentType of [
  'application/json',
  'application/x-www-form-urlencoded',
]) {
  const sendEmptyBody = (caller, route) =>
    sendRequest(app, caller, route, undefined, { 'content-type': contentType });

  test(`ignores an empty ${contentType} body on a route without a body`, async () => {
    const merchant = await createMerchant(app);

    const response = await sendEmptyBody(
      await createSupporter(app),
      `POST /follows/${merchant.id}`,
    );

    assert.equal(response.statusCode, 204);
  });

  test(`reads an empty ${contentType} body as {}`, async () => {
    const response = await sendEmptyBody(ADMIN, 'POST /admin/payout-batches');

    assert.equal(response.json().code, 'nothing_due');
  });
}

test('gives an empty query parameter its default', async () => {
  await createMerchant(app, { name: 'Near', lat: 10.089, lng: 10 });
  await createMerchant(app, { name: 'Outside', lat: 10.091, lng: 10 });

  const names = await listMerchantNames(app, await createSupporter(app), {
    lat: 10,
    lng: 10,
    radiusKm: '',
    category: '',
    followed: '',
    limit: '',
  });

  assert.deepEqual(names, ['Near']);
});

test('reads dryRun without a value as true', async () => {
  const lines = ['name,taxId,city', 'Alder Bay,200000001,Troy'];

  const report = await importCharities(app, lines, '?dryRun');

  assert.equal(report.createdCount, 1);
  assert.deepEqual(await listAdminCharities(app, '200000001'), []);
});
