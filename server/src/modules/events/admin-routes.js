import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { Id, IdParams, IsoDate, referenceSchema } from '../../lib/schemas.js';
import { getEvent, listEvents } from './repository.js';
import {
  CreateEventBody,
  DoubleDonationEvent,
  UpdateEventBody,
} from './schemas.js';
import { createEvent, updateEvent } from './service.js';

const tags = ['Admin: events'];

export default async function registerAdminEventRoutes(app) {
  app.post(
    '/admin/events',
    {
      schema: {
        tags,
        summary: 'Schedule a double-donation event and tell the followers',
        description:
          'A merchant has one live event per date. An event for today changes no donation that is already recorded.',
        body: CreateEventBody,
        response: { 201: referenceSchema(DoubleDonationEvent) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createEvent(app, request.body)),
  );

  app.get(
    '/admin/events',
    {
      schema: {
        tags,
        summary: 'List events, newest first',
        querystring: Type.Object({
          merchantId: Type.Optional(Id),
          from: Type.Optional(IsoDate),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(DoubleDonationEvent) },
      },
    },
    request => listEvents(app.pool, request.query),
  );

  app.get(
    '/admin/events/:id',
    {
      schema: {
        tags,
        summary: 'Get an event',
        params: IdParams,
        response: { 200: referenceSchema(DoubleDonationEvent) },
      },
    },
    request => getEvent(app.pool, request.params.id),
  );

  app.patch(
    '/admin/events/:id',
    {
      schema: {
        tags,
        summary: 'Rename, move or cancel an event',
        description:
          'An event cannot be canceled or moved once its date has passed or a donation has used it.',
        params: IdParams,
        body: UpdateEventBody,
        response: { 200: referenceSchema(DoubleDonationEvent) },
      },
    },
    request =>
      updateEvent(app, { eventId: request.params.id, fields: request.body }),
  );
}
