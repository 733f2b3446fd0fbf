import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { fetchCurrentAct } from '../seasons/api';
import { rankHistorySchema } from './schema';
import { summarizeRank } from './summarizeRank';
import type { RankInfo } from './types';

export const fetchRank = async (scope: AccountScope, puuid: string) => {
  const [currentAct, history] = await Promise.all([
    fetchCurrentAct(scope),
    scope.request(
      endpoints.rank.player(scope.region, puuid),
      rankHistorySchema,
    ),
  ]);
  return summarizeRank(history, currentAct?.id);
};

export const ownRankQuery = defineStoredQuery<RankInfo>({
  key: ['rank'],
  version: 1,
  schema: z.object({
    tier: z.number(),
    rr: z.number(),
    peakTier: z.number(),
    peakActId: z.string().nullable(),
    placementMatchesLeft: z.number(),
  }),
  staleTime: STALE_TIMES.short,
  fetchValue: scope => fetchRank(scope, scope.accountId),
});
