import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createSupporter } from '../helpers/factories.js';
import { beginTransaction, waitForBlockedQueries } from '../helpers/locks.js';
import { insertNotification, listInbox } from '../helpers/notifications.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function createThreeNotifications() {
  const user = await createSupporter(app);
  for (const claimId of [1, 2, 3]) {
    await insertNotification(app.pool, user, claimId);
  }
  const [, middle] = await listInbox(app, user);
  return { user, middleId: middle.id };
}

async function listReadFlags(user) {
  return (await listInbox(app, user)).map(notification => notification.isRead);
}

test('pages through the inbox, newest first', async () => {
  const { user } = await createThreeNotifications();

  const firstPage = await requestJson(app, user, 'GET /notifications?limit=2');
  const secondPage = await requestJson(
    app,
    user,
    `GET /notifications?limit=2&cursor=${firstPage.nextCursor}`,
  );

  assert.deepEqual(
    [firstPage, secondPage].map(page => page.items.map(item => item.claimId)),
    [['3', '2'], ['1']],
  );
});

test('marks one notification as read', async () => {
  const { user, middleId } = await createThreeNotifications();

  await requestJson(app, user, `POST /notifications/${middleId}/read`);

  assert.deepEqual(await listReadFlags(user), [false, true, false]);
});

test('leaves a notification after throughId unread', async () => {
  const { user, middleId } = await createThreeNotifications();

  await requestJson(app, user, 'POST /notifications/read', {
    throughId: middleId,
  });

  assert.deepEqual(await listReadFlags(user), [false, true, true]);
});

test('counts unread notifications', async () => {
  const { user, middleId } = await createThreeNotifications();
  await requestJson(app, user, `POST /notifications/${middleId}/read`);

  const body = await requestJson(app, user, 'GET /notifications/unread-count');

  assert.deepEqual(body, { unreadCount: 2 });
});

test("returns 404 for another user's notification", async () => {
  const { middleId } = await createThreeNotifications();

  const response = await sendRequest(
    app,
    await createSupporter(app),
    `POST /notifications/${middleId}/read`,
  );

  assert.equal(response.statusCode, 404);
});

test('inserts nothing for a user whose deletion commits during the insert', async testContext => {
  const user = await createSupporter(app);
  const deletion = await beginTransaction(testContext, app);
  await deletion.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  await deletion.query(
    'UPDATE users SET deleted_at = now(), email = NULL WHERE id = $1',
    [user.id],
  );

  const insert = insertNotification(app.pool, user);
  await waitForBlockedQueries(app, 1);
  await deletion.query('COMMIT');
  await insert;

  assert.deepEqual(await listInbox(app, user), []);
});
