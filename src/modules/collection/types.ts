import type { Rarity } from '../../config/rarities';
import type { CatalogueItem } from '../catalogue/types';
import type { SkinListing } from '../skins/types';

export type AccessoryKind = 'charm' | 'card' | 'spray' | 'title';

export type CollectionKind = 'skin' | AccessoryKind;

/** `name` is empty for an item that the catalogue lacks. */
export interface AccessoryListing extends CatalogueItem {
  kind: AccessoryKind;
  previewUrl: string | null;
}

export interface CollectionSummary {
  itemCount: number;
  /** The two rarest owned skins. */
  imageUrls: string[];
}

export type ItemListing = SkinListing | AccessoryListing;

export interface Collection {
  /** In name order. */
  skins: SkinListing[];
  /** The player owns skins that the catalogue lacks, which `skins` and the value leave out. */
  hasUnknownSkins: boolean;
  estimatedValue: number;
  /** Lowest rarity first. */
  rarityCounts: { rarity: Rarity; count: number }[];
  countsByKind: Record<CollectionKind, number>;
}
