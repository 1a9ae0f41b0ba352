import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createMerchant } from '../helpers/factories.js';
import { importPurchase } from '../helpers/feeds.js';
import { OPERATIONS } from '../helpers/openapi.js';
import { startProcess } from '../helpers/processes.js';
import {
  ADMIN,
  listItems,
  requestJson,
  sendRequest,
} from '../helpers/requests.js';

const app = await createTestApp();

async function runTokenCommand(testContext, ...args) {
  const { output } = await startProcess(
    testContext,
    ['scripts/admin-token.js', ...args],
    {
      DATABASE_URL: app.config.databaseUrl,
    },
  ).exit;
  return output.trim();
}

async function getLatestAuditEntry() {
  const items = await listItems(app, ADMIN, '/admin/audit-log');
  return items[0];
}

test('a token from the create command authorizes admin routes', async testContext => {
  const token = await runTokenCommand(testContext, 'create', 'Ada');

  const response = await sendRequest(app, { token }, 'GET /admin/merchants');

  assert.equal(response.statusCode, 200);
});

test('the revoke command invalidates a token', async testContext => {
  const token = await runTokenCommand(testContext, 'create', 'Grace');

  await runTokenCommand(testContext, 'revoke', 'Grace');

  const response = await sendRequest(app, { token }, 'GET /admin/merchants');
  assert.equal(response.statusCode, 401);
});

test('the audit log records who wrote what', async () => {
  const { id } = await createMerchant(app);

  await requestJson(app, ADMIN, `PATCH /admin/merchants/${id}`, {
    rateBps: 100,
  });

  const { adminName, method, body, statusCode, resourceId } =
    await getLatestAuditEntry();
  assert.deepEqual(
    { adminName, method, body, statusCode, resourceId },
    {
      adminName: 'Test admin',
      method: 'PATCH',
      body: { rateBps: 100 },
      statusCode: 200,
      resourceId: id,
    },
  );
});

test('the audit log records a feed without its rows', async () => {
  const merchant = await createMerchant(app);

  await importPurchase(app, merchant);

  const entry = await getLatestAuditEntry();
  assert.equal(entry.url, `/feeds/${merchant.id}/transactions`);
  assert.equal(entry.body, null);
});

test('every admin route has a summary, and an example for each body', () => {
  const undocumented = OPERATIONS.filter(
    ({ scheme, summary, requestBody }) =>
      scheme === 'adminToken' &&
      !(
        summary &&
        Object.values(requestBody?.content ?? {}).every(
          media => media.example ?? media.examples,
        )
      ),
  );

  assert.deepEqual(
    undocumented.map(operation => operation.route),
    [],
  );
});
