import { z } from 'zod';
import { STALE_TIMES } from '../../config/staleTimes';
import { defineStoredQuery } from '../../services/account/storedQuery';
import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { actsQuery } from '../seasons/api';
import { rankHistorySchema } from './schema';
import { summarizeRank } from './summarizeRank';
import type { RankInfo } from './types';

export const fetchRank = async (scope: AccountScope, puuid: string) => {
  const [acts, history] = await Promise.all([
    actsQuery.getFreshValue(scope),
    scope.request(
      endpoints.rank.player(scope.region, puuid),
      rankHistorySchema,
    ),
  ]);
  return summarizeRank(history, acts.find(act => act.isActive)?.id);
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
