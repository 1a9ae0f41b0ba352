import { Type } from '@sinclair/typebox';
import { definePage, pageQueryProperties } from '../../lib/pagination.js';
import { listAuditEntries } from './repository.js';
import { AuditEntry } from './schemas.js';

export default async function registerAuditLogRoutes(app) {
  app.get(
    '/admin/audit-log',
    {
      schema: {
        tags: ['Admin: operations'],
        summary: 'List admin writes, newest first',
        querystring: Type.Object(pageQueryProperties),
        response: { 200: definePage(AuditEntry) },
      },
    },
    request => listAuditEntries(app.pool, request.query),
  );
}
