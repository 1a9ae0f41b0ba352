import { useState } from 'react';

/** `isRefreshing` covers only a refresh that the supporter started, not a background refetch. */
export const usePullToRefresh = (...queries) => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetchQueries = async () => {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  };

  return { isRefreshing, onRefresh: refetchQueries };
};
