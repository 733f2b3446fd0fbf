import { z } from 'zod';
import { createListSchema, idSchema } from '../../../services/api/schema';
import { sumBy } from '../../../utils/collections';
import {
  amountSchema,
  costSchema,
  itemKindSchema,
  NO_DESCRIPTION,
  remainingSecondsSchema,
} from './fields';

const bundleItemSchema = z.object({
  Item: z.object({
    ItemTypeID: itemKindSchema,
    ItemID: idSchema,
    Amount: z.number().catch(1),
  }),
  BasePrice: amountSchema,
  DiscountedPrice: amountSchema,
});

/** Keeps one decimal place: 0.435 becomes 43.5. */
const toPercent = (fraction: number) => Math.round(fraction * 1000) / 10;

export const bundleSchema = z
  .object({
    ID: idSchema,
    DataAssetID: idSchema,
    Items: createListSchema(bundleItemSchema),
    TotalBaseCost: costSchema,
    TotalDiscountedCost: costSchema,
    TotalDiscountPercent: z.number().min(0).max(1).catch(0),
    DurationRemainingInSeconds: remainingSecondsSchema,
    WholesaleOnly: z.boolean().catch(false),
  })
  .transform(bundle => {
    const { amount, currency } = bundle.TotalDiscountedCost;
    const price = amount ?? sumBy(bundle.Items, item => item.DiscountedPrice);
    const basePrice =
      bundle.TotalBaseCost.amount ??
      sumBy(bundle.Items, item => item.BasePrice);
    const computedDiscount = price < basePrice ? 1 - price / basePrice : 0;

    return {
      ...NO_DESCRIPTION,
      id: bundle.ID,
      assetId: bundle.DataAssetID,
      price,
      basePrice,
      // The reported discount is 0 whenever the totals are null.
      discountPercent: toPercent(
        bundle.TotalDiscountPercent || computedDiscount,
      ),
      currency,
      isWholesaleOnly: bundle.WholesaleOnly,
      remainingSeconds: bundle.DurationRemainingInSeconds,
      items: bundle.Items.map(({ Item, BasePrice, DiscountedPrice }) => ({
        ...NO_DESCRIPTION,
        kind: Item.ItemTypeID,
        itemId: Item.ItemID,
        quantity: Item.Amount,
        cost: BasePrice,
        discountPrice: DiscountedPrice,
        currency,
      })).sort((first, second) => second.cost - first.cost),
    };
  });
