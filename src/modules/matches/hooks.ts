import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Resource } from '../../hooks/types';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useScope } from '../../services/account/context';
import { getSyncStore } from '../../store/matches.store';
import { useCatalogueTable } from '../catalogue/hooks';
import { HISTORY_QUERY_KEY, ratingUpdatesQuery } from './api';
import { getArchiveStore } from './archiveStore';
import { isRatedUpdate } from './rating';
import type { MatchSummary, RatingUpdate } from './types';
import { archiveMatchXp } from './xp';

/** In filter order. These have bundled names, for when the catalogue's queue table is unavailable. */
const BUNDLED_QUEUE_IDS = [
  'competitive',
  'unrated',
  'swiftplay',
  'spikerush',
  'premier',
  'deathmatch',
  'hurm',
  'ggteam',
] as const;

/** The rated ones among the latest 20 competitive updates, newest first. */
export const useRatingUpdates = (): Resource<RatingUpdate[]> => {
  const resource = useStoredQuery(ratingUpdatesQuery);
  const data = useMemo(
    () => resource.data?.filter(isRatedUpdate),
    [resource.data],
  );
  return { ...resource, data };
};

/** Returns a function that names a queue id. An empty or null id is a custom game. */
export const useQueueName = () => {
  const { t } = useTranslation();
  const queues = useCatalogueTable('queues').data;

  return useCallback(
    (queueId: string | null): string => {
      if (!queueId) {
        return t('matches.queues.custom');
      }
      const bundledId = BUNDLED_QUEUE_IDS.find(id => id === queueId);
      return (
        queues?.findRow(queueId)?.name ||
        t(`matches.queues.${bundledId ?? 'unknown'}`)
      );
    },
    [queues, t],
  );
};

/** The ids of the queues that the account has played. */
export const usePlayedQueueIds = () => {
  const scope = useScope();
  const index = useStore(getArchiveStore(scope), state => state.index);
  const syncState = useStore(getSyncStore(scope), state => state.value);
  const playedIds = new Set([
    ...Object.values(index ?? {}).flat(),
    ...(syncState?.pendingMatches ?? []).map(match => match.queueId),
  ]);
  const bundledIds = BUNDLED_QUEUE_IDS.filter(id => playedIds.has(id));
  return [...new Set([...bundledIds, ...[...playedIds].sort()])];
};

/** Requests and archives the XP of a match, unless `storedXp` is known. */
export const useXpRequest = (
  summary: MatchSummary,
  storedXp: number | null | undefined,
) => {
  const scope = useScope();
  const { isLoading, isError } = useQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'xp', summary.id],
    queryFn: () => archiveMatchXp(scope, summary),
    enabled: storedXp === undefined,
  });
  return { isLoading, isError };
};
