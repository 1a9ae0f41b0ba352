import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { Id, IdParams, referenceSchema } from '../../lib/schemas.js';
import { getOffer, listOffers } from './repository.js';
import { CreateOfferBody, Offer, UpdateOfferBody } from './schemas.js';
import { createOffer, updateOffer } from './service.js';

const tags = ['Admin: offers'];

export default async function registerAdminOfferRoutes(app) {
  app.post(
    '/admin/offers',
    {
      schema: {
        tags,
        summary: 'Create an offer, which followers get by email when it starts',
        body: CreateOfferBody,
        response: { 201: referenceSchema(Offer) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createOffer(app, request.body)),
  );

  app.get(
    '/admin/offers',
    {
      schema: {
        tags,
        summary: 'List offers, newest first',
        querystring: Type.Object({
          merchantId: Type.Optional(Id),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Offer) },
      },
    },
    request => listOffers(app.pool, request.query),
  );

  app.get(
    '/admin/offers/:id',
    {
      schema: {
        tags,
        summary: 'Get an offer',
        params: IdParams,
        response: { 200: referenceSchema(Offer) },
      },
    },
    request => getOffer(app.pool, request.params.id),
  );

  app.patch(
    '/admin/offers/:id',
    {
      schema: {
        tags,
        summary: 'Edit or cancel an offer',
        params: IdParams,
        body: UpdateOfferBody,
        response: { 200: referenceSchema(Offer) },
      },
    },
    request =>
      updateOffer(app, { offerId: request.params.id, fields: request.body }),
  );
}
