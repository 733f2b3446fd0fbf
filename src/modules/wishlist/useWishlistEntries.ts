import { useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import type { SkinSighting } from '../history/types';
import { useListingSources } from '../skins/hooks';
import { createWishlistEntries } from './entries';
import { useWishlist } from './hooks';
import type { WishlistEntry } from './types';

export const useWishlistEntries = (
  sightings: ReadonlyMap<string, SkinSighting> | undefined,
): Resource<WishlistEntry[]> => {
  const items = useWishlist();
  const sources = useListingSources();
  const data = useMemo(
    () =>
      items.data &&
      sources.data &&
      createWishlistEntries(items.data, sources.data, sightings),
    [items.data, sources.data, sightings],
  );
  return { ...combineResources({ items, sources }), data };
};
