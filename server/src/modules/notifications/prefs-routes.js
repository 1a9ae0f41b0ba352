import { referenceSchema } from '../../lib/schemas.js';
import { getPrefs } from './prefs-repository.js';
import { savePrefs } from './prefs-service.js';
import { NotificationPrefs, UpdatePrefsBody } from './schemas.js';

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
    request => getPrefs(app.pool, request.userId),
  );

  app.patch(
    '/prefs',
    {
      schema: {
        tags: ['Notifications'],
        summary: 'Change preferences, or store the pushToken of this session',
        body: UpdatePrefsBody,
        response: { 200: referenceSchema(NotificationPrefs) },
      },
    },
    ({ userId, sessionId, body }) =>
      savePrefs(app, { userId, sessionId, changes: body }),
  );
}
