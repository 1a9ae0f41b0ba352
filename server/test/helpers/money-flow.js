import { createMerchant, createSupporterWithCard } from './factories.js';
import { buildRefund, importPurchase, importTransactions } from './feeds.js';
import { ADMIN, parseSuccess, requestJson, sendRequest } from './requests.js';

/** A pending donation of 120 cents, from a 40.00 purchase at a new 3% merchant. */
export async function createPendingDonation(app, options = {}) {
  const merchant = options.merchant ?? (await createMerchant(app));
  const supporter = await createSupporterWithCard(app, options);
  const purchase = await importPurchase(app, merchant, {
    card: supporter.card,
  });
  return { ...supporter, merchant, purchase };
}

/** Like createPendingDonation, with its `settlement` paid. */
export async function createConfirmedDonation(app, options) {
  const donation = await createPendingDonation(app, options);
  const settlement = await collectBalance(app, donation.merchant);
  return { ...donation, settlement };
}

/** Like createConfirmedDonation, with its `batch` paid. */
export async function createPaidOutDonation(app, options) {
  const donation = await createConfirmedDonation(app, options);
  const batch = await payBatch(app, await issueBatch(app));
  return { ...donation, batch };
}

/** Refunds in full unless `fields` has `amountCents`. */
export function refundPurchase(app, { merchant, purchase }, fields) {
  const refund = buildRefund(app, purchase, fields);
  return importTransactions(app, merchant, [refund]);
}

export function sendSettlementRequest(app, merchant) {
  const body = { merchantId: merchant.id };
  return sendRequest(app, ADMIN, 'POST /admin/settlements', body);
}

export function sendSettleAllRequest(app) {
  return sendRequest(app, ADMIN, 'POST /admin/settlements/all');
}

export async function issueSettlement(app, merchant) {
  return parseSuccess(await sendSettlementRequest(app, merchant));
}

export function paySettlement(app, { id }, paymentReference = 'ACH 1') {
  const route = `POST /admin/settlements/${id}/payment`;
  return requestJson(app, ADMIN, route, { paymentReference });
}

export async function collectBalance(app, merchant) {
  return paySettlement(app, await issueSettlement(app, merchant));
}

export function sendBatchRequest(app) {
  return sendRequest(app, ADMIN, 'POST /admin/payout-batches', {});
}

export async function issueBatch(app) {
  return parseSuccess(await sendBatchRequest(app));
}

export function payBatch(app, { id }, paymentReference = 'Wire 1') {
  const route = `POST /admin/payout-batches/${id}/payment`;
  return requestJson(app, ADMIN, route, { paymentReference });
}

export function getReconciliation(app) {
  return requestJson(app, ADMIN, 'GET /admin/reconciliation');
}
