import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import {
  defineBody,
  Id,
  IdParams,
  NoContent,
  referenceSchema,
} from '../../lib/schemas.js';
import { loadOffsetPage } from './offset-page.js';
import { Charity, SearchText, SupportedCharity } from './schemas.js';
import { searchCharities } from './search-repository.js';
import {
  addSupportedCharity,
  listSupportedCharities,
  removeSupportedCharity,
} from './service.js';

const tags = ['Charities'];

export default async function registerCharityRoutes(app) {
  app.get(
    '/charities',
    {
      schema: {
        tags,
        summary: 'List the supported charities, in the order they were added',
        querystring: Type.Object({
          year: Type.Optional(
            Type.Integer({
              minimum: 2000,
              maximum: 2200,
              description: 'Of the community figures; by default, this year',
            }),
          ),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(SupportedCharity) },
      },
    },
    ({ userId, query }) =>
      loadOffsetPage(query, () =>
        listSupportedCharities(app, { userId, year: query.year }),
      ),
  );

  app.post(
    '/charities',
    {
      schema: {
        tags,
        summary: 'Support a charity; the first one becomes active',
        description: 'Answers 200 when the charity is already on the list.',
        body: defineBody({ charityId: Id }),
        response: {
          200: referenceSchema(SupportedCharity),
          201: referenceSchema(SupportedCharity),
        },
      },
    },
    async ({ userId, body: { charityId } }, reply) => {
      const isAdded = await addSupportedCharity(app, { userId, charityId });
      const charities = await listSupportedCharities(app, { userId });
      const charity = charities.find(({ id }) => id === Number(charityId));
      return reply.code(isAdded ? 201 : 200).send(charity);
    },
  );

  app.delete(
    '/charities/:id',
    {
      schema: {
        tags,
        summary: 'Stop supporting a charity that is not the active one',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async ({ userId, params }, reply) => {
      await removeSupportedCharity(app, { userId, charityId: params.id });
      return reply.code(204).send();
    },
  );

  app.get(
    '/charities/search',
    {
      schema: {
        tags,
        summary: 'Search by name or city',
        description:
          'Without a query, lists the charities near the saved postal code, then the most supported.',
        querystring: Type.Object({
          query: Type.Optional(SearchText),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Charity) },
      },
    },
    ({ userId, query }) =>
      loadOffsetPage(query, maxCount =>
        searchCharities(app.pool, { userId, query: query.query, maxCount }),
      ),
  );
}
