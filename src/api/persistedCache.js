import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_KEYS } from './queryKeys';

const STORAGE_KEY = 'queryCache';
/** Increment when a persisted response changes shape. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_PAGE_COUNT = 4;
/** The cache is one AsyncStorage row, and Android cannot read a row above 2 MB. */
const MAX_CHARACTER_COUNT = 900_000;

const hasSearchText = queryKey => queryKey.some(keyPart => keyPart?.query);

const shouldDehydrateQuery = query =>
  !hasSearchText(query.queryKey) &&
  query.state.data !== undefined &&
  Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS &&
  PERSISTED_QUERY_KEYS.some(queryKey => matchQuery({ queryKey }, query));

const truncatePages = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;

/** A restored error would disable writes at the next launch, before any request has failed. */
const removeError = query => ({
  ...query,
  state: { ...query.state, status: 'success', error: null },
});

/** Keeps the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
const serializeCache = ({ clientState, ...metadata }) => {
  const newestFirst = clientState.queries
    .map(removeError)
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({
    ...metadata,
    clientState: { ...clientState, queries },
  });
};

/**
 * Options for PersistQueryClientProvider. A cache stored for another `userId`
 * is discarded on restore, and nothing is written once `signal` is aborted.
 */
export const createPersistOptions = ({ userId, signal }) => ({
  buster: `${CACHE_VERSION}:${userId}`,
  maxAge: MAX_AGE_MS,
  persister: createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      setItem: (key, value) =>
        signal.aborted ? undefined : AsyncStorage.setItem(key, value),
    },
  }),
  dehydrateOptions: {
    shouldDehydrateQuery,
    shouldDehydrateMutation: () => false,
    serializeData: truncatePages,
  },
});

export const clearPersistedCache = () => AsyncStorage.removeItem(STORAGE_KEY);
