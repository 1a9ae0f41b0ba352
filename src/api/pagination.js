/** useInfiniteQuery options for a route that returns `{ items, nextCursor }`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
};

export const getPageItems = data => data?.pages.flatMap(page => page.items);

/** For a list's onEndReached. It restarts no request in flight, and leaves a failed page to its retry button. */
export const loadNextPage = query => {
  if (query.hasNextPage && !query.isFetchNextPageError) {
    query.fetchNextPage({ cancelRefetch: false });
  }
};
