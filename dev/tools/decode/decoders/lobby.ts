import { lobbyLoadoutsSchema } from '../../../../src/modules/lobby/loadoutSchema';
import {
  agentSelectSchema,
  inGameSchema,
  liveMatchIdSchema,
} from '../../../../src/modules/lobby/schema';
import { parseResponse } from '../../../../src/services/api/schema';

export const lobbyDecoders = {
  'live-player': (body: unknown) => ({
    matchId: parseResponse(liveMatchIdSchema, body),
  }),
  pregame: (body: unknown) => parseResponse(agentSelectSchema, body),
  'core-game': (body: unknown) => parseResponse(inGameSchema, body),
  loadouts: (body: unknown) => parseResponse(lobbyLoadoutsSchema, body),
};
