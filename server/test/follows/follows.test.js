import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import {
  createMerchant,
  createSupporter,
  followMerchant,
} from '../helpers/factories.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function isFollowed(user, merchant) {
  const detail = await requestJson(app, user, `GET /merchants/${merchant.id}`);
  return detail.isFollowed;
}

test('following is idempotent', async () => {
  const user = await createSupporter(app);
  const merchant = await createMerchant(app);

  await requestJson(app, user, `POST /follows/${merchant.id}`);
  await requestJson(app, user, `POST /follows/${merchant.id}`);

  assert.equal(await isFollowed(user, merchant), true);
});

test('unfollowing is idempotent', async () => {
  const user = await createSupporter(app);
  const merchant = await createMerchant(app);
  await followMerchant(app, user, merchant);

  await requestJson(app, user, `DELETE /follows/${merchant.id}`);
  await requestJson(app, user, `DELETE /follows/${merchant.id}`);

  assert.equal(await isFollowed(user, merchant), false);
});

test("unfollowing keeps another supporter's follow", async () => {
  const follower = await createSupporter(app);
  const merchant = await createMerchant(app);
  await followMerchant(app, follower, merchant);

  await requestJson(
    app,
    await createSupporter(app),
    `DELETE /follows/${merchant.id}`,
  );

  assert.equal(await isFollowed(follower, merchant), true);
});

test('following an unknown merchant is a 404', async () => {
  const response = await sendRequest(
    app,
    await createSupporter(app),
    'POST /follows/999999',
  );

  assert.equal(response.statusCode, 404);
});
