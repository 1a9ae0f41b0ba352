import { Type } from '@sinclair/typebox';
import { CSV_CONTENT_TYPE } from '../../lib/csv-writer.js';
import { NotFoundError } from '../../lib/errors.js';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { IdParams, referenceSchema } from '../../lib/schemas.js';
import { createDonationCsvStream } from './csv-export.js';
import {
  findDonationDetail,
  listDonationPage,
  listDonations,
  listDonationSubtotals,
} from './repository.js';
import {
  Donation,
  DonationDetail,
  donationFilterProperties,
  DonationSummary,
} from './schemas.js';
import { buildDonationSummary } from './summary.js';

const tags = ['Donations'];

export default async function registerDonationRoutes(app) {
  app.get(
    '/donations',
    {
      schema: {
        tags,
        summary: 'List donations, newest purchase first',
        querystring: Type.Object({
          ...donationFilterProperties,
          ...pageQueryProperties,
        }),
        response: { 200: definePage(Donation) },
      },
    },
    request => listDonationPage(app.pool, request.userId, request.query),
  );

  app.get(
    '/donations/summary',
    {
      schema: {
        tags,
        summary: 'Get donation totals by status, month and year',
        querystring: Type.Object(donationFilterProperties),
        response: { 200: referenceSchema(DonationSummary) },
      },
    },
    async request => {
      const subtotals = await listDonationSubtotals(app.pool, request.userId);
      return buildDonationSummary(subtotals, request.query);
    },
  );

  app.get(
    '/donations/export',
    {
      schema: {
        tags,
        summary: 'Download the donations as CSV',
        querystring: Type.Object(donationFilterProperties),
        response: {
          200: { content: { 'text/csv': { schema: Type.String() } } },
        },
      },
    },
    async ({ userId, query }, reply) => {
      const donations = await listDonations(app.pool, userId, query);
      return reply
        .type(CSV_CONTENT_TYPE)
        .header(
          'content-disposition',
          'attachment; filename="nearkind-donations.csv"',
        )
        .send(createDonationCsvStream(donations));
    },
  );

  app.get(
    '/donations/:id',
    {
      schema: {
        tags,
        summary: 'Get a donation with its card and status history',
        params: IdParams,
        response: { 200: referenceSchema(DonationDetail) },
      },
    },
    async ({ userId, params }) => {
      const donation = await findDonationDetail(app.pool, userId, params.id);
      if (!donation) {
        throw new NotFoundError('Donation', params.id);
      }
      return donation;
    },
  );
}
