import { Type } from '@sinclair/typebox';
import { Id, NoContent } from '../../lib/schemas.js';
import { deleteFollow } from './repository.js';
import { followMerchant } from './service.js';

const sharedSchema = {
  tags: ['Merchants'],
  params: Type.Object({ merchantId: Id }),
  response: { 204: NoContent },
};

export default async function registerFollowRoutes(app) {
  app.post(
    '/follows/:merchantId',
    { schema: { ...sharedSchema, summary: 'Follow a merchant (idempotent)' } },
    async ({ userId, params }, reply) => {
      await followMerchant(app, { userId, merchantId: params.merchantId });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/follows/:merchantId',
    {
      schema: { ...sharedSchema, summary: 'Unfollow a merchant (idempotent)' },
    },
    async ({ userId, params }, reply) => {
      await deleteFollow(app.pool, { userId, merchantId: params.merchantId });
      return reply.code(204).send();
    },
  );
}
