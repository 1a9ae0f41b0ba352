import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createEvent,
  createMerchant,
  createSupporter,
} from '../helpers/factories.js';
import { followMerchant } from '../helpers/merchants.js';
import { listAllPages, listItems } from '../helpers/requests.js';

const HONOLULU = { lat: 21.3, lng: -157.86, timeZone: 'Pacific/Honolulu' };

const app = await createTestApp();
const user = await createSupporter(app, {
  postalCode: '10003',
  homeLat: 40.73,
  homeLng: -73.99,
});

beforeEach(async () => {
  app.clock.setTime('2026-11-19T17:00:00Z');
  await app.pool.query('DELETE FROM events');
});

async function createMerchantWithEvent(eventFields, merchantFields) {
  const merchant = await createMerchant(app, merchantFields);
  await createEvent(app, merchant, { date: '2026-11-20', ...eventFields });
  return merchant;
}

async function listTitles(query) {
  const events = await listAllPages(app, user, '/events', query);
  return events.map(event => event.title);
}

test("an event carries its merchant's details and the capped rate", async () => {
  const merchant = await createMerchant(app, { name: 'Rye & Wren' });
  const event = await createEvent(app, merchant, { date: '2026-11-20' });
  await followMerchant(app, user, merchant);

  const items = await listItems(app, user, '/events');

  assert.deepEqual(items, [
    {
      id: event.id,
      merchantId: merchant.id,
      date: '2026-11-20',
      title: 'Double day',
      multiplier: 2,
      cancelled: false,
      rateBps: 300,
      effectiveRateBps: 500,
      isRateCapped: true,
      merchantName: 'Rye & Wren',
      category: 'food',
      timeZone: 'America/New_York',
      isFollowed: true,
      distanceKm: 0,
    },
  ]);
});

test('pages through the events of every merchant, soonest first', async () => {
  await createMerchantWithEvent({ title: 'Third', date: '2026-12-01' });
  await createMerchantWithEvent({ title: 'First' }, HONOLULU);
  await createMerchantWithEvent({ title: 'Second' });

  assert.deepEqual(await listTitles({ limit: 1 }), [
    'First',
    'Second',
    'Third',
  ]);
});

test("an event stays listed until its merchant's midnight", async () => {
  await createMerchantWithEvent({ title: 'New York' });
  await createMerchantWithEvent({ title: 'Honolulu' }, HONOLULU);
  app.clock.setTime('2026-11-21T09:59:59Z');

  assert.deepEqual(await listTitles(), ['Honolulu']);
});

test('from sets the first date', async () => {
  await createMerchantWithEvent({ title: 'Before', date: '2026-11-30' });
  await createMerchantWithEvent({ title: 'On the date', date: '2026-12-01' });

  assert.deepEqual(await listTitles({ from: '2026-12-01' }), ['On the date']);
});

test('leaves out a canceled event', async () => {
  await createMerchantWithEvent({ cancelled: true });

  assert.deepEqual(await listTitles(), []);
});

test("leaves out a paused merchant's event", async () => {
  await createMerchantWithEvent({}, { status: 'paused' });

  assert.deepEqual(await listTitles(), []);
});

test('followed keeps only the followed merchants', async () => {
  await followMerchant(
    app,
    user,
    await createMerchantWithEvent({ title: 'Followed' }),
  );
  await createMerchantWithEvent({ title: 'Other' });

  assert.deepEqual(await listTitles({ followed: true }), ['Followed']);
});

test('radiusKm keeps nearby merchants and distant followed ones', async () => {
  await createMerchantWithEvent({ title: 'Nearby' });
  await createMerchantWithEvent({ title: 'Distant' }, HONOLULU);
  await followMerchant(
    app,
    user,
    await createMerchantWithEvent({ title: 'Followed' }, HONOLULU),
  );

  assert.deepEqual(await listTitles({ radiusKm: 50 }), ['Nearby', 'Followed']);
});
