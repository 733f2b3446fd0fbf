import { infiniteQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import type { Region } from '../../config/regions';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { getRecoveryDelay } from '../../services/api/queryClient';
import { fetchCurrentAct } from '../seasons/api';
import { leaderboardPageSchema } from './schema';
import type { LeaderboardPage } from './types';

const PAGE_SIZE = 100;

const fetchPage = async (
  scope: AccountScope,
  region: Region,
  params: { startIndex: number; query?: string },
): Promise<LeaderboardPage> => {
  const currentAct = await fetchCurrentAct(scope);
  if (!currentAct) {
    return { entries: [], totalCount: 0, thresholds: [] };
  }
  return scope.request(
    endpoints.rank.leaderboard(region, currentAct.id, {
      ...params,
      size: PAGE_SIZE,
    }),
    leaderboardPageSchema,
  );
};

const ratingSchema = z.object({ tier: z.number(), rr: z.number() });

const storedPageSchema = z.object({
  entries: z.array(
    ratingSchema.extend({
      position: z.number(),
      winCount: z.number(),
      player: z
        .object({ puuid: z.string(), gameName: z.string(), tag: z.string() })
        .nullable(),
    }),
  ),
  totalCount: z.number(),
  thresholds: z.array(ratingSchema),
});

/** The first page of a region, which is the only one kept for offline use. */
export const getTopPageQuery = (region: Region) =>
  defineStoredQuery<LeaderboardPage>({
    key: ['leaderboardTop', region],
    version: 1,
    schema: storedPageSchema,
    staleTime: STALE_TIMES.long,
    fetchValue: scope => fetchPage(scope, region, { startIndex: 0 }),
  });

/** An empty `name` lists the whole leaderboard. */
export const getLeaderboardOptions = (
  scope: AccountScope,
  region: Region,
  name: string,
) =>
  infiniteQueryOptions({
    queryKey: ['leaderboard', region, name],
    initialPageParam: 0,
    queryFn: async ({ pageParam: startIndex }) => {
      const query = name || undefined;
      const page = await fetchPage(scope, region, { startIndex, query });
      if (startIndex === 0 && !query) {
        await getTopPageQuery(region).setValue(scope, page);
      }
      return page;
    },
    getNextPageParam: ({ entries, totalCount }, _pages, startIndex) => {
      // During a search, `totalCount` may still count the whole leaderboard.
      const isLastPage =
        entries.length < (name ? PAGE_SIZE : 1) ||
        startIndex + PAGE_SIZE >= totalCount;
      return isLastPage ? null : startIndex + PAGE_SIZE;
    },
    // A refetch repeats the request of every loaded page, so only a first load runs by itself.
    staleTime: STALE_TIMES.never,
    refetchInterval: ({ state }) => !state.data && getRecoveryDelay(state),
  });
