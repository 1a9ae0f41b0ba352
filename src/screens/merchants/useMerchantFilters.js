import { useState } from 'react';
import { DEFAULT_MERCHANT_FILTERS } from '../../hooks/useMerchants';
import { useSearchQuery } from '../../hooks/useSearchQuery';

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50];

const EMPTY_INPUTS = { searchText: '', category: undefined, followed: false };

/** `inputs` is what the controls show, and `filters` is what the server is asked for. */
export const useMerchantFilters = () => {
  const [inputs, setInputs] = useState({
    ...EMPTY_INPUTS,
    ...DEFAULT_MERCHANT_FILTERS,
  });
  const { searchText, ...selections } = inputs;
  const query = useSearchQuery(searchText);
  const updateInputs = changes =>
    setInputs(current => ({ ...current, ...changes }));

  return {
    inputs,
    filters: { ...selections, query: (searchText && query) || undefined },
    updateInputs,
    clearFilters: () => updateInputs(EMPTY_INPUTS),
  };
};
