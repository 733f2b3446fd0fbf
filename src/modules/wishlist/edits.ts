import type { AccountScope } from '../../services/account/types';
import { getWishlistStore } from '../../store/wishlist.store';
import type { WishlistItem } from './types';

/** A skin that is already wishlisted keeps its item. */
export const addWishlistItems = (
  scope: AccountScope,
  newItems: readonly WishlistItem[],
) =>
  getWishlistStore(scope).update(items => {
    const itemsBySkinId = new Map(
      [...newItems, ...items].map(item => [item.skinId, item]),
    );
    return [...itemsBySkinId.values()];
  });

export const removeWishlistItem = (scope: AccountScope, skinId: string) =>
  getWishlistStore(scope).update(items =>
    items.filter(item => item.skinId !== skinId),
  );
