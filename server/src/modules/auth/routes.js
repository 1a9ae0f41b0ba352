import { NoContent } from '../../lib/schemas.js';
import { createRateLimiter } from '../../plugins/rate-limit.js';
import { deleteSession } from './repository.js';
import { requestEmailVerification } from './service.js';

export default async function registerAuthRoutes(app) {
  const rateLimiter = createRateLimiter(app, 'email-verification');

  app.delete(
    '/auth/session',
    {
      schema: {
        tags: ['Sign-in'],
        summary: 'Sign out of this session',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await deleteSession(app.pool, request.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/me/verification-email',
    {
      schema: {
        tags: ['Profile'],
        summary: 'Send the verification email again, unless already verified',
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await rateLimiter.countAttempt(request);
      await requestEmailVerification(app.pool, request.userId);
      return reply.code(204).send();
    },
  );
}
