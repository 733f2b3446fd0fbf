import type { z } from 'zod';
import type { wishlistSchema } from '../../store/wishlist.store';

export type WishlistItem = z.infer<typeof wishlistSchema>[number];
