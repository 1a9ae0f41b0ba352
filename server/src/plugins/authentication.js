import { prepareStatement, queryRow } from '../lib/database.js';
import { ApiError } from '../lib/errors.js';
import { hashToken } from '../lib/tokens.js';

const FIND_SESSION = prepareStatement(
  'SELECT id, user_id FROM sessions WHERE token_hash = $1 AND expires_at > $2',
);

const FIND_ADMIN_TOKEN = prepareStatement(
  'SELECT id FROM admin_tokens WHERE token_hash = $1 AND revoked_at IS NULL',
);

/** Protects every route of `scope`, and sets `request.userId` and `request.sessionId`. */
export function requireSupporter(scope) {
  documentSecurity(scope, 'supporterToken');
  scope.addHook('onRequest', forbidCaching);
  scope.decorateRequest('userId', null);
  scope.decorateRequest('sessionId', null);
  scope.addHook('onRequest', async request => {
    const session = await queryRow(scope.pool, FIND_SESSION, [
      hashBearerToken(request),
      scope.clock.now(),
    ]);
    if (!session) {
      throw new ApiError(401, 'unauthorized', 'Sign in to continue');
    }
    request.userId = session.userId;
    request.sessionId = session.id;
  });
}

/** Protects every route of `scope`, and sets `request.adminTokenId`. */
export function requireAdmin(scope) {
  documentSecurity(scope, 'adminToken');
  scope.addHook('onRequest', forbidCaching);
  scope.decorateRequest('adminTokenId', null);
  scope.addHook('onRequest', async request => {
    const adminToken = await queryRow(scope.pool, FIND_ADMIN_TOKEN, [
      hashBearerToken(request),
    ]);
    if (!adminToken) {
      throw new ApiError(
        401,
        'unauthorized',
        'Authorization must be "Bearer" and an active admin token',
      );
    }
    request.adminTokenId = adminToken.id;
  });
}

/** A phone's HTTP cache would keep responses on disk after sign-out. */
async function forbidCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}

function hashBearerToken(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  return match && hashToken(match[1]);
}

function documentSecurity(scope, schemeName) {
  scope.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ [schemeName]: [] }] };
  });
}
