import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '../../hooks/types';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useCatalogueTable } from '../catalogue/hooks';
import { isRatedUpdate, ratingUpdatesQuery } from './api';
import type { RatingUpdate } from './types';

/** These have bundled names, for when the catalogue's queue table is unavailable. */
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
