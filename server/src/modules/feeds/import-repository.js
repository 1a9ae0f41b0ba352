import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const SELECT_IMPORTS = `
  SELECT feed_imports.*, merchants.name AS merchant_name
  FROM feed_imports JOIN merchants ON merchants.id = feed_imports.merchant_id`;

export async function getFeedImport(db, importId) {
  const row = await queryRow(
    db,
    `${SELECT_IMPORTS} WHERE feed_imports.id = $1`,
    [importId],
  );
  if (!row) {
    throw new NotFoundError('Import', importId);
  }
  return buildFeedImport(row);
}

export async function listFeedImports(db, { merchantId, cursor, limit }) {
  const [beforeId] = decodeCursor(cursor);
  const rows = await queryRows(
    db,
    `${SELECT_IMPORTS}
     WHERE ($1::bigint IS NULL OR merchant_id = $1) AND ($2::bigint IS NULL OR feed_imports.id < $2)
     ORDER BY feed_imports.id DESC
     LIMIT $3`,
    [merchantId, beforeId, limit + 1],
  );
  return buildPage(rows.map(buildFeedImport), limit);
}

export function listImportsAwaitingErasure(db, createdBefore) {
  return queryRows(
    db,
    `SELECT id, merchant_id FROM feed_imports
     WHERE fingerprints_erased_at IS NULL AND created_at <= $1 ORDER BY created_at`,
    [createdBefore],
  );
}

function buildFeedImport({ report, ...row }) {
  const purchaseCount = Object.values(report.unqualifiedCounts).reduce(
    (sum, count) => sum + count,
    report.donationCount,
  );
  const matchRate =
    purchaseCount === 0 ? null : report.donationCount / purchaseCount;
  return { ...row, ...report, matchRate };
}
