import EventSource from 'react-native-sse';

const RETRY_DELAY_MS = 2000;
// react-native-sse cannot detect a half-open connection, and keeps the whole response in memory.
const MAX_CONNECTION_AGE_MS = 120_000;

/**
 * Calls `onNotification` with each notification after `afterId`, across
 * reconnections. Returns the function that closes the stream.
 */
export const openNotificationStream = ({
  apiUrl,
  token,
  afterId,
  onNotification,
  onUnauthorized,
}) => {
  // Jitter spreads the reconnections after a server restart.
  const retryDelayMs = RETRY_DELAY_MS * (1 + Math.random());
  let lastId = afterId;
  let eventSource;
  let timeoutId;

  const closeStream = () => {
    clearTimeout(timeoutId);
    eventSource?.close();
  };

  const reconnectAfter = delayMs => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(openStream, delayMs);
  };

  const openStream = () => {
    closeStream();
    eventSource = new EventSource(
      `${apiUrl}/notifications/stream?includeMuted=true&afterId=${lastId}`,
      {
        headers: { Authorization: `Bearer ${token}` },
        lineEndingCharacter: '\n',
        pollingInterval: retryDelayMs,
        timeoutBeforeConnection: 0,
      },
    );
    eventSource.addEventListener('message', event => {
      lastId = event.lastEventId;
      onNotification(JSON.parse(event.data));
    });
    eventSource.addEventListener('error', event => {
      // The library reconnects after a response ends, but not after a network error.
      reconnectAfter(retryDelayMs);
      if (event.xhrStatus === 401) {
        onUnauthorized();
      }
    });
    reconnectAfter(MAX_CONNECTION_AGE_MS);
  };

  openStream();
  return closeStream;
};
