import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { STALE_TIMES } from '../../config/staleTimes';
import { combineResources, toLocalResource } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';
import { useRecordStore } from '../../hooks/useRecordStore';
import { useScope } from '../../services/account/context';
import type { AccountScope } from '../../services/account/types';
import { getPricesStore } from '../../store/prices.store';
import { getShopStore } from '../../store/shop.store';
import {
  HISTORY_QUERY_KEY,
  readAllSnapshots,
  readRecentSnapshots,
} from './archive';
import { getVisiblePrices } from './prices';
import { countSightings, createHistoryEntries } from './sightings';
import type { HistoryEntry, SkinSighting } from './types';

const readersByRange = {
  all: readAllSnapshots,
  recent: async (scope: AccountScope) => {
    const shop = await getShopStore(scope).load();
    return shop
      ? readRecentSnapshots(scope, shop.snapshot.id)
      : readAllSnapshots(scope);
  },
};

type HistoryRange = keyof typeof readersByRange;

/** Newest first. The `recent` range costs the same however long the history is. */
export const useHistoryEntries = (
  range: HistoryRange,
  { enabled = true } = {},
): Resource<HistoryEntry[]> => {
  const scope = useScope();
  const shop = useRecordStore(getShopStore(scope));
  const snapshots = toLocalResource(
    useQuery({
      queryKey: [...HISTORY_QUERY_KEY, range],
      queryFn: () => readersByRange[range](scope),
      staleTime: STALE_TIMES.never,
      structuralSharing: false,
      enabled,
    }),
  );

  const data = useMemo(
    () =>
      enabled && snapshots.data && shop.data !== undefined
        ? createHistoryEntries(
            snapshots.data,
            shop.data,
            scope.services.clock.getTime(),
          )
        : undefined,
    [enabled, snapshots.data, shop.data, scope],
  );
  return { ...combineResources({ shop, snapshots }), data };
};

/** The recent entries, and all of them once `loadOlder` is called. */
export const useHistory = () => {
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const recent = useHistoryEntries('recent');
  const hasNoRecent = recent.data?.length === 0;
  const needsAll = isOlderRequested || hasNoRecent;
  const all = useHistoryEntries('all', { enabled: needsAll });
  const placeholder = hasNoRecent ? undefined : recent.data;

  return {
    history: needsAll ? { ...all, data: all.data ?? placeholder } : recent,
    loadOlder: () => setIsOlderRequested(true),
  };
};

/** Keyed by first level id, without face-down offers. The whole history is read only after the first frame. */
export const useSkinSightings = (
  range: HistoryRange,
): Resource<ReadonlyMap<string, SkinSighting>> => {
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const entries = useHistoryEntries(range, {
    enabled: range === 'recent' || isAfterFirstFrame,
  });
  const data = useMemo(
    () => entries.data && countSightings(entries.data),
    [entries.data],
  );
  return { ...entries, data };
};

/** The full prices seen in any section, by first level id. Face-down offers are left out. */
export const useSeenPrices = (): Resource<Readonly<Record<string, number>>> => {
  const scope = useScope();
  const shop = useRecordStore(getShopStore(scope));
  const prices = useRecordStore(getPricesStore(scope));

  const data = useMemo(
    () =>
      prices.data && shop.data !== undefined
        ? { ...prices.data, ...(shop.data && getVisiblePrices(shop.data)) }
        : undefined,
    [prices.data, shop.data],
  );
  return { ...combineResources({ shop, prices }), data };
};
