import { replaceEqualDeep } from '@tanstack/react-query';
import type { AccountScope } from '../../services/account/types';
import { getShopStore } from '../../store/shop.store';
import { getWishlistStore } from '../../store/wishlist.store';
import type { WishlistItem } from '../wishlist/types';
import type {
  Description,
  Offer,
  OfferSection,
  Shop,
  SkinListing,
} from './types';

/** Null for a skin that the catalogue lacks, since its skin id is unknown. */
const createListing = (
  section: SkinListing['section'],
  rotationId: string | number,
  { catalogueId, name }: Description,
  isFaceUp: boolean,
): SkinListing | null =>
  catalogueId === null
    ? null
    : {
        key: `${section}/${rotationId}/${catalogueId}`,
        section,
        skinId: catalogueId,
        visibleName: isFaceUp ? name : null,
      };

const listSkinListings = (shop: Shop) => {
  const { snapshot, nightMarket, bundles, revealedIds } = shop;
  const listOffers = (
    section: OfferSection,
    rotationId: number,
    offers: Offer[],
  ) =>
    offers.map(offer => {
      const isFaceUp = revealedIds[section].includes(offer.skinLevelId);
      return createListing(section, rotationId, offer, isFaceUp);
    });

  return [
    ...listOffers('daily', snapshot.id, snapshot.offers),
    ...(nightMarket
      ? listOffers('nightMarket', nightMarket.endsAt, nightMarket.offers)
      : []),
    ...bundles.flatMap(bundle =>
      bundle.items
        .filter(item => item.kind === 'skin')
        .map(item => createListing('bundle', bundle.id, item, true)),
    ),
  ].filter(listing => listing !== null);
};

/** The wishlisted skins on sale: daily offers first, then the night market, then bundles. */
export const findWishlistHits = (
  shop: Shop,
  wishlist: readonly WishlistItem[],
): SkinListing[] => {
  const skinIds = new Set(wishlist.map(item => item.skinId));
  return listSkinListings(shop).filter(({ skinId }) => skinIds.has(skinId));
};

/**
 * Resolves to the hits among the listings that no earlier call has checked. A hit is therefore
 * returned once, and wishlisting a skin that is already on sale is not a hit.
 */
export const takeNewWishlistHits = async (scope: AccountScope) => {
  const wishlist = await getWishlistStore(scope).load();
  let newHits: SkinListing[] = [];
  await getShopStore(scope).update(shop => {
    if (!shop) {
      return shop;
    }
    newHits = findWishlistHits(shop, wishlist).filter(
      hit => !shop.checkedListingKeys.includes(hit.key),
    );
    const checkedListingKeys = listSkinListings(shop).map(({ key }) => key);
    return replaceEqualDeep(shop, { ...shop, checkedListingKeys });
  });
  return newHits;
};
