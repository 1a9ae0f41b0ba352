import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { removeCard } from '../helpers/cards.js';
import { addCharity, switchCharity } from '../helpers/charities.js';
import { createCharity, createFeedScenario } from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import {
  listStoredDonations,
  listStoredTransactions,
} from '../helpers/ledger.js';
import { updateMerchant } from '../helpers/merchants.js';

const app = await createTestApp();

/** Uploads, after `applyChange`, one purchase made before the change and one made after it. */
async function importAroundChange({ merchant, card }, applyChange) {
  const earlierPurchase = buildPurchase(app, { card });
  app.clock.advance({ days: 1 });
  await applyChange();
  await importTransactions(app, merchant, [
    earlierPurchase,
    buildPurchase(app, { card }),
  ]);
}

async function listUnqualifiedReasons({ merchant }) {
  const transactions = await listStoredTransactions(app, merchant);
  return transactions.map(transaction => transaction.unqualifiedReason);
}

test('attributes a late purchase to the charity active at occurredAt', async () => {
  const scenario = await createFeedScenario(app);
  const newCharity = await createCharity(app);
  await addCharity(app, scenario.user, newCharity);

  await importAroundChange(scenario, () =>
    switchCharity(app, scenario.user, newCharity),
  );

  const donations = await listStoredDonations(app, scenario.merchant);
  assert.deepEqual(
    donations.map(donation => donation.charityId),
    [scenario.charity.id, newCharity.id],
  );
});

test('applies the rate in force at occurredAt', async () => {
  const scenario = await createFeedScenario(app);

  await importAroundChange(scenario, () =>
    updateMerchant(app, scenario.merchant, { rateBps: 100 }),
  );

  const donations = await listStoredDonations(app, scenario.merchant);
  assert.deepEqual(
    donations.map(donation => donation.donationCents),
    [120, 40],
  );
});

test('a pause stops only later purchases', async () => {
  const scenario = await createFeedScenario(app);

  await importAroundChange(scenario, () =>
    updateMerchant(app, scenario.merchant, { status: 'paused' }),
  );

  assert.deepEqual(await listUnqualifiedReasons(scenario), [
    null,
    'merchant_paused',
  ]);
});

test('removing a card stops only later purchases', async () => {
  const scenario = await createFeedScenario(app);

  await importAroundChange(scenario, () =>
    removeCard(app, scenario.user, scenario.card),
  );

  assert.deepEqual(await listUnqualifiedReasons(scenario), [
    null,
    'card_not_linked',
  ]);
});
