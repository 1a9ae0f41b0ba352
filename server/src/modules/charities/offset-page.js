import { Type } from '@sinclair/typebox';
import { buildPage, decodeCursor } from '../../lib/pagination.js';

const MAX_ROW_COUNT = 200;

const OffsetCursor = Type.Tuple([
  Type.Integer({ minimum: 0, maximum: MAX_ROW_COUNT }),
]);

/** Pages a short ranked list, whose first rows `loadRows(maxCount)` returns. */
export async function loadOffsetPage({ cursor, limit }, loadRows) {
  const [offset = 0] = decodeCursor(cursor, OffsetCursor);
  const rows = await loadRows(Math.min(offset + limit + 1, MAX_ROW_COUNT));
  return buildPage(rows.slice(offset), limit, () => [offset + limit]);
}
