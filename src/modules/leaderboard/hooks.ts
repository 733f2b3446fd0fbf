import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Region } from '../../config/regions';
import { STALE_TIMES } from '../../config/staleTimes';
import { mapResource } from '../../hooks/resources';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useScope } from '../../services/account/context';
import { getLeaderboardOptions, getTopPageQuery } from './api';
import { filterEntries, type PlayerSearch } from './search';

export const useLeaderboard = (region: Region, { name, tag }: PlayerSearch) => {
  const scope = useScope();
  const options = getLeaderboardOptions(scope, region, name);
  const query = useInfiniteQuery({ ...options, gcTime: STALE_TIMES.short });
  const topPage = useStoredQuery(getTopPageQuery(region), { enabled: false });
  const storedEntries = name ? undefined : topPage.data?.entries;

  const entries = useMemo(() => {
    const loadedEntries =
      query.data?.pages.flatMap(page => page.entries) ?? storedEntries;
    return loadedEntries && filterEntries(loadedEntries, { name, tag });
  }, [query.data, storedEntries, name, tag]);

  const refetchFirstPage = () => {
    scope.queryClient.setQueryData(
      options.queryKey,
      data => data && { pages: data.pages.slice(0, 1), pageParams: [0] },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  };

  return {
    entries: useRemoteResource({
      data: entries,
      dataUpdatedAt: query.dataUpdatedAt || (topPage.updatedAt ?? 0),
      error: query.isFetchNextPageError ? null : query.error,
      refetch: refetchFirstPage,
    }),
    nextPage: {
      exists: query.hasNextPage,
      isLoading: query.isFetchingNextPage,
      error: query.isFetchNextPageError ? query.error : null,
      load: () => query.fetchNextPage({ cancelRefetch: false }),
    },
  };
};

export type NextPage = ReturnType<typeof useLeaderboard>['nextPage'];

/** The thresholds of the player's own region. Nothing is fetched unless `enabled`. */
export const useTierThresholds = (options: { enabled: boolean }) =>
  mapResource(
    useStoredQuery(getTopPageQuery(useScope().region), options),
    page => page.thresholds,
  );
