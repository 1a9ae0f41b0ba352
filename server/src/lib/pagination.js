import { Type } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';
import { formatValue, InvalidRequestError } from './errors.js';
import { allowNull, referenceSchema } from './schemas.js';

const IdCursor = Type.Tuple([Type.Integer()]);

export const pageQueryProperties = {
  cursor: Type.Optional(
    Type.String({
      maxLength: 1000,
      description: 'nextCursor of the previous page',
    }),
  ),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 100, default: 50 })),
};

/** The response schema of a list of `itemSchema`, which has an `$id`. */
export function definePage(itemSchema, extraProperties) {
  return Type.Object({
    items: Type.Array(referenceSchema(itemSchema)),
    nextCursor: allowNull(Type.String()),
    ...extraProperties,
  });
}

/**
 * Builds a page from `rows`, which the query limited to `limit + 1`.
 * `getSortKey(row)` returns the array that the next query continues after.
 */
export function buildPage(rows, limit, getSortKey = row => [row.id]) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit ? encodeCursor(getSortKey(items.at(-1))) : null;
  return { items, nextCursor };
}

/** Returns the sort key in `cursor`, or an empty array for the first page. */
export function decodeCursor(cursor, sortKeySchema = IdCursor) {
  if (!cursor) {
    return [];
  }
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, 'base64url'));
    Value.Assert(sortKeySchema, sortKey);
    return sortKey;
  } catch {
    throw new InvalidRequestError(
      `cursor must be the nextCursor of a previous page, received ${formatValue(cursor)}`,
    );
  }
}

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}
