import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { referenceSchema } from '../../lib/schemas.js';
import { listUserClaims } from './repository.js';
import {
  CreateClaimBody,
  DonationClaim,
  PurchaseCheck,
  PurchaseCheckBody,
} from './schemas.js';
import { checkPurchase, fileClaim } from './service.js';

const tags = ['Donation claims'];

export default async function registerClaimRoutes(app) {
  // A POST, so that the purchase stays out of URLs and request logs.
  app.post(
    '/donation-claims/check',
    {
      schema: {
        tags,
        summary: 'Find out what happened to a purchase; stores nothing',
        body: PurchaseCheckBody,
        response: { 200: referenceSchema(PurchaseCheck) },
      },
    },
    ({ body, userId }) =>
      checkPurchase(app.pool, { ...body, userId }, app.clock.now()),
  );

  app.post(
    '/donation-claims',
    {
      schema: {
        tags,
        summary: 'File a claim for a purchase whose check is claimable',
        body: CreateClaimBody,
        response: { 201: referenceSchema(DonationClaim) },
      },
    },
    async ({ body, userId }, reply) => {
      const claim = await fileClaim(app, { ...body, userId });
      return reply.code(201).send(claim);
    },
  );

  app.get(
    '/donation-claims',
    {
      schema: {
        tags,
        summary: 'List claims with their answers, newest first',
        querystring: Type.Object(pageQueryProperties),
        response: { 200: definePage(DonationClaim) },
      },
    },
    request => listUserClaims(app.pool, request.userId, request.query),
  );
}
