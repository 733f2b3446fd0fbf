import { z } from 'zod';
import { timestampSchema } from './monthBuckets';

/** In the order in which they are shown. */
export const MEDALS = ['mvp', 'teamMvp', 'ace', 'clutch', 'topFrag'] as const;

export const ROUND_ENDINGS = [
  'elimination',
  'detonation',
  'defusal',
  'timeout',
] as const;

const playerStatsSchema = z.object({
  kills: z.number(),
  deaths: z.number(),
  assists: z.number(),
  score: z.number(),
  roundCount: z.number(),
  /** Dealt to opponents. */
  damage: z.number(),
  hits: z.number(),
  headshots: z.number(),
  performanceScore: z.number().optional(),
});

const matchPlayerSchema = z.object({
  puuid: z.string(),
  /** Absent until it has been looked up. An empty `gameName` is a hidden name. */
  name: z.object({ gameName: z.string(), tag: z.string() }).optional(),
  teamId: z.string(),
  /** Shared by players who queued together; absent for a solo player. */
  partyIndex: z.number().optional(),
  agentId: z.string().nullable(),
  tier: z.number(),
  level: z.number(),
  /** Null in an unfinished match. */
  stats: playerStatsSchema.nullable(),
  medals: z.array(z.enum(MEDALS)),
  /** Zero-based round indexes. */
  aceRounds: z.array(z.number()),
  clutchRounds: z.array(z.number()),
});

const historyEntrySchema = z.object({
  id: z.string().min(1),
  startedAt: timestampSchema,
  /** Empty for a custom game. */
  queueId: z.string(),
});

const matchInfoSchema = historyEntrySchema.extend({
  mapId: z.string(),
  actId: z.string().nullable(),
  isSurrendered: z.boolean(),
});

/** The same for every account that played the match. The publisher deletes the original after a few weeks. */
export const matchSchema = matchInfoSchema.extend({
  durationMs: z.number().nullable(),
  isRoundBased: z.boolean(),
  teams: z.array(
    z.object({ id: z.string(), hasWon: z.boolean(), points: z.number() }),
  ),
  /** Excludes the rounds that a surrender awards; empty unless `isRoundBased`. */
  rounds: z.array(
    z.object({
      winnerId: z.string(),
      ending: z.enum(ROUND_ENDINGS),
    }),
  ),
  /** Excludes spectators. */
  players: z.array(matchPlayerSchema),
});

/** One player's view of a match. */
export const matchSummarySchema = matchInfoSchema.extend({
  agentId: z.string().nullable(),
  /** Null for a spectator and in an unfinished match. */
  outcome: z.enum(['win', 'loss', 'draw']).nullable(),
  /** Set when there are two teams. */
  points: z.object({ own: z.number(), opposing: z.number() }).nullable(),
  /** Set when there are not two teams. */
  placing: z.object({ position: z.number(), teamCount: z.number() }).nullable(),
  stats: playerStatsSchema.nullable(),
  /** Null in one-round modes. */
  combatScore: z.number().nullable(),
});

export const ratingChangeSchema = z.object({
  /** 0 for the match that completes placements. */
  tierBefore: z.number(),
  tierAfter: z.number(),
  ratingBefore: z.number(),
  ratingAfter: z.number(),
  /** Differs from `ratingAfter - ratingBefore` when the tier changes or the rating stops at 0. */
  earned: z.number(),
});

export const ratingUpdateSchema = ratingChangeSchema.extend({
  matchId: z.string(),
  startedAt: timestampSchema,
  /** Null for a penalty that belongs to no played match. */
  actId: z.string().nullable(),
});

/** Null when the publisher has no XP record of the match. */
const xpSchema = z.number().nullable();

/** Everything that an account keeps about one match. */
export const archiveEntrySchema = z.object({
  match: matchSchema,
  rating: ratingChangeSchema.optional(),
  xp: xpSchema.optional(),
});

/** Ratings and XP are keyed separately because they may arrive before the match does. */
export const monthBucketSchema = z.object({
  /** Newest first. */
  summaries: z.array(matchSummarySchema),
  ratingsByMatchId: z.record(z.string(), ratingChangeSchema),
  xpByMatchId: z.record(z.string(), xpSchema),
});

/** How much of one of the publisher's newest-first lists has been read. */
export const listCursorSchema = z.object({
  /** Every item that started at or before this time has been read. */
  completeUntil: z.number(),
  /** The newest items that were read, while unread ones remain between them and `completeUntil`. */
  openRange: z
    .object({
      newestAt: z.number(),
      oldestAt: z.number(),
      nextIndex: z.number(),
    })
    .nullable(),
});

export const syncStateSchema = z.object({
  /** Device time at which the newest history page was last read. */
  refreshedAt: z.number().nullable(),
  historyCursor: listCursorSchema,
  ratingCursor: listCursorSchema,
  /** Listed by the publisher but not archived yet, newest first. */
  pendingMatches: z.array(
    historyEntrySchema.extend({
      failureCount: z.number(),
      /** Device time. */
      retryAt: z.number(),
    }),
  ),
});

export const MATCH_KEY_PREFIX = 'matches/scoreboards/';
export const MONTH_KEY_PREFIX = 'matches/months/';

export const getMatchRecord = (matchId: string) => ({
  key: `${MATCH_KEY_PREFIX}${matchId}`,
  version: 1,
  schema: matchSchema,
});

export const getMonthRecord = (month: string) => ({
  key: `${MONTH_KEY_PREFIX}${month}`,
  version: 1,
  schema: monthBucketSchema,
});

/** The queue ids that each month's bucket contains. */
export const monthIndexRecord = {
  key: 'matches/index',
  version: 1,
  schema: z.record(z.string(), z.array(z.string())),
  isCache: true,
};

export const syncStateRecord = {
  key: 'matches/sync',
  version: 1,
  schema: syncStateSchema,
  isCache: true,
};
