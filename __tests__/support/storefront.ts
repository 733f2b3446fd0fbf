import { CURRENCY_IDS } from '../../src/config/currencies';
import { ITEM_TYPE_IDS } from '../../src/config/itemTypes';
import { mergeStorefront } from '../../src/modules/shop/rotation';
import { storefrontSchema } from '../../src/modules/shop/schema/storefront';
import type { Shop } from '../../src/modules/shop/types';
import { parseResponse } from '../../src/services/api/schema';

export const createCost = (amount: number) => ({
  [CURRENCY_IDS.points]: amount,
});

export const createRawOffer = (itemId: string) => ({
  Cost: createCost(1775),
  Rewards: [{ ItemTypeID: ITEM_TYPE_IDS.skin, ItemID: itemId, Quantity: 1 }],
});

/** A minimal storefront response, in which every offer costs 1,775. */
export const createResponse = ({
  ids = ['a', 'b', 'c', 'd'],
  remainingSeconds = 3600,
  sections = {},
} = {}) => ({
  SkinsPanelLayout: {
    SingleItemOffers: ids,
    SingleItemStoreOffers: ids.map(createRawOffer),
    SingleItemOffersRemainingDurationInSeconds: remainingSeconds,
  },
  ...sections,
});

export const parseStorefront = (body: unknown) =>
  parseResponse(storefrontSchema, body);

/** The shop after `createResponse(options)` arrives at server time `now`. */
export const receiveResponse = (
  shop: Shop | null,
  now: number,
  options?: Parameters<typeof createResponse>[0],
): Shop => ({
  ...mergeStorefront(shop, parseStorefront(createResponse(options)), now),
  updatedAt: now,
});
