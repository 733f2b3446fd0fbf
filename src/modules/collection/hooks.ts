import { useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useCatalogueTable } from '../catalogue/hooks';
import { useInventory } from '../inventory/hooks';
import { summarizeCollection } from './summary';
import type { CollectionSummary } from './types';

export const useCollectionSummary = (): Resource<CollectionSummary> => {
  const inventory = useInventory();
  const skins = useCatalogueTable('skins');
  const data = useMemo(
    () =>
      inventory.data &&
      skins.data &&
      summarizeCollection(inventory.data, skins.data),
    [inventory.data, skins.data],
  );
  return { ...combineResources({ inventory, skins }), data };
};
