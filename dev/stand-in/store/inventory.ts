import type { AccountConfig } from '../state/accountConfig';
import { getOrCreate } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { getAccessories, getAccessory } from '../world/accessories';
import { AGENTS } from '../world/agents';
import { ITEM_TYPE_IDS } from '../world/ids';
import { getSkin, getSkins, type Skin } from '../world/skins';
import { PASS_THEME } from '../world/themes';
import type { Item } from '../world/types';

export type Entitlement = {
  item: Item;
  itemTypeId: string;
  itemId: string;
  instanceId?: string;
};

/** In the collector's first shop, where only the revolver is owned. */
export const FIRST_SHOP_SKIN_NAMES = [
  'Cinderfall Rifle',
  'Sugarglass Sniper',
  'Mosslight Revolver',
  'Tidewrought SMG',
];

export const isSkin = (item: Item): item is Skin => item.kind === 'skin';

/** Every account with items owns these, so that tests can name them. */
const listFixedItems = (): Item[] => [
  ...[
    'Nightbloom Rifle',
    'Sunsworn Sniper',
    'Mosslight Revolver',
    'Tidewrought Shotgun',
    'Sugarglass SMG',
    'Cinderfall Knife',
    'Sunsworn Rifle',
  ].map(getSkin),
  ...[
    'Lucky Paw',
    'Tiny Orbit',
    'Cold Cut',
    'Small Boo',
    'Button Cap',
    'Live Wire',
  ].map(phrase => getAccessory('charm', phrase)),
  getAccessory('card', 'Last Light'),
  getAccessory('card', 'Ember Sky'),
  getAccessory('title', 'Last Light'),
  getAccessory('spray', 'Neon Tiger'),
  ...getSkins()
    .filter(skin => skin.theme === PASS_THEME)
    .slice(0, 1),
];

const createOwnedItems = (
  puuid: string,
  { seed, itemCount }: AccountConfig,
): Item[] => {
  if (itemCount === 0) {
    return [];
  }
  const random = createRandom('inventory', puuid, seed);
  const { charm, card, spray, title, flex } = getAccessories();
  const firstShopSkins = FIRST_SHOP_SKIN_NAMES.map(getSkin);
  const skins = getSkins().filter(
    skin => skin.theme.rarity && !firstShopSkins.includes(skin),
  );
  const candidates = new Set([
    ...listFixedItems(),
    ...random.pickMany([...skins, ...charm, ...card, ...spray, ...title]),
  ]);

  return [
    ...[...candidates].slice(0, itemCount),
    ...flex.slice(0, 1),
    ...random.pickMany(
      AGENTS.filter(agent => !agent.isStarter),
      13,
    ),
  ];
};

const initialItemsCache = new Map<string, Item[]>();

/** The items that an account starts with. The cache outlives `reset`, since every scoreboard needs ten inventories. */
export const getInitialItems = (puuid: string, config: AccountConfig) =>
  getOrCreate(
    initialItemsCache,
    [puuid, config.seed, config.itemCount].join(),
    () => createOwnedItems(puuid, config),
  );

/** Every second skin is fully upgraded; the rest have two levels and no variant. The base chroma is never listed. */
const createSkinEntitlements = (
  skin: Skin,
  isFullyUpgraded: boolean,
): Entitlement[] => [
  ...(isFullyUpgraded ? skin.levels : skin.levels.slice(0, 2)).map(
    ({ id }) => ({ item: skin, itemTypeId: ITEM_TYPE_IDS.skin, itemId: id }),
  ),
  ...(isFullyUpgraded ? skin.chromas.slice(1) : []).map(({ id }) => ({
    item: skin,
    itemTypeId: ITEM_TYPE_IDS.chroma,
    itemId: id,
  })),
];

export const createEntitlements = (puuid: string, items: Item[]) =>
  items.flatMap((item, index): Entitlement[] => {
    if (isSkin(item)) {
      return createSkinEntitlements(item, index % 2 === 0);
    }
    const entitlement = {
      item,
      itemTypeId: ITEM_TYPE_IDS[item.kind],
      itemId: item.grantId,
    };
    return item.kind === 'charm'
      ? [0, 1].map(copyIndex => ({
          ...entitlement,
          instanceId: createUuid(puuid, item.id, copyIndex),
        }))
      : [entitlement];
  });

export const listEntitledItems = (entitlements: Entitlement[]) => [
  ...new Set(entitlements.map(({ item }) => item)),
];
