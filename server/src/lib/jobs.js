import { Logger } from 'graphile-worker';
import { importModuleFiles } from './modules.js';

/** A lower number runs first, so that a password reset does not wait for bulk email. */
export const JOB_PRIORITIES = { default: 0, statement: 5, broadcast: 10 };

export function enqueueJob(db, taskName, payload) {
  return enqueueJobs(db, taskName, [payload]);
}

/**
 * Enqueues one job of `taskName` for each of `payloads`. Inside a transaction,
 * they run only after the commit. A job has 25 attempts, with exponential backoff.
 */
export async function enqueueJobs(
  db,
  taskName,
  payloads,
  { priority = JOB_PRIORITIES.default } = {},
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
