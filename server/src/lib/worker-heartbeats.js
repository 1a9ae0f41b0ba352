const HEARTBEAT_TIMEOUT = '2 minutes';

export async function recordHeartbeat(db, workerId) {
  await db.query(
    `INSERT INTO worker_heartbeats (worker_id, last_seen_at) VALUES ($1, now())
     ON CONFLICT (worker_id) DO UPDATE SET last_seen_at = now()`,
    [workerId],
  );
}

/** Without this, graphile-worker keeps a killed worker's jobs locked for four hours. */
export async function unlockAbandonedJobs(db) {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     LEFT JOIN worker_heartbeats ON worker_id = locked_by
     WHERE coalesce(last_seen_at, locked_at) < now() - $1::interval`,
    [HEARTBEAT_TIMEOUT],
  );
  await db.query(
    'DELETE FROM worker_heartbeats WHERE last_seen_at < now() - $1::interval',
    [HEARTBEAT_TIMEOUT],
  );
}
