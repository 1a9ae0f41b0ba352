import serverSentEvents from '@fastify/sse';
import { Type } from '@sinclair/typebox';
import { definePage } from '../../lib/pagination.js';
import { referenceSchema } from '../../lib/schemas.js';
import { findLatestNotificationId } from './inbox-repository.js';
import { DoubleDayReminder, Notification } from './schemas.js';
import { createStreamHub } from './stream-hub.js';
import { listDoubleDayReminders } from './event-repository.js';

const tags = ['Notifications'];

const StreamPosition = Type.String({
  pattern: '^[0-9]{1,15}$',
  'x-expected': 'a notification id, or 0',
  description:
    'Starts after this id instead of the latest. Last-Event-ID overrides afterId.',
});

const STREAM_SCHEMA = {
  tags,
  summary: 'Stream new notifications as server-sent events',
  description:
    "Each event's data is one notification, and its id is the notification's. The stream ends when its session does.",
  headers: Type.Object({
    'last-event-id': Type.Optional(StreamPosition),
  }),
  querystring: Type.Object({
    afterId: Type.Optional(StreamPosition),
    includeMuted: Type.Optional(
      Type.Boolean({
        default: false,
        description: 'Also sends those whose push preference is off',
      }),
    ),
  }),
  response: {
    200: {
      description: 'An event stream',
      content: {
        'text/event-stream': { schema: referenceSchema(Notification) },
      },
    },
  },
};

export async function registerPushRoutes(app) {
  await app.register(serverSentEvents, { heartbeatInterval: 25_000 });
  const streamHub = createStreamHub(app);
  app.addHook('preClose', () => streamHub.closeStreams());

  app.get(
    '/notifications/stream',
    { sse: 'manual', exposeHeadRoute: false, schema: STREAM_SCHEMA },
    async ({ userId, sessionId, query, socket }, reply) => {
      // Read before the headers are sent, so that the client misses nothing committed after them.
      const latestId = await findLatestNotificationId(app.pool, userId);
      if (socket.destroyed) {
        return;
      }
      const afterId = reply.sse.lastEventId ?? query.afterId ?? latestId;
      const removeStream = streamHub.addStream({
        userId,
        sessionId,
        lastId: Math.min(afterId, latestId),
        ...openEventStream(reply, query),
      });
      reply.sse.onClose(removeStream);
    },
  );

  app.get(
    '/notifications/reminders',
    {
      schema: {
        tags,
        summary: 'List the next double days that the phone should schedule',
        response: { 200: definePage(DoubleDayReminder) },
      },
    },
    async ({ userId }) => ({
      items: await listDoubleDayReminders(app.pool, userId, app.clock.now()),
      nextCursor: null,
    }),
  );
}

function openEventStream(reply, { includeMuted }) {
  // A kept-alive socket would delay shutdown after its stream has ended.
  reply.header('connection', 'close');
  reply.sse.keepAlive();
  reply.sse.sendHeaders();
  // Node and proxies buffer the headers until the first byte of the body.
  reply.raw.write(': connected\n\n');

  const closeStream = () => reply.sse.close();
  let lastWrite = Promise.resolve();
  return {
    close: closeStream,
    sendNotification(notification) {
      if (notification.isMuted && !includeMuted) {
        return;
      }
      const data = JSON.parse(reply.serializeInput(notification, Notification));
      lastWrite = lastWrite
        .then(() => reply.sse.send({ id: data.id, data }))
        .catch(closeStream);
    },
  };
}
