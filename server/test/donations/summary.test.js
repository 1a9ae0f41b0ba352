import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sumBy from 'lodash-es/sumBy.js';
import { createTestApp } from '../helpers/app.js';
import { addCharity, getCharity, switchCharity } from '../helpers/charities.js';
import { getDonationSummary, listDonations } from '../helpers/donations.js';
import {
  createCharity,
  createFeedScenario,
  createSupporter,
} from '../helpers/factories.js';
import {
  buildRefund,
  importPurchase,
  importTransactions,
} from '../helpers/feeds.js';
import { collectBalance, issueBatch, payBatch } from '../helpers/money-flow.js';
import { listItems, requestJson } from '../helpers/requests.js';

const app = await createTestApp();

beforeEach(() => app.clock.setTime('2026-11-19T17:00:00Z'));

/** Uploads on January 3 a history that nets 120 + 0 + 15 cents in 2026 and 0 + 180 in 2027. */
async function createNewYearHistory() {
  const scenario = await createFeedScenario(app);
  const { merchant, card } = scenario;
  app.clock.setTime('2027-01-03T20:00:00Z');
  for (const [occurredAt, amountCents, refundCents] of [
    ['2026-11-25T20:00:00Z', 4000, 0],
    ['2026-12-30T20:00:00Z', 6000, 6000],
    ['2027-01-01T04:30:00Z', 2500, 2000],
    ['2027-01-01T08:00:00Z', 3000, 2950],
    ['2027-01-02T20:00:00Z', 10000, 4000],
  ]) {
    const purchase = await importPurchase(app, merchant, {
      card,
      occurredAt,
      amountCents,
    });
    if (refundCents > 0) {
      await importTransactions(app, merchant, [
        buildRefund(app, purchase, { amountCents: refundCents }),
      ]);
    }
  }
  return scenario;
}

test('is zero for a supporter without donations', async () => {
  const summary = await getDonationSummary(app, await createSupporter(app));

  assert.equal(summary.totalCents, 0);
  assert.equal(summary.donationCount, 0);
});

test("agrees with the list and the charity on this year's total after refunds", async () => {
  const { user } = await createNewYearHistory();

  const summary = await getDonationSummary(app, user, { year: 2027 });
  const donations = await listDonations(app, user, { year: 2027 });
  const charities = await listItems(app, user, '/charities');

  assert.equal(summary.totalCents, 180);
  assert.equal(sumBy(donations, 'netDonationCents'), 180);
  assert.equal(charities[0].communityTotalCents, 180);
});

test('agrees with the charity on the total of all years after refunds', async () => {
  const { user, charity } = await createNewYearHistory();

  const summary = await getDonationSummary(app, user);
  const charities = await listItems(app, user, '/charities');

  assert.equal(summary.totalCents, 315);
  assert.equal(charities[0].raisedCents, 315);
  assert.equal((await getCharity(app, charity)).totalCents, 315);
});

test('totals merchant-local months and does not count reversed donations', async () => {
  const { user } = await createNewYearHistory();

  const { months } = await getDonationSummary(app, user, { year: 2026 });

  assert.deepEqual(months, [
    { month: '2026-12', totalCents: 15, donationCount: 1 },
    { month: '2026-11', totalCents: 120, donationCount: 1 },
  ]);
});

test('adds the months of the year before the requested one', async () => {
  const { user } = await createNewYearHistory();

  const summary = await getDonationSummary(app, user, { year: 2027 });

  assert.deepEqual(
    summary.previousYearMonths.map(({ month }) => month),
    ['2026-12', '2026-11'],
  );
});

test('lists every year under a year filter', async () => {
  const { user } = await createNewYearHistory();

  const { years } = await getDonationSummary(app, user, { year: 2027 });

  assert.deepEqual(years, [
    { year: 2027, totalCents: 180, donationCount: 1 },
    { year: 2026, totalCents: 135, donationCount: 2 },
  ]);
});

test('totals each status', async () => {
  const { user, card, merchant } = await createFeedScenario(app);
  await importPurchase(app, merchant, { card, amountCents: 4000 });
  await collectBalance(app, merchant);
  await payBatch(app, await issueBatch(app));
  await importPurchase(app, merchant, { card, amountCents: 2000 });
  await collectBalance(app, merchant);
  await importPurchase(app, merchant, { card, amountCents: 1000 });

  const { pendingCents, confirmedCents, paidOutCents } =
    await getDonationSummary(app, user);

  assert.deepEqual([pendingCents, confirmedCents, paidOutCents], [30, 60, 120]);
});

test('still totals and offers a charity that the supporter has removed', async () => {
  const charity = await createCharity(app, { name: 'Past Charity' });
  const nextCharity = await createCharity(app, { name: 'Next Charity' });
  const { user, card, merchant } = await createFeedScenario(app, { charity });
  await importPurchase(app, merchant, { card });
  app.clock.advance({ days: 1 });
  await addCharity(app, user, nextCharity);
  await switchCharity(app, user, nextCharity);
  await requestJson(app, user, `DELETE /charities/${charity.id}`);
  await importPurchase(app, merchant, { card, amountCents: 1000 });

  const summary = await getDonationSummary(app, user, {
    charityId: charity.id,
  });

  assert.equal(summary.totalCents, 120);
  assert.deepEqual(
    summary.charities.map(({ name }) => name),
    ['Next Charity', 'Past Charity'],
  );
});
