import { listLobbyPlayers, type LobbyPhase } from '../lobby/lobby';
import { createMatchDetails } from '../matches/matchDetails';
import { getMatchMap } from '../matches/roster';
import type { Match, MatchResult } from '../matches/types';
import { listLeaderboardRows } from '../rank/leaderboard';
import type { StandInState } from '../state/StandInState';
import { requireValue } from '../utils/collections';
import { AGENTS } from '../world/agents';
import { getPlayerName } from '../world/players';
import { translateText } from '../world/text';

const getMapName = (matchId: string) =>
  translateText(getMatchMap(matchId).name);

const getAgentName = (agentId: string) =>
  translateText(
    requireValue(
      AGENTS.find(({ id }) => id === agentId),
      `agent ${agentId}`,
    ).name,
  );

/** The account's own row is `players[0]`. */
const describeMatch = (state: StandInState, match: Match) => {
  const { players, teams, matchMvp } = createMatchDetails(state, match);
  return {
    ...match,
    mapName: getMapName(match.id),
    matchMvp,
    teams,
    players: players.map(
      ({ subject, teamId, partyId, characterId, stats }) => ({
        puuid: subject,
        ...getPlayerName(subject),
        teamId,
        partyId,
        agentName: getAgentName(characterId),
        ...stats,
      }),
    ),
  };
};

export const createMatchCommands = (state: StandInState) => ({
  /** The newest `count` matches. */
  getMatches: ({
    username,
    count = 20,
  }: {
    username: string;
    count?: number;
  }) =>
    state
      .getAccountByUsername(username)
      .getMatches()
      .slice(0, count)
      .map(match => describeMatch(state, match)),

  /** Ends the live match, if any, and adds it to the history with its rating and XP. */
  finishMatch: ({
    username,
    ...result
  }: { username: string; ratingEarned?: number } & Partial<MatchResult>) =>
    describeMatch(
      state,
      state
        .getAccountByUsername(username)
        .finishMatch(
          { queueId: 'competitive', outcome: 'win', ...result },
          state.getTime(),
        ),
    ),

  setLobbyPhase: ({
    username,
    phase,
  }: {
    username: string;
    phase: LobbyPhase;
  }) => {
    state.getAccountByUsername(username).setLobbyPhase(phase);
  },

  getLobby: ({ username }: { username: string }) => {
    const account = state.getAccountByUsername(username);
    const matchId = account.getLiveMatchId();
    return {
      phase: account.lobbyPhase,
      matchId,
      mapName: getMapName(matchId),
      players: listLobbyPlayers(state, account).map(
        ({ puuid, teamId, agent, tier, identity, guns }) => ({
          puuid,
          ...getPlayerName(puuid),
          teamId,
          agentName: translateText(agent.name),
          tier,
          accountLevel: identity.AccountLevel,
          isIncognito: identity.Incognito,
          hidesAccountLevel: identity.HideAccountLevel,
          hasLoadout: guns !== null,
        }),
      ),
    };
  },

  getLeaderboard: ({ region }: { region: string }) =>
    listLeaderboardRows(state, region),
});
