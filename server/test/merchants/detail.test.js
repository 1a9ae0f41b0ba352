import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createEvent,
  createMerchant,
  createSupporter,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { createOffer } from '../helpers/merchants.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();
const supporter = await createSupporter(app);

beforeEach(() => app.clock.setTime('2026-11-19T17:00:00Z'));

function getDetail(merchant, user = supporter) {
  return requestJson(app, user, `GET /merchants/${merchant.id}`);
}

test("calculates the example at the usual rate and at today's", async () => {
  const merchant = await createMerchant(app);
  await createEvent(app, merchant, { date: '2026-11-19' });

  const { example } = await getDetail(merchant);

  assert.deepEqual(example, {
    purchaseCents: 4000,
    usualDonationCents: 120,
    todayDonationCents: 200,
  });
});

test('has no distance without an origin', async () => {
  const detail = await getDetail(await createMerchant(app));

  assert.equal(detail.distanceKm, null);
});

test('measures the distance from lat and lng', async () => {
  const { id } = await createMerchant(app, { lat: 40.73, lng: -73.99 });

  const detail = await requestJson(
    app,
    supporter,
    `GET /merchants/${id}?lat=41.73&lng=-73.99`,
  );

  assert.equal(detail.distanceKm.toFixed(2), '111.20');
});

test('lists live events from today onward, with their effective rate', async () => {
  const merchant = await createMerchant(app, { rateBps: 200 });
  await createEvent(app, merchant, { date: '2026-12-05' });
  await createEvent(app, merchant, { date: '2026-11-19' });
  await createEvent(app, merchant, { date: '2026-11-18' });
  await createEvent(app, merchant, { date: '2026-11-25', cancelled: true });

  const { events } = await getDetail(merchant);

  assert.deepEqual(
    events.map(event => [event.date, event.effectiveRateBps]),
    [
      ['2026-11-19', 400],
      ['2026-12-05', 400],
    ],
  );
});

test('lists only current offers', async () => {
  const merchant = await createMerchant(app);
  for (const offer of [
    { title: 'No end' },
    { title: 'Last day', startsOn: '2026-11-01', endsOn: '2026-11-19' },
    { title: 'Ended', startsOn: '2026-11-01', endsOn: '2026-11-18' },
    { title: 'Future', startsOn: '2026-11-20' },
    { title: 'Canceled', cancelled: true },
  ]) {
    await createOffer(app, merchant, offer);
  }

  const { offers } = await getDetail(merchant);

  assert.deepEqual(
    offers.map(offer => offer.title),
    ['Last day', 'No end'],
  );
});

test('a paused merchant has no double day', async () => {
  const merchant = await createMerchant(app, { status: 'paused' });
  await createEvent(app, merchant, { date: '2026-11-19' });

  const { status, isDoubleToday, events } = await getDetail(merchant);

  assert.deepEqual([status, isDoubleToday, events], ['paused', false, []]);
});

test('the contribution is net of partial and full refunds', async () => {
  const { user, card } = await createSupporterWithCard(app);
  const merchant = await createMerchant(app);
  await importPurchase(app, merchant, { card });
  await importPurchase(app, merchant, { card, refundedCents: 1000 });
  await importPurchase(app, merchant, { card, refundedCents: 4000 });

  const { contribution } = await getDetail(merchant, user);

  assert.deepEqual(contribution, {
    totalCents: 210,
    yearTotalCents: 210,
    yearPurchaseCount: 2,
    lastPurchaseDate: '2026-11-19',
  });
});

test("the contribution's year follows the merchant's local date", async () => {
  const { user, card } = await createSupporterWithCard(app);
  const merchant = await createMerchant(app);
  app.clock.setTime('2027-01-03T17:00:00Z');
  await importPurchase(app, merchant, {
    card,
    occurredAt: '2027-01-01T04:30:00Z',
  });

  const { contribution } = await getDetail(merchant, user);

  assert.deepEqual(contribution, {
    totalCents: 120,
    yearTotalCents: 0,
    yearPurchaseCount: 0,
    lastPurchaseDate: '2026-12-31',
  });
});

test("the contribution leaves out other supporters' donations", async () => {
  const { card } = await createSupporterWithCard(app);
  const merchant = await createMerchant(app);
  await importPurchase(app, merchant, { card });

  const { contribution } = await getDetail(merchant);

  assert.equal(contribution.totalCents, 0);
});

test('an unknown merchant is a 404', async () => {
  const response = await sendRequest(app, supporter, 'GET /merchants/999999');

  assert.equal(response.statusCode, 404);
});
