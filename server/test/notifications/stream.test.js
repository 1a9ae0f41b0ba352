import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import {
  createMerchant,
  createSession,
  createSupporter,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { beginTransaction, waitForBlockedQueries } from '../helpers/locks.js';
import {
  insertNotification,
  listInbox,
  openStream,
} from '../helpers/notifications.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function waitForClaimIds(stream, count) {
  const notifications = await stream.waitForNotifications(count);
  return notifications.map(notification => notification.claimId);
}

test('sends its headers before any notification exists', async testContext => {
  const { response } = await openStream(
    testContext,
    app,
    await createSupporter(app),
  );

  assert.equal(response.headers['content-type'], 'text/event-stream');
});

test('delivers a donation that another instance recorded', async testContext => {
  const { user, card } = await createSupporterWithCard(app);
  const merchant = await createMerchant(app, { name: 'Rye & Wren' });
  const stream = await openStream(testContext, app, user);

  await importPurchase(await createSecondInstance(app, testContext), merchant, {
    card,
  });

  const [notification] = await stream.waitForNotifications(1);
  assert.equal(notification.merchantName, 'Rye & Wren');
  assert.equal(notification.donationCents, 120);
});

test('sends a notification as the inbox lists it, under its id', async testContext => {
  const user = await createSupporter(app);
  const stream = await openStream(testContext, app, user);

  await insertNotification(app.pool, user);

  const inbox = await listInbox(app, user);
  assert.deepEqual(await stream.waitForNotifications(1), inbox);
  assert.deepEqual(stream.eventIds, [inbox[0].id]);
});

test("omits another user's notification", async testContext => {
  const user = await createSupporter(app);
  const stream = await openStream(testContext, app, user);

  await insertNotification(app.pool, await createSupporter(app), 1);
  await insertNotification(app.pool, user, 2);

  assert.deepEqual(await waitForClaimIds(stream, 1), ['2']);
});

test('starts after the latest notification without Last-Event-ID', async testContext => {
  const user = await createSupporter(app);
  await insertNotification(app.pool, user, 1);
  const stream = await openStream(testContext, app, user);

  await insertNotification(app.pool, user, 2);

  assert.deepEqual(await waitForClaimIds(stream, 1), ['2']);
});

test('starts after afterId', async testContext => {
  const user = await createSupporter(app);
  await insertNotification(app.pool, user, 1);

  const stream = await openStream(testContext, app, user, {
    query: 'afterId=0',
  });

  assert.deepEqual(await waitForClaimIds(stream, 1), ['1']);
});

test('resumes after Last-Event-ID, over several batches', async testContext => {
  const user = await createSupporter(app);
  await insertNotification(app.pool, user, 1);
  const [lastReceived] = await listInbox(app, user);
  for (let claimId = 2; claimId <= 151; claimId += 1) {
    await insertNotification(app.pool, user, claimId);
  }

  const stream = await openStream(testContext, app, user, {
    query: 'afterId=0',
    headers: { 'last-event-id': lastReceived.id },
  });

  const claimIds = await waitForClaimIds(stream, 150);
  assert.deepEqual([claimIds[0], claimIds[149]], ['2', '151']);
});

test('loses nothing when a later transaction is ready to commit first', async testContext => {
  const user = await createSupporter(app);
  const stream = await openStream(testContext, app, user);
  const firstTransaction = await beginTransaction(testContext, app);
  await insertNotification(firstTransaction, user, 1);

  const secondInsert = insertNotification(app.pool, user, 2);
  await waitForBlockedQueries(app, 1);
  await firstTransaction.query('COMMIT');
  await secondInsert;

  assert.deepEqual(await waitForClaimIds(stream, 2), ['1', '2']);
});

test('refuses a Last-Event-ID that is not an id', async () => {
  const user = await createSupporter(app);

  const response = await sendRequest(
    app,
    user,
    'GET /notifications/stream',
    undefined,
    { 'last-event-id': 'abc' },
  );

  assert.equal(
    response.json().message,
    'last-event-id must be a notification id, or 0, received "abc"',
  );
});

test('ends at sign-out while another session keeps receiving', async testContext => {
  const user = await createSupporter(app);
  const signedOutStream = await openStream(testContext, app, user);
  const otherStream = await openStream(
    testContext,
    app,
    await createSession(app, user),
  );

  await requestJson(app, user, 'DELETE /auth/session');
  await signedOutStream.waitForEnd();
  await insertNotification(app.pool, user, 1);

  assert.deepEqual(await waitForClaimIds(otherStream, 1), ['1']);
});

test('sends nothing to an expired session', async testContext => {
  const user = await createSupporter(app);
  const stream = await openStream(testContext, app, user);
  await app.pool.query(
    'UPDATE sessions SET expires_at = $2 WHERE user_id = $1',
    [user.id, app.clock.now()],
  );

  await insertNotification(app.pool, user);

  await stream.waitForEnd();
  assert.deepEqual(stream.notifications, []);
});

test('delivers after its database connection is terminated', async testContext => {
  const user = await createSupporter(app);
  const stream = await openStream(testContext, app, user);
  await insertNotification(app.pool, user, 1);
  await stream.waitForNotifications(1);

  const { rowCount } = await app.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'nearkind-streams'`,
  );
  await insertNotification(app.pool, user, 2);

  assert.equal(rowCount, 1);
  assert.deepEqual(await waitForClaimIds(stream, 2), ['1', '2']);
});

test('ends when its instance shuts down', async testContext => {
  const instance = await createSecondInstance(app, testContext);
  const stream = await openStream(
    testContext,
    instance,
    await createSupporter(app),
  );

  await instance.close();

  assert.equal(await stream.waitForEnd(), true);
});
