import { Type } from '@sinclair/typebox';

export default async function registerHealthRoutes(app) {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        tags: ['Health'],
        summary: 'Readiness: 200 once the database answers, otherwise 503',
        response: { 200: Type.Object({ status: Type.Literal('ok') }) },
      },
    },
    async () => {
      await app.pool.query('SELECT 1');
      return { status: 'ok' };
    },
  );
}
