/** useInfiniteQuery options for a route that returns `{ items, nextCursor }`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
};

export const getPageItems = data => data?.pages.flatMap(page => page.items);
