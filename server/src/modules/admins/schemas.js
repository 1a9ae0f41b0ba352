import { Type } from '@sinclair/typebox';
import { allowNull, Id, IsoDateTime } from '../../lib/schemas.js';

export const AuditEntry = Type.Object(
  {
    id: Id,
    adminName: Type.String(),
    requestId: Type.String(),
    method: Type.String({ examples: ['PATCH'] }),
    url: Type.String({ examples: ['/admin/merchants/1'] }),
    body: Type.Unknown({
      description: 'null for uploads and for bodies with personal data',
    }),
    statusCode: allowNull(Type.Integer({ examples: [200] })),
    resourceId: allowNull(Id),
    createdAt: IsoDateTime,
  },
  { $id: 'AuditEntry' },
);
