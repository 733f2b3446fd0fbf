import { useMemo } from 'react';
import { createItemSearch } from '../../../modules/collection/search';
import type { ItemListing } from '../../../modules/collection/types';

/** `query` is null while the search field is hidden. Items are indexed when it opens, not on a keystroke. */
export const useItemSearch = (
  items: readonly ItemListing[],
  query: string | null,
) => {
  const isSearching = query !== null;
  const search = useMemo(
    () => (isSearching ? createItemSearch(items) : () => items),
    [items, isSearching],
  );
  // No `useDeferredValue`: FlashList drops layouts while rendering, and throws if a cell reports its size before the commit.
  return useMemo(() => search(query ?? ''), [search, query]);
};
