import { queryKeys } from '../api/queryKeys';

// The data of each query is a list of pages, one page or one merchant. A name search has no rates.
const MERCHANT_QUERIES = {
  queryKey: queryKeys.merchants.all,
  predicate: ({ queryKey, state }) =>
    !queryKey.includes('search') && state.data !== undefined,
};

const listMerchants = data =>
  data.pages?.flatMap(listMerchants) ?? data.items ?? [data];

const mapMerchants = (data, transform) => {
  if (data.pages) {
    return {
      ...data,
      pages: data.pages.map(page => mapMerchants(page, transform)),
    };
  }
  return data.items
    ? { ...data, items: data.items.map(transform) }
    : transform(data);
};

export const findCachedMerchant = (queryClient, merchantId) =>
  queryClient
    .getQueriesData(MERCHANT_QUERIES)
    .flatMap(([, data]) => listMerchants(data))
    .find(merchant => merchant.id === merchantId);

/** Every other merchant keeps its identity, so only one list row renders again. */
export const updateCachedMerchant = (queryClient, merchantId, fields) => {
  const updateMerchant = merchant =>
    merchant.id === merchantId ? { ...merchant, ...fields } : merchant;
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll(MERCHANT_QUERIES)) {
    // updatedAt is kept, because "Showing saved data" reports the age of the response.
    queryClient.setQueryData(
      queryKey,
      mapMerchants(state.data, updateMerchant),
      { updatedAt: state.dataUpdatedAt },
    );
  }
};

export const invalidateMerchantsAndEvents = queryClient => {
  queryClient.invalidateQueries({ queryKey: queryKeys.merchants.all });
  queryClient.invalidateQueries({ queryKey: queryKeys.events.all });
};
