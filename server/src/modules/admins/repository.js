import { insertRow, updateRow } from '../../lib/database.js';
import { listNewestFirst } from '../../lib/entities.js';
import { hashToken } from '../../lib/tokens.js';

/** Returns false when `name` already has an active token. */
export async function insertAdminToken(db, { name, token, now }) {
  const { rowCount } = await db.query(
    `INSERT INTO admin_tokens (name, token_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [name, hashToken(token), now],
  );
  return rowCount === 1;
}

/** Returns false when `name` has no active token. */
export async function revokeAdminToken(db, { name, now }) {
  const { rowCount } = await db.query(
    'UPDATE admin_tokens SET revoked_at = $2 WHERE name = $1 AND revoked_at IS NULL',
    [name, now],
  );
  return rowCount === 1;
}

export function insertAuditEntry(db, entry) {
  return insertRow(db, 'audit_log', entry);
}

export function completeAuditEntry(db, entryId, { statusCode, resourceId }) {
  return updateRow(db, 'audit_log', entryId, { statusCode, resourceId });
}

export function listAuditEntries(db, page) {
  return listNewestFirst(
    db,
    `SELECT audit_log.*, admin_tokens.name AS admin_name
     FROM audit_log
     JOIN admin_tokens ON admin_tokens.id = audit_log.admin_token_id`,
    [],
    page,
  );
}
