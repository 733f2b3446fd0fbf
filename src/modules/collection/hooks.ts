import { useDeferredValue, useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useCatalogueTable } from '../catalogue/hooks';
import { TABLES_BY_ITEM_KIND } from '../catalogue/items';
import { useInventory } from '../inventory/hooks';
import { useListingSources } from '../skins/hooks';
import type { SkinListing } from '../skins/types';
import { createCollection } from './createCollection';
import { listOwnedAccessories } from './ownedItems';
import { summarizeCollection } from './summary';
import type {
  Collection,
  CollectionKind,
  CollectionSummary,
  ItemListing,
} from './types';

export const useCollectionSummary = (): Resource<CollectionSummary> => {
  const inventory = useInventory();
  const skins = useCatalogueTable('skins');
  // The summary's cost grows with the inventory, so the rest of the screen is drawn first.
  const skinTable = useDeferredValue(skins.data);
  const data = useMemo(
    () =>
      inventory.data &&
      skinTable &&
      summarizeCollection(inventory.data, skinTable),
    [inventory.data, skinTable],
  );
  return { ...combineResources({ inventory, skins }), data };
};

export const useCollection = (): Resource<Collection> => {
  const sources = useListingSources();
  const data = useMemo(
    () =>
      sources.data?.inventory &&
      createCollection(sources.data.inventory, sources.data),
    [sources.data],
  );
  return { ...sources, data };
};

/** The owned accessories of `kind`, or `skins` when `kind` is `skin`. Loads only that kind's table. */
export const useCategoryItems = (
  kind: CollectionKind,
  skins: SkinListing[],
): Resource<ItemListing[]> => {
  const table = useCatalogueTable(TABLES_BY_ITEM_KIND[kind]);
  const inventory = useInventory().data;
  const data = useMemo(
    () =>
      kind === 'skin'
        ? skins
        : inventory &&
          table.data &&
          listOwnedAccessories(inventory, kind, table.data),
    [kind, skins, inventory, table.data],
  );
  return { ...table, data };
};
