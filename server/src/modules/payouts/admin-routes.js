import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { Id, IdParams, referenceSchema } from '../../lib/schemas.js';
import {
  EmptyBody,
  PaymentBody,
  PaymentStatus,
} from '../settlements/schemas.js';
import {
  getPayoutBatch,
  listPayoutBatches,
  listPayouts,
} from './repository.js';
import { Payout, PayoutBatch, PayoutBatchSummary } from './schemas.js';
import { createPayoutBatch, recordBatchPayment } from './service.js';

const tags = ['Admin: payouts'];

export default async function registerPayoutRoutes(app) {
  app.post(
    '/admin/payout-batches',
    {
      schema: {
        tags,
        summary: 'Issue a payout to every charity with a collected balance',
        description:
          'Emails each statement. Answers 409 when nothing is due. A negative balance carries forward, and a closed charity without a successor is held.',
        body: EmptyBody,
        response: { 201: referenceSchema(PayoutBatch) },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await createPayoutBatch(app)),
  );

  app.get(
    '/admin/payout-batches',
    {
      schema: {
        tags,
        summary: 'List payout batches, newest first',
        querystring: Type.Object({
          status: Type.Optional(PaymentStatus),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(PayoutBatchSummary) },
      },
    },
    request => listPayoutBatches(app.pool, request.query),
  );

  app.get(
    '/admin/payout-batches/:id',
    {
      schema: {
        tags,
        summary: 'Get a payout batch and its payouts',
        params: IdParams,
        response: { 200: referenceSchema(PayoutBatch) },
      },
    },
    request => getPayoutBatch(app.pool, request.params.id),
  );

  app.post(
    '/admin/payout-batches/:id/payment',
    {
      schema: {
        tags,
        summary: "Record a batch's payment and mark its donations paid out",
        description: 'Repeating it changes nothing.',
        params: IdParams,
        body: PaymentBody,
        response: { 200: referenceSchema(PayoutBatch) },
      },
    },
    ({ params, body }) =>
      recordBatchPayment(app, { batchId: params.id, ...body }),
  );

  app.get(
    '/admin/payouts',
    {
      schema: {
        tags,
        summary: 'List the payouts of all batches, newest first',
        querystring: Type.Object({
          charityId: Type.Optional(Id),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Payout) },
      },
    },
    request => listPayouts(app.pool, request.query),
  );
}
