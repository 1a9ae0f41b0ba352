/** useInfiniteQuery options for a route that returns `{ items, nextCursor }`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
};

export const getPageItems = data => data?.pages.flatMap(page => page.items);

/** Handles a list's onEndReached. Does nothing while a page is loading, or after one has failed. */
export const loadNextPage = query => {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage({ cancelRefetch: false });
  }
};
