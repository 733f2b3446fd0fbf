import { queryOptions } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { STALE_TIMES } from '../../config/staleTimes';
import type { AccountScope } from '../../services/account/types';
import { getRecoveryDelay } from '../../services/api/queryClient';
import { getShopStore } from '../../store/shop.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { SECOND_MS } from '../../utils/time';
import { refreshShop } from './refresh';

export const SHOP_QUERY_KEY = ['shop'] as const;

const ROTATION_RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  15 * SECOND_MS,
  60 * SECOND_MS,
];

/** Counts the consecutive fetches, failed or not, after which the stored shop had still ended. */
export const getMissCountStore = memoizeByOwner((_scope: AccountScope) =>
  createStore<number>(() => 0),
);

export const hasExhaustedRetries = (missCount: number) =>
  missCount > ROTATION_RETRY_DELAYS_MS.length;

const hasStoredShopEnded = (scope: AccountScope) => {
  const shop = getShopStore(scope).getState().value;
  return !!shop && shop.snapshot.nextResetAt <= scope.services.clock.getTime();
};

const countMiss = (scope: AccountScope) =>
  getMissCountStore(scope).setState(missCount => {
    if (!hasStoredShopEnded(scope)) {
      return 0;
    }
    // A fetch after the last retry, such as on a return to the foreground, restarts the retries.
    return hasExhaustedRetries(missCount) ? 1 : missCount + 1;
  });

/** Schedules the fetches and holds their failure. The shop itself is in the shop store. */
export const getShopQueryOptions = (scope: AccountScope) =>
  queryOptions({
    queryKey: SHOP_QUERY_KEY,
    queryFn: async () => {
      await refreshShop(scope).finally(() => countMiss(scope));
      return null;
    },
    staleTime: () => (hasStoredShopEnded(scope) ? 0 : STALE_TIMES.medium),
    refetchInterval: ({ state }) => {
      const missCount = getMissCountStore(scope).getState();
      return (
        getRecoveryDelay(state) ||
        (ROTATION_RETRY_DELAYS_MS[missCount - 1] ?? false)
      );
    },
  });
