import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import pick from 'lodash-es/pick.js';
import { createTestApp } from '../helpers/app.js';
import { getCharity } from '../helpers/charities.js';
import {
  createCharity,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  createPendingDonation,
  refundPurchase,
} from '../helpers/money-flow.js';
import { requestJson } from '../helpers/requests.js';

const app = await createTestApp();

beforeEach(() => app.clock.setTime('2026-12-30T17:00:00Z'));

async function assertCharityFields(user, expected, query = '') {
  const { items } = await requestJson(app, user, `GET /charities${query}`);
  assert.deepEqual(pick(items[0], Object.keys(expected)), expected);
}

/** 120 cents in 2026, of which 30 are refunded in 2027, and 300 cents in 2027. */
async function createDonationsAcrossNewYear() {
  const donation = await createPendingDonation(app);
  const { merchant, card } = donation;
  app.clock.setTime('2027-01-05T17:00:00Z');
  await refundPurchase(app, donation, { amountCents: 1000 });
  await importPurchase(app, merchant, { card, amountCents: 10000 });
  return donation;
}

test('shows zeros and no goal for a new charity', async () => {
  const { user } = await createSupporterWithCard(app);

  await assertCharityFields(user, {
    raisedCents: 0,
    raisedSince: null,
    communityTotalCents: 0,
    supporterCount: 0,
    goalPercent: null,
  });
});

test("separates the community's total from the supporter's own", async () => {
  const { user, charity } = await createPendingDonation(app);
  await createPendingDonation(app, { charity });

  await assertCharityFields(user, {
    raisedCents: 120,
    communityTotalCents: 240,
    supporterCount: 2,
  });
});

test('rounds the goal percent down, so that 100 means reached', async () => {
  const charity = await createCharity(app, { goalCents: 121 });
  const { user } = await createPendingDonation(app, { charity });

  await assertCharityFields(user, { goalCents: 121, goalPercent: 99 });
});

test('totals the community for this year and the supporter for all years', async () => {
  const { user } = await createDonationsAcrossNewYear();

  await assertCharityFields(user, {
    year: 2027,
    communityTotalCents: 300,
    raisedCents: 390,
    raisedSince: '2026-12-30',
  });
});

test('totals the community for a requested year, net of later refunds', async () => {
  const { user } = await createDonationsAcrossNewYear();

  await assertCharityFields(user, { communityTotalCents: 90 }, '?year=2026');
});

test('shows admins the total of all years', async () => {
  const { charity } = await createDonationsAcrossNewYear();

  assert.equal((await getCharity(app, charity)).totalCents, 390);
});
