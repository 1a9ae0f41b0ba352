import { after } from 'node:test';
import { dropDatabase } from '../../dev/databases.js';
import { DEFAULT_ENVIRONMENT } from '../../dev/environment.js';
import { createFakePaymentProvider } from '../../dev/fake-payments/provider.js';
import { registerFakePaymentRoutes } from '../../dev/fake-payments/routes.js';
import { createManualClock } from '../../dev/manual-clock.js';
import { createDatabaseFromTemplate } from '../../dev/template-databases.js';
import { buildApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createPool } from '../../src/lib/database.js';
import { insertAdminToken } from '../../src/modules/admins/repository.js';
import { ADMIN } from './requests.js';

/** Noon on a Thursday in New York. */
const START_TIME = '2026-11-19T17:00:00Z';

/**
 * Builds the API on a new database. Called at the top of a file, it serves the
 * whole file; with `testContext`, it serves that test alone. `environment`
 * overrides variables, and `dependencies` replace those of buildApp.
 */
export async function createTestApp({
  testContext,
  environment,
  ...dependencies
} = {}) {
  const databaseUrl = await createDatabaseFromTemplate('test');
  const app = await buildInstance({
    config: loadConfig({
      ...DEFAULT_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent',
      ...environment,
    }),
    clock: createManualClock(START_TIME),
    paymentProvider: createFakePaymentProvider(),
    mailer: createRecordingMailer(),
    ...dependencies,
  });
  await insertAdminToken(app.pool, { ...ADMIN, now: app.clock.now() });

  (testContext ?? { after }).after(async () => {
    await closeInstance(app);
    await dropDatabase(databaseUrl);
  });
  return app;
}

/** Builds another API instance on the database, clock and fakes of `app`. */
export async function createSecondInstance(app, testContext) {
  const { config, clock, paymentProvider, mailer } = app;
  const instance = await buildInstance({
    config,
    clock,
    paymentProvider,
    mailer,
  });
  testContext.after(() => closeInstance(instance));
  return instance;
}

async function buildInstance(dependencies) {
  const pool = createPool(dependencies.config);
  const app = await buildApp({ pool, ...dependencies });
  await app.register(registerFakePaymentRoutes);
  return app.ready();
}

async function closeInstance(app) {
  await app.close();
  await app.pool.end();
}

function createRecordingMailer() {
  const sentMessages = [];
  return {
    sentMessages,
    async sendMail(message) {
      sentMessages.push(message);
    },
  };
}
