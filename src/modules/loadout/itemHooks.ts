import { useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { sortByName } from '../../utils/search';
import { useCatalogueTable } from '../catalogue/hooks';
import { TABLES_BY_ITEM_KIND } from '../catalogue/items';
import type { CatalogueItem } from '../catalogue/types';
import { useInventory } from '../inventory/hooks';
import { joinSkinDetails } from './detailedSkins';
import { listOwnedIdentityIds } from './ownership';
import type { GunTables, IdentitySlot, Ownership } from './types';

export const useGunTables = (): Resource<GunTables> => {
  const resource = combineResources({
    weapons: useCatalogueTable('weapons'),
    skins: useCatalogueTable('skins'),
    charms: useCatalogueTable('charms'),
  });
  const { weapons, skins, charms } = resource.data ?? {};
  const data = useMemo(
    () => weapons && skins && charms && { weapons, skins, charms },
    [weapons, skins, charms],
  );
  return { ...resource, data };
};

/** The inventory, with every skin of one weapon. */
export const useOwnership = (weaponId: string): Resource<Ownership> => {
  const resource = combineResources({
    inventory: useInventory(),
    skins: useCatalogueTable('skins'),
    details: useCatalogueTable('skinDetails', weaponId),
  });
  const { inventory, skins, details } = resource.data ?? {};
  const data = useMemo(
    () =>
      inventory &&
      skins &&
      details && { inventory, skins: joinSkinDetails(skins, details.rows) },
    [inventory, skins, details],
  );
  return { ...resource, data };
};

/** The owned cards or titles that the catalogue has, by name. */
export const useOwnedIdentityItems = (
  slot: IdentitySlot,
  equippedId: string,
): Resource<CatalogueItem[]> => {
  const resource = combineResources({
    inventory: useInventory(),
    table: useCatalogueTable(TABLES_BY_ITEM_KIND[slot]),
  });
  const { inventory, table } = resource.data ?? {};
  const data = useMemo(
    () =>
      inventory &&
      table &&
      sortByName(
        listOwnedIdentityIds(inventory, slot, equippedId).flatMap(
          id => table.findRow(id) ?? [],
        ),
      ),
    [inventory, table, slot, equippedId],
  );
  return { ...resource, data };
};
