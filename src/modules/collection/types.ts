import type { CatalogueItem } from '../catalogue/types';

export type AccessoryKind = 'charm' | 'card' | 'spray' | 'title';

export type CollectionKind = 'skin' | AccessoryKind;

/** `name` is empty for an item that the catalogue lacks. */
export interface AccessoryListing extends CatalogueItem {
  kind: AccessoryKind;
}

export interface CollectionSummary {
  itemCount: number;
  /** The two rarest owned skins. */
  imageUrls: string[];
}
