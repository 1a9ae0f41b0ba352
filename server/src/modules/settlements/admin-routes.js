import { Type } from '@sinclair/typebox';
import sumBy from 'lodash-es/sumBy.js';
import { ConflictError } from '../../lib/errors.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import {
  Cents,
  defineBody,
  Id,
  IdParams,
  referenceSchema,
} from '../../lib/schemas.js';
import { getSettlement, listSettlements } from './repository.js';
import {
  EmptyBody,
  PaymentBody,
  PaymentStatus,
  Settlement,
} from './schemas.js';
import {
  createSettlement,
  recordSettlementPayment,
  settleAllMerchants,
} from './service.js';

const tags = ['Admin: settlements'];

export default async function registerSettlementRoutes(app) {
  app.post(
    '/admin/settlements',
    {
      schema: {
        tags,
        summary: 'Bill one merchant and email its statement',
        description:
          'Answers 409 when nothing is due. A negative balance carries forward, and a balance of zero is issued as paid.',
        body: defineBody(
          { merchantId: Id },
          { examples: [{ merchantId: '1' }] },
        ),
        response: { 201: referenceSchema(Settlement) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createSettlement(app, request.body)),
  );

  app.post(
    '/admin/settlements/all',
    {
      schema: {
        tags,
        summary: 'Bill every merchant with a balance',
        description: 'Answers 409 when nothing is due.',
        body: EmptyBody,
        response: {
          201: Type.Object({
            totalCents: Cents,
            settlements: Type.Array(referenceSchema(Settlement)),
          }),
        },
      },
    },
    async (request, reply) => {
      const settlements = await settleAllMerchants(app);
      if (settlements.length === 0) {
        throw new ConflictError('nothing_due', 'No merchant has a balance due');
      }
      const totalCents = sumBy(settlements, 'totalCents');
      return reply.code(201).send({ totalCents, settlements });
    },
  );

  app.get(
    '/admin/settlements',
    {
      schema: {
        tags,
        summary: 'List settlements, newest first',
        querystring: Type.Object({
          merchantId: Type.Optional(Id),
          status: Type.Optional(PaymentStatus),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Settlement) },
      },
    },
    request => listSettlements(app.pool, request.query),
  );

  app.get(
    '/admin/settlements/:id',
    {
      schema: {
        tags,
        summary: 'Get a settlement',
        params: IdParams,
        response: { 200: referenceSchema(Settlement) },
      },
    },
    request => getSettlement(app.pool, request.params.id),
  );

  app.post(
    '/admin/settlements/:id/payment',
    {
      schema: {
        tags,
        summary: "Record the merchant's payment and confirm its donations",
        description: 'Repeating it changes nothing.',
        params: IdParams,
        body: PaymentBody,
        response: { 200: referenceSchema(Settlement) },
      },
    },
    ({ params, body }) =>
      recordSettlementPayment(app, { settlementId: params.id, ...body }),
  );
}
