import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { Id, IdParams, referenceSchema } from '../../lib/schemas.js';
import { listClaims } from './repository.js';
import {
  AnswerBody,
  ClaimStatus,
  DonationClaim,
  DonationClaimDetail,
} from './schemas.js';
import { answerClaim, getClaimDetail } from './service.js';

const tags = ['Admin: claims'];

export default async function registerAdminClaimRoutes(app) {
  app.get(
    '/admin/donation-claims',
    {
      schema: {
        tags,
        summary: 'List missing-donation claims, oldest first',
        querystring: Type.Object({
          status: Type.Optional(ClaimStatus),
          merchantId: Type.Optional(Id),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(DonationClaim) },
      },
    },
    request => listClaims(app.pool, request.query),
  );

  app.get(
    '/admin/donation-claims/:id',
    {
      schema: {
        tags,
        summary: 'Get a claim, with its purchase checked again now',
        params: IdParams,
        response: { 200: referenceSchema(DonationClaimDetail) },
      },
    },
    request => getClaimDetail(app, request.params.id),
  );

  app.post(
    '/admin/donation-claims/:id/answer',
    {
      // An answer may name the supporter, and the audit log outlives the account.
      config: { isBodyAudited: false },
      schema: {
        tags,
        summary: 'Answer a claim and notify the supporter',
        params: IdParams,
        body: AnswerBody,
        response: { 200: referenceSchema(DonationClaim) },
      },
    },
    ({ params, body }) =>
      answerClaim(app, { claimId: params.id, answer: body.answer.trim() }),
  );
}
