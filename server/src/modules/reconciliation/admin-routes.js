import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { Id, referenceSchema } from '../../lib/schemas.js';
import { CHARITY_SIDE, listBalances, MERCHANT_SIDE } from './balances.js';
import { CharityBalance, MerchantBalance, Reconciliation } from './schemas.js';
import { getReconciliation } from './service.js';

const tags = ['Admin: reconciliation'];

const BALANCE_LISTS = [
  {
    url: '/admin/reconciliation/merchants',
    summary: 'List the balance of each merchant',
    side: MERCHANT_SIDE,
    itemSchema: MerchantBalance,
  },
  {
    url: '/admin/reconciliation/charities',
    summary: 'List the balance of each charity that has donations',
    side: CHARITY_SIDE,
    itemSchema: CharityBalance,
  },
];

export default async function registerReconciliationRoutes(app) {
  app.get(
    '/admin/reconciliation',
    {
      schema: {
        tags,
        summary: 'Total the books and check their invariants',
        response: { 200: referenceSchema(Reconciliation) },
      },
    },
    () => getReconciliation(app),
  );

  for (const { url, summary, side, itemSchema } of BALANCE_LISTS) {
    const idParameter = `${side.partyName}Id`;
    app.get(
      url,
      {
        schema: {
          tags,
          summary,
          querystring: Type.Object({
            [idParameter]: Type.Optional(Id),
            ...pageQueryProperties,
          }),
          response: { 200: definePage(itemSchema) },
        },
      },
      ({ query }) =>
        listBalances(app.pool, side, { ...query, partyId: query[idParameter] }),
    );
  }
}
