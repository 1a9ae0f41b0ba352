import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { updateCharity } from '../helpers/charities.js';
import {
  createConfirmedDonation,
  createPaidOutDonation,
  createPendingDonation,
  getReconciliation,
  issueBatch,
  issueSettlement,
  refundPurchase,
} from '../helpers/money-flow.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

async function getBalance(query) {
  const route = `GET /admin/reconciliation/${query}`;
  const { items } = await requestJson(app, ADMIN, route);
  assert.equal(items.length, 1);
  return items[0];
}

test('totals donations at every stage', async testContext => {
  const emptyApp = await createTestApp({ testContext });
  const paidOut = await createPaidOutDonation(emptyApp);
  await createConfirmedDonation(emptyApp);
  await issueBatch(emptyApp);
  await refundPurchase(emptyApp, paidOut, { amountCents: 1000 });
  const payable = await createConfirmedDonation(emptyApp);
  await refundPurchase(emptyApp, payable, { amountCents: 500 });
  const held = await createConfirmedDonation(emptyApp);
  await updateCharity(emptyApp, held.charity, { active: false });
  const billed = await createPendingDonation(emptyApp);
  await issueSettlement(emptyApp, billed.merchant);
  await createPendingDonation(emptyApp);

  assert.deepEqual(await getReconciliation(emptyApp), {
    isBalanced: true,
    recordedCents: 675,
    unbilledCents: 75,
    billedCents: 600,
    collectedCents: 480,
    outstandingCents: 120,
    merchantCreditCents: 45,
    pendingCents: 240,
    payableCents: 105,
    heldCents: 120,
    issuedPayoutCents: 120,
    paidOutCents: 120,
    charityReceivableCents: 30,
    violations: [],
  });
});

test('shows the credit owed to one merchant', async () => {
  const donation = await createConfirmedDonation(app);
  const { merchant } = donation;
  await refundPurchase(app, donation);

  assert.deepEqual(await getBalance(`merchants?merchantId=${merchant.id}`), {
    merchantId: merchant.id,
    merchantName: merchant.name,
    recordedCents: 0,
    unbilledCents: -120,
    billedCents: 120,
    collectedCents: 120,
    outstandingCents: 0,
    merchantCreditCents: 120,
  });
});

test("clears a charity's receivable when the next payout offsets it", async () => {
  const donation = await createPaidOutDonation(app);
  const { charity } = donation;
  const query = `charities?charityId=${charity.id}`;
  await refundPurchase(app, donation, { amountCents: 2000 });
  await createConfirmedDonation(app, { charity });
  assert.equal((await getBalance(query)).charityReceivableCents, 60);

  await issueBatch(app);

  assert.equal((await getBalance(query)).charityReceivableCents, 0);
});
