import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant } from '../helpers/factories.js';
import { createOffer } from '../helpers/merchants.js';
import { ADMIN, requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function createMerchantOffer(fields) {
  return createOffer(app, await createMerchant(app), fields);
}

test("an offer starts on the merchant's today by default", async () => {
  app.clock.setTime('2026-11-20T04:00:00Z');

  const offer = await createMerchantOffer();

  assert.equal(offer.startsOn, '2026-11-19');
});

test('refuses an endsOn before the stored startsOn', async () => {
  const offer = await createMerchantOffer({ startsOn: '2026-12-01' });

  const response = await sendRequest(
    app,
    ADMIN,
    `PATCH /admin/offers/${offer.id}`,
    { endsOn: '2026-11-30' },
  );

  assert.equal(
    response.json().message,
    'endsOn must not be before startsOn, 2026-12-01, received 2026-11-30',
  );
});

test('a null endsOn removes the end date', async () => {
  const { id } = await createMerchantOffer({ endsOn: '2026-12-31' });
  await requestJson(app, ADMIN, `PATCH /admin/offers/${id}`, { endsOn: null });

  const offer = await requestJson(app, ADMIN, `GET /admin/offers/${id}`);

  assert.equal(offer.endsOn, null);
});

test("lists one merchant's offers", async () => {
  const { merchantId } = await createMerchantOffer({ title: 'Listed' });
  await createMerchantOffer({ title: 'Other merchant' });

  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/offers?merchantId=${merchantId}`,
  );

  assert.deepEqual(
    items.map(item => item.title),
    ['Listed'],
  );
});

test('updating an unknown offer is a 404', async () => {
  const response = await sendRequest(app, ADMIN, 'PATCH /admin/offers/999999', {
    cancelled: true,
  });

  assert.equal(response.statusCode, 404);
});
