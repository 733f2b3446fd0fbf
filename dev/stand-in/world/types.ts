import type { Text } from './text';

export type Palette = readonly [
  highlight: string,
  paint: string,
  shade: string,
  lights: string,
  trim: string,
];

export type Artwork = {
  /** A file name in `media/art`, without its extension. */
  shape: string;
  palette: Palette;
  finish?: string;
  skinTone?: string;
  pipCount?: number;
};

export type ItemKind =
  'skin' | 'charm' | 'card' | 'spray' | 'title' | 'flex' | 'agent';

export type Item = {
  kind: ItemKind;
  id: string;
  /** The id in offers and entitlements: the first level's for a skin or charm, else `id`. */
  grantId: string;
  name: Text;
  artwork: Artwork;
};
