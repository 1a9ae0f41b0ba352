import { runInTransaction, updateRow } from '../../lib/database.js';
import { referenceSchema } from '../../lib/schemas.js';
import { findPrefs, updatePrefs } from './prefs-repository.js';
import { NotificationPrefs, NotificationPrefsPatch } from './schemas.js';

export async function registerPrefsRoutes(app) {
  app.get(
    '/prefs',
    {
      schema: {
        tags: ['Notifications'],
        summary: 'Get the notification preferences',
        response: { 200: referenceSchema(NotificationPrefs) },
      },
    },
    request => findPrefs(app.pool, request.userId),
  );

  app.patch(
    '/prefs',
    {
      schema: {
        tags: ['Notifications'],
        summary: 'Change preferences, or store the pushToken of this session',
        body: NotificationPrefsPatch,
        response: { 200: referenceSchema(NotificationPrefs) },
      },
    },
    ({ userId, sessionId, body }) =>
      runInTransaction(app.pool, async client => {
        const { pushToken } = body;
        await updatePrefs(client, userId, body);
        if (pushToken !== undefined) {
          await updateRow(client, 'sessions', sessionId, { pushToken });
        }
        return findPrefs(client, userId);
      }),
  );
}
