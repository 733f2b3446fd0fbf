import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useScope } from '../../services/account/context';
import { useServices } from '../../services/context';
import {
  getAlertSettingsStore,
  getShopCheckStore,
} from '../../store/alerts.store';
import { getWishlistStore } from '../../store/wishlist.store';
import { getAccountScope } from '../accounts/registry';
import { PERMISSION_QUERY_KEY } from './settings';

export const useAlertSettings = () =>
  useRecordStore(getAlertSettingsStore(useServices()));

/** An alert is on but the system denies notifications. It is read again on a return to the app. */
export const useAreAlertsBlocked = () => {
  const { device, queryClient } = useServices();
  const settings = useAlertSettings().data;
  const { data: hasPermission } = useQuery(
    {
      queryKey: PERMISSION_QUERY_KEY,
      queryFn: () => device.notifications.hasPermission(),
      staleTime: 0,
    },
    queryClient,
  );
  return hasPermission === false && Object.values(settings ?? {}).some(Boolean);
};

export const useShopCheck = (accountId: string) =>
  useRecordStore(getShopCheckStore(getAccountScope(useServices(), accountId)));

/** The player has just wishlisted a skin and has never chosen whether to get alerts. */
export const useShouldOfferAlerts = () => {
  const [mountedAt] = useState(Date.now);
  // Stored and imported items were added earlier.
  const hasNewItem = useStore(getWishlistStore(useScope()), ({ value = [] }) =>
    value.some(item => item.addedAt >= mountedAt),
  );
  return useAlertSettings().data?.wishlistHits === null && hasNewItem;
};
