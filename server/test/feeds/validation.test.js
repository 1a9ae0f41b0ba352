import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant } from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import { ADMIN, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

for (const [description, field, value] of [
  ['a missing feedRef', 'feedRef', undefined],
  ['a feedRef of 256 characters', 'feedRef', 'x'.repeat(256)],
  ['a NUL character', 'feedRef', 'ch_\u0000'],
  ['an unpaired surrogate', 'feedRef', 'ch_\ud800'],
  ['a reference in scientific notation', 'feedRef', '1.23457E+15'],
  ['a null fingerprint', 'cardFingerprint', null],
  ['fractional cents', 'amountCents', 40.5],
  ['a negative amount', 'amountCents', -4000],
  ['an amount above 1,000,000.00', 'amountCents', 100_000_001],
  ['a currency name', 'currency', 'dollars'],
  ['an impossible date', 'occurredAt', '2026-02-30T12:00:00Z'],
  ['a date with no time', 'occurredAt', '2026-11-19'],
  ['a time over 24 hours ahead', 'occurredAt', '2026-11-20T17:00:01Z'],
  ['an unknown type', 'type', 'chargeback'],
  ['an unknown status', 'status', 'Mystery'],
]) {
  test(`reports ${description} and stores the other rows`, async () => {
    const report = await importTransactions(app, await createMerchant(app), [
      buildPurchase(app),
      buildPurchase(app, { [field]: value }),
      buildPurchase(app),
    ]);

    assert.equal(report.storedCount, 2);
    assert.deepEqual(
      report.errors.map(error => [error.rowNumber, error.field]),
      [[2, field]],
    );
  });
}

test('reports rows that are not objects', async () => {
  const report = await importTransactions(app, await createMerchant(app), [
    null,
    7,
    'ch_1',
    [],
  ]);

  assert.equal(report.errorCount, 4);
});

test('a row with originalFeedRef and no type is not stored as a purchase', async () => {
  const report = await importTransactions(app, await createMerchant(app), [
    buildPurchase(app, { originalFeedRef: 'ch_1' }),
  ]);

  assert.equal(report.errors[0].field, 'type');
});

test('skips a row with captured: false', async () => {
  const report = await importTransactions(app, await createMerchant(app), [
    buildPurchase(app, { captured: false }),
  ]);

  assert.equal(report.skippedCount, 1);
});

test('lists at most 1,000 errors and counts them all', async () => {
  const report = await importTransactions(
    app,
    await createMerchant(app),
    Array(1001).fill({}),
  );

  assert.equal(report.errors.length, 1000);
  assert.equal(report.errorCount, 1001);
});

test('refuses more than 250,000 rows with a 413 that names the limit', async () => {
  const merchant = await createMerchant(app);

  const response = await sendRequest(
    app,
    ADMIN,
    `POST /feeds/${merchant.id}/transactions`,
    { transactions: Array(250_001).fill(0) },
  );

  assert.equal(response.statusCode, 413);
  assert.match(response.json().message, /250,000 rows/);
});

test('refuses a feed for an unknown merchant', async () => {
  const response = await sendRequest(
    app,
    ADMIN,
    'POST /feeds/999999/transactions',
    {
      transactions: [],
    },
  );

  assert.equal(response.json().message, 'Merchant 999999 not found');
});
