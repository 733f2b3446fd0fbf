import { shopDecoders } from '../../../dev/tools/decode/decoders/shop';
import { CURRENCY_IDS } from '../../../src/config/currencies';
import {
  describeWithCaptures,
  listCaptures,
  readCapture,
} from '../../support/captures';

const decodeStorefront = name =>
  shopDecoders.storefront(readCapture(`publisher/storefront/${name}.json`));

describeWithCaptures('storefront captures', () => {
  test.each(listCaptures('publisher/storefront'))(
    '%s decodes without dropping an entry',
    path => {
      const response = readCapture(path);
      const decoded = shopDecoders.storefront(response);

      expect(decoded.offers.map(offer => offer.skinLevelId)).toEqual(
        response.SkinsPanelLayout.SingleItemOffers,
      );
      expect(decoded.bundles.map(bundle => bundle.items.length)).toEqual(
        response.FeaturedBundle.Bundles.map(bundle => bundle.Items.length),
      );
      expect(decoded.nightMarket.map(offer => offer.discountPercent)).toEqual(
        response.BonusStore?.BonusStoreOffers.map(
          offer => offer.DiscountPercent,
        ) ?? [],
      );
      expect(decoded.accessories).toHaveLength(
        response.AccessoryStore?.AccessoryStoreOffers.length ?? 0,
      );
    },
  );

  test('the 2025 shop has its published prices and savings', () => {
    expect(
      decodeStorefront('v3-night-market-accessories-2025-03'),
    ).toMatchObject({
      offers: [{ cost: 3550 }, { cost: 1775 }, { cost: 1275 }, { cost: 4350 }],
      totalValue: 10950,
      bundles: [
        { price: 7100, discountPercent: 40 },
        { price: 5850, discountPercent: 43.5 },
      ],
    });
  });

  test('a shop without daily prices has null costs and no total', () => {
    expect(decodeStorefront('v2-night-market-no-prices-2022-04')).toMatchObject(
      {
        offers: Array(4).fill({ cost: null }),
        totalValue: null,
      },
    );
  });
});

describeWithCaptures('wallet captures', () => {
  test.each(listCaptures('publisher/wallet'))(
    '%s decodes, with 0 for a missing currency',
    path => {
      const response = readCapture(path);

      expect(shopDecoders.wallet(response)).toEqual({
        points: response.Balances[CURRENCY_IDS.points],
        radianite: response.Balances[CURRENCY_IDS.radianite],
        credits: response.Balances[CURRENCY_IDS.credits] ?? 0,
      });
    },
  );
});
