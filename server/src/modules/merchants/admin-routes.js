import { Type } from '@sinclair/typebox';
import { UpsertReport } from '../../lib/csv-upsert.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { IdParams, IsoDate, referenceSchema } from '../../lib/schemas.js';
import { acceptCsvUploads, defineUploadRoute } from '../../lib/uploads.js';
import { MerchantStatus } from './fields.js';
import { importMerchants } from './import/service.js';
import { getMerchant, listMerchants } from './repository.js';
import {
  AdminMerchant,
  CreateMerchantBody,
  UpdateMerchantBody,
} from './schemas.js';
import { createMerchant, updateMerchant } from './service.js';

const tags = ['Admin: merchants'];

export default async function registerAdminMerchantRoutes(app) {
  app.post(
    '/admin/merchants',
    {
      schema: {
        tags,
        summary: 'Create a merchant',
        body: CreateMerchantBody,
        response: { 201: referenceSchema(AdminMerchant) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createMerchant(app, request.body)),
  );

  app.get(
    '/admin/merchants',
    {
      schema: {
        tags,
        summary: 'List merchants with their latest purchase, newest first',
        querystring: Type.Object({
          query: Type.Optional(
            Type.String({
              maxLength: 255,
              description: 'Part of the name, or an externalId',
            }),
          ),
          status: Type.Optional(MerchantStatus),
          silentSince: Type.Optional({
            ...IsoDate,
            description:
              'Only merchants with no purchase on or after this date',
          }),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(AdminMerchant) },
      },
    },
    request => listMerchants(app.pool, request.query),
  );

  app.get(
    '/admin/merchants/:id',
    {
      schema: {
        tags,
        summary: 'Get a merchant',
        params: IdParams,
        response: { 200: referenceSchema(AdminMerchant) },
      },
    },
    request => getMerchant(app.pool, request.params.id),
  );

  app.patch(
    '/admin/merchants/:id',
    {
      schema: {
        tags,
        summary: 'Update, pause or resume a merchant',
        description:
          'A new rateBps or status applies to purchases made from now on, whenever they are uploaded.',
        params: IdParams,
        body: UpdateMerchantBody,
        response: { 200: referenceSchema(AdminMerchant) },
      },
    },
    request =>
      updateMerchant(app, {
        merchantId: request.params.id,
        fields: request.body,
      }),
  );

  acceptCsvUploads(app);
  app.post(
    '/admin/merchants/import',
    defineUploadRoute({
      tags,
      summary: 'Create and update merchants from a CSV file',
      description:
        'Matches by externalId. Give the rate as rateBps (250) or ratePercent (2.5). An empty status, timeZone or contactEmail keeps the stored value.',
      csvExample:
        'externalId,name,category,address,lat,lng,ratePercent\nmarlin,Marlin Hardware,retail,"90 Marlin Street, New York, NY 10003",40.7302,-73.9871,2.5',
      response: { 200: UpsertReport },
    }),
    ({ body, query }) =>
      importMerchants(app, { csvText: body, isDryRun: query.dryRun }),
  );
}
