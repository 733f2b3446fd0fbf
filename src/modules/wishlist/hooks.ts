import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useScope } from '../../services/account/context';
import { getWishlistStore } from '../../store/wishlist.store';
import { ignoreError } from '../../utils/promises';

export const useWishlist = () => useRecordStore(getWishlistStore(useScope()));

/** Re-renders only when this skin is added or removed. */
export const useIsWishlisted = (skinId: string | null) => {
  const store = getWishlistStore(useScope());
  useEffect(() => {
    store.load().catch(ignoreError);
  }, [store]);

  return useStore(store, ({ value = [] }) =>
    value.some(item => item.skinId === skinId),
  );
};

export const useToggleWishlisted = () => {
  const store = getWishlistStore(useScope());

  return useCallback(
    (skinId: string) =>
      store.update(items =>
        items.some(item => item.skinId === skinId)
          ? items.filter(item => item.skinId !== skinId)
          : [...items, { skinId, addedAt: Date.now() }],
      ),
    [store],
  );
};
