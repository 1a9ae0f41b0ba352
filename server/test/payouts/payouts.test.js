import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { updateCharity } from '../helpers/charities.js';
import { getLatestDonation, listDonations } from '../helpers/donations.js';
import { createCharity } from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  collectBalance,
  createConfirmedDonation,
  createPaidOutDonation,
  createPendingDonation,
  issueBatch,
  issueSettlement,
  payBatch,
  refundPurchase,
  sendBatchRequest,
} from '../helpers/money-flow.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

// A batch covers every charity, so each test starts with nothing payable.
beforeEach(() => sendBatchRequest(app));

async function assertNothingDue() {
  const response = await sendBatchRequest(app);
  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'nothing_due');
}

async function getStatus({ user }) {
  return (await getLatestDonation(app, user)).status;
}

test('issues one payout for each charity, across merchants', async () => {
  const { charity } = await createConfirmedDonation(app);
  await createConfirmedDonation(app, { charity });
  const other = await createConfirmedDonation(app);

  const batch = await issueBatch(app);

  assert.equal(batch.totalCents, 360);
  assert.deepEqual(
    batch.payouts.map(payout => [payout.charityId, payout.totalCents]),
    [
      [charity.id, 240],
      [other.charity.id, 120],
    ],
  );
});

test('leaves out a donation whose settlement is not paid', async () => {
  const { merchant } = await createPendingDonation(app);
  await issueSettlement(app, merchant);

  await assertNothingDue();
});

test('marks a donation paid out at the payment, not before', async () => {
  const donation = await createConfirmedDonation(app);
  const batch = await issueBatch(app);
  assert.equal(await getStatus(donation), 'confirmed');

  await payBatch(app, batch);

  const { statusHistory } = await getLatestDonation(app, donation.user);
  assert.deepEqual(
    statusHistory.map(entry => entry.status),
    ['pending', 'confirmed', 'paid_out'],
  );
});

test('changes nothing when a payment is repeated', async () => {
  const { batch } = await createPaidOutDonation(app);
  app.clock.advance({ days: 1 });

  assert.deepEqual(await payBatch(app, batch, 'Another reference'), batch);
});

test('deducts a refund that no settlement has credited yet', async () => {
  const donation = await createConfirmedDonation(app);
  await refundPurchase(app, donation, { amountCents: 1000 });

  assert.equal((await issueBatch(app)).totalCents, 90);
});

test('carries a refund after payout forward until it can be offset', async () => {
  const donation = await createPaidOutDonation(app);
  const { merchant, card } = donation;
  await refundPurchase(app, donation);
  await assertNothingDue();
  await importPurchase(app, merchant, { card, amountCents: 10000 });
  await collectBalance(app, merchant);

  const { payouts } = await issueBatch(app);

  const [{ donationCents, creditCents, totalCents }] = payouts;
  assert.deepEqual([donationCents, creditCents, totalCents], [300, 120, 180]);
});

test("does not offset one charity's debt against another charity", async () => {
  await refundPurchase(app, await createPaidOutDonation(app));
  await createConfirmedDonation(app);

  assert.equal((await issueBatch(app)).totalCents, 120);
});

test('issues a payout that sums to zero as paid, in an unpaid batch', async () => {
  const refunded = await createPaidOutDonation(app);
  await refundPurchase(app, refunded);
  const { charity } = refunded;
  const offsetting = await createConfirmedDonation(app, { charity });
  await createConfirmedDonation(app);

  const batch = await issueBatch(app);

  assert.deepEqual(
    [batch, ...batch.payouts].map(({ status }) => status),
    ['issued', 'paid', 'issued'],
  );
  assert.equal(await getStatus(offsetting), 'paid_out');
});

test('does not mark a donation paid out by a batch that holds only its refund', async () => {
  const donation = await createConfirmedDonation(app);
  await issueBatch(app);
  await refundPurchase(app, donation, { amountCents: 1000 });
  await importPurchase(app, donation.merchant, { card: donation.card });
  await collectBalance(app, donation.merchant);

  await payBatch(app, await issueBatch(app));

  const donations = await listDonations(app, donation.user);
  assert.deepEqual(
    donations.map(({ status }) => status),
    ['paid_out', 'confirmed'],
  );
});

test("holds a closed charity's payout until it is active again", async () => {
  const { charity } = await createConfirmedDonation(app);
  await updateCharity(app, charity, { active: false });
  await assertNothingDue();

  await updateCharity(app, charity, { active: true });

  assert.equal((await issueBatch(app)).totalCents, 120);
});

test('pays the first active successor and keeps the attribution', async () => {
  const { charity } = await createConfirmedDonation(app);
  const payee = await createCharity(app);
  const closedSuccessor = await createCharity(app, {
    active: false,
    successorCharityId: payee.id,
  });
  await updateCharity(app, charity, {
    active: false,
    successorCharityId: closedSuccessor.id,
  });

  const { payouts } = await issueBatch(app);

  assert.equal(payouts[0].payeeCharityId, payee.id);
  assert.equal(payouts[0].charityId, charity.id);
});

test('holds a payout whose successor has closed too', async () => {
  const successor = await createCharity(app, { active: false });
  const charity = await createCharity(app, {
    active: false,
    successorCharityId: successor.id,
  });
  await createConfirmedDonation(app, { charity });

  await assertNothingDue();
});

test('pays an active charity itself, although it names a successor', async () => {
  const { id: successorCharityId } = await createCharity(app);
  const charity = await createCharity(app, { successorCharityId });
  await createConfirmedDonation(app, { charity });

  const { payouts } = await issueBatch(app);

  assert.equal(payouts[0].payeeCharityId, charity.id);
});

test("lists one charity's payouts", async () => {
  const { charity, batch } = await createPaidOutDonation(app);
  await createPaidOutDonation(app);

  const route = `GET /admin/payouts?charityId=${charity.id}`;
  const { items } = await requestJson(app, ADMIN, route);

  assert.deepEqual(items, batch.payouts);
});

test('lists batches by status', async () => {
  await createConfirmedDonation(app);
  const unpaidBatch = await issueBatch(app);
  await createPaidOutDonation(app);

  const route = 'GET /admin/payout-batches?status=issued';
  const { items } = await requestJson(app, ADMIN, route);

  assert.equal(items[0].id, unpaidBatch.id);
});
