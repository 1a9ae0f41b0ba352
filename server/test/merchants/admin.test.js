import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import {
  buildPurchase,
  importPurchase,
  importTransactions,
  importVoidedPurchase,
} from '../helpers/feeds.js';
import { updateMerchant } from '../helpers/merchants.js';
import { ADMIN, requestJson, sendRequest } from '../helpers/requests.js';

const HONOLULU = { lat: 21.3069, lng: -157.8583 };

const app = await createTestApp();

beforeEach(() => app.clock.setTime('2026-11-19T17:00:00Z'));

function postMerchant(fields) {
  return sendRequest(app, ADMIN, 'POST /admin/merchants', {
    name: 'Rye & Wren',
    category: 'food',
    address: '214 Quillon Street',
    lat: 40.73,
    lng: -73.99,
    rateBps: 300,
    ...fields,
  });
}

test('creates an active merchant in the time zone of its coordinates', async () => {
  const response = await postMerchant(HONOLULU);

  assert.equal(response.statusCode, 201);
  assert.equal(response.json().status, 'active');
  assert.equal(response.json().timeZone, 'Pacific/Honolulu');
});

test('a given timeZone overrides the coordinates', async () => {
  const response = await postMerchant({ timeZone: 'America/Chicago' });

  assert.equal(response.json().timeZone, 'America/Chicago');
});

for (const timeZone of ['America/Nowhere', 'EST', '+05:00', 'UTC+5']) {
  test(`refuses the timeZone ${timeZone}`, async () => {
    const response = await postMerchant({ timeZone });

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, /^timeZone must be an IANA name/);
  });
}

test('the database refuses an invalid time zone from the console', async () => {
  await assert.rejects(createMerchant(app, { timeZone: 'UTC+5' }), {
    constraint: 'merchants_time_zone_fkey',
  });
});

test('refuses a rate above 5%, naming the value', async () => {
  const response = await postMerchant({ rateBps: 750 });

  assert.equal(
    response.json().message,
    'rateBps must be between 50 and 500, received 750',
  );
});

test('refuses an externalId that another merchant has', async () => {
  await createMerchant(app, { externalId: 'M-1' });

  const response = await postMerchant({ externalId: 'M-1' });

  assert.equal(response.statusCode, 409);
});

test('moving into another time zone changes timeZone', async () => {
  const updated = await updateMerchant(
    app,
    await createMerchant(app),
    HONOLULU,
  );

  assert.equal(updated.timeZone, 'Pacific/Honolulu');
});

test('correcting the coordinates keeps a given timeZone', async () => {
  const merchant = await createMerchant(app, { timeZone: 'America/Chicago' });

  const updated = await updateMerchant(app, merchant, { lat: 40.731 });

  assert.equal(updated.timeZone, 'America/Chicago');
});

test('renaming a paused merchant keeps it paused', async () => {
  const merchant = await createMerchant(app, { status: 'paused' });

  const updated = await updateMerchant(app, merchant, { name: 'Renamed' });

  assert.equal(updated.status, 'paused');
});

test("a new rate applies from the clock's time of the change", async () => {
  const { card } = await createSupporterWithCard(app);
  const merchant = await createMerchant(app);
  const earlierPurchase = buildPurchase(app, { card });
  app.clock.advance({ hours: 1 });
  await updateMerchant(app, merchant, { rateBps: 100 });

  const report = await importTransactions(app, merchant, [
    earlierPurchase,
    buildPurchase(app, { card }),
  ]);

  assert.equal(report.donationCents, 160);
});

test('latestPurchaseAt ignores a voided import', async () => {
  const merchant = await createMerchant(app);
  await importPurchase(app, merchant, { occurredAt: '2026-11-10T12:00:00Z' });
  await importVoidedPurchase(app, merchant);

  const { latestPurchaseAt } = await requestJson(
    app,
    ADMIN,
    `GET /admin/merchants/${merchant.id}`,
  );

  assert.equal(latestPurchaseAt, '2026-11-10T12:00:00.000Z');
});

test('silentSince lists the merchants with no recent purchase', async () => {
  await importPurchase(
    app,
    await createMerchant(app, { name: 'Feed current' }),
  );
  await importPurchase(app, await createMerchant(app, { name: 'Feed stale' }), {
    occurredAt: '2026-11-01T12:00:00Z',
  });
  await createMerchant(app, { name: 'Feed missing' });

  const { items } = await requestJson(
    app,
    ADMIN,
    'GET /admin/merchants?query=feed&silentSince=2026-11-12',
  );

  assert.deepEqual(
    items.map(item => item.name),
    ['Feed missing', 'Feed stale'],
  );
});
