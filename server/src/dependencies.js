import { loadConfig } from './config.js';
import { createSmtpMailer } from './integrations/smtp.js';
import { createStripePaymentProvider } from './integrations/stripe.js';
import { systemClock } from './lib/clock.js';
import { createPool } from './lib/database.js';
import { createLogger } from './lib/logger.js';
import { migrateDatabase } from './lib/migrations.js';

/** Reads the configuration, migrates the database and creates the production dependencies. */
export async function createDependencies() {
  const config = loadConfig();
  await migrateDatabase(config.databaseUrl);
  return {
    config,
    pool: createPool(config),
    clock: systemClock,
    paymentProvider: createStripePaymentProvider(config.stripe),
    mailer: createSmtpMailer(config),
    log: createLogger(config),
  };
}

export async function closeDependencies({ pool, mailer }) {
  mailer.close();
  await pool.end();
}
