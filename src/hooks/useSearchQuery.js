import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** Returns the trimmed `searchText`, updated when typing pauses. */
export const useSearchQuery = searchText => {
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return query;
};
