import { runOnce } from 'graphile-worker';
import { queryRows } from '../../src/lib/database.js';
import { createJobLogger, loadJobDefinitions } from '../../src/lib/jobs.js';
import { waitUntil } from './wait.js';

/** Runs every queued job, those that wait for a retry included, and returns those that remain. */
export async function runQueuedJobs(app) {
  const { taskList } = await loadJobDefinitions(app);
  await app.pool.query(
    `SELECT graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), run_at => now()
     )`,
  );
  await runOnce({
    pgPool: app.pool,
    logger: createJobLogger(app.log),
    noHandleSignals: true,
    taskList,
  });
  // runOnce resolves before it has saved the outcome of its last job.
  await waitUntil(async () => {
    const { rowCount } = await app.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
    return rowCount === 0;
  });
  return queryRows(
    app.pool,
    'SELECT task_identifier, attempts, last_error FROM graphile_worker.jobs ORDER BY id',
  );
}

/** Runs the task `taskName` directly, as its schedule would. */
export async function runTask(app, taskName, payload = {}) {
  const { taskList } = await loadJobDefinitions(app);
  await taskList[taskName](payload);
}
