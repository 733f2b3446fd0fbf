import type { AccountScope } from '../../services/account/types';
import { getWishlistStore } from '../../store/wishlist.store';
import { groupBy } from '../../utils/collections';
import type { WishlistItem } from './types';

/** A skin that is already wishlisted keeps its item. */
export const addWishlistItems = (
  scope: AccountScope,
  newItems: readonly WishlistItem[],
) =>
  getWishlistStore(scope).update(items => {
    const itemsBySkinId = groupBy([...items, ...newItems], item => item.skinId);
    return [...itemsBySkinId.values()].flatMap(group => group.slice(0, 1));
  });

export const removeWishlistItem = (scope: AccountScope, skinId: string) =>
  getWishlistStore(scope).update(items =>
    items.filter(item => item.skinId !== skinId),
  );
