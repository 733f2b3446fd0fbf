import { z } from 'zod';
import {
  createListSchema,
  optionalIdSchema,
  textSchema,
} from '../../services/api/schema';
import type { LeaderboardEntry, LeaderboardPage } from './types';

const entrySchema = z
  .object({
    puuid: optionalIdSchema,
    gameName: textSchema,
    tagLine: textSchema,
    leaderboardRank: z.number(),
    rankedRating: z.number(),
    numberOfWins: z.number(),
    competitiveTier: z.number(),
    IsAnonymized: z.boolean(),
  })
  .transform((row): LeaderboardEntry => ({
    position: row.leaderboardRank,
    tier: row.competitiveTier,
    rr: row.rankedRating,
    winCount: row.numberOfWins,
    player:
      row.puuid && row.gameName && !row.IsAnonymized
        ? { puuid: row.puuid, gameName: row.gameName, tag: row.tagLine }
        : null,
  }));

export const leaderboardPageSchema = z
  .object({
    Players: createListSchema(entrySchema),
    totalPlayers: z.number(),
    tierDetails: z
      .record(z.string(), z.object({ rankedRatingThreshold: z.number() }))
      .catch({}),
  })
  .transform((body): LeaderboardPage => ({
    entries: body.Players,
    totalCount: body.totalPlayers,
    thresholds: Object.entries(body.tierDetails).map(([tier, details]) => ({
      tier: Number(tier),
      rr: details.rankedRatingThreshold,
    })),
  }));
