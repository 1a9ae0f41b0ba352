import { createHttpClient } from '../../api/httpClient';
import { buildPushService } from '../../services/push/pushService';
import { openNotificationStream } from '../../services/push/stream';
import { registerBackgroundTask } from './backgroundTask';
import { localAlerts } from './localAlerts';
import { notificationPermission } from './permission';
import { listenForPresses } from './presses';

/** Call once at module scope: Android's headless tasks run without rendering the app. */
export const createPushService = ({ apiUrl, tokenStore }) => {
  const pushService = buildPushService({
    tokenStore,
    notifier: {
      ...localAlerts,
      ...notificationPermission,
      onPress: listenForPresses(),
    },
    openStream: options => openNotificationStream({ apiUrl, ...options }),
  });

  registerBackgroundTask(async () => {
    const credentials = await tokenStore.readCredentials();
    if (credentials) {
      const { token, userId } = credentials;
      const httpClient = createHttpClient({
        apiUrl,
        token,
        onUnauthorized: pushService.clearDeliveryState,
      });
      await pushService.pollServer({ httpClient, userId });
    }
  });
  return pushService;
};
