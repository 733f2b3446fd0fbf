import { useMemo } from 'react';
import { createSearch } from '../../utils/search';

export const useNameSearch = <Item extends { name: string }>(
  items: readonly Item[],
  query: string,
) => {
  const search = useMemo(() => createSearch(items, item => item.name), [items]);
  return useMemo(() => search(query), [search, query]);
};
