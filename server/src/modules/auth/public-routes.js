import { referenceSchema } from '../../lib/schemas.js';
import { acceptForms } from '../../plugins/hosted-pages.js';
import { registerEmailVerificationPages } from './email-verification-pages.js';
import { registerPasswordResetPages } from './password-reset-pages.js';
import { CreateSessionBody, Session } from './schemas.js';
import { exchangeCode } from './service.js';
import { registerSignInPages } from './sign-in-pages.js';

export default async function registerPublicAuthRoutes(app) {
  app.post(
    '/auth/session',
    {
      schema: {
        tags: ['Sign-in'],
        summary: 'Exchange the code of a hosted page for a session token',
        body: CreateSessionBody,
        response: { 201: referenceSchema(Session) },
      },
    },
    async (request, reply) => {
      const session = await exchangeCode(app, request.body);
      return reply.code(201).header('cache-control', 'no-store').send(session);
    },
  );

  await app.register(async scope => {
    await acceptForms(scope);
    registerSignInPages(scope);
    registerPasswordResetPages(scope);
    registerEmailVerificationPages(scope);
  });
}
