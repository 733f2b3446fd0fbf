import { useQueryClient } from '@tanstack/react-query';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { inventoryQuery } from '../../../modules/inventory/api';
import { SHOP_QUERY_KEY } from '../../../modules/shop/api';
import { walletQuery } from '../../../modules/wallet/api';

const QUERY_KEYS = [SHOP_QUERY_KEY, walletQuery.key, inventoryQuery.key];

/** Refetches the tab's stale data when it regains focus, and returns a function that refetches it all. */
export const useShopRefresh = () => {
  const queryClient = useQueryClient();
  useRefetchOnFocus(QUERY_KEYS);

  return () =>
    Promise.all(
      QUERY_KEYS.map(queryKey =>
        queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
      ),
    );
};
