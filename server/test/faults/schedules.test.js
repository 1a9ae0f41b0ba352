import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startJobRunner } from '../../src/job-runner.js';
import { createTestApp } from '../helpers/app.js';
import { createSupporterWithCard } from '../helpers/factories.js';
import { listInbox } from '../helpers/notifications.js';
import { waitUntil } from '../helpers/wait.js';

const app = await createTestApp({ environment: { DATABASE_POOL_SIZE: '20' } });

test('two workers that start after downtime send one notice for a missed nightly expiry', async () => {
  const { user } = await createSupporterWithCard(app, {
    cardFields: { expMonth: 10, expYear: 2026 },
  });
  await app.pool.query(
    `INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
     VALUES ('expireCards', now() - interval '9 days', now() - interval '2 days')`,
  );

  const runners = await Promise.all([startJobRunner(app), startJobRunner(app)]);
  await waitUntil(async () => (await listInbox(app, user)).length > 0);
  await Promise.all(runners.map(runner => runner.stop()));

  const notifications = await listInbox(app, user);
  assert.deepEqual(
    notifications.map(notification => notification.type),
    ['card_expired'],
  );
});
