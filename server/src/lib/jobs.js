import { Logger } from 'graphile-worker';
import { importModuleFiles } from './modules.js';

/**
 * Enqueues the task `taskName`. Inside a transaction, the job runs only after
 * the commit. A failed job retries with exponential backoff, 25 times in all.
 * A queued job with the same `jobKey` is replaced.
 */
export async function enqueueJob(
  db,
  taskName,
  payload,
  { runAt, jobKey } = {},
) {
  await db.query(
    'SELECT 1 FROM graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)',
    [taskName, JSON.stringify(payload), runAt, jobKey],
  );
}

/** Enqueues one job of `taskName` for each of `payloads`. A lower `priority` runs first. */
export async function enqueueJobs(
  db,
  taskName,
  payloads,
  { priority = 0 } = {},
) {
  const jobSpecs = payloads.map(payload => ({
    identifier: taskName,
    payload,
    priority,
  }));
  await db.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)
     ))`,
    [JSON.stringify(jobSpecs)],
  );
}

/**
 * Collects what each module's jobs.js exports: `tasks`, an object of
 * `(dependencies, payload)` functions, and `schedules`, an array of
 * graphile-worker cron items in UTC.
 */
export async function loadJobDefinitions(dependencies) {
  const jobModules = await importModuleFiles('jobs.js');
  const taskEntries = jobModules
    .flatMap(jobModule => Object.entries(jobModule.tasks))
    .map(([taskName, runTask]) => [
      taskName,
      async payload => {
        await runTask(dependencies, payload);
      },
    ]);
  return {
    taskList: Object.fromEntries(taskEntries),
    schedules: jobModules.flatMap(jobModule => jobModule.schedules ?? []),
  };
}

/** Adapts a pino logger to graphile-worker, without the metadata that holds job payloads. */
export function createJobLogger(log) {
  return new Logger(() => (level, message) => {
    log[level === 'warning' ? 'warn' : level](message);
  });
}
