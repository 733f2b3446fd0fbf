import { useDeferredValue, useMemo } from 'react';
import { createItemSearch } from '../../../modules/collection/search';
import type { ItemListing } from '../../../modules/collection/types';

/** `query` is null while the search field is hidden. Items are indexed when it opens, not on a keystroke. */
export const useItemSearch = (
  items: readonly ItemListing[],
  query: string | null,
) => {
  // The field shows a typed character before the grid re-renders.
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery !== null;
  const search = useMemo(
    () => (isSearching ? createItemSearch(items) : () => items),
    [items, isSearching],
  );
  return useMemo(() => search(deferredQuery ?? ''), [search, deferredQuery]);
};
