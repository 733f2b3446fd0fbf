import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { toLocalResource } from '../../hooks/resources';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useScope } from '../../services/account/context';
import { getSyncStore } from '../../store/matches.store';
import { HISTORY_QUERY_KEY, invalidateMatches, PAGE_SIZE } from './api';
import { getArchiveStore } from './archiveStore';
import { startBackfill } from './backfill';
import { readSelection, selectEntries } from './selection';
import { downloadMatches, syncSelection } from './sync';
import type { MatchSelection } from './types';

const REFETCHED_QUERY_KEYS = [HISTORY_QUERY_KEY];

/** The stored entries of `selection`, which update as matches are archived. It sends no request. */
export const useStoredMatches = (selection: MatchSelection) => {
  const scope = useScope();
  const archive = useStore(getArchiveStore(scope));
  const pendingMatches = useStore(
    getSyncStore(scope),
    state => state.value?.pendingMatches,
  );
  const reading = toLocalResource(
    useQuery({
      queryKey: [...HISTORY_QUERY_KEY, 'stored', selection],
      queryFn: () => readSelection(scope, selection).then(() => true),
      placeholderData: keepPreviousData,
      staleTime: 0,
    }),
  );
  const isRead = reading.data;
  const data = useMemo(
    () =>
      isRead && pendingMatches
        ? selectEntries(archive, pendingMatches, selection)
        : undefined,
    [isRead, archive, pendingMatches, selection],
  );
  return { ...reading, data };
};

/** The account's matches, newest first and a page at a time. The back-fill runs while it is mounted. */
export const useMatchList = () => {
  const scope = useScope();
  const [selection, setSelection] = useState<MatchSelection>({
    queueId: null,
    count: PAGE_SIZE,
  });
  const syncing = useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'sync', selection],
    queryFn: () => syncSelection(scope, selection).then(() => true),
    // The requests inside have their own stale times.
    staleTime: 0,
  });
  const stored = useStoredMatches(selection);
  const refreshedAt = useStore(
    getSyncStore(scope),
    state => state.value?.refreshedAt ?? null,
  );
  useRefetchOnFocus(REFETCHED_QUERY_KEYS);
  useEffect(() => startBackfill(scope), [scope]);

  const selectQueue = useCallback(
    (queueId: string | null) => setSelection({ queueId, count: PAGE_SIZE }),
    [],
  );

  const { failure } = useRemoteResource(syncing);
  const entries = stored.data ?? [];
  const isFull = entries.length === selection.count;

  return {
    resource: {
      // Before the first refresh, an empty archive does not mean an empty history.
      data: entries.length > 0 || refreshedAt ? stored.data : undefined,
      failure: stored.failure ?? (stored.data ? failure : null),
      updatedAt: refreshedAt,
      reload: () =>
        Promise.allSettled([
          invalidateMatches(scope),
          downloadMatches(
            scope,
            entries.filter(entry => entry.failureCount),
          ),
        ]),
    },
    queueId: selection.queueId,
    isLoadingMore: !isFull && syncing.isPending && selection.count > PAGE_SIZE,
    selectQueue,
    loadMore: () => {
      if (isFull) {
        setSelection({ ...selection, count: selection.count + PAGE_SIZE });
      }
    },
  };
};
