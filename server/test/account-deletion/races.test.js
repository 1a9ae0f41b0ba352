import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../src/lib/database.js';
import { createTestApp } from '../helpers/app.js';
import {
  createCardholder,
  createPaymentMethod,
  postCard,
} from '../helpers/cards.js';
import {
  findTablesContaining,
  findTablesWithUserId,
} from '../helpers/database-scan.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { buildPurchase, importTransactions } from '../helpers/feeds.js';
import { runQueuedJobs } from '../helpers/jobs.js';
import { waitForBlockedQueries } from '../helpers/locks.js';
import { requestJson } from '../helpers/requests.js';

const app = await createTestApp();
const merchant = await createMerchant(app);

/** Blocks the first operation at its write to `table` until the second one waits for it. */
async function overlapOperations(table, operations) {
  const results = [];
  await runInTransaction(app.pool, async client => {
    await client.query(`LOCK TABLE ${table} IN SHARE MODE`);
    for (const startOperation of operations) {
      results.push(startOperation());
      await waitForBlockedQueries(app, results.length);
    }
  });
  return Promise.all(results);
}

test('anonymizes the donation of a feed that matched the card first', async () => {
  const { user, card } = await createCardholder(app);

  const [report] = await overlapOperations('transactions', [
    () => importTransactions(app, merchant, [buildPurchase(app, { card })]),
    () => requestJson(app, user, 'DELETE /me'),
  ]);

  assert.equal(report.donationCount, 1);
  assert.deepEqual(await findTablesWithUserId(app, user), []);
  assert.deepEqual(await findTablesContaining(app, [card.fingerprint]), []);
});

test('records no donation from a feed that starts during the deletion', async () => {
  const { user, card } = await createCardholder(app);

  const [, report] = await overlapOperations('follows', [
    () => requestJson(app, user, 'DELETE /me'),
    () => importTransactions(app, merchant, [buildPurchase(app, { card })]),
  ]);

  assert.equal(report.donationCount, 0);
  assert.deepEqual(await findTablesWithUserId(app, user), []);
});

test('refuses and detaches a card that is posted during the deletion', async () => {
  const user = await createSupporter(app);
  const paymentMethodId = await createPaymentMethod(app, user);

  const [, response] = await overlapOperations('follows', [
    () => requestJson(app, user, 'DELETE /me'),
    () => postCard(app, user, paymentMethodId),
  ]);
  await runQueuedJobs(app);

  assert.equal(response.statusCode, 401);
  assert.equal(app.paymentProvider.isAttached(paymentMethodId), false);
});
