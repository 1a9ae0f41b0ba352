import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

const ENV_FILE = fileURLToPath(new URL('../.env', import.meta.url));

if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const databaseUser = encodeURIComponent(
  process.env.PGUSER ?? userInfo().username,
);

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${databaseUser}@127.0.0.1:5432/nearkind_dev`;

/** Values for the variables that production requires. */
export const DEFAULT_ENVIRONMENT = {
  DATABASE_URL,
  PUBLIC_URL: 'http://localhost:3000',
  STRIPE_SECRET_KEY: 'unused',
  STRIPE_PUBLISHABLE_KEY: 'unused',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Nearkind <hello@nearkind.example>',
  OPERATOR_NAME: 'Nearkind, Inc.',
  OPERATOR_EMAIL: 'support@nearkind.example',
  OPERATOR_POSTAL_ADDRESS: '1 Example Street, New York, NY 10001',
  AUTH_RATE_LIMIT: '100000',
};
