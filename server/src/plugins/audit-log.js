import {
  completeAuditEntry,
  insertAuditEntry,
} from '../modules/admins/repository.js';

const READ_METHODS = ['GET', 'HEAD'];

/**
 * Logs every write in `scope`. The entry commits before the handler runs, so a
 * crash cannot leave a write unlogged. A route whose body is an upload or may
 * hold personal data sets `config: { isBodyAudited: false }`.
 */
export function auditWrites(scope) {
  scope.decorateRequest('auditEntry', null);

  scope.addHook('preHandler', async request => {
    if (READ_METHODS.includes(request.method)) {
      return;
    }
    const { isBodyAudited = true } = request.routeOptions.config;
    request.auditEntry = await insertAuditEntry(scope.pool, {
      adminTokenId: request.adminTokenId,
      requestId: request.id,
      method: request.method,
      url: request.url,
      body: isBodyAudited ? JSON.stringify(request.body) : null,
      createdAt: scope.clock.now(),
    });
  });

  scope.addHook('preSerialization', async (request, reply, payload) => {
    if (request.auditEntry) {
      request.auditEntry.resourceId = payload?.id ?? payload?.importId;
    }
  });

  scope.addHook('onSend', async (request, reply) => {
    if (!request.auditEntry) {
      return;
    }
    const { id, resourceId } = request.auditEntry;
    // The write has committed, so a failure here must not replace its response.
    await completeAuditEntry(scope.pool, id, {
      statusCode: reply.statusCode,
      resourceId,
    }).catch(error => request.log.error({ err: error }, 'audit update failed'));
  });
}
