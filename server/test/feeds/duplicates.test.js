import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createTestApp } from '../helpers/app.js';
import {
  createFeedScenario,
  createMerchant,
  createSupporterWithCard,
} from '../helpers/factories.js';
import {
  buildPurchase,
  buildRefund,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import { getCharityTotals, listLedgerCents } from '../helpers/ledger.js';

const app = await createTestApp();

test('a resent feedRef creates no second donation', async () => {
  const { merchant, card } = await createFeedScenario(app);
  const purchase = await importPurchase(app, merchant, { card });

  const report = await importTransactions(app, merchant, [purchase]);

  assert.equal(report.duplicateCount, 1);
  assert.deepEqual(report.conflicts, []);
  assert.deepEqual(await listLedgerCents(app, merchant), [120]);
});

test('a feedRef repeated in one upload donates on its first amount', async () => {
  const { merchant, card } = await createFeedScenario(app);
  const purchase = buildPurchase(app, { card, amountCents: 4000 });

  await importTransactions(app, merchant, [
    purchase,
    { ...purchase, amountCents: 9000 },
  ]);

  assert.deepEqual(await listLedgerCents(app, merchant), [120]);
});

test('a feedRef repeated in a later chunk of one upload is a duplicate', async () => {
  const merchant = await createMerchant(app);
  const purchases = times(5000, () => buildPurchase(app));

  const report = await importTransactions(app, merchant, [
    ...purchases,
    purchases[0],
  ]);

  assert.equal(report.storedCount, 5000);
  assert.equal(report.duplicateCount, 1);
});

for (const [field, value] of [
  ['amountCents', 4001],
  ['cardFingerprint', 'fp_other'],
  ['occurredAt', '2026-11-19T17:00:01Z'],
]) {
  test(`lists a resent feedRef with another ${field} as a conflict`, async () => {
    const merchant = await createMerchant(app);
    const purchase = await importPurchase(app, merchant, { feedRef: 'ch_1' });

    const report = await importTransactions(app, merchant, [
      { ...purchase, [field]: value },
    ]);

    assert.equal(report.conflicts[0].feedRef, 'ch_1');
    assert.deepEqual(report.conflicts[0].fields, [field]);
  });
}

test("lists a refund row that reuses a purchase's feedRef as a conflict", async () => {
  const merchant = await createMerchant(app);
  const purchase = await importPurchase(app, merchant);

  const report = await importTransactions(app, merchant, [
    buildRefund(app, purchase, { feedRef: purchase.feedRef }),
  ]);

  assert.deepEqual(report.conflicts[0].fields, ['type']);
});

for (const [storedRef, resentRef] of [
  ['000123', '123'],
  ['123', '000123'],
]) {
  test(`a purchase stored as ${storedRef} and resent as ${resentRef} is a conflict`, async () => {
    const merchant = await createMerchant(app);
    const purchase = await importPurchase(app, merchant, {
      feedRef: storedRef,
    });

    const report = await importTransactions(app, merchant, [
      { ...purchase, feedRef: resentRef },
    ]);

    assert.equal(report.storedCount, 0);
    assert.match(report.conflicts[0].message, /leading zeros/);
  });
}

test('feedRefs 007 and 7 with different amounts are two purchases', async () => {
  const merchant = await createMerchant(app);
  const purchase = await importPurchase(app, merchant, { feedRef: '007' });

  const report = await importTransactions(app, merchant, [
    { ...purchase, feedRef: '7', amountCents: 900 },
  ]);

  assert.equal(report.storedCount, 1);
});

test('only the merchant and the feedRef identify a purchase', async () => {
  const { merchant, card, charity } = await createFeedScenario(app);
  const purchase = buildPurchase(app, { card, feedRef: 'ch_1' });

  await importTransactions(app, merchant, [
    purchase,
    { ...purchase, feedRef: 'ch_2' },
  ]);
  await importTransactions(app, await createMerchant(app), [purchase]);

  assert.equal((await getCharityTotals(app, charity)).donationCount, 3);
});

test('overlapping concurrent uploads store each purchase once', async () => {
  const { merchant, card, charity } = await createFeedScenario(app);
  const purchases = times(500, () => buildPurchase(app, { card }));

  await Promise.all(
    [purchases, purchases.toReversed(), purchases, purchases.toReversed()].map(
      transactions => importTransactions(app, merchant, transactions),
    ),
  );

  assert.equal((await getCharityTotals(app, charity)).totalCents, 60_000);
});

test("concurrent uploads of different merchants keep a charity's totals exact", async () => {
  const { card, charity } = await createSupporterWithCard(app);
  const merchants = await Promise.all(times(6, () => createMerchant(app)));

  await Promise.all(
    merchants.map(merchant => importPurchase(app, merchant, { card })),
  );

  assert.deepEqual(await getCharityTotals(app, charity), {
    totalCents: 720,
    donationCount: 6,
    supporterCount: 1,
  });
});
