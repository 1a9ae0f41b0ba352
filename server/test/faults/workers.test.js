import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { requestEmailVerification } from '../../src/modules/auth/service.js';
import { createTestApp } from '../helpers/app.js';
import { createSupporter } from '../helpers/factories.js';
import { startWorkerProcess } from '../helpers/processes.js';
import { startSmtpServer } from '../helpers/smtp.js';
import { waitUntil } from '../helpers/wait.js';

const smtp = await startSmtpServer();

function waitForRowCount(app, table, expectedCount) {
  return waitUntil(async () => {
    const { rowCount } = await app.pool.query(`SELECT FROM ${table}`);
    return rowCount === expectedCount;
  });
}

/** Starts a server that accepts connections and never sends the SMTP greeting. */
async function startUnresponsiveServer(testContext) {
  const server = createServer(socket => socket.on('error', () => {}).resume());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());
  return server;
}

// A killed worker can leave a job locked, so each test has its own database.
test("another worker runs a killed worker's job once its heartbeat is two minutes old", async testContext => {
  const app = await createTestApp({ testContext });
  const unresponsiveServer = await startUnresponsiveServer(testContext);
  const user = await createSupporter(app);
  await requestEmailVerification(app.pool, user.id);
  const worker = startWorkerProcess(
    testContext,
    app,
    `smtp://127.0.0.1:${unresponsiveServer.address().port}`,
  );
  await once(unresponsiveServer, 'connection');
  await waitForRowCount(app, 'worker_heartbeats', 1);

  await worker.sendSignal('SIGKILL');
  await app.pool.query(
    "UPDATE worker_heartbeats SET last_seen_at = last_seen_at - interval '2 minutes'",
  );
  startWorkerProcess(testContext, app, smtp.smtpUrl);

  await waitUntil(() => smtp.listMessages(user.email).length > 0);
  assert.equal(smtp.listMessages(user.email).length, 1);
});

test('two workers run each job once', async testContext => {
  const app = await createTestApp({ testContext });
  const users = await Promise.all(times(20, () => createSupporter(app)));
  startWorkerProcess(testContext, app, smtp.smtpUrl);
  startWorkerProcess(testContext, app, smtp.smtpUrl);
  await waitForRowCount(app, 'worker_heartbeats', 2);

  await Promise.all(
    users.map(user => requestEmailVerification(app.pool, user.id)),
  );

  await waitForRowCount(app, 'graphile_worker.jobs', 0);
  assert.deepEqual(
    users.map(user => smtp.listMessages(user.email).length),
    Array(20).fill(1),
  );
});
