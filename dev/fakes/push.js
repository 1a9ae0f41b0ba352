import { buildPushService } from '../../src/services/push/pushService';
import { fakeTokenStore } from './tokenStore';

const PUSH_TOKEN = 'fake-push-token';

/** Simulates the operating system's notifications. `initialPress` is the target of a tap that launched the app. */
const createFakeNotifier = ({
  permission = 'granted',
  requestResult = 'granted',
  initialPress,
}) => {
  let status = permission;
  const pendingPresses = initialPress ? [initialPress] : [];
  const shownAlerts = [];
  const scheduledAlerts = new Map();
  return {
    shownAlerts,
    scheduledAlerts,
    getPermissionStatus: async () => status,
    requestPermission: async () => {
      status = status === 'undetermined' ? requestResult : status;
      return status;
    },
    // Simulates a user who allows notifications in the system settings.
    openSettings: async () => {
      status = 'granted';
    },
    showAlert: async alert => shownAlerts.push(alert),
    scheduleAlert: async (alert, timestamp) =>
      scheduledAlerts.set(alert.id, { ...alert, timestamp }),
    cancelAlert: async id => scheduledAlerts.delete(id),
    cancelAllAlerts: async () => scheduledAlerts.clear(),
    onPress: listener => {
      pendingPresses.splice(0).forEach(target => listener(target));
      return () => {};
    },
  };
};

/** The real delivery logic with a fixed token. `emitMessage(notification)` simulates a stream event. */
export const createFakePushService = ({
  openStream,
  ...notifierOptions
} = {}) => {
  const notifier = createFakeNotifier(notifierOptions);
  const streams = new Set();
  const openFakeStream = stream => {
    streams.add(stream);
    return () => streams.delete(stream);
  };
  return {
    ...buildPushService({
      tokenStore: fakeTokenStore,
      notifier,
      openStream: openStream ?? openFakeStream,
    }),
    notifier,
    streams,
    getToken: async () => PUSH_TOKEN,
    emitMessage: notification =>
      Promise.all(
        [...streams].map(stream => stream.onNotification(notification)),
      ),
  };
};
