import type { z } from 'zod';
import type { wishlistSchema } from '../../store/wishlist.store';
import type { SkinListing } from '../skins/types';

export type WishlistItem = z.infer<typeof wishlistSchema>[number];

export interface WishlistEntry {
  item: WishlistItem;
  /** Null when the catalogue lacks the skin. */
  skin: SkinListing | null;
  /** False while the skin's offer is face down. */
  isInCurrentShop: boolean;
}
