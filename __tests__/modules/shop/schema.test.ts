import fc from 'fast-check';
import { ITEM_TYPE_IDS } from '../../../src/config/itemTypes';
import { createResponse, parseStorefront } from '../../support/storefront';

const createBundleItem = (
  basePrice,
  discountedPrice,
  typeId: string = ITEM_TYPE_IDS.skin,
) => ({
  Item: { ItemTypeID: typeId, ItemID: `item-${basePrice}`, Amount: 1 },
  BasePrice: basePrice,
  DiscountedPrice: discountedPrice,
});

const parseBundleWithoutTotals = items => {
  const bundle = {
    ID: 'bundle',
    DataAssetID: 'asset',
    Items: items,
    TotalBaseCost: null,
    TotalDiscountedCost: null,
    TotalDiscountPercent: 0,
    DurationRemainingInSeconds: 60,
  };
  const sections = { FeaturedBundle: { Bundles: [bundle] } };
  return parseStorefront(createResponse({ sections })).bundles.content[0];
};

test('a bundle with null totals sums its items, free ones included', () => {
  expect(
    parseBundleWithoutTotals([
      createBundleItem(3000, 3000),
      createBundleItem(1000, 0),
    ]),
  ).toMatchObject({ price: 3000, basePrice: 4000, discountPercent: 25 });
});

test('a bundle keeps every item and saves between 0 and 100 percent', () => {
  const pricesArbitrary = fc.array(fc.tuple(fc.nat(9999), fc.nat(9999)), {
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(pricesArbitrary, prices => {
      const bundle = parseBundleWithoutTotals(
        prices.map(([basePrice, price]) => createBundleItem(basePrice, price)),
      );
      expect(bundle.items).toHaveLength(prices.length);
      expect(bundle.discountPercent).toBeGreaterThanOrEqual(0);
      expect(bundle.discountPercent).toBeLessThanOrEqual(100);
    }),
  );
});

test('an item of a new type stays in its bundle', () => {
  const bundle = parseBundleWithoutTotals([
    createBundleItem(500, 400, 'new-type'),
  ]);

  expect(bundle.items).toMatchObject([{ kind: 'unknown', discountPrice: 400 }]);
});

test('a malformed daily offer loses only its price', () => {
  const response = createResponse({ ids: ['A', 'b'] });
  response.SkinsPanelLayout.SingleItemStoreOffers[1].Rewards = null;

  expect(parseStorefront(response).daily.offers).toMatchObject([
    { skinLevelId: 'a', cost: 1775 },
    { skinLevelId: 'b', cost: null },
  ]);
});

test.each([
  ['no daily offers', createResponse({ ids: [] })],
  ['an impossible reset time', createResponse({ remainingSeconds: 1e15 })],
  ['no daily section', {}],
])('a response with %s is unreadable', (_name, response) => {
  expect(() => parseStorefront(response)).toThrow(/SkinsPanelLayout/);
});

test('no value in another section affects the daily offers', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const sections = {
        FeaturedBundle: value,
        AccessoryStore: value,
        BonusStore: value,
      };
      expect(
        parseStorefront(createResponse({ sections })).daily.offers,
      ).toHaveLength(4);
    }),
  );
});
