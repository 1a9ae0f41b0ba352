import createPrettyStream from 'pino-pretty';
import { buildApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { closeDependencies } from '../src/dependencies.js';
import { startJobRunner } from '../src/job-runner.js';
import { systemClock } from '../src/lib/clock.js';
import { registerShutdown, runCommand } from '../src/lib/command.js';
import { createPool } from '../src/lib/database.js';
import { createLogger } from '../src/lib/logger.js';
import { migrateDatabase } from '../src/lib/migrations.js';
import { createSmtpMailer } from '../src/integrations/smtp.js';
import { createDatabaseIfMissing } from './databases.js';
import { DEFAULT_ENVIRONMENT } from './environment.js';
import { createFakePaymentProvider } from './fake-payments/provider.js';
import { registerFakePaymentRoutes } from './fake-payments/routes.js';
import { startMailInbox } from './mail-inbox.js';
import { seedDatabaseOnce } from './seed/index.js';
import { ADMIN_TOKEN, DEMO_SUPPORTER } from './test-logins.js';

await runCommand(async () => {
  await createDatabaseIfMissing(DEFAULT_ENVIRONMENT.DATABASE_URL);
  await migrateDatabase(DEFAULT_ENVIRONMENT.DATABASE_URL);

  const mailInbox = process.env.SMTP_URL ? null : await startMailInbox();
  const config = loadConfig({
    ...DEFAULT_ENVIRONMENT,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    SMTP_URL: mailInbox?.smtpUrl,
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const dependencies = {
    config,
    pool: createPool(config),
    clock: systemClock,
    paymentProvider: createFakePaymentProvider(),
    mailer: createSmtpMailer(config),
    log: createLogger(config, createPrettyStream()),
  };
  await seedDatabaseOnce(dependencies);

  const app = await buildApp(dependencies);
  await app.register(registerFakePaymentRoutes);
  await app.listen({ host: config.host, port: config.port });
  const jobRunner = await startJobRunner(dependencies);

  registerShutdown(dependencies.log, async () => {
    await Promise.all([app.close(), jobRunner.stop()]);
    await Promise.all([closeDependencies(dependencies), mailInbox?.stop()]);
  });

  if (process.env.PREVIEW_URL) {
    console.log(`App         ${process.env.PREVIEW_URL}`);
  }
  console.log(`API         ${config.publicUrl}`);
  console.log(`Admin       ${config.publicUrl}/docs (token: ${ADMIN_TOKEN})`);
  console.log(`Mail inbox  ${mailInbox?.webUrl ?? 'none, SMTP_URL is set'}`);
  console.log(
    `Demo login  ${DEMO_SUPPORTER.email} / ${DEMO_SUPPORTER.password}`,
  );
});
