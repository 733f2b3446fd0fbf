import { useMemo } from 'react';
import { combineResources, mapResource } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useCatalogueTable } from '../catalogue/hooks';
import type { Skin, SkinDetail } from '../catalogue/types';
import { useSeenPrices } from '../history/hooks';
import { useInventory } from '../inventory/hooks';
import { findSkinListing, listCollectibleSkins } from './listings';
import type { ListingSources, SkinListing } from './types';

/** Has data as soon as the catalogue has; a failure of the inventory is then reported beside it. */
export const useListingSources = (): Resource<ListingSources> => {
  const catalogue = combineResources({
    skins: useCatalogueTable('skins'),
    weapons: useCatalogueTable('weapons'),
    rewardLevels: useCatalogueTable('rewardSkinLevels'),
  });
  const inventory = useInventory();
  const seenPrices = useSeenPrices().data;
  const { skins, weapons, rewardLevels } = catalogue.data ?? {};

  const data = useMemo(
    () =>
      skins &&
      weapons &&
      rewardLevels && {
        skins,
        weapons,
        rewardLevels,
        inventory: inventory.data,
        seenPrices,
      },
    [skins, weapons, rewardLevels, inventory.data, seenPrices],
  );
  return { ...(data ? inventory : catalogue), data };
};

export const useCollectibleSkins = (): Resource<SkinListing[]> => {
  const sources = useListingSources();
  const data = useMemo(
    () => sources.data && listCollectibleSkins(sources.data),
    [sources.data],
  );
  return { ...sources, data };
};

export const useSkinListing = (id: string): Resource<SkinListing | null> => {
  const sources = useListingSources();
  const data = useMemo(
    () => sources.data && findSkinListing(sources.data, id),
    [sources.data, id],
  );
  return { ...sources, data };
};

export const useSkinDetail = ({ id, weaponId }: Skin): Resource<SkinDetail> =>
  mapResource(
    useCatalogueTable('skinDetails', weaponId),
    // The previous edition's details serve for a moment after an update, and lack its new skins.
    details => details.findRow(id) ?? { id, levels: [], variants: [] },
  );
