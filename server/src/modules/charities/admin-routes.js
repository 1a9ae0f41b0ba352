import { Type } from '@sinclair/typebox';
import { UpsertReport } from '../../lib/csv-upsert.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { IdParams, referenceSchema } from '../../lib/schemas.js';
import { acceptCsvUploads, defineUploadRoute } from '../../lib/uploads.js';
import { createCharity, updateCharity } from './admin-service.js';
import { importCharities } from './import/service.js';
import { getAdminCharity, listAdminCharities } from './repository.js';
import {
  AdminCharity,
  CreateCharityBody,
  SearchText,
  UpdateCharityBody,
} from './schemas.js';

const tags = ['Admin: charities'];

export default async function registerAdminCharityRoutes(app) {
  app.post(
    '/admin/charities',
    {
      schema: {
        tags,
        summary: 'Create a charity',
        body: CreateCharityBody,
        response: { 201: referenceSchema(AdminCharity) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createCharity(app, request.body)),
  );

  app.get(
    '/admin/charities',
    {
      schema: {
        tags,
        summary: 'List charities, newest first',
        querystring: Type.Object({
          query: Type.Optional({
            ...SearchText,
            description: 'A taxId, an externalId, or part of a name or city',
          }),
          active: Type.Optional(Type.Boolean()),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(AdminCharity) },
      },
    },
    request => listAdminCharities(app.pool, request.query),
  );

  app.get(
    '/admin/charities/:id',
    {
      schema: {
        tags,
        summary: 'Get a charity and its total',
        params: IdParams,
        response: { 200: referenceSchema(AdminCharity) },
      },
    },
    request => getAdminCharity(app.pool, request.params.id),
  );

  app.patch(
    '/admin/charities/:id',
    {
      schema: {
        tags,
        summary: 'Update, close or reopen a charity',
        description:
          'Setting active to false removes it from search, asks its supporters to switch, and holds its payouts until it is active again or has a successorCharityId.',
        params: IdParams,
        body: UpdateCharityBody,
        response: { 200: referenceSchema(AdminCharity) },
      },
    },
    ({ params, body }) =>
      updateCharity(app, { charityId: params.id, fields: body }),
  );

  acceptCsvUploads(app);
  app.post(
    '/admin/charities/import',
    defineUploadRoute({
      tags,
      summary: 'Create and update charities from a CSV file',
      description:
        'Matches by externalId, else by taxId. An empty cell keeps the stored value. Also reads the IRS Exempt Organizations Business Master File as published.',
      csvExample:
        'externalId,name,taxId,city,contactEmail,goal\nlantern,Lantern Youth Orchestra,00-7654321,Queens,office@lantern.example,12000.00',
      response: { 200: UpsertReport },
    }),
    ({ body, query }) =>
      importCharities(app, { csvText: body, isDryRun: query.dryRun }),
  );
}
