import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { systemClock } from '../../src/lib/clock.js';
import { requestEmailVerification } from '../../src/modules/auth/service.js';
import { createTestApp } from '../helpers/app.js';
import { createSupporter } from '../helpers/factories.js';
import { buildPurchase } from '../helpers/feeds.js';
import { createFeedScenario, getCharityTotals } from '../helpers/ledger.js';
import {
  beginTransaction,
  waitForBlockedQuery,
} from '../helpers/notifications.js';
import {
  isHealthy,
  postFeed,
  startApiProcess,
  startWorkerProcess,
} from '../helpers/processes.js';
import { startSmtpServer } from '../helpers/smtp.js';
import { waitUntil } from '../helpers/wait.js';

const app = await createTestApp({ clock: systemClock });
const smtp = await startSmtpServer();
const { databaseUrl } = app.config;

/** Starts an import of 3,000 donations of 120 cents, and holds it before its last write. */
async function startBlockedImport(testContext) {
  const { merchant, card, charity } = await createFeedScenario(app);
  const transactions = Array.from({ length: 3000 }, () =>
    buildPurchase(app, { card }),
  );
  const api = await startApiProcess(testContext, databaseUrl);
  const lockHolder = await beginTransaction(testContext, app);
  await lockHolder.query('LOCK TABLE charity_year_totals');
  const response = postFeed(api, merchant, transactions).catch(error => error);
  await waitForBlockedQuery(app);
  const releaseLock = () => lockHolder.query('ROLLBACK');
  return { api, merchant, charity, transactions, response, releaseLock };
}

function waitForRowCount(table, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await app.pool.query(`SELECT FROM ${table}`);
    return rowCount === expectedCount;
  });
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

test("another worker runs a killed worker's job once its heartbeat is two minutes old", async testContext => {
  const silentSmtp = createServer(socket =>
    socket.on('error', () => {}).resume(),
  );
  await once(silentSmtp.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => silentSmtp.close());
  const user = await createSupporter(app);
  await requestEmailVerification(app.pool, user.id);
  const worker = startWorkerProcess(testContext, {
    databaseUrl,
    smtpUrl: `smtp://127.0.0.1:${silentSmtp.address().port}`,
  });
  await once(silentSmtp, 'connection');
  await waitForRowCount('worker_heartbeats', 1);

  await worker.sendSignal('SIGKILL');
  await app.pool.query(
    "UPDATE worker_heartbeats SET last_seen_at = last_seen_at - interval '2 minutes'",
  );
  startWorkerProcess(testContext, { databaseUrl, smtpUrl: smtp.smtpUrl });

  await waitUntil(() => smtp.listMessages(user.email).length > 0);
  assert.equal(smtp.listMessages(user.email).length, 1);
});

test('two workers run each job once', async testContext => {
  const users = await Promise.all(
    Array.from({ length: 20 }, () => createSupporter(app)),
  );
  await app.pool.query('DELETE FROM worker_heartbeats');
  startWorkerProcess(testContext, { databaseUrl, smtpUrl: smtp.smtpUrl });
  startWorkerProcess(testContext, { databaseUrl, smtpUrl: smtp.smtpUrl });
  await waitForRowCount('worker_heartbeats', 2);

  await Promise.all(
    users.map(user => requestEmailVerification(app.pool, user.id)),
  );

  await waitForRowCount('graphile_worker.jobs', 0);
  assert.deepEqual(
    users.map(user => smtp.listMessages(user.email).length),
    Array(20).fill(1),
  );
});
