import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import times from 'lodash-es/times.js';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import { getLatestDonation } from '../helpers/donations.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  createConfirmedDonation,
  createPendingDonation,
  getReconciliation,
  issueBatch,
  issueSettlement,
  payBatch,
  paySettlement,
  refundPurchase,
  sendBatchRequest,
  sendSettleAllRequest,
  sendSettlementRequest,
} from '../helpers/money-flow.js';
import { getSortedStatusCodes } from '../helpers/requests.js';

const app = await createTestApp();
const secondApp = await createSecondInstance(app, { after });

// These calls cover every merchant and charity, so each test starts with nothing due.
beforeEach(async () => {
  await sendSettleAllRequest(app);
  await sendBatchRequest(app);
});

/** Runs `callback(instance)` eight times at once, across both instances. */
function runConcurrently(callback) {
  return Promise.all(times(8, index => callback(index % 2 ? app : secondApp)));
}

async function listStatuses(user) {
  const { statusHistory } = await getLatestDonation(app, user);
  return statusHistory.map(entry => entry.status);
}

const ONE_SUCCESS = [201, 409, 409, 409, 409, 409, 409, 409];

test('bills once under concurrent settlement calls', async () => {
  const { merchant } = await createPendingDonation(app);

  const responses = await runConcurrently(instance =>
    sendSettlementRequest(instance, merchant),
  );

  assert.deepEqual(getSortedStatusCodes(responses), ONE_SUCCESS);
});

test('bills each merchant once under concurrent calls for all merchants', async () => {
  await Promise.all(times(3, () => createPendingDonation(app)));

  const responses = await runConcurrently(sendSettleAllRequest);

  const totals = responses
    .flatMap(response => response.json().settlements ?? [])
    .map(settlement => settlement.totalCents);
  assert.deepEqual(totals, [120, 120, 120]);
});

test('confirms once under concurrent settlement payments', async () => {
  const { merchant, user } = await createPendingDonation(app);
  const settlement = await issueSettlement(app, merchant);

  await runConcurrently(instance => paySettlement(instance, settlement));

  assert.deepEqual(await listStatuses(user), ['pending', 'confirmed']);
});

test('issues one batch under concurrent calls', async () => {
  await createConfirmedDonation(app);

  const responses = await runConcurrently(sendBatchRequest);

  assert.deepEqual(getSortedStatusCodes(responses), ONE_SUCCESS);
});

test('pays out once under concurrent batch payments', async () => {
  const { user } = await createConfirmedDonation(app);
  const batch = await issueBatch(app);

  await runConcurrently(instance => payBatch(instance, batch));

  const statuses = await listStatuses(user);
  assert.deepEqual(statuses, ['pending', 'confirmed', 'paid_out']);
});

test('stays balanced while feeds, settlements and payouts overlap', async () => {
  const { merchant, card } = await createPendingDonation(app);
  const operations = [
    async () => {
      const purchase = await importPurchase(app, merchant, { card });
      await refundPurchase(app, { merchant, purchase }, { amountCents: 1000 });
    },
    async () => {
      const response = await sendSettlementRequest(secondApp, merchant);
      if (response.statusCode !== 409) {
        await paySettlement(secondApp, response.json());
      }
    },
    async () => {
      const response = await sendBatchRequest(secondApp);
      if (response.statusCode !== 409) {
        await payBatch(secondApp, response.json());
      }
    },
    async () => assert.deepEqual((await getReconciliation(app)).violations, []),
  ];

  await Promise.all(
    operations.map(async runOperation => {
      for (let round = 0; round < 15; round += 1) {
        await runOperation();
      }
    }),
  );

  assert.deepEqual((await getReconciliation(app)).violations, []);
});
