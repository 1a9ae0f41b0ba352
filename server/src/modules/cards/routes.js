import { definePage } from '../../lib/pagination.js';
import { IdParams, NoContent, referenceSchema } from '../../lib/schemas.js';
import { createRateLimiter } from '../../plugins/rate-limit.js';
import { linkCard } from './link-service.js';
import { removeCard } from './removal-service.js';
import { listCards } from './repository.js';
import {
  Card,
  CardListQuery,
  CardSetup,
  CreateCardBody,
  CreateCardSetupBody,
} from './schemas.js';
import { startCardSetup } from './setup-service.js';

const tags = ['Cards'];

export default async function registerCardRoutes(app) {
  // Each setup lets its holder check card numbers against their issuers.
  const setupRateLimiter = createRateLimiter(app, 'card-setup');

  app.get(
    '/cards',
    {
      schema: {
        tags,
        summary: 'List active cards, then expired ones',
        querystring: CardListQuery,
        response: { 200: definePage(Card) },
      },
    },
    request =>
      listCards(app.pool, { ...request.query, userId: request.userId }),
  );

  app.post(
    '/cards/setup',
    {
      schema: {
        tags,
        summary: 'Record consent and open a card form',
        body: CreateCardSetupBody,
        response: { 201: referenceSchema(CardSetup) },
      },
    },
    async (request, reply) => {
      await setupRateLimiter.countAttempt(request);
      const setup = await startCardSetup(app, { userId: request.userId });
      return reply.code(201).send(setup);
    },
  );

  app.post(
    '/cards',
    {
      schema: {
        tags,
        summary: 'Link the card that the form returned; safe to repeat',
        body: CreateCardBody,
        response: { 201: referenceSchema(Card) },
      },
    },
    async (request, reply) => {
      const params = { ...request.body, userId: request.userId };
      return reply.code(201).send(await linkCard(app, params));
    },
  );

  app.delete(
    '/cards/:id',
    {
      schema: {
        tags,
        summary: 'Remove a card and keep its donations',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const { userId, params } = request;
      await removeCard(app, { userId, cardId: params.id });
      return reply.code(204).send();
    },
  );
}
