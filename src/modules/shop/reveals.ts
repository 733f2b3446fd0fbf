import type { AccountScope } from '../../services/account/types';
import { getShopStore } from '../../store/shop.store';
import type { Offer, OfferSection } from './types';

export const revealOffers = (
  scope: AccountScope,
  section: OfferSection,
  offers: readonly Offer[],
) =>
  getShopStore(scope).update(shop => {
    if (!shop) {
      return shop;
    }
    const ids = new Set([
      ...shop.revealedIds[section],
      ...offers.map(offer => offer.skinLevelId),
    ]);
    return {
      ...shop,
      revealedIds: { ...shop.revealedIds, [section]: [...ids] },
    };
  });
