import type { z } from 'zod';
import type { equipmentSchema } from '../../store/presets.store';
import type {
  CatalogueTable,
  Charm,
  Skin,
  SkinDetail,
  Weapon,
} from '../catalogue/types';
import type { Inventory } from '../inventory/types';

export type Equipment = z.infer<typeof equipmentSchema>;
export type Gun = Equipment['guns'][number];
export type GunSlot = 'charm' | 'skin';
export type IdentitySlot = 'card' | 'title';
export type EquippedSkin = Gun['skin'];
export type EquippedCharm = NonNullable<Gun['charm']>;

export interface Loadout extends Equipment {
  version: number;
  /** Charm instances on gun rows that could not be parsed. No other gun may take them. */
  reservedInstanceIds: string[];
}

/** An absent key leaves that slot as it is; a null `charm` removes the charm. */
export type GunChange = Pick<Gun, 'weaponId'> & Partial<Gun>;

/** The slots to set. A single edit, an undo and a whole preset all have this shape. */
export interface LoadoutChange {
  guns?: GunChange[];
  cardId?: string;
  titleId?: string;
}

export interface LoadoutEdit {
  change: LoadoutChange;
  /** An undo cannot itself be undone. */
  isUndo?: boolean;
}

export interface SkippedItem {
  kind: GunSlot | IdentitySlot;
  id: string;
  /** `locked`: the skin is owned, but not that level or variant. `inUse`: the charm has no free instance. */
  reason: 'notOwned' | 'locked' | 'inUse';
}

export interface EditResult {
  skippedItems: SkippedItem[];
  /** Null when nothing had to be written. */
  undoChange: LoadoutChange | null;
}

export interface GunTables {
  weapons: CatalogueTable<Weapon>;
  skins: CatalogueTable<Skin>;
  charms: CatalogueTable<Charm>;
}

export type DetailedSkin = Skin & SkinDetail;

export interface Ownership {
  inventory: Inventory;
  /** The catalogue's rows for the skins that are being checked. */
  skins: readonly DetailedSkin[];
}
