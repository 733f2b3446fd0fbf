import {
  historyResponseSchema,
  ratingUpdatesResponseSchema,
} from '../../../../src/modules/matches/schema/lists';
import { matchResponseSchema } from '../../../../src/modules/matches/schema/match';
import { summarizeMatch } from '../../../../src/modules/matches/summary';
import { parseResponse } from '../../../../src/services/api/schema';

export const matchDecoders = {
  'match-details': (body: unknown) => {
    const match = parseResponse(matchResponseSchema, body);
    return {
      ...match,
      players: match.players.flatMap(({ stats, ...player }) => {
        const { combatScore, outcome, points, placing } = summarizeMatch(
          match,
          player.puuid,
        );
        return stats
          ? [{ ...player, ...stats, combatScore, outcome, points, placing }]
          : [];
      }),
    };
  },
  'match-history': (body: unknown) =>
    parseResponse(historyResponseSchema, body),
  competitiveupdates: (body: unknown) =>
    parseResponse(ratingUpdatesResponseSchema, body),
};
