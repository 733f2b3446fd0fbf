import type { Rarity } from '../../config/rarities';
import { groupBy } from '../../utils/collections';
import { sortByName } from '../../utils/search';
import type { CatalogueTable, Charm } from '../catalogue/types';
import type { Inventory } from '../inventory/types';
import { listFreeInstances } from './charms';
import { selectSkin } from './skinSelection';
import type { Gun, GunChange, Loadout, Ownership } from './types';

/** A charm or a skin that a gun can take. */
export interface GunOption {
  id: string;
  name: string;
  imageUrl: string | null;
  rarity?: Rarity | null;
  /** For a charm, the number of its instances that are on no gun. */
  freeCount?: number;
  isEquipped: boolean;
  change: GunChange;
}

/**
 * The charm on `gun` and every charm with a free instance. A charm that the catalogue lacks
 * cannot be offered, because only the catalogue has the `charmId` that a write needs.
 */
export const listCharmOptions = (
  gun: Gun,
  loadout: Loadout,
  inventory: Inventory,
  charms: CatalogueTable<Charm>,
): GunOption[] => {
  const instancesByCharm = groupBy(
    [
      ...(gun.charm ? [gun.charm] : []),
      ...listFreeInstances(loadout, inventory.charms),
    ],
    instance => charms.findRow(instance.levelId),
  );

  const options = [...instancesByCharm].flatMap(([charm, instances]) => {
    const [instance] = instances;
    if (!charm || !instance) {
      return [];
    }
    const isEquipped = instance === gun.charm;
    return {
      ...charm,
      freeCount: isEquipped ? instances.length - 1 : instances.length,
      isEquipped,
      change: {
        weaponId: gun.weaponId,
        charm: { ...instance, charmId: charm.id },
      },
    };
  });
  return sortByName(options);
};

/** The skin on `gun` and every other owned skin. */
export const listSkinOptions = (
  gun: Gun,
  { inventory, skins }: Ownership,
): GunOption[] => {
  const options = skins.flatMap(skin => {
    const isEquipped = skin.id === gun.skin.skinId;
    const selection = isEquipped ? gun.skin : selectSkin(inventory, skin);
    const change = { weaponId: gun.weaponId, skin: selection };
    return selection ? { ...skin, isEquipped, change } : [];
  });
  return sortByName(options);
};
