import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createTestApp } from '../helpers/app.js';
import {
  createEvent,
  createMerchant,
  createSupporter,
} from '../helpers/factories.js';
import {
  followMerchant,
  generateOrigin,
  listMerchantNames,
  listMerchants,
} from '../helpers/merchants.js';
import { listAllPages, requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();
const user = await createSupporter(app);

test('lists the merchants within 10 km, nearest first', async () => {
  const origin = generateOrigin();
  await createMerchant(app, { ...origin, name: 'Far', lat: 10.089 });
  await createMerchant(app, { ...origin, name: 'Near', lat: 10.01 });
  await createMerchant(app, { ...origin, name: 'Outside', lat: 10.091 });

  assert.deepEqual(await listMerchantNames(app, user, origin), ['Near', 'Far']);
});

test('leaves out a paused merchant', async () => {
  const origin = generateOrigin();
  await createMerchant(app, { ...origin, status: 'paused' });

  assert.deepEqual(await listMerchants(app, user, origin), {
    items: [],
    nextCursor: null,
    totalCount: 0,
    origin: { type: 'coordinates' },
  });
});

test('searches from the saved postal code without lat and lng', async () => {
  const supporter = await createSupporter(app, {
    postalCode: '99546',
    homeLat: 51.874,
    homeLng: -176.634,
  });
  await createMerchant(app, { lat: 51.884, lng: -176.634 });

  const { items, origin } = await listMerchants(app, supporter);

  assert.equal(items[0].distanceKm.toFixed(3), '1.112');
  assert.deepEqual(origin, {
    type: 'postal_code',
    postalCode: '99546',
    city: 'Adak',
    lat: 51.874,
    lng: -176.634,
  });
});

test('filters by category', async () => {
  const origin = generateOrigin();
  await createMerchant(app, { ...origin, name: 'Bakery', category: 'food' });
  await createMerchant(app, { ...origin, name: 'Clinic', category: 'health' });

  const names = await listMerchantNames(app, user, {
    ...origin,
    category: 'health',
  });

  assert.deepEqual(names, ['Clinic']);
});

test("filters by the caller's own follows", async () => {
  const origin = generateOrigin();
  const followed = await createMerchant(app, { ...origin, name: 'Followed' });
  const other = await createMerchant(app, origin);
  await followMerchant(app, user, followed);
  await followMerchant(app, await createSupporter(app), other);

  const names = await listMerchantNames(app, user, {
    ...origin,
    followed: true,
  });

  assert.deepEqual(names, ['Followed']);
});

for (const [description, name, query] of [
  ['case and accents', 'Café Señor', 'CAFE sen'],
  ["a phone's curly apostrophe", "Joe's Pizza", 'joe’s'],
]) {
  test(`the name filter ignores ${description}`, async () => {
    const origin = generateOrigin();
    await createMerchant(app, { ...origin, name });
    await createMerchant(app, origin);

    assert.deepEqual(await listMerchantNames(app, user, { ...origin, query }), [
      name,
    ]);
  });
}

test('the name filter reads % literally', async () => {
  const origin = generateOrigin();
  await createMerchant(app, { ...origin, name: '100% Juice' });
  await createMerchant(app, origin);

  const names = await listMerchantNames(app, user, { ...origin, query: '%' });

  assert.deepEqual(names, ['100% Juice']);
});

test('totalCount covers every page', async () => {
  const origin = generateOrigin();
  await createMerchant(app, origin);
  await createMerchant(app, origin);
  await createMerchant(app, origin);

  const page = await listMerchants(app, user, { ...origin, limit: 1 });

  assert.equal(page.totalCount, 3);
});

test('pages through merchants at an equal distance', async () => {
  const origin = generateOrigin();
  for (const name of ['A', 'B', 'C']) {
    await createMerchant(app, { ...origin, name, lat: 10.0123 });
  }

  const items = await listAllPages(app, user, '/merchants', {
    ...origin,
    limit: 1,
  });

  assert.deepEqual(
    items.map(item => item.name),
    ['A', 'B', 'C'],
  );
});

test('the map gets more merchants than the largest page', async () => {
  const origin = generateOrigin();
  await Promise.all(times(120, () => createMerchant(app, origin)));

  const { items } = await requestJson(
    app,
    user,
    `GET /merchants/map?${new URLSearchParams(origin)}`,
  );

  assert.equal(items.length, 120);
});

test('a double day raises 3% to the 5% ceiling', async () => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  const origin = generateOrigin();
  await createEvent(app, await createMerchant(app, origin), {
    date: '2026-11-19',
  });

  const { items } = await listMerchants(app, user, origin);

  assert.equal(items[0].effectiveRateBps, 500);
  assert.equal(items[0].isRateCapped, true);
});

test('a canceled event is not a double day', async () => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  const origin = generateOrigin();
  await createEvent(app, await createMerchant(app, origin), {
    date: '2026-11-19',
    cancelled: true,
  });

  const { items } = await listMerchants(app, user, origin);

  assert.equal(items[0].isDoubleToday, false);
});

for (const [time, expected] of [
  ['2026-11-20T04:59:59Z', []],
  ['2026-11-20T05:00:00Z', ['America/New_York']],
  ['2026-11-20T10:00:00Z', ['America/New_York', 'Pacific/Honolulu']],
  ['2026-11-21T05:00:00Z', ['Pacific/Honolulu']],
  ['2026-11-21T10:00:00Z', []],
]) {
  test(`at ${time}, November 20 is a double day in [${expected}]`, async () => {
    const origin = generateOrigin();
    for (const timeZone of ['America/New_York', 'Pacific/Honolulu']) {
      const merchant = await createMerchant(app, { ...origin, timeZone });
      await createEvent(app, merchant, { date: '2026-11-20' });
    }
    app.clock.setTime(time);

    const { items } = await listMerchants(app, user, origin);

    assert.deepEqual(
      items.filter(item => item.isDoubleToday).map(item => item.timeZone),
      expected,
    );
  });
}

for (const [search, expectedMessage] of [
  ['lat=91&lng=0', /^lat must be between -90 and 90, received 91$/],
  ['lat=0&lng=-181', /^lng must be between -180 and 180, received -181$/],
  ['lat=north&lng=0', /^lat must be/],
  ['lat=&lng=0', /^lat is required/],
  ['lat=Infinity&lng=0', /^lat must be/],
  ['lat=40', /^lng is required/],
  ['lng=-73', /^lat is required/],
  ['lat=0&lng=0&radiusKm=0', /^radiusKm must be/],
  ['radiusKm=10', /^lat and lng are required/],
]) {
  test(`refuses ${search}, naming the parameter`, async () => {
    const response = await sendRequest(app, user, `GET /merchants?${search}`);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, expectedMessage);
  });
}
