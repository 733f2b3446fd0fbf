import type { StandInState } from '../state/StandInState';
import { sumBy } from '../utils/collections';
import { createRandom } from '../utils/random';
import { MINUTE_MS } from '../utils/time';
import { getModePath, QUEUES } from '../world/queues';
import { getActAt } from '../world/seasons';
import { createRoster, getMatchMap } from './roster';
import { createRoundResult } from './roundResults';
import { simulateMatch } from './simulateMatch';
import type { Match } from './types';

const findMvp = (players: { subject: string; stats: { score: number } }[]) =>
  players.toSorted((first, second) => second.stats.score - first.stats.score)[0]
    ?.subject;

export const createMatchDetails = (state: StandInState, match: Match) => {
  const random = createRandom('details', match.id);
  const roster = createRoster(match.id, match.ownerPuuid, match.queueId);
  const { rounds, pointsByTeam, winningTeam } = simulateMatch(match, roster);
  const isRanked = match.queueId === 'competitive';
  const roundLengthMs = QUEUES[match.queueId].hasRounds
    ? 100_000
    : 9 * MINUTE_MS;
  // Players are credited with the round in which a surrender passes, but not with later filler rounds.
  const surrenderIndex = rounds.findIndex(
    round => round.resultCode === 'Surrendered',
  );
  const roundsPlayed =
    surrenderIndex === -1 ? rounds.length : surrenderIndex + 1;

  const roundResults = rounds.map((round, index) =>
    createRoundResult(random, roster, round, index, roundLengthMs),
  );
  const playerRounds = roundResults.flatMap(round => round.playerStats);
  const kills = roundResults
    .flatMap(({ roundNum, playerStats }) =>
      playerStats
        .flatMap(stats => stats.kills)
        .map(kill => ({ ...kill, round: roundNum })),
    )
    .sort((first, second) => first.gameTime - second.gameTime);

  const players = roster.map(({ puuid, teamId, partyId, agent }) => {
    const account = state.getAccount(puuid);
    const { Identity } = account.getInventory().loadout;
    const tier =
      puuid === match.ownerPuuid
        ? match.ratingBefore.tier
        : account.config.tier;
    return {
      subject: puuid,
      gameName: '',
      tagLine: '',
      teamId,
      partyId,
      characterId: agent.id,
      stats: {
        score: sumBy(playerRounds, stats =>
          stats.subject === puuid ? stats.score : 0,
        ),
        roundsPlayed,
        kills: kills.filter(kill => kill.killer === puuid).length,
        deaths: kills.filter(kill => kill.victim === puuid).length,
        assists: kills.filter(kill => kill.assistants.includes(puuid)).length,
      },
      competitiveTier: isRanked ? tier : 0,
      isObserver: false,
      playerCard: Identity.PlayerCardID,
      playerTitle: Identity.PlayerTitleID,
      accountLevel: account.config.accountLevel,
    };
  });

  return {
    matchInfo: {
      matchId: match.id,
      mapId: getMatchMap(match.id).url,
      gameMode: getModePath(match.queueId),
      queueID: match.queueId,
      provisioningFlowID: 'Matchmaking',
      isRanked,
      seasonId: getActAt(match.startTime).id,
      gameStartMillis: match.startTime,
      gameLengthMillis: roundsPlayed * roundLengthMs,
      isCompleted: true,
      completionState: match.isSurrendered
        ? 'Surrendered'
        : winningTeam
          ? 'Completed'
          : 'VoteDraw',
    },
    players,
    coaches: [],
    teams: Object.entries(pointsByTeam).map(([teamId, numPoints]) => ({
      teamId,
      won: teamId === winningTeam,
      roundsPlayed: rounds.length,
      roundsWon: rounds.filter(round => round.winningTeam === teamId).length,
      numPoints,
      mvp: findMvp(players.filter(player => player.teamId === teamId)),
    })),
    roundResults,
    kills,
    matchMvp: findMvp(players),
  };
};
