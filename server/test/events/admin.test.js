import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createEvent,
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import {
  buildPurchase,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import {
  ADMIN,
  getSortedStatusCodes,
  sendRequest,
} from '../helpers/requests.js';

const YESTERDAY = '2026-11-18';
const TODAY = '2026-11-19';
const TOMORROW = '2026-11-20';

const app = await createTestApp();

beforeEach(() => app.clock.setTime(`${TODAY}T17:00:00Z`));

function postEvent(merchant, date) {
  return sendRequest(app, ADMIN, 'POST /admin/events', {
    merchantId: merchant.id,
    date,
    title: 'Bake day',
  });
}

function patchEvent(event, fields) {
  return sendRequest(app, ADMIN, `PATCH /admin/events/${event.id}`, fields);
}

async function createMerchantEvent(fields) {
  return createEvent(app, await createMerchant(app), fields);
}

test('creates a live event with multiplier 2', async () => {
  const response = await postEvent(await createMerchant(app), TOMORROW);

  const { date, multiplier, cancelled } = response.json();
  assert.equal(response.statusCode, 201);
  assert.deepEqual([date, multiplier, cancelled], [TOMORROW, 2, false]);
});

test('refuses a past date', async () => {
  const response = await postEvent(await createMerchant(app), YESTERDAY);

  assert.equal(
    response.json().message,
    "date must not be before the merchant's today, 2026-11-19, received 2026-11-18",
  );
});

test("accepts the merchant's today after midnight in UTC", async () => {
  app.clock.setTime(`${TOMORROW}T04:59:00Z`);

  const response = await postEvent(await createMerchant(app), TODAY);

  assert.equal(response.statusCode, 201);
});

test('refuses an unknown merchant', async () => {
  const response = await postEvent({ id: '999999' }, TOMORROW);

  assert.equal(response.json().message, 'Merchant 999999 not found');
});

test('concurrent requests create one live event for a date', async () => {
  const merchant = await createMerchant(app);

  const responses = await Promise.all(
    [1, 2, 3].map(() => postEvent(merchant, TOMORROW)),
  );

  assert.deepEqual(getSortedStatusCodes(responses), [201, 409, 409]);
});

test('canceling an event frees its date', async () => {
  const merchant = await createMerchant(app);
  await patchEvent(await createEvent(app, merchant, { date: TODAY }), {
    cancelled: true,
  });

  const response = await postEvent(merchant, TODAY);

  assert.equal(response.statusCode, 201);
});

for (const [action, fields] of [
  ['cancel', { cancelled: true }],
  ['move', { date: '2026-12-01' }],
]) {
  test(`refuses to ${action} an event whose date has passed`, async () => {
    const response = await patchEvent(
      await createMerchantEvent({ date: YESTERDAY }),
      fields,
    );

    assert.equal(response.json().code, 'event_passed');
  });

  test(`refuses to ${action} an event that a donation has used`, async () => {
    const { card } = await createSupporterWithCard(app);
    const merchant = await createMerchant(app);
    const event = await createEvent(app, merchant, { date: TODAY });
    await importPurchase(app, merchant, { card });

    const response = await patchEvent(event, fields);

    assert.equal(response.json().code, 'event_used');
  });
}

test('refuses to move an event into the past', async () => {
  const response = await patchEvent(
    await createMerchantEvent({ date: TOMORROW }),
    { date: YESTERDAY },
  );

  assert.equal(response.statusCode, 400);
});

test("refuses to move an event to another live event's date", async () => {
  const merchant = await createMerchant(app);
  await createEvent(app, merchant, { date: TODAY });
  const event = await createEvent(app, merchant, { date: TOMORROW });

  const response = await patchEvent(event, { date: TODAY });

  assert.equal(response.json().code, 'duplicate_event');
});

test('refuses to restore a canceled event whose date has passed', async () => {
  const event = await createMerchantEvent({ date: YESTERDAY, cancelled: true });

  const response = await patchEvent(event, { cancelled: false });

  assert.equal(response.statusCode, 400);
});

test('renames a past event', async () => {
  const response = await patchEvent(
    await createMerchantEvent({ date: YESTERDAY }),
    { title: 'Renamed' },
  );

  assert.equal(response.json().title, 'Renamed');
});

test('a cancellation that races an import never leaves a doubled donation without its event', async () => {
  const { card } = await createSupporterWithCard(app);
  for (let trial = 0; trial < 10; trial += 1) {
    const merchant = await createMerchant(app);
    const event = await createEvent(app, merchant, { date: TODAY });

    const [report, response] = await Promise.all([
      importTransactions(app, merchant, [buildPurchase(app, { card })]),
      patchEvent(event, { cancelled: true }),
    ]);

    assert.match(
      `${response.statusCode} ${report.donationCents}`,
      /^(200 120|409 200)$/,
    );
  }
});
