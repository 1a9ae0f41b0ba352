import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { updateRow } from '../../src/lib/database.js';
import { createSecondInstance, createTestApp } from '../helpers/app.js';
import { createEvent } from '../helpers/factories.js';
import { runTask } from '../helpers/jobs.js';
import { unfollowMerchant } from '../helpers/merchants.js';
import {
  createFollower,
  listInbox,
  openStream,
  updatePrefs,
} from '../helpers/notifications.js';
import { listItems } from '../helpers/requests.js';

const app = await createTestApp();
const date = '2026-11-21';

beforeEach(() => app.clock.setTime('2026-11-19T17:00:00Z'));

async function createFollowedEvent() {
  const { user, merchant } = await createFollower(app, {
    merchantFields: { name: 'Poke Bar', timeZone: 'Pacific/Honolulu' },
  });
  return { user, merchant, event: await createEvent(app, merchant, { date }) };
}

function listReminders(user) {
  return listItems(app, user, '/notifications/reminders');
}

for (const [localTime, expectedCount] of [
  ['2026-11-21T06:59:00-10:00', 0],
  ['2026-11-21T07:00:00-10:00', 1],
  ['2026-11-21T23:59:00-10:00', 1],
  ['2026-11-22T00:00:00-10:00', 0],
]) {
  test(`sends ${expectedCount} notifications when the job first runs at ${localTime}`, async () => {
    const { user } = await createFollowedEvent();
    app.clock.setTime(localTime);

    await runTask(app, 'broadcastEvents');

    assert.equal((await listInbox(app, user)).length, expectedCount);
  });
}

test('states the usual rate and the capped rate', async () => {
  const { user } = await createFollowedEvent();

  await runTask(app, 'broadcastEvents', { date });

  const [{ rateBps, effectiveRateBps }] = await listInbox(app, user);
  assert.deepEqual([rateBps, effectiveRateBps], [300, 500]);
});

test('notifies once when two workers run the job', async testContext => {
  const { user } = await createFollowedEvent();
  const workers = [app, await createSecondInstance(app, testContext)];

  await Promise.all(
    workers.map(worker => runTask(worker, 'broadcastEvents', { date })),
  );

  assert.equal((await listInbox(app, user)).length, 1);
});

test('streams a broadcast whose recipients exceed one NOTIFY payload', async testContext => {
  const { user, merchant } = await createFollowedEvent();
  await app.pool.query(
    `WITH followers AS (
       INSERT INTO users (email, display_name, created_at)
       SELECT gen_random_uuid() || '@example.com', 'Follower', now() FROM generate_series(1, 2500)
       RETURNING id
     )
     INSERT INTO follows (user_id, merchant_id, created_at) SELECT id, $1, now() FROM followers`,
    [merchant.id],
  );
  const stream = await openStream(testContext, app, user);

  await runTask(app, 'broadcastEvents', { date });

  const [notification] = await stream.waitForNotifications(1);
  assert.equal(notification.type, 'double_day');
});

test("lists a reminder for the merchant's morning", async () => {
  const { user, merchant, event } = await createFollowedEvent();

  assert.deepEqual(await listReminders(user), [
    {
      eventId: event.id,
      merchantId: merchant.id,
      merchantName: 'Poke Bar',
      date: '2026-11-21',
      remindAt: '2026-11-21T17:00:00.000Z',
      rateBps: 300,
      effectiveRateBps: 500,
    },
  ]);
});

test('lists no reminder with pushDoubleDay off', async () => {
  const { user } = await createFollowedEvent();

  await updatePrefs(app, user, { pushDoubleDay: false });

  assert.deepEqual(await listReminders(user), []);
});

for (const [cause, applyChange] of Object.entries({
  'the event is canceled': ({ event }) =>
    updateRow(app.pool, 'events', event.id, { cancelled: true }),
  'the merchant is paused': ({ merchant }) =>
    updateRow(app.pool, 'merchants', merchant.id, { status: 'paused' }),
  'the supporter unfollows': ({ user, merchant }) =>
    unfollowMerchant(app, user, merchant),
})) {
  test(`has no reminder or notification after ${cause}`, async () => {
    const scenario = await createFollowedEvent();
    await applyChange(scenario);

    await runTask(app, 'broadcastEvents', { date });

    assert.deepEqual(await listReminders(scenario.user), []);
    assert.deepEqual(await listInbox(app, scenario.user), []);
  });
}
