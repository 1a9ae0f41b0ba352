import { Type } from '@sinclair/typebox';
import { runInTransaction } from '../../lib/database.js';
import { ApiError } from '../../lib/errors.js';
import { acceptForms } from '../../plugins/hosted-pages.js';
import { findEmailByUnsubscribeToken } from './broadcast-repository.js';
import { EMAIL_TYPES } from './emails.js';
import { updatePrefs } from './prefs-repository.js';

const TOKEN_PATTERN = /^[0-9a-f-]{36}$/;

const PAGE_SCHEMA = {
  tags: ['Notifications'],
  querystring: Type.Object({ token: Type.Optional(Type.String()) }),
};

export default async function registerUnsubscribeRoutes(app) {
  await acceptForms(app);
  // RFC 8058 lets a mail provider post multipart/form-data. The body is not read.
  app.addContentTypeParser(
    'multipart/form-data',
    { parseAs: 'buffer' },
    async () => ({}),
  );

  app.get(
    '/unsubscribe',
    {
      schema: {
        ...PAGE_SCHEMA,
        summary: 'Show the unsubscribe page; changes nothing',
      },
    },
    async ({ query: { token } }, reply) => {
      const { list } = await getSubscription(app.pool, token);
      return reply.sendPage('notifications/views/unsubscribe', {
        title: 'Unsubscribe?',
        subtitle: `We’ll stop emailing you ${list.name}. Your purchases keep earning donations.`,
        token,
      });
    },
  );

  app.post(
    '/unsubscribe',
    {
      schema: {
        ...PAGE_SCHEMA,
        summary: 'Turn off the preference of the email that carried token',
      },
    },
    async ({ query: { token } }, reply) => {
      const { userId, list } = await getSubscription(app.pool, token);
      await runInTransaction(app.pool, client =>
        updatePrefs(client, userId, { [list.preference]: false }),
      );
      return reply.sendMessagePage({
        title: 'You’re unsubscribed',
        subtitle: `We won’t email you ${list.name}. To change your mind, open Notification Settings in the app.`,
      });
    },
  );
}

async function getSubscription(db, token) {
  const email =
    TOKEN_PATTERN.test(token) && (await findEmailByUnsubscribeToken(db, token));
  if (!email) {
    throw new ApiError(404, 'not_found', 'token matches no email');
  }
  return { userId: email.userId, list: EMAIL_TYPES[email.type].list };
}
