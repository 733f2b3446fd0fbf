import { z } from 'zod';
import { idSchema, optionalIdSchema } from '../../services/api/schema';
import { normalizeTier } from './tiers';
import type { ActRank, RankHistory } from './types';

const seasonSchema = z.object({
  CompetitiveTier: z.number(),
  RankedRating: z.number(),
  WinsByTier: z.record(z.string().regex(/^\d+$/), z.number()).nullish(),
});

const toActRank = (
  actId: string,
  season: z.infer<typeof seasonSchema>,
): ActRank => {
  // `CompetitiveTier` is where the act ended; only the wins show a peak in the middle of it.
  const winTiers = Object.keys(season.WinsByTier ?? {}).map(Number);
  const peakTier = Math.max(season.CompetitiveTier, ...winTiers);
  return {
    actId,
    tier: normalizeTier(season.CompetitiveTier, actId),
    rr: season.RankedRating,
    peakTier: normalizeTier(peakTier, actId),
  };
};

export const rankHistorySchema = z
  .object({
    LatestCompetitiveUpdate: z.object({ SeasonID: optionalIdSchema }).nullish(),
    QueueSkills: z
      .object({
        competitive: z
          .object({
            CurrentSeasonGamesNeededForRating: z.number().catch(0),
            SeasonalInfoBySeasonID: z.record(idSchema, seasonSchema).nullish(),
          })
          .nullish(),
      })
      .nullable(),
  })
  .transform((body): RankHistory => {
    const queue = body.QueueSkills?.competitive;
    return {
      acts: Object.entries(queue?.SeasonalInfoBySeasonID ?? {}).map(
        ([actId, season]) => toActRank(actId, season),
      ),
      latestActId: body.LatestCompetitiveUpdate?.SeasonID ?? null,
      placementMatchesLeft: queue?.CurrentSeasonGamesNeededForRating ?? 0,
    };
  });
