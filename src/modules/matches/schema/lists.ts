import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  optionalIdSchema,
} from '../../../services/api/schema';
import { timestampSchema } from '../../../store/monthBuckets';
import type { HistoryEntry, HistoryPage, RatingUpdate } from '../types';

const historyRowSchema = z
  .object({
    MatchID: idSchema,
    GameStartTime: timestampSchema,
    QueueID: optionalIdSchema,
  })
  .transform((row): HistoryEntry => ({
    id: row.MatchID,
    startedAt: row.GameStartTime,
    queueId: row.QueueID ?? '',
  }));

export const historyResponseSchema = z
  .object({ Total: z.number(), History: createListSchema(historyRowSchema) })
  .transform((body): HistoryPage => ({
    entries: body.History,
    totalCount: body.Total,
  }));

const updateRowSchema = z
  .object({
    MatchID: idSchema,
    SeasonID: optionalIdSchema,
    MatchStartTime: timestampSchema,
    TierBeforeUpdate: z.number(),
    TierAfterUpdate: z.number(),
    RankedRatingBeforeUpdate: z.number(),
    RankedRatingAfterUpdate: z.number(),
    RankedRatingEarned: z.number(),
  })
  .transform((row): RatingUpdate => ({
    matchId: row.MatchID,
    startedAt: row.MatchStartTime,
    actId: row.SeasonID,
    tierBefore: row.TierBeforeUpdate,
    tierAfter: row.TierAfterUpdate,
    ratingBefore: row.RankedRatingBeforeUpdate,
    ratingAfter: row.RankedRatingAfterUpdate,
    earned: row.RankedRatingEarned,
  }));

export const ratingUpdatesResponseSchema = z
  .object({ Matches: createListSchema(updateRowSchema) })
  .transform(body => body.Matches);
