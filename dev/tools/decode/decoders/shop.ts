import { getTotalValue } from '../../../../src/modules/history/prices';
import { storefrontSchema } from '../../../../src/modules/shop/schema/storefront';
import type { ShopItem } from '../../../../src/modules/shop/types';
import { walletSchema } from '../../../../src/modules/wallet/schema';
import { parseResponse } from '../../../../src/services/api/schema';

const formatItem = ({ kind, itemId, quantity, cost, currency }: ShopItem) => ({
  kind,
  itemId,
  quantity,
  cost,
  currency,
});

const decodeStorefront = (body: unknown) => {
  const { daily, ...sections } = parseResponse(storefrontSchema, body);
  const { bundles, accessories, nightMarket } = sections;

  return {
    offers: daily.offers.map(({ skinLevelId, cost }) => ({
      skinLevelId,
      cost,
    })),
    totalValue: getTotalValue(daily.offers),
    remainingSeconds: daily.remainingSeconds,
    bundles: (bundles.content ?? []).map(bundle => ({
      id: bundle.id,
      assetId: bundle.assetId,
      price: bundle.price,
      basePrice: bundle.basePrice,
      discountPercent: bundle.discountPercent,
      remainingSeconds: bundle.remainingSeconds,
      items: bundle.items.map(item => ({
        ...formatItem(item),
        discountPrice: item.discountPrice,
      })),
    })),
    accessories: (accessories.content?.items ?? []).map(formatItem),
    nightMarket: (nightMarket.content?.offers ?? []).map(offer => ({
      skinLevelId: offer.skinLevelId,
      basePrice: offer.cost,
      discountPrice: offer.discountPrice,
      discountPercent: offer.discountPercent,
    })),
    unreadableSections: Object.entries(sections)
      .filter(([, section]) => !section.isReadable)
      .map(([name]) => name),
  };
};

export const shopDecoders = {
  storefront: decodeStorefront,
  wallet: (body: unknown) => parseResponse(walletSchema, body),
};
