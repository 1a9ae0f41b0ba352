import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { updateMerchant } from '../helpers/merchants.js';
import {
  createConfirmedDonation,
  createPendingDonation,
  refundPurchase,
  sendSettleAllRequest,
} from '../helpers/money-flow.js';

const app = await createTestApp();

test('bills more merchants than one transaction takes', async () => {
  for (let index = 0; index < 26; index += 1) {
    await createPendingDonation(app);
  }

  const { settlements, totalCents } = (await sendSettleAllRequest(app)).json();

  assert.equal(settlements.length, 26);
  assert.equal(totalCents, 3120);
});

test('bills a merchant that has since paused', async () => {
  const { merchant } = await createPendingDonation(app);
  await updateMerchant(app, merchant, { status: 'paused' });

  const response = await sendSettleAllRequest(app);

  assert.equal(response.json().totalCents, 120);
});

test('refuses when the only balance is a credit', async () => {
  await refundPurchase(app, await createConfirmedDonation(app));

  const response = await sendSettleAllRequest(app);

  assert.equal(response.statusCode, 409);
  assert.equal(response.json().code, 'nothing_due');
});
