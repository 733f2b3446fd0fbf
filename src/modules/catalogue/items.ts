import type { TableName } from './types';

/** The table that holds each kind of item that a shop or a pass can offer. */
export const TABLES_BY_ITEM_KIND = {
  skin: 'skins',
  charm: 'charms',
  card: 'cards',
  spray: 'sprays',
  title: 'titles',
  flex: 'flexItems',
  currency: 'currencies',
} as const satisfies Record<string, TableName>;
