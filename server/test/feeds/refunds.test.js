import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/factories.js';
import {
  buildPurchase,
  buildRefund,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import {
  getCharityTotals,
  listLedgerCents,
  listStoredDonations,
} from '../helpers/ledger.js';

const app = await createTestApp();

/** A 40.00 purchase that has raised 120 cents, unless `fields` say otherwise. */
async function createDonation(fields) {
  const { merchant, card, charity } = await createFeedScenario(app);
  const purchase = await importPurchase(app, merchant, { card, ...fields });
  return { merchant, charity, purchase };
}

test('a refund row sent twice reduces the donation once', async () => {
  const { merchant, purchase } = await createDonation({ amountCents: 2500 });
  const refund = buildRefund(app, purchase, { amountCents: 2000 });

  await importTransactions(app, merchant, [refund]);
  await importTransactions(app, merchant, [refund]);

  assert.deepEqual(await listLedgerCents(app, merchant), [75, -60]);
});

test('a partial refund keeps the status and donationCents', async () => {
  const { merchant, purchase } = await createDonation();

  await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 1000 },
  ]);

  const [donation] = await listStoredDonations(app, merchant);
  assert.equal(donation.status, 'pending');
  assert.equal(donation.donationCents, 120);
  assert.equal(donation.netDonationCents, 90);
});

test("a full refund takes the donation out of the charity's totals", async () => {
  const { merchant, charity, purchase } = await createDonation();

  await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 4000 },
  ]);

  assert.deepEqual(await getCharityTotals(app, charity), {
    totalCents: 0,
    donationCount: 0,
    supporterCount: 0,
  });
});

test('a remainder under 1.00 reverses the donation', async () => {
  const { merchant, purchase } = await createDonation();

  await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 3901 },
  ]);

  const [donation] = await listStoredDonations(app, merchant);
  assert.equal(donation.status, 'reversed');
  assert.equal(donation.netDonationCents, 0);
});

test('a purchase that arrives refunded records both ledger entries', async () => {
  const { merchant } = await createDonation({ refundedCents: 1000 });

  assert.deepEqual(await listLedgerCents(app, merchant), [120, -30]);
});

test('a refund that arrives first applies when its purchase arrives', async () => {
  const { merchant, card } = await createFeedScenario(app);
  const purchase = buildPurchase(app, { card });
  await importTransactions(app, merchant, [
    buildRefund(app, purchase, { amountCents: 1000 }),
  ]);

  await importTransactions(app, merchant, [purchase]);

  assert.deepEqual(await listLedgerCents(app, merchant), [120, -30]);
});

test('the refunded total is the larger of the two feed forms', async () => {
  const { merchant, purchase } = await createDonation({ refundedCents: 1500 });

  await importTransactions(app, merchant, [
    buildRefund(app, purchase, { amountCents: 1000 }),
    buildRefund(app, purchase, { amountCents: 1000 }),
  ]);

  const [donation] = await listStoredDonations(app, merchant);
  assert.equal(donation.refundedCents, 2000);
});

test('the refunded total never exceeds the purchase', async () => {
  const { merchant, purchase } = await createDonation();

  await importTransactions(app, merchant, [
    buildRefund(app, purchase, { amountCents: 9000 }),
  ]);

  const [donation] = await listStoredDonations(app, merchant);
  assert.equal(donation.refundedCents, 4000);
});

test('an older export with a smaller refundedCents changes nothing', async () => {
  const { merchant, purchase } = await createDonation({ refundedCents: 2000 });

  const report = await importTransactions(app, merchant, [
    { ...purchase, refundedCents: 500 },
  ]);

  assert.equal(report.refundCount, 0);
  assert.deepEqual(await listLedgerCents(app, merchant), [120, -60]);
});

test('a conflicting row applies no refund', async () => {
  const { merchant, purchase } = await createDonation();

  await importTransactions(app, merchant, [
    { ...purchase, amountCents: 5000, refundedCents: 5000 },
  ]);

  assert.deepEqual(await listLedgerCents(app, merchant), [120]);
});
