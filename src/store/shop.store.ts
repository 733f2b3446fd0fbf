import { z } from 'zod';
import { CURRENCIES } from '../config/currencies';
import { RARITIES } from '../config/rarities';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';
import { timestampSchema } from './monthBuckets';

/** A copy of the catalogue's row. Every field is null until the catalogue has the item. */
export const descriptionSchema = z.object({
  /** The row's id. For a skin it is the skin id, which the wishlist holds. */
  catalogueId: z.string().nullable(),
  name: z.string().nullable(),
  rarity: z.enum(RARITIES).nullable(),
  imageUrl: z.string().nullable(),
});

const offerSchema = descriptionSchema.extend({
  skinLevelId: z.string(),
  /** The full price in points; null when the response has none. */
  cost: z.number().nullable(),
});

export const snapshotSchema = z.object({
  /** `nextResetAt` rounded to ten minutes. */
  id: timestampSchema,
  /** The local Gregorian date of `fetchedAt`. */
  date: z.iso.date(),
  /** The server time of the first fetch. */
  fetchedAt: timestampSchema,
  /** Server time. */
  nextResetAt: timestampSchema,
  offers: z.array(offerSchema),
});

const itemSchema = descriptionSchema.extend({
  kind: z.enum(['skin', 'charm', 'card', 'spray', 'title', 'flex', 'unknown']),
  /** A level id for skins and charms. */
  itemId: z.string(),
  quantity: z.number(),
  cost: z.number().nullable(),
  currency: z.enum(CURRENCIES),
});

const bundleSchema = descriptionSchema.extend({
  id: z.string(),
  /** The bundle's key in the catalogue. */
  assetId: z.string(),
  price: z.number(),
  basePrice: z.number(),
  /** From 0 to 100. */
  discountPercent: z.number(),
  currency: z.enum(CURRENCIES),
  /** Its items cannot be bought separately. */
  isWholesaleOnly: z.boolean(),
  endsAt: z.number(),
  /** The most expensive first. */
  items: z.array(itemSchema.extend({ discountPrice: z.number() })),
});

const nightMarketOfferSchema = offerSchema.extend({
  discountPrice: z.number().nullable(),
  /** From 0 to 100. */
  discountPercent: z.number(),
});

export const shopSchema = z.object({
  snapshot: snapshotSchema,
  bundles: z.array(bundleSchema),
  accessories: z
    .object({ endsAt: z.number(), items: z.array(itemSchema) })
    .nullable(),
  nightMarket: z
    .object({ endsAt: z.number(), offers: z.array(nightMarketOfferSchema) })
    .nullable(),
  /** A section of the latest response was unreadable and keeps its previous content. */
  isPartial: z.boolean(),
  /** The skin level ids of the face-up offers. */
  revealedIds: z.object({
    daily: z.array(z.string()),
    nightMarket: z.array(z.string()),
  }),
  /** The listings that have already been checked for a wishlist toast. */
  checkedListingKeys: z.array(z.string()),
  /** The catalogue edition that the descriptions came from. */
  editionId: z.string().nullable(),
  /** The device time of the latest fetch. */
  updatedAt: z.number(),
});

/** Everything that the Shop's first frame needs; null before the first fetch. */
export const getShopStore = memoizeByOwner((scope: AccountScope) =>
  createRecordStore<z.infer<typeof shopSchema> | null>(
    scope.records,
    { key: 'shop', version: 1, schema: shopSchema },
    null,
  ),
);
