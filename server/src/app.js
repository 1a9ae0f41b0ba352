import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { createLogger, RequestLogController } from './lib/logger.js';
import { importModuleFiles } from './lib/modules.js';
import { auditWrites } from './plugins/audit-log.js';
import { requireAdmin, requireSupporter } from './plugins/authentication.js';
import { registerBodyParsers } from './plugins/body-parsers.js';
import {
  handleClientError,
  handleError,
  handleUnknownRoute,
} from './plugins/error-handler.js';
import { registerHostedPages } from './plugins/hosted-pages.js';
import { registerMonitoring } from './plugins/monitoring.js';
import { registerOpenApi } from './plugins/openapi.js';
import { closeConnectionsOnShutdown } from './plugins/shutdown.js';
import { registerValidation } from './plugins/validation.js';

/**
 * Builds the API. Each dependency becomes a property of `app`, so a route
 * passes `app` where a service takes `{ pool, clock, … }`.
 */
export async function buildApp({
  config,
  pool,
  clock,
  paymentProvider,
  mailer,
  log = createLogger(config),
}) {
  const app = Fastify({
    loggerInstance: log,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies || false,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    return503OnClosing: false,
  });
  app.decorate('config', config);
  app.decorate('pool', pool);
  app.decorate('clock', clock);
  app.decorate('paymentProvider', paymentProvider);
  app.decorate('mailer', mailer);

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  registerBodyParsers(app);
  closeConnectionsOnShutdown(app);
  registerMonitoring(app);
  await registerValidation(app);
  await registerHostedPages(app);
  await registerOpenApi(app);

  await app.register(async scope => {
    await registerRoutes(scope, 'public-routes.js');
  });
  await app.register(async scope => {
    requireSupporter(scope);
    await registerRoutes(scope, 'routes.js');
  });
  await app.register(async scope => {
    requireAdmin(scope);
    auditWrites(scope);
    await registerRoutes(scope, 'admin-routes.js');
  });
  return app;
}

async function registerRoutes(scope, fileName) {
  for (const routeModule of await importModuleFiles(fileName)) {
    await scope.register(routeModule.default);
  }
}
