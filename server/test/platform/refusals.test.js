import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createTestApp } from '../helpers/app.js';
import { createSupporter } from '../helpers/factories.js';
import { ADMIN, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();
const origin = await app.listen({ host: '127.0.0.1', port: 0 });

test('refuses an unknown route with a code and a message', async () => {
  const response = await sendRequest(app, null, 'GET /missing?token=secret');

  assert.equal(response.statusCode, 404);
  assert.deepEqual(response.json(), {
    code: 'not_found',
    message: 'Route GET /missing not found',
  });
});

test('names the parameter, its range and the received value', async () => {
  const response = await sendRequest(
    app,
    ADMIN,
    'GET /admin/audit-log?limit=101',
  );

  assert.equal(response.statusCode, 400);
  assert.deepEqual(response.json(), {
    code: 'invalid_request',
    message: 'limit must be between 1 and 100, received 101',
  });
});

test('refuses a cursor that no page returned', async () => {
  const response = await sendRequest(
    app,
    ADMIN,
    'GET /admin/audit-log?cursor=abc',
  );

  assert.equal(
    response.json().message,
    'cursor must be the nextCursor of a previous page, received "abc"',
  );
});

test('names the known fields when a PATCH has none', async () => {
  const response = await sendRequest(
    app,
    await createSupporter(app),
    'PATCH /me',
    {},
  );

  assert.equal(
    response.json().message,
    'body must have at least one of displayName, postalCode, activeCharityId, received {}',
  );
});

test('names a required field when the body is missing', async () => {
  const response = await sendRequest(
    app,
    await createSupporter(app),
    'POST /cards',
  );

  assert.equal(response.json().message, 'paymentMethodId is required');
});

test('refuses a body that is not JSON', async () => {
  const response = await sendRequest(
    app,
    ADMIN,
    'POST /admin/charities',
    'name=Alder',
    {
      'content-type': 'application/x-www-form-urlencoded',
    },
  );

  assert.equal(response.statusCode, 415);
  assert.equal(response.json().code, 'unsupported_media_type');
});

test('refuses a URL over the header size limit with a code and a message', async () => {
  const response = await fetch(`${origin}/health?query=${'x'.repeat(17_000)}`);

  assert.deepEqual(await response.json(), {
    code: 'invalid_request',
    message: 'The URL and headers exceed the limit of 16384 bytes',
  });
});

test('refuses an upload over 64 MB before any of its body is sent', async testContext => {
  const upload = request(`${origin}/feeds/1/transactions`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ADMIN.token}`,
      'content-type': 'text/csv',
      'content-length': 64 * 1024 * 1024 + 1,
    },
  });
  testContext.after(() => upload.destroy());

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  assert.equal(response.statusCode, 413);
  assert.equal(
    (await json(response)).message,
    'The request body exceeds the limit of 64 MB',
  );
});
