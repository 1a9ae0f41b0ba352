import { closeDependencies, createDependencies } from './dependencies.js';
import { startJobRunner } from './job-runner.js';
import { registerShutdown, runCommand } from './lib/command.js';

await runCommand(async () => {
  const dependencies = await createDependencies();
  const runner = await startJobRunner(dependencies);
  registerShutdown(dependencies.log, async () => {
    await runner.stop();
    await closeDependencies(dependencies);
  });
  await runner.promise;
});
