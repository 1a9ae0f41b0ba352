import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  blockConnections,
  getDatabaseName,
  runOnDatabaseServer,
} from '../../dev/databases.js';
import { startJobRunner } from '../../src/job-runner.js';
import { requestEmailVerification } from '../../src/modules/auth/service.js';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario, createSupporter } from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { openStream } from '../helpers/notifications.js';
import { sendRequest } from '../helpers/requests.js';
import { waitUntil } from '../helpers/wait.js';

const app = await createTestApp();

/** Drops every connection to the app's database, and refuses new ones while `callback` runs. */
function runDuringOutage(callback) {
  const databaseName = getDatabaseName(app.config.databaseUrl);
  return runOnDatabaseServer(app.config.databaseUrl, async client => {
    await blockConnections(client, databaseName);
    try {
      return await callback();
    } finally {
      await client.query(
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
      );
    }
  });
}

for (const route of ['GET /health', 'GET /me']) {
  test(`${route} answers 503 during an outage`, async () => {
    const user = await createSupporter(app);

    const response = await runDuringOutage(() => sendRequest(app, user, route));

    assert.equal(response.statusCode, 503);
    assert.deepEqual(response.json(), {
      code: 'service_unavailable',
      message: 'Nearkind is unavailable right now. Try again in a moment.',
    });
  });
}

test('requests succeed after an outage without a restart', async () => {
  const user = await createSupporter(app);
  await runDuringOutage(() => sendRequest(app, user, 'GET /me'));

  const response = await sendRequest(app, user, 'GET /me');

  assert.equal(response.statusCode, 200);
});

test('an open stream delivers a donation after an outage', async testContext => {
  const { user, merchant, card } = await createFeedScenario(app);
  const stream = await openStream(testContext, app, user);
  await runDuringOutage(() => sendRequest(app, user, 'GET /me'));

  await importPurchase(app, merchant, { card });

  const [notification] = await stream.waitForNotifications(1);
  assert.equal(notification.donationCents, 120);
});

test('the worker runs a job after an outage', async testContext => {
  const user = await createSupporter(app);
  const runner = await startJobRunner(app);
  testContext.after(() => runner.stop());
  await runDuringOutage(() => sendRequest(app, user, 'GET /me'));

  await requestEmailVerification(app.pool, user.id);

  await waitUntil(() => app.mailer.sentMessages.length > 0);
  assert.equal(app.mailer.sentMessages.length, 1);
});
