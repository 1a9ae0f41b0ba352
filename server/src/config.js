import { Type } from '@sinclair/typebox';
import envSchema from 'env-schema';

const RequiredText = Type.String({ minLength: 1 });

const DatabaseEnvironment = Type.Object({ DATABASE_URL: RequiredText });

const Environment = Type.Object({
  ...DatabaseEnvironment.properties,
  PUBLIC_URL: Type.String({ pattern: '^https?://[^/]+/?$' }),
  STRIPE_SECRET_KEY: RequiredText,
  STRIPE_PUBLISHABLE_KEY: RequiredText,
  SMTP_URL: Type.String({ pattern: '^smtps?://' }),
  MAIL_FROM: RequiredText,
  OPERATOR_NAME: RequiredText,
  OPERATOR_EMAIL: RequiredText,
  OPERATOR_POSTAL_ADDRESS: RequiredText,
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65535, default: 3000 }),
  TRUSTED_PROXIES: Type.String({ default: '' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 4, default: 10 }),
  AUTH_RATE_LIMIT: Type.Integer({ minimum: 1, default: 10 }),
  LOG_LEVEL: Type.String({
    enum: ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'],
    default: 'info',
  }),
});

/** Throws an error that names every missing or invalid variable of `environment`. */
export function loadConfig(environment = process.env) {
  const variables = readVariables(Environment, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    authRateLimit: variables.AUTH_RATE_LIMIT,
    logLevel: variables.LOG_LEVEL,
    stripe: {
      secretKey: variables.STRIPE_SECRET_KEY,
      publishableKey: variables.STRIPE_PUBLISHABLE_KEY,
    },
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    operator: {
      name: variables.OPERATOR_NAME,
      email: variables.OPERATOR_EMAIL,
      postalAddress: variables.OPERATOR_POSTAL_ADDRESS,
    },
  };
}

/** For commands that need DATABASE_URL only. */
export function loadDatabaseConfig(environment = process.env) {
  const variables = readVariables(DatabaseEnvironment, environment);
  return { databaseUrl: variables.DATABASE_URL };
}

function readVariables(schema, environment) {
  return envSchema({ schema, data: environment, env: false });
}
