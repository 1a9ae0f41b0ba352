import { Type } from '@sinclair/typebox';
import { NotFoundError } from '../../lib/errors.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { defineBody, Id, IdParams, NoContent } from '../../lib/schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationRead,
  markNotificationsRead,
} from './inbox-repository.js';
import { Notification } from './schemas.js';

const tags = ['Notifications'];

export async function registerInboxRoutes(app) {
  app.get(
    '/notifications',
    {
      schema: {
        tags,
        summary: 'List the inbox, newest first',
        querystring: Type.Object(pageQueryProperties),
        response: { 200: definePage(Notification) },
      },
    },
    request => listNotifications(app.pool, request.userId, request.query),
  );

  app.get(
    '/notifications/unread-count',
    {
      schema: {
        tags,
        summary: 'Count unread notifications',
        response: { 200: Type.Object({ unreadCount: Type.Integer() }) },
      },
    },
    request => countUnreadNotifications(app.pool, request.userId),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        tags,
        summary: 'Mark throughId and every earlier notification as read',
        body: defineBody({ throughId: Id }),
        response: { 204: NoContent },
      },
    },
    async ({ userId, body }, reply) => {
      await markNotificationsRead(app.pool, userId, body.throughId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/notifications/:id/read',
    {
      schema: {
        tags,
        summary: 'Mark one notification as read',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ userId, params }, reply) => {
      if (!(await markNotificationRead(app.pool, userId, params.id))) {
        throw new NotFoundError('Notification', params.id);
      }
      return reply.code(204).send();
    },
  );
}
