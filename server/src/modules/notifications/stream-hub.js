import { setTimeout } from 'node:timers/promises';
import { listStreamUpdates } from './inbox-repository.js';
import { createStreamListener } from './stream-listener.js';

const BATCH_SIZE = 100;
const RETRY_DELAY_MS = 1000;
// An expired session and a half-open connection send no signal, so a timer detects them.
const REFRESH_INTERVAL_MS = 30_000;

/**
 * Delivers notifications to this instance's open streams. A signal only marks
 * streams as stale; one query then reads their unsent notifications, so a
 * lost or repeated signal does not change what a client receives.
 */
export function createStreamHub({ config, clock, log }) {
  const streamsByUserId = new Map();
  const staleStreams = new Set();
  let isRefreshing = false;
  let isClosed = false;

  const listener = createStreamListener({
    databaseUrl: config.databaseUrl,
    onSignal: payload =>
      payload === '*'
        ? refreshAllUsers()
        : refreshUsers(payload.split(',').map(Number)),
    onDisconnect: refreshAllUsers,
  });
  const timer = setInterval(refreshAllUsers, REFRESH_INTERVAL_MS).unref();

  function refreshAllUsers() {
    refreshUsers(streamsByUserId.keys());
  }

  function refreshUsers(userIds) {
    for (const userId of userIds) {
      streamsByUserId.get(userId)?.forEach(stream => staleStreams.add(stream));
    }
    if (!isRefreshing) {
      refreshStaleStreams();
    }
  }

  async function refreshStaleStreams() {
    isRefreshing = true;
    while (staleStreams.size > 0) {
      const streams = [...staleStreams];
      staleStreams.clear();
      try {
        await sendUpdates(streams);
      } catch (error) {
        await recoverFromError(error);
      }
    }
    isRefreshing = false;
  }

  async function sendUpdates(streams) {
    const updates = await listStreamUpdates(await listener.getClient(), {
      streams,
      now: clock.now(),
      limit: BATCH_SIZE,
    });
    streams.forEach((stream, index) => {
      const notifications = updates[index];
      if (!notifications) {
        stream.close();
        return;
      }
      for (const notification of notifications) {
        stream.sendNotification(notification);
        stream.lastId = notification.id;
      }
      if (notifications.length === BATCH_SIZE) {
        refreshUsers([stream.userId]);
      }
    });
  }

  async function recoverFromError(error) {
    if (isClosed) {
      return;
    }
    log.warn({ err: error }, 'stream refresh failed');
    await listener.closeConnection();
    await setTimeout(RETRY_DELAY_MS);
    refreshAllUsers();
  }

  /**
   * Returns the function that unsubscribes `stream`.
   * @param {{ userId, sessionId, lastId, sendNotification, close }} stream
   */
  function addStream(stream) {
    const { userId } = stream;
    const userStreams = streamsByUserId.get(userId) ?? new Set();
    if (isClosed) {
      stream.close();
    } else {
      streamsByUserId.set(userId, userStreams.add(stream));
      refreshUsers([userId]);
    }
    return () => {
      staleStreams.delete(stream);
      userStreams.delete(stream);
      if (userStreams.size === 0) {
        streamsByUserId.delete(userId);
      }
    };
  }

  async function closeStreams() {
    isClosed = true;
    clearInterval(timer);
    for (const streams of streamsByUserId.values()) {
      streams.forEach(stream => stream.close());
    }
    await listener.closeConnection();
  }

  return { addStream, closeStreams };
}
