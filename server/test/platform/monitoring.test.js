import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from '../../src/lib/logger.js';
import { createTestApp } from '../helpers/app.js';
import { signUp } from '../helpers/auth.js';
import { linkCard } from '../helpers/cards.js';
import { createMerchant } from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { ADMIN, requestJson, sendRequest } from '../helpers/requests.js';

const logLines = [];
const app = await createTestApp({
  log: createLogger(
    { logLevel: 'trace' },
    { write: line => logLines.push(line) },
  ),
});

test('logs hold no token, password, fingerprint or coordinates', async () => {
  const user = await signUp(app);
  const card = await linkCard(app, user);
  await importPurchase(app, await createMerchant(app), { card });
  await requestJson(app, user, 'GET /merchants?lat=40.7312345&lng=-73.9898765');

  const secrets = [
    user.token,
    user.password,
    ADMIN.token,
    card.fingerprint,
    '40.7312345',
  ];
  assert.deepEqual(
    secrets.filter(secret => logLines.join().includes(secret)),
    [],
  );
});

test("a response's request id finds its log line", async () => {
  const { headers } = await sendRequest(app, ADMIN, 'GET /admin/merchants');

  const logLine = logLines.find(line => line.includes(headers['x-request-id']));
  assert.deepEqual(JSON.parse(logLine).req, {
    method: 'GET',
    route: '/admin/merchants',
  });
});

test('metrics count requests by route and status', async () => {
  await sendRequest(app, ADMIN, 'GET /admin/feed-imports/999999');

  const { body } = await sendRequest(app, ADMIN, 'GET /admin/metrics');

  assert.ok(
    body.includes(
      'http_request_duration_seconds_count{method="GET",route="/admin/feed-imports/:id",status_code="404"} 1',
    ),
  );
});
