import { z } from 'zod';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

export const wishlistSchema = z.array(
  z.object({ skinId: z.string(), addedAt: z.number() }),
);

export const getWishlistStore = memoizeByOwner((scope: AccountScope) =>
  createRecordStore(
    scope.records,
    { key: 'wishlist', version: 1, schema: wishlistSchema },
    [],
  ),
);
