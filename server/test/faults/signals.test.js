import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { systemClock } from '../../src/lib/clock.js';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/factories.js';
import { buildPurchase } from '../helpers/feeds.js';
import { getCharityTotals } from '../helpers/ledger.js';
import { beginTransaction, waitForBlockedQueries } from '../helpers/locks.js';
import { isHealthy, postFeed, startApiProcess } from '../helpers/processes.js';
import { waitUntil } from '../helpers/wait.js';

// The API process reads the system clock.
const app = await createTestApp({ clock: systemClock });
const { databaseUrl } = app.config;

/** Starts an import of 3,000 donations of 120 cents, and blocks it before its last write. */
async function startBlockedImport(testContext) {
  const { merchant, card, charity } = await createFeedScenario(app, {
    cardFields: { expYear: app.clock.now().getFullYear() + 1 },
  });
  const transactions = times(3000, () => buildPurchase(app, { card }));
  const api = await startApiProcess(testContext, databaseUrl);
  const lockHolder = await beginTransaction(testContext, app);
  await lockHolder.query('LOCK TABLE charity_year_totals');
  const response = postFeed(api, merchant, transactions).catch(error => error);
  await waitForBlockedQueries(app, 1);
  const releaseLock = () => lockHolder.query('ROLLBACK');
  return { api, merchant, charity, transactions, response, releaseLock };
}

test('a resend after SIGKILL during an import counts each purchase once', async testContext => {
  const { api, merchant, charity, transactions, releaseLock } =
    await startBlockedImport(testContext);

  await api.sendSignal('SIGKILL');
  await releaseLock();
  await postFeed(
    await startApiProcess(testContext, databaseUrl),
    merchant,
    transactions,
  );

  assert.equal((await getCharityTotals(app, charity)).totalCents, 360_000);
});

test('SIGTERM lets a running import finish before the API exits', async testContext => {
  const { api, response, releaseLock } = await startBlockedImport(testContext);

  const exit = api.sendSignal('SIGTERM');
  await waitUntil(async () => !(await isHealthy(api.origin)));
  await releaseLock();

  assert.equal((await response).status, 200);
  assert.equal((await exit).exitCode, 0);
});
