import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/ledger.js';
import { fillPathParameters, OPERATIONS } from '../helpers/openapi.js';
import { ADMIN, sendRequest } from '../helpers/requests.js';

const app = await createTestApp();

const edgeValues = fc.constantFrom(
  ...[null, true, 0, -1, 1.5, 1e21, 2 ** 31, [], {}],
  ...['', ' ', '1', '999999', '9'.repeat(20), 'Infinity', 'x'.repeat(3000)],
  ...['\u0000', '\ud800', "'%_\\", '0000-01-01', '9999-12-31', '2026-02-30'],
  ...['[1e30]', '[-1]', '["x",1]'].map(sortKey =>
    Buffer.from(sortKey).toString('base64url'),
  ),
);

/** Generates objects that give up to two of `names` an edge value. */
function generateFields(names) {
  return fc.dictionary(fc.constantFrom('unknownField', ...names), edgeValues, {
    maxKeys: 2,
  });
}

function generateRequests({ parameters = [], requestBody }) {
  const [{ schema, example } = {}] = Object.values(requestBody?.content ?? {});
  const bodies = generateFields(Object.keys(schema?.properties ?? {})).map(
    fields => ({
      ...(typeof example === 'object' && example),
      ...fields,
    }),
  );
  return fc.record({
    id: fc.oneof({ arbitrary: fc.constant('1'), weight: 5 }, edgeValues),
    query: generateFields(parameters.map(parameter => parameter.name)),
    body: schema
      ? fc.oneof({ arbitrary: bodies, weight: 5 }, edgeValues)
      : fc.constant(undefined),
  });
}

function sendGeneratedRequest(caller, route, { id, query, body }) {
  const path = fillPathParameters(
    route,
    encodeURIComponent(String(id).toWellFormed()),
  );
  const headers =
    body === undefined ? {} : { 'content-type': 'application/json' };
  return sendRequest(
    app,
    caller,
    `${path}?${new URLSearchParams(query)}`,
    JSON.stringify(body),
    headers,
  );
}

// An accepted stream never ends.
const finiteOperations = OPERATIONS.filter(
  ({ route }) => route !== 'GET /notifications/stream',
);

for (const operation of finiteOperations) {
  test(`${operation.route} never answers 500 to edge values`, async () => {
    const { user } = await createFeedScenario(app, {
      userFields: { postalCode: '10003', homeLat: 40.73, homeLng: -73.99 },
    });
    const caller = operation.scheme === 'adminToken' ? ADMIN : user;

    await fc.assert(
      fc.asyncProperty(generateRequests(operation), async generated => {
        const response = await sendGeneratedRequest(
          caller,
          operation.route,
          generated,
        );
        assert.ok(response.statusCode < 500, response.body);
      }),
      { seed: 20261119, numRuns: 40 },
    );
  });
}

test('refuses an upload over 64 MB before any of its body is sent', async testContext => {
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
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
