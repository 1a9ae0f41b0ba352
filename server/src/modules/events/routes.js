import { Type } from '@sinclair/typebox';
import {
  defineRadiusKm,
  originQueryProperties,
  requireCoordinatePair,
} from '../../lib/geography.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { IsoDate } from '../../lib/schemas.js';
import { MerchantEvent } from './schemas.js';
import { listUpcomingEvents } from './upcoming-repository.js';

export default async function registerEventRoutes(app) {
  app.get(
    '/events',
    {
      schema: {
        tags: ['Merchants'],
        summary: 'List double-donation events, soonest first',
        querystring: Type.Object({
          from: Type.Optional({
            ...IsoDate,
            description: "Defaults to each merchant's own today",
          }),
          followed: Type.Optional(Type.Boolean({ default: false })),
          ...originQueryProperties,
          radiusKm: defineRadiusKm({
            description:
              'Only merchants that are followed or within this distance of the origin',
          }),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(MerchantEvent) },
      },
      preHandler: requireCoordinatePair,
    },
    request =>
      listUpcomingEvents(app.pool, {
        ...request.query,
        userId: request.userId,
        now: app.clock.now(),
      }),
  );
}
