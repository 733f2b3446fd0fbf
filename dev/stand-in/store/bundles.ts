import { getCyclic, sumBy } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { getPeriod } from '../utils/time';
import { getAccessories } from '../world/accessories';
import { CURRENCY_IDS, ITEM_TYPE_IDS } from '../world/ids';
import { getSkins } from '../world/skins';
import { getBundleId, THEMES, type Theme } from '../world/themes';
import type { Item } from '../world/types';

const CURRENCY_ID = CURRENCY_IDS.valorantPoints;
const FEATURED_THEMES = THEMES.filter(theme => theme.isFeatured);

/** `discount` is a fraction; 1 makes the item free. */
const createBundleItem = (item: Item, basePrice: number, discount: number) => ({
  Item: {
    ItemTypeID: ITEM_TYPE_IDS[item.kind],
    ItemID: item.grantId,
    Amount: item.kind === 'charm' ? 2 : 1,
  },
  BasePrice: basePrice,
  CurrencyID: CURRENCY_ID,
  DiscountPercent: discount,
  DiscountedPrice: Math.round(basePrice * (1 - discount)),
  IsPromoItem: false,
});

const createBundle = (
  theme: Theme,
  skinCount: number,
  remainingSeconds: number,
) => {
  const random = createRandom('bundle', theme.id);
  const { charm, card, spray } = getAccessories();
  const items = [
    ...getSkins()
      .filter(skin => skin.theme === theme)
      .slice(0, skinCount)
      .map(skin =>
        createBundleItem(skin, skin.cost, skin.weapon.isMelee ? 1 : 0),
      ),
    createBundleItem(random.pickOne(charm), 475, 1),
    createBundleItem(random.pickOne(card), 375, 1),
    createBundleItem(random.pickOne(spray), 325, 0.4),
  ];
  const baseCost = sumBy(items, item => item.BasePrice);
  const discountedCost = sumBy(items, item => item.DiscountedPrice);

  return {
    ID: createUuid('bundleOffer', theme.id),
    DataAssetID: getBundleId(theme),
    CurrencyID: CURRENCY_ID,
    Items: items,
    TotalBaseCost: { [CURRENCY_ID]: baseCost },
    TotalDiscountedCost: { [CURRENCY_ID]: discountedCost },
    TotalDiscountPercent: Number((1 - discountedCost / baseCost).toFixed(3)),
    DurationRemainingInSeconds: remainingSeconds,
    WholesaleOnly: false,
  };
};

export const createFeaturedBundles = (time: number) => {
  const longPeriod = getPeriod(time, 14, 5);
  const shortPeriod = getPeriod(time, 14, 11);
  const mainBundle = createBundle(
    getCyclic(FEATURED_THEMES, 5 + longPeriod.index),
    6,
    longPeriod.remainingSeconds,
  );
  const largeBundle = createBundle(
    getCyclic(FEATURED_THEMES, 1 + shortPeriod.index),
    9,
    shortPeriod.remainingSeconds,
  );

  return {
    // The real service may null the totals here while `Bundles` has them.
    Bundle: {
      ...mainBundle,
      TotalBaseCost: null,
      TotalDiscountedCost: null,
      TotalDiscountPercent: 0,
    },
    Bundles: [mainBundle, largeBundle],
    BundleRemainingDurationInSeconds: longPeriod.remainingSeconds,
  };
};
