import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario, createMerchant } from '../helpers/factories.js';
import {
  buildPurchase,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import { runTask } from '../helpers/jobs.js';
import { listStoredTransactions } from '../helpers/ledger.js';
import { ADMIN, requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

test('a dry run returns the report of the real import that follows it', async () => {
  const { merchant, card } = await createFeedScenario(app);
  const transactions = [buildPurchase(app, { card }), buildPurchase(app), {}];

  const dryRunReport = await requestJson(
    app,
    ADMIN,
    `POST /feeds/${merchant.id}/transactions?dryRun=true`,
    { transactions },
  );
  const report = await importTransactions(app, merchant, transactions);

  assert.equal(report.storedCount, 2);
  assert.deepEqual(dryRunReport, { ...report, importId: null });
});

test('refuses a misspelled dryRun', async () => {
  const merchant = await createMerchant(app);

  const response = await sendRequest(
    app,
    ADMIN,
    `POST /feeds/${merchant.id}/transactions?dryrun=true`,
    { transactions: [buildPurchase(app)] },
  );

  assert.equal(
    response.json().message,
    '"dryrun" is not a known field; expected dryRun',
  );
});

test('the import history gives the match rate', async () => {
  const { merchant, card } = await createFeedScenario(app);
  await importTransactions(app, merchant, [
    buildPurchase(app, { card }),
    buildPurchase(app),
  ]);

  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/feed-imports?merchantId=${merchant.id}`,
  );

  assert.deepEqual(
    items.map(item => item.matchRate),
    [0.5],
  );
});

test('a stored report holds no fingerprint from a misaligned row', async () => {
  const { importId } = await importTransactions(
    app,
    await createMerchant(app),
    [buildPurchase(app, { currency: 'fp_misplaced' })],
  );

  const { errors } = await requestJson(
    app,
    ADMIN,
    `GET /admin/feed-imports/${importId}`,
  );

  assert.equal(errors[0].message, 'currency must be a code such as USD');
});

test('the transaction lookup shows why a purchase did not qualify', async () => {
  const { feedRef } = await importPurchase(app, await createMerchant(app));

  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/transactions?feedRef=${feedRef}`,
  );

  assert.deepEqual(
    items.map(item => item.unqualifiedReason),
    ['card_not_linked'],
  );
});

for (const [days, expectedFingerprint] of [
  [89, 'fp_unknown'],
  [90, null],
]) {
  test(`an unmatched fingerprint is ${expectedFingerprint ? 'kept' : 'erased'} after ${days} days`, async () => {
    const merchant = await createMerchant(app);
    await importPurchase(app, merchant, { cardFingerprint: 'fp_unknown' });
    app.clock.advance({ days });

    await runTask(app, 'eraseExpiredFingerprints');

    const [transaction] = await listStoredTransactions(app, merchant);
    assert.equal(transaction.cardFingerprint, expectedFingerprint);
  });
}

test("a linked card's fingerprint is kept after 90 days", async () => {
  const { merchant, card } = await createFeedScenario(app);
  await importPurchase(app, merchant, { card });
  app.clock.advance({ days: 90 });

  await runTask(app, 'eraseExpiredFingerprints');

  const [transaction] = await listStoredTransactions(app, merchant);
  assert.equal(transaction.cardFingerprint, card.fingerprint);
});

test('a resent row does not conflict with an erased fingerprint', async () => {
  const merchant = await createMerchant(app);
  const purchase = await importPurchase(app, merchant);
  app.clock.advance({ days: 90 });
  await runTask(app, 'eraseExpiredFingerprints');

  const report = await importTransactions(app, merchant, [purchase]);

  assert.equal(report.duplicateCount, 1);
  assert.deepEqual(report.conflicts, []);
});
