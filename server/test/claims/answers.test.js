import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createClaimScenario, fileClaim } from '../helpers/claims.js';
import { importPurchase } from '../helpers/feeds.js';
import {
  ADMIN,
  listItems,
  requestJson,
  sendRequest,
} from '../helpers/requests.js';

const app = await createTestApp();

function sendAnswer(claim, answer = 'It was paid with Apple Pay.') {
  return sendRequest(
    app,
    ADMIN,
    `POST /admin/donation-claims/${claim.id}/answer`,
    { answer },
  );
}

test('shows the answer to the supporter', async () => {
  const scenario = await createClaimScenario(app);

  await sendAnswer(await fileClaim(app, scenario));

  const items = await listItems(app, scenario.user, '/donation-claims');
  assert.equal(items[0].status, 'answered');
  assert.equal(items[0].answer, 'It was paid with Apple Pay.');
});

test('notifies once when the same answer is sent twice', async () => {
  const scenario = await createClaimScenario(app);
  const claim = await fileClaim(app, scenario);

  await Promise.all([sendAnswer(claim), sendAnswer(claim)]);

  const { rowCount } = await app.pool.query(
    'SELECT FROM notifications WHERE user_id = $1',
    [scenario.user.id],
  );
  assert.equal(rowCount, 1);
});

test('refuses a second, different answer', async () => {
  const claim = await fileClaim(app, await createClaimScenario(app));
  await sendAnswer(claim);

  const response = await sendAnswer(claim, 'It was paid in cash.');

  assert.equal(response.statusCode, 409);
});

test('refuses an answer to an unknown claim with 404', async () => {
  const response = await sendAnswer({ id: '999999' });

  assert.equal(response.statusCode, 404);
});

test('keeps the answer out of the audit log', async () => {
  await sendAnswer(await fileClaim(app, await createClaimScenario(app)));

  const items = await listItems(app, ADMIN, '/admin/audit-log');

  assert.equal(items[0].body, null);
});

test("lists a merchant's open claims, oldest first", async () => {
  const scenario = await createClaimScenario(app);
  await fileClaim(app, scenario, { amountCents: 1000 });
  await sendAnswer(await fileClaim(app, scenario, { amountCents: 2000 }));
  await fileClaim(app, scenario, { amountCents: 3000 });

  const { items } = await requestJson(
    app,
    ADMIN,
    `GET /admin/donation-claims?status=open&merchantId=${scenario.merchant.id}`,
  );

  assert.deepEqual(
    items.map(claim => claim.amountCents),
    [1000, 3000],
  );
});

test('shows the admin that a claimed purchase has arrived since', async () => {
  const scenario = await createClaimScenario(app);
  const { id } = await fileClaim(app, scenario);
  await importPurchase(app, scenario.merchant, { card: scenario.card });

  const claim = await requestJson(
    app,
    ADMIN,
    `GET /admin/donation-claims/${id}`,
  );

  assert.equal(claim.outcome, 'awaiting_feed');
  assert.equal(claim.currentCheck.outcome, 'counted');
});
