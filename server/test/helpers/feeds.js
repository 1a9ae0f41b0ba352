import { randomUUID } from 'node:crypto';
import { ADMIN, parseSuccess, requestJson, sendRequest } from './requests.js';

/** A feed row for a 40.00 purchase on `card` at the current time. */
export function buildPurchase(app, { card, ...fields } = {}) {
  return {
    feedRef: `ch_${randomUUID()}`,
    cardFingerprint: card?.fingerprint ?? 'fp_not_linked',
    amountCents: 4000,
    currency: 'USD',
    occurredAt: app.clock.now().toISOString(),
    ...fields,
  };
}

/** A feed row that refunds `purchase`, in full unless `fields` has `amountCents`. */
export function buildRefund(app, purchase, fields) {
  return {
    type: 'refund',
    feedRef: `re_${randomUUID()}`,
    originalFeedRef: purchase.feedRef,
    amountCents: purchase.amountCents,
    occurredAt: app.clock.now().toISOString(),
    ...fields,
  };
}

/** Uploads `transactions` as JSON and returns the import report. */
export function importTransactions(app, merchant, transactions) {
  return requestJson(app, ADMIN, `POST /feeds/${merchant.id}/transactions`, {
    transactions,
  });
}

/** Uploads one purchase, built from `fields`, and returns its feed row. */
export async function importPurchase(app, merchant, fields) {
  const purchase = buildPurchase(app, fields);
  await importTransactions(app, merchant, [purchase]);
  return purchase;
}

export function sendVoidRequest(app, { importId }) {
  const route = `POST /admin/feed-imports/${importId}/void`;
  return sendRequest(app, ADMIN, route, { reason: 'Wrong file' });
}

/** Uploads one purchase, built from `fields`, and voids its import. */
export async function importVoidedPurchase(app, merchant, fields) {
  const report = await importTransactions(app, merchant, [
    buildPurchase(app, fields),
  ]);
  parseSuccess(await sendVoidRequest(app, report));
}
