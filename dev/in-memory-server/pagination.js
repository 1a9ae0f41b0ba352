const DEFAULT_PAGE_SIZE = 50;

/** Returns one page of `items`. `cursor` is the index of its first item. */
export const buildPage = (items, { cursor, limit = DEFAULT_PAGE_SIZE }) => {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
};
