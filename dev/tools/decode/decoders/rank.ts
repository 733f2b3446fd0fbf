import { leaderboardPageSchema } from '../../../../src/modules/leaderboard/schema';
import { rankHistorySchema } from '../../../../src/modules/rank/schema';
import { summarizeRank } from '../../../../src/modules/rank/summarizeRank';
import { parseResponse } from '../../../../src/services/api/schema';

export const rankDecoders = {
  mmr: (body: unknown) => summarizeRank(parseResponse(rankHistorySchema, body)),
  leaderboard: (body: unknown) => parseResponse(leaderboardPageSchema, body),
};
