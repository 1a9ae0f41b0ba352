import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTestApp } from '../helpers/app.js';
import { createFeedScenario } from '../helpers/factories.js';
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
