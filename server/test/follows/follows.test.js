import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant, createSupporter } from '../helpers/factories.js';
import { followMerchant, unfollowMerchant } from '../helpers/merchants.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

async function isFollowed(user, merchant) {
  const detail = await requestJson(app, user, `GET /merchants/${merchant.id}`);
  return detail.isFollowed;
}

test('following is idempotent', async () => {
  const user = await createSupporter(app);
  const merchant = await createMerchant(app);

  await followMerchant(app, user, merchant);
  await followMerchant(app, user, merchant);

  assert.equal(await isFollowed(user, merchant), true);
});

test('unfollowing is idempotent', async () => {
  const user = await createSupporter(app);
  const merchant = await createMerchant(app);
  await followMerchant(app, user, merchant);

  await unfollowMerchant(app, user, merchant);
  await unfollowMerchant(app, user, merchant);

  assert.equal(await isFollowed(user, merchant), false);
});

test("unfollowing keeps another supporter's follow", async () => {
  const follower = await createSupporter(app);
  const merchant = await createMerchant(app);
  await followMerchant(app, follower, merchant);

  await unfollowMerchant(app, await createSupporter(app), merchant);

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
