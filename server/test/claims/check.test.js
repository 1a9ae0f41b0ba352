import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  buildClaimBody,
  checkPurchase,
  createClaimScenario,
} from '../helpers/claims.js';
import {
  createCard,
  createMerchant,
  createSupporter,
} from '../helpers/factories.js';
import { importPurchase, importVoidedPurchase } from '../helpers/feeds.js';
import { sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

test('returns the donation of a purchase that counted', async () => {
  const scenario = await createClaimScenario(app);
  await importPurchase(app, scenario.merchant, { card: scenario.card });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'counted');
  assert.deepEqual(
    check.donations.map(donation => donation.netDonationCents),
    [120],
  );
});

for (const [description, fields, expectedOutcome] of [
  ['a full refund', { refundedCents: 4000 }, 'refunded'],
  ['a partial refund', { refundedCents: 1000 }, 'counted'],
  ['a purchase in euros', { currency: 'EUR' }, 'unsupported_currency'],
]) {
  test(`reports ${description} as ${expectedOutcome}`, async () => {
    const scenario = await createClaimScenario(app);
    await importPurchase(app, scenario.merchant, {
      card: scenario.card,
      ...fields,
    });

    const check = await checkPurchase(app, scenario);

    assert.equal(check.outcome, expectedOutcome);
  });
}

test('reports counted when only one of two equal purchases was refunded', async () => {
  const scenario = await createClaimScenario(app);
  const { merchant, card } = scenario;
  await importPurchase(app, merchant, { card, refundedCents: 4000 });
  await importPurchase(app, merchant, { card });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'counted');
  assert.equal(check.donations.length, 2);
});

test('reports a purchase under 1.00 before any feed arrives', async () => {
  const scenario = await createClaimScenario(app);

  const check = await checkPurchase(app, scenario, { amountCents: 99 });

  assert.equal(check.outcome, 'below_minimum');
});

test('reports a paused merchant, with no donation for the next purchase', async () => {
  const scenario = await createClaimScenario(app, {
    merchantFields: { status: 'paused' },
  });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'merchant_paused');
  assert.equal(check.nextDonationCents, null);
});

test('reports that no charity was active', async () => {
  const user = await createSupporter(app);
  const body = buildClaimBody(app, {
    merchant: await createMerchant(app),
    card: await createCard(app, user),
  });

  const check = await checkPurchase(app, { user, body });

  assert.equal(check.outcome, 'no_active_charity');
});

test('reports a merchant that has sent no purchases', async () => {
  const check = await checkPurchase(app, await createClaimScenario(app));

  assert.equal(check.outcome, 'awaiting_feed');
  assert.equal(check.receivedThrough, null);
});

test('reports the merchant-local date up to which purchases have arrived', async () => {
  const scenario = await createClaimScenario(app);
  await importPurchase(app, scenario.merchant, {
    occurredAt: '2026-11-11T03:00:00Z',
  });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'awaiting_feed');
  assert.equal(check.receivedThrough, '2026-11-10');
});

test('still awaits the feed when it ends on the purchase date', async () => {
  const scenario = await createClaimScenario(app);
  await importPurchase(app, scenario.merchant);

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'awaiting_feed');
});

test('reports no match once a later day has arrived', async () => {
  const scenario = await createClaimScenario(app);
  app.clock.advance({ days: 1 });
  await importPurchase(app, scenario.merchant);

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'no_match');
  assert.equal(check.isClaimable, true);
});

test('offers an equal purchase of the next day as similar, not as the match', async () => {
  const scenario = await createClaimScenario(app);
  app.clock.advance({ days: 1 });
  await importPurchase(app, scenario.merchant, { card: scenario.card });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'no_match');
  assert.equal(check.donations.length, 1);
});

test('ignores the purchases of a voided import', async () => {
  const scenario = await createClaimScenario(app);
  await importVoidedPurchase(app, scenario.merchant, { card: scenario.card });

  const check = await checkPurchase(app, scenario);

  assert.equal(check.outcome, 'awaiting_feed');
  assert.equal(check.receivedThrough, null);
});

test('refuses a date in the future', async () => {
  const { user, body } = await createClaimScenario(app);

  const response = await sendRequest(app, user, 'POST /donation-claims/check', {
    ...body,
    purchaseDate: '2099-01-01',
  });

  assert.equal(response.statusCode, 400);
  assert.equal(response.json().code, 'future_date');
});
