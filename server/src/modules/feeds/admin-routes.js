import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import {
  defineBody,
  defineText,
  Id,
  IdParams,
  referenceSchema,
} from '../../lib/schemas.js';
import { acceptCsvUploads, defineUploadRoute } from '../../lib/uploads.js';
import { getFeedImport, listFeedImports } from './import-repository.js';
import {
  FeedBody,
  FeedImport,
  FeedImportDetail,
  ImportReport,
  Transaction,
  UnqualifiedReason,
} from './schemas.js';
import { importFeed, voidFeedImport } from './service.js';
import { listTransactions } from './transaction-repository.js';

const tags = ['Admin: feeds'];

const CSV_EXAMPLE = `id,Created date (UTC),Amount,Amount Refunded,Currency,Card Fingerprint,Status
ch_2001,2026-11-19 14:30:00,40.00,0.00,usd,Qm4kT8vB2nLr6XcA,Paid`;

export default async function registerFeedRoutes(app) {
  acceptCsvUploads(app);

  app.post(
    '/feeds/:merchantId/transactions',
    defineUploadRoute({
      tags,
      summary: "Import a merchant's purchases and refunds, as CSV or JSON",
      params: Type.Object({ merchantId: Id }),
      csvExample: CSV_EXAMPLE,
      jsonBody: FeedBody,
      response: { 200: referenceSchema(ImportReport) },
    }),
    request =>
      importFeed(app, {
        merchantId: request.params.merchantId,
        body: request.body,
        isDryRun: request.query.dryRun,
      }),
  );

  app.get(
    '/admin/feed-imports',
    {
      schema: {
        tags,
        summary: 'List imports with their match rates, newest first',
        querystring: Type.Object({
          merchantId: Type.Optional(Id),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(FeedImport) },
      },
    },
    request => listFeedImports(app.pool, request.query),
  );

  app.get(
    '/admin/feed-imports/:id',
    {
      schema: {
        tags,
        summary: 'Get an import with its conflicts and errors',
        params: IdParams,
        response: { 200: referenceSchema(FeedImportDetail) },
      },
    },
    request => getFeedImport(app.pool, request.params.id),
  );

  app.post(
    '/admin/feed-imports/:id/void',
    {
      schema: {
        tags,
        summary: 'Void an import: reverse its donations and free its feedRefs',
        params: IdParams,
        body: defineBody(
          { reason: defineText(500) },
          { examples: [{ reason: 'Uploaded to the wrong merchant' }] },
        ),
        response: { 200: referenceSchema(FeedImport) },
      },
    },
    request =>
      voidFeedImport(app, {
        importId: request.params.id,
        reason: request.body.reason,
      }),
  );

  app.get(
    '/admin/transactions',
    {
      schema: {
        tags,
        summary:
          'Look up purchases, each with its donation or unqualifiedReason',
        description: 'Voided purchases are listed only by importId.',
        querystring: Type.Object({
          merchantId: Type.Optional(Id),
          importId: Type.Optional(Id),
          feedRef: Type.Optional(defineText(255)),
          unqualifiedReason: Type.Optional(UnqualifiedReason),
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Transaction) },
      },
    },
    request => listTransactions(app.pool, request.query),
  );
}
