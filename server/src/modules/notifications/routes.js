import { registerInboxRoutes } from './inbox-routes.js';
import { registerPrefsRoutes } from './prefs-routes.js';
import { registerPushRoutes } from './push-routes.js';

export default async function registerNotificationRoutes(app) {
  await app.register(registerPrefsRoutes);
  await app.register(registerInboxRoutes);
  await app.register(registerPushRoutes);
}
