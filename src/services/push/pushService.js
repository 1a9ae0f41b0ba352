import { bytesToHex, randomBytes } from '@noble/hashes/utils';
import { fetchNotifications, fetchReminders } from '../notifications';
import { buildAlert, getDoubleDayId, shouldAlert } from './alerts';
import { createDeliveryStore } from './deliveryStore';
import { reconcileReminders } from './reminders';

// The maximum number of alerts from one poll. Older notifications appear only in the inbox.
const POLL_LIMIT = 20;

const getLatestId = notifications => Number(notifications[0]?.id ?? 0);

/** The server removes a double day from `reminders` on cancellation, unfollow or opt-out. */
const isWithdrawn = (notification, reminders) =>
  notification.type === 'double_day' &&
  !reminders.map(getDoubleDayId).includes(getDoubleDayId(notification));

/**
 * The PushService, without its native modules: `notifier` shows and schedules
 * the OS's notifications, and `openStream` connects to the event stream.
 */
export const buildPushService = ({ tokenStore, notifier, openStream }) => {
  const store = createDeliveryStore(tokenStore);
  const messageListeners = new Set();

  const isPermitted = async () =>
    (await notifier.getPermissionStatus()) === 'granted';

  /** There is no push vendor, so the token is a random value that is kept until sign-out. */
  const getToken = async () => {
    const { userId } = await tokenStore.readCredentials();
    const state = await store.updateState(userId, ({ pushToken }) => ({
      pushToken: pushToken ?? bytesToHex(randomBytes(16)),
    }));
    return state.pushToken;
  };

  /** `listener` gets `{ notification, alert }`; `alert` is null when nothing should be shown. */
  const onMessage = listener => {
    messageListeners.add(listener);
    return () => {
      messageListeners.delete(listener);
    };
  };

  const receiveNotification = (userId, notification) =>
    store.updateState(userId, ({ lastId = 0, reminderTimes }) => {
      const id = Number(notification.id);
      const isAlertDue =
        id > lastId && shouldAlert(notification, reminderTimes);
      const alert = isAlertDue ? buildAlert(notification) : null;
      messageListeners.forEach(listener => listener({ notification, alert }));
      return { lastId: Math.max(id, lastId) };
    });

  /** Stores `lastId`: only a notification with a greater id causes an alert. Call before `connectStream`. */
  const initializeCursor = async ({ httpClient, userId }) => {
    const { items } = await fetchNotifications(httpClient, { limit: 1 });
    const latestId = getLatestId(items);
    // The default skips notifications from before sign-in. Math.min handles a restored database that reuses ids.
    await store.updateState(userId, ({ lastId = latestId }) => ({
      lastId: Math.min(lastId, latestId),
    }));
  };

  /** Streams to the `onMessage` listeners. Returns the function that disconnects. */
  const connectStream = ({ token, userId, onUnauthorized }) => {
    const pendingStream = store.readState(userId).then(({ lastId }) =>
      openStream({
        token,
        afterId: lastId,
        onNotification: notification =>
          receiveNotification(userId, notification),
        onUnauthorized,
      }),
    );
    return () => {
      pendingStream.then(closeStream => closeStream());
    };
  };

  const scheduleReminders = (userId, reminders) =>
    store.updateState(userId, async ({ reminderTimes }) => ({
      reminderTimes: await reconcileReminders(
        notifier,
        (await isPermitted()) ? reminders : [],
        reminderTimes,
      ),
    }));

  /** The background task: shows new notifications and updates the scheduled double days. */
  const pollServer = async ({ httpClient, userId }) => {
    const [{ items }, reminders] = await Promise.all([
      fetchNotifications(httpClient, { limit: POLL_LIMIT }),
      fetchReminders(httpClient),
    ]);
    const latestId = getLatestId(items);
    await store.updateState(
      userId,
      async ({ lastId = latestId, reminderTimes }) => {
        const dueItems = items
          .filter(item => Number(item.id) > lastId)
          .filter(item => shouldAlert(item, reminderTimes))
          .filter(item => !isWithdrawn(item, reminders));
        if (await isPermitted()) {
          for (const item of dueItems.reverse()) {
            await notifier.showAlert(buildAlert(item));
          }
        }
        return { lastId: Math.max(lastId, latestId) };
      },
    );
    await scheduleReminders(userId, reminders);
  };

  /** Call after the credentials are removed, so that a request in flight schedules nothing. */
  const clearDeliveryState = () =>
    store.clearState().finally(notifier.cancelAllAlerts);

  return {
    getPermissionStatus: notifier.getPermissionStatus,
    requestPermission: notifier.requestPermission,
    openSettings: notifier.openSettings,
    onPress: notifier.onPress,
    getToken,
    onMessage,
    initializeCursor,
    connectStream,
    scheduleReminders,
    pollServer,
    clearDeliveryState,
  };
};
