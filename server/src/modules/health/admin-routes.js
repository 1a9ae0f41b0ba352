import { Type } from '@sinclair/typebox';

export default async function registerMetricsRoutes(app) {
  app.get(
    '/admin/metrics',
    {
      logLevel: 'warn',
      schema: {
        tags: ['Admin: operations'],
        summary: "Get this instance's metrics in the Prometheus text format",
        produces: ['text/plain'],
        response: {
          200: Type.String({ examples: ['queued_jobs{state="due"} 0'] }),
        },
      },
    },
    (request, reply) => {
      reply.type(app.metricsRegistry.contentType);
      return app.metricsRegistry.metrics();
    },
  );
}
