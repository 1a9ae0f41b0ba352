import { EventEmitter, once } from 'node:events';
import { parseCronItems, run } from 'graphile-worker';
import { createJobLogger, loadJobDefinitions } from './lib/jobs.js';
import {
  recordHeartbeat,
  unlockAbandonedJobs,
} from './lib/worker-heartbeats.js';

const JOB_CONCURRENCY = 4;
const HEARTBEAT_INTERVAL_MS = 20_000;

/** Runs queued and scheduled jobs until the returned runner's `stop()` is called. */
export async function startJobRunner(dependencies) {
  const { taskList, schedules } = await loadJobDefinitions(dependencies);
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const runner = await run({
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.log),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    events,
    taskList,
    parsedCronItems: parseCronItems(schedules),
  });

  const [{ workerPool }] = await poolCreation;
  await sendHeartbeat(dependencies, workerPool.id);
  const timer = setInterval(
    () => sendHeartbeat(dependencies, workerPool.id),
    HEARTBEAT_INTERVAL_MS,
  );
  events.once('pool:release', () => clearInterval(timer));
  return runner;
}

async function sendHeartbeat({ pool, log }, workerId) {
  try {
    await recordHeartbeat(pool, workerId);
    await unlockAbandonedJobs(pool);
  } catch (error) {
    log.error({ err: error }, 'worker heartbeat failed');
  }
}
