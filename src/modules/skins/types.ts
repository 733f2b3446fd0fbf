import type { Rarity } from '../../config/rarities';
import type { CatalogueTable, Skin, Weapon } from '../catalogue/types';
import type { Inventory } from '../inventory/types';

export interface SkinPrice {
  amount: number;
  /** False for a price that the player's shop has shown. */
  isEstimate: boolean;
}

/** A catalogue skin joined with the account's data. */
export interface SkinListing extends Skin {
  kind: 'skin';
  /** The id under which shops offer the skin. */
  firstLevelId: string;
  weaponName: string;
  isOwned: boolean;
  /** Null for a skin that shops never sell. */
  price: SkinPrice | null;
}

export interface ListingSources {
  skins: CatalogueTable<Skin>;
  weapons: CatalogueTable<Weapon>;
  rewardLevels: CatalogueTable<{ id: string }>;
  /** Undefined until it has loaded. */
  inventory?: Inventory;
  /** Full prices by first level id; undefined until they have loaded. */
  seenPrices?: Readonly<Record<string, number>>;
}

export interface SkinFilters {
  sortOrder: 'rarity' | 'name' | 'price';
  ownership: 'all' | 'owned' | 'notOwned';
  /** An empty list matches every rarity. */
  rarities: readonly Rarity[];
  /** An empty list matches every weapon. */
  weaponIds: readonly string[];
}

export interface SkinPick {
  levelIndex: number;
  variantIndex: number;
}
