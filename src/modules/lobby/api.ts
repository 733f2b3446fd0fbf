import type { AccountScope } from '../../services/account/types';
import { endpoints } from '../../services/api/endpoints';
import { ignoreNotFound } from '../../services/failure';
import { lobbyLoadoutsSchema } from './loadoutSchema';
import { agentSelectSchema, inGameSchema, liveMatchIdSchema } from './schema';
import type { Lobby, LobbyPhase, LobbyState } from './types';

/** The live game host answers 404 for a phase that the player is not in. */
const fetchMatchId = (scope: AccountScope, phase: LobbyPhase) =>
  scope
    .request(
      endpoints[phase].player(scope.region, scope.accountId),
      liveMatchIdSchema,
    )
    .catch(ignoreNotFound);

const fetchMatchState = (
  scope: AccountScope,
  phase: LobbyPhase,
  matchId: string,
) =>
  scope
    .request<Lobby | null>(
      endpoints[phase].match(scope.region, matchId),
      phase === 'agentSelect' ? agentSelectSchema : inGameSchema,
    )
    .then((lobby): LobbyState =>
      lobby ? { lobby } : { lobby: null, inactiveMatchId: matchId },
    )
    .catch(ignoreNotFound);

/** Checks the phase of `previous` first, so it sends at most 2 requests, or 3 when the phase changes. */
export const fetchLobbyState = async (
  scope: AccountScope,
  previous: LobbyState = { lobby: null },
): Promise<LobbyState> => {
  const phases: LobbyPhase[] =
    previous.lobby?.phase === 'agentSelect'
      ? ['agentSelect', 'inGame']
      : ['inGame', 'agentSelect'];

  for (const phase of phases) {
    const matchId = await fetchMatchId(scope, phase);
    if (matchId && matchId !== previous.inactiveMatchId) {
      // A phase can end between the two requests; the next poll finds what follows it.
      return (await fetchMatchState(scope, phase, matchId)) ?? previous;
    }
  }
  return { ...previous, lobby: null };
};

export const fetchLobbyLoadouts = (
  scope: AccountScope,
  { phase, matchId }: Lobby,
) =>
  scope.request(
    endpoints[phase].loadouts(scope.region, matchId),
    lobbyLoadoutsSchema,
  );
