import { useMemo, useState } from 'react';
import { createSearch } from '../../../utils/search';

/**
 * The items whose name matches `query`. Those that were equipped on mount come first, so a
 * selection does not reorder the list.
 */
export const usePickerItems = <Item extends { id: string; name: string }>(
  items: readonly Item[],
  query: string,
  equippedIds: readonly (string | undefined)[],
) => {
  const [pinnedIds] = useState(equippedIds);
  const search = useMemo(() => {
    const pinnedItems = items.filter(({ id }) => pinnedIds.includes(id));
    return createSearch(
      [...new Set([...pinnedItems, ...items])],
      item => item.name,
    );
  }, [items, pinnedIds]);
  return useMemo(() => search(query), [search, query]);
};
