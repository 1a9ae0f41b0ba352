import { parseCronItems, run } from 'graphile-worker';
import { createJobLogger, loadJobDefinitions } from './lib/jobs.js';

const JOB_CONCURRENCY = 4;

/** Runs queued and scheduled jobs until the returned runner's `stop()` is called. */
export async function startJobRunner(dependencies) {
  const { taskList, schedules } = await loadJobDefinitions(dependencies);
  return run({
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.log),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(schedules),
  });
}
