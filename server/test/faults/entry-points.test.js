import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash-es/times.js';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { generateDatabaseUrl } from '../../dev/template-databases.js';
import { ADMIN_TOKEN, DEMO_SUPPORTER } from '../../dev/test-logins.js';
import { startApiProcess, startProcess } from '../helpers/processes.js';

async function createEmptyDatabase(testContext) {
  const databaseUrl = generateDatabaseUrl('test');
  await createDatabaseIfMissing(databaseUrl);
  testContext.after(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

for (const entryPoint of ['src/server.js', 'src/worker.js']) {
  test(`${entryPoint} refuses to start and names a missing variable`, async testContext => {
    const { exitCode, output } = await startProcess(testContext, [entryPoint], {
      STRIPE_SECRET_KEY: undefined,
    }).exit;

    assert.equal(exitCode, 1);
    assert.match(output, /STRIPE_SECRET_KEY/);
  });
}

test('concurrent migrations of an empty database all succeed', async testContext => {
  const environment = { DATABASE_URL: await createEmptyDatabase(testContext) };

  const results = await Promise.all(
    times(
      3,
      () => startProcess(testContext, ['scripts/migrate.js'], environment).exit,
    ),
  );

  assert.deepEqual(
    results.map(result => result.exitCode),
    [0, 0, 0],
  );
});

test('the production API on an empty database', async testContext => {
  const { origin } = await startApiProcess(
    testContext,
    await createEmptyDatabase(testContext),
  );

  for (const [path, token, expectedStatus] of [
    ['/dev/payment-methods/pm_1', ADMIN_TOKEN, 404],
    ['/dev/card-form', ADMIN_TOKEN, 404],
    ['/admin/merchants', ADMIN_TOKEN, 401],
    ['/me', DEMO_SUPPORTER.token, 401],
  ]) {
    await testContext.test(
      `answers ${path} with ${expectedStatus} for ${token}`,
      async () => {
        const response = await fetch(origin + path, {
          headers: { authorization: `Bearer ${token}` },
        });

        assert.equal(response.status, expectedStatus);
      },
    );
  }
});
