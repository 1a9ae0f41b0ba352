import { collectDefaultMetrics } from 'prom-client';
import { buildApp } from './app.js';
import { closeDependencies, createDependencies } from './dependencies.js';
import { registerShutdown, runCommand } from './lib/command.js';

await runCommand(async () => {
  const dependencies = await createDependencies();
  const app = await buildApp(dependencies);
  collectDefaultMetrics({ register: app.metricsRegistry });
  registerShutdown(dependencies.log, async () => {
    await app.close();
    await closeDependencies(dependencies);
  });
  await app.listen({ host: app.config.host, port: app.config.port });
});
