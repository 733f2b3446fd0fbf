import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { toLocalResource } from '../../hooks/resources';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useScope } from '../../services/account/context';
import { ignoreError } from '../../utils/promises';
import { getMatchQueryOptions } from './api';
import { getArchiveStore } from './archiveStore';
import { getMonthKey } from './buckets';
import { loadMatchNames } from './names';
import type { Match } from './types';

const useMatchRating = (match: Match | undefined) => {
  const archive = getArchiveStore(useScope());

  useEffect(() => {
    if (match) {
      archive.loadBucket(getMonthKey(match)).catch(ignoreError);
    }
  }, [archive, match]);

  return useStore(
    archive,
    ({ bucketsByMonth }) =>
      match && bucketsByMonth[getMonthKey(match)]?.ratingsByMatchId[match.id],
  );
};

/** `match` gains its players' names once `names` has loaded. */
export const useScoreboard = (matchId: string) => {
  const scope = useScope();
  const match = toLocalResource(useQuery(getMatchQueryOptions(scope, matchId)));
  const names = useRemoteResource(
    useQuery({
      queryKey: ['matchNames', matchId],
      queryFn: () => loadMatchNames(scope, matchId),
      enabled: match.data !== undefined,
    }),
  );
  return { match, names, rating: useMatchRating(match.data) };
};
