import { NoContent } from '../../lib/schemas.js';
import { deleteAccount } from './service.js';

export default async function registerAccountDeletionRoutes(app) {
  app.delete(
    '/me',
    {
      schema: {
        tags: ['Profile'],
        summary: 'Delete the account and anonymize its donations',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteAccount(app, { userId: request.userId });
      return reply.code(204).send();
    },
  );
}
