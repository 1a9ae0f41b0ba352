import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { getLatestDonation, listDonations } from '../helpers/donations.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  createConfirmedDonation,
  createPendingDonation,
  issueSettlement,
  paySettlement,
  refundPurchase,
  sendSettlementRequest,
} from '../helpers/money-flow.js';
import { ADMIN, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

test("bills only the merchant's own unbilled entries", async () => {
  const { merchant, card } = await createConfirmedDonation(app);
  await createPendingDonation(app);
  await importPurchase(app, merchant, { card, amountCents: 1000 });
  await importPurchase(app, merchant, { card, amountCents: 2500 });

  const settlement = await issueSettlement(app, merchant);

  assert.equal(settlement.totalCents, 105);
  assert.equal(settlement.status, 'issued');
});

test('leaves a billed donation pending until the payment', async () => {
  const { merchant, user } = await createPendingDonation(app);

  await issueSettlement(app, merchant);

  assert.equal((await getLatestDonation(app, user)).status, 'pending');
});

test('confirms only the donations that the paid settlement billed', async () => {
  const { merchant, user, card } = await createPendingDonation(app);
  const settlement = await issueSettlement(app, merchant);
  await importPurchase(app, merchant, { card });

  await paySettlement(app, settlement);

  const statuses = (await listDonations(app, user)).map(row => row.status);
  assert.deepEqual(statuses, ['pending', 'confirmed']);
});

test('keeps a donation reversed when its settlement is paid', async () => {
  const donation = await createPendingDonation(app);
  const settlement = await issueSettlement(app, donation.merchant);
  await refundPurchase(app, donation);

  await paySettlement(app, settlement);

  const { status } = await getLatestDonation(app, donation.user);
  assert.equal(status, 'reversed');
});

test('changes nothing when a payment is repeated', async () => {
  const { settlement } = await createConfirmedDonation(app);
  app.clock.advance({ days: 1 });

  const repeated = await paySettlement(app, settlement, 'Another reference');

  assert.deepEqual(repeated, settlement);
});

test('refuses a merchant with no unbilled entries', async () => {
  const { merchant } = await createConfirmedDonation(app);

  const response = await sendSettlementRequest(app, merchant);

  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'nothing_due');
});

test('answers 404 for an unknown merchant', async () => {
  const response = await sendSettlementRequest(app, { id: '999999' });

  assert.equal(response.statusCode, 404);
});

test('credits a refund after billing to the next settlement', async () => {
  const donation = await createConfirmedDonation(app);
  const { merchant, card } = donation;
  await refundPurchase(app, donation, { amountCents: 1000 });
  await importPurchase(app, merchant, { card, amountCents: 5000 });

  const settlement = await issueSettlement(app, merchant);

  const { donationCents, creditCents, totalCents } = settlement;
  assert.deepEqual([donationCents, creditCents, totalCents], [150, 30, 120]);
});

test('carries a negative balance forward', async () => {
  const donation = await createConfirmedDonation(app);
  const { merchant, card } = donation;
  await refundPurchase(app, donation);
  await importPurchase(app, merchant, { card, amountCents: 1000 });

  const refusal = await sendSettlementRequest(app, merchant);
  await importPurchase(app, merchant, { card, amountCents: 10000 });
  const settlement = await issueSettlement(app, merchant);

  assert.match(refusal.json().message, /has a credit of 90 cents/);
  assert.equal(settlement.totalCents, 210);
});

test('issues entries that sum to zero as paid, which confirms them', async () => {
  const donation = await createConfirmedDonation(app);
  const { merchant, card, user } = donation;
  await refundPurchase(app, donation);
  await importPurchase(app, merchant, { card });

  const settlement = await issueSettlement(app, merchant);

  assert.deepEqual([settlement.totalCents, settlement.status], [0, 'paid']);
  assert.equal((await getLatestDonation(app, user)).status, 'confirmed');
});

test("lists one merchant's settlements by status", async () => {
  const { merchant, card } = await createConfirmedDonation(app);
  await importPurchase(app, merchant, { card });
  const unpaidSettlement = await issueSettlement(app, merchant);

  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/settlements?merchantId=${merchant.id}&status=issued`,
  );

  assert.deepEqual(items, [unpaidSettlement]);
});
