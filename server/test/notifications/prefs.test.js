import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows } from '../../src/lib/database.js';
import { createTestApp } from '../helpers/app.js';
import {
  createEvent,
  createMerchant,
  createSession,
  createSupporter,
  createSupporterWithCard,
} from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { runTask } from '../helpers/jobs.js';
import { followMerchant } from '../helpers/merchants.js';
import {
  insertNotification,
  listInbox,
  openStream,
  updatePrefs,
} from '../helpers/notifications.js';
import { requestJson, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

const PUSH_TOGGLES = [
  {
    preference: 'pushDonation',
    type: 'donation_recorded',
    triggerNotification: async ({ card }) =>
      importPurchase(app, await createMerchant(app), { card }),
  },
  {
    preference: 'pushDoubleDay',
    type: 'double_day',
    async triggerNotification({ user }) {
      const merchant = await createMerchant(app);
      await followMerchant(app, user, merchant);
      await createEvent(app, merchant, { date: '2026-11-19' });
      await runTask(app, 'broadcastEvents');
    },
  },
];

test('has every preference on for a new supporter', async () => {
  const user = await createSupporter(app);

  assert.deepEqual(await requestJson(app, user, 'GET /prefs'), {
    userId: user.id,
    pushDonation: true,
    pushDoubleDay: true,
    emailOffers: true,
    emailSummary: true,
    pushToken: null,
  });
});

test('changes only the fields in the request', async () => {
  const user = await createSupporter(app);
  await updatePrefs(app, user, {
    emailOffers: false,
    pushToken: 'phone',
  });

  const prefs = await updatePrefs(app, user, {
    pushDonation: false,
  });

  assert.deepEqual(prefs, {
    userId: user.id,
    pushDonation: false,
    pushDoubleDay: true,
    emailOffers: false,
    emailSummary: true,
    pushToken: 'phone',
  });
});

test('refuses a preference that is not a boolean', async () => {
  const response = await sendRequest(
    app,
    await createSupporter(app),
    'PATCH /prefs',
    { emailOffers: null },
  );

  assert.equal(
    response.json().message,
    'emailOffers must be boolean, received null',
  );
});

test('stores the latest pushToken in the preferences and each in its session', async () => {
  const user = await createSupporter(app);
  await updatePrefs(app, user, { pushToken: 'first' });

  const prefs = await updatePrefs(app, await createSession(app, user), {
    pushToken: 'second',
  });

  assert.equal(prefs.pushToken, 'second');
  assert.deepEqual(
    await queryRows(
      app.pool,
      'SELECT push_token FROM sessions WHERE user_id = $1 ORDER BY id',
      [user.id],
    ),
    [{ pushToken: 'first' }, { pushToken: 'second' }],
  );
});

for (const { preference, type, triggerNotification } of PUSH_TOGGLES) {
  const disablePreference = ({ user }) =>
    updatePrefs(app, user, { [preference]: false });

  test(`streams ${type} with ${preference} on`, async testContext => {
    const supporter = await createSupporterWithCard(app);
    const stream = await openStream(testContext, app, supporter.user);

    await triggerNotification(supporter);

    const [notification] = await stream.waitForNotifications(1);
    assert.deepEqual([notification.type, notification.isMuted], [type, false]);
  });

  test(`does not stream ${type} with ${preference} off`, async testContext => {
    const supporter = await createSupporterWithCard(app);
    const stream = await openStream(testContext, app, supporter.user);
    await disablePreference(supporter);

    await triggerNotification(supporter);
    await insertNotification(app.pool, supporter.user);

    const [notification] = await stream.waitForNotifications(1);
    assert.equal(notification.type, 'claim_answered');
  });

  test(`streams ${type} as muted with ${preference} off and includeMuted`, async testContext => {
    const supporter = await createSupporterWithCard(app);
    const stream = await openStream(testContext, app, supporter.user, {
      query: 'includeMuted=true',
    });
    await disablePreference(supporter);

    await triggerNotification(supporter);

    const [notification] = await stream.waitForNotifications(1);
    assert.deepEqual([notification.type, notification.isMuted], [type, true]);
  });

  test(`mutes an undelivered ${type} when ${preference} is turned off`, async () => {
    const supporter = await createSupporterWithCard(app);
    await triggerNotification(supporter);

    await disablePreference(supporter);

    const [notification] = await listInbox(app, supporter.user);
    assert.equal(notification.isMuted, true);
  });
}
