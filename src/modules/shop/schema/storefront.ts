import { z } from 'zod';
import {
  createListSchema,
  createOptionalListSchema,
  idSchema,
} from '../../../services/api/schema';
import { bundleSchema } from './bundle';
import {
  costSchema,
  itemKindSchema,
  NO_DESCRIPTION,
  remainingSecondsSchema,
} from './fields';

const rewardSchema = z.object({
  ItemTypeID: itemKindSchema,
  ItemID: idSchema,
  Quantity: z.number().catch(1),
});

const offerSchema = z
  .object({ Cost: costSchema, Rewards: z.tuple([rewardSchema], z.unknown()) })
  .transform(({ Cost, Rewards: [reward] }) => ({
    ...NO_DESCRIPTION,
    kind: reward.ItemTypeID,
    itemId: reward.ItemID,
    quantity: reward.Quantity,
    cost: Cost.amount,
    currency: Cost.currency,
  }));

const dailySchema = z
  .object({
    SingleItemOffers: createOptionalListSchema(idSchema),
    SingleItemStoreOffers: createOptionalListSchema(offerSchema),
    SingleItemOffersRemainingDurationInSeconds: remainingSecondsSchema,
  })
  .transform(panel => {
    const costsById = new Map(
      panel.SingleItemStoreOffers.map(offer => [offer.itemId, offer.cost]),
    );
    const ids = new Set([...panel.SingleItemOffers, ...costsById.keys()]);
    return {
      remainingSeconds: panel.SingleItemOffersRemainingDurationInSeconds,
      offers: [...ids].map(skinLevelId => ({
        ...NO_DESCRIPTION,
        skinLevelId,
        cost: costsById.get(skinLevelId) ?? null,
      })),
    };
  })
  .refine(({ offers }) => offers.length > 0, 'there are no daily offers');

const bundlesSchema = z
  .object({ Bundles: createListSchema(bundleSchema) })
  .transform(featured => featured.Bundles);

const accessoriesSchema = z
  .object({
    AccessoryStoreOffers: createListSchema(z.object({ Offer: offerSchema })),
    AccessoryStoreRemainingDurationInSeconds: remainingSecondsSchema,
  })
  .transform(store => ({
    remainingSeconds: store.AccessoryStoreRemainingDurationInSeconds,
    items: store.AccessoryStoreOffers.map(({ Offer }) => Offer),
  }));

const nightMarketOfferSchema = z
  .object({
    Offer: offerSchema,
    DiscountPercent: z.number(),
    DiscountCosts: costSchema,
  })
  .transform(({ Offer, DiscountPercent, DiscountCosts }) => ({
    ...NO_DESCRIPTION,
    skinLevelId: Offer.itemId,
    cost: Offer.cost,
    discountPrice: DiscountCosts.amount,
    discountPercent: DiscountPercent,
  }));

const nightMarketSchema = z
  .object({
    BonusStoreOffers: createListSchema(nightMarketOfferSchema),
    BonusStoreRemainingDurationInSeconds: remainingSecondsSchema,
  })
  .transform(store => ({
    remainingSeconds: store.BonusStoreRemainingDurationInSeconds,
    offers: store.BonusStoreOffers,
  }));

/** An unreadable section neither fails the daily offers nor passes for an absent one. */
const createSectionSchema = <Content>(schema: z.ZodType<Content>) =>
  schema
    .nullish()
    .transform(content => ({ content: content ?? null, isReadable: true }))
    .catch({ content: null, isReadable: false });

export const storefrontSchema = z
  .object({
    SkinsPanelLayout: dailySchema,
    FeaturedBundle: createSectionSchema(bundlesSchema),
    AccessoryStore: createSectionSchema(accessoriesSchema),
    BonusStore: createSectionSchema(nightMarketSchema),
  })
  .transform(response => ({
    daily: response.SkinsPanelLayout,
    bundles: response.FeaturedBundle,
    accessories: response.AccessoryStore,
    nightMarket: response.BonusStore,
  }));

export type Storefront = z.infer<typeof storefrontSchema>;
