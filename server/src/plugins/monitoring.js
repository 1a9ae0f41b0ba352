import { Gauge, Histogram, Registry } from 'prom-client';
import { queryRow } from '../lib/database.js';

/** Adds the request id to every response, and collects metrics in `app.metricsRegistry`. */
export function registerMonitoring(app) {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status_code'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10, 60],
    registers: [],
  });
  const registry = new Registry();
  registry.registerMetric(requestDuration);
  registry.registerMetric(
    createStateGauge(
      'database_pool_connections',
      'Pool connections and waiting requests',
      () => ({
        total: app.pool.totalCount,
        idle: app.pool.idleCount,
        waiting: app.pool.waitingCount,
      }),
    ),
  );
  registry.registerMetric(
    createStateGauge('queued_jobs', 'Jobs in the queue', () =>
      countJobs(app.pool),
    ),
  );
  app.decorate('metricsRegistry', registry);

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    requestDuration
      .labels(
        request.method,
        request.routeOptions.url ?? 'unknown',
        reply.statusCode,
      )
      .observe(reply.elapsedTime / 1000);
    done();
  });
}

function createStateGauge(name, help, getCountsByState) {
  return new Gauge({
    name,
    help,
    labelNames: ['state'],
    registers: [],
    async collect() {
      for (const [state, count] of Object.entries(await getCountsByState())) {
        this.set({ state }, count);
      }
    },
  });
}

function countJobs(pool) {
  return queryRow(
    pool,
    `SELECT count(*) FILTER (WHERE attempts = 0 AND run_at <= now()) AS due,
       count(*) FILTER (WHERE last_error IS NOT NULL AND attempts < max_attempts) AS retrying,
       count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
     FROM graphile_worker.jobs`,
  );
}
