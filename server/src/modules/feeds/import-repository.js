import { queryRows } from '../../lib/database.js';
import { getEntity, listNewestFirst } from '../../lib/entities.js';

const SELECT_IMPORTS = `
  SELECT feed_imports.*, merchants.name AS merchant_name
  FROM feed_imports JOIN merchants ON merchants.id = feed_imports.merchant_id`;

export async function getFeedImport(db, importId) {
  const statement = `${SELECT_IMPORTS} WHERE feed_imports.id = $1`;
  return buildFeedImport(await getEntity(db, 'Import', statement, importId));
}

export async function listFeedImports(db, { merchantId, ...page }) {
  const { items, nextCursor } = await listNewestFirst(
    db,
    `${SELECT_IMPORTS} WHERE $1::bigint IS NULL OR merchant_id = $1`,
    [merchantId],
    page,
  );
  return { items: items.map(buildFeedImport), nextCursor };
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
