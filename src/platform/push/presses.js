import { Platform } from 'react-native';
import notifyKit, { EventType } from 'react-native-notify-kit';

/**
 * Starts listening for taps on notifications, and returns `onPress(listener)`.
 * A tap that launched the app waits for the first listener, which gets its target.
 */
export const listenForPresses = () => {
  const pressedIds = new Set();
  let currentListener = null;
  let pendingTarget = null;

  const flushPendingTarget = () => {
    if (currentListener && pendingTarget) {
      currentListener(pendingTarget);
      pendingTarget = null;
    }
  };

  const handlePress = notification => {
    // Android reports a cold start both as an event and as the initial notification.
    if (notification && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      pendingTarget = notification.data;
      flushPendingTarget();
    }
  };

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };
  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return listener => {
    currentListener = listener;
    flushPendingTarget();
    if (Platform.OS === 'android') {
      notifyKit
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
    }
    return () => {
      currentListener = null;
    };
  };
};
