import { MEDALS } from '../../../store/matchRecords';
import { groupBy, sumBy } from '../../../utils/collections';
import type { Match, MatchPlayer, PlayerStats, RoundEnding } from '../types';
import {
  matchDetailsSchema,
  type MatchDetails,
  type PlayerDetails,
  type RoundDetails,
} from './details';
import { getMatchMedals } from './matchMedals';
import { findClutchPlayer, isAceRound } from './roundMedals';

const ENDINGS_BY_CODE = new Map<string, RoundEnding>([
  ['detonate', 'detonation'],
  ['defuse', 'defusal'],
  ['', 'timeout'],
]);

/** In a free-for-all the team id is the player's id, which the player's index replaces to save space. */
const toTeamId = ({ players }: MatchDetails, teamId: string) => {
  const playerIndex = players.findIndex(({ subject }) => subject === teamId);
  return playerIndex === -1 ? teamId : String(playerIndex);
};

const toPlayerStats = (
  { players, roundResults }: MatchDetails,
  { subject, teamId, stats, scores }: PlayerDetails,
): PlayerStats | null => {
  if (!stats) {
    return null;
  }
  const allyIds = players
    .filter(player => player.teamId === teamId)
    .map(ally => ally.subject);
  const damageRows = roundResults.flatMap(
    round =>
      round.playerStats.find(row => row.subject === subject)?.damage ?? [],
  );
  return {
    kills: stats.kills,
    deaths: stats.deaths,
    assists: stats.assists,
    score: stats.score,
    roundCount: stats.roundsPlayed,
    damage: sumBy(damageRows, row =>
      allyIds.includes(row.receiver) ? 0 : row.damage,
    ),
    hits: sumBy(
      damageRows,
      row => row.headshots + row.bodyshots + row.legshots,
    ),
    headshots: sumBy(damageRows, row => row.headshots),
    performanceScore: scores?.TempValueF,
  };
};

const toPlayers = (details: MatchDetails, rounds: RoundDetails[]) => {
  const { players } = details;
  const clutchPuuids = rounds.map(round => findClutchPlayer(round, players));
  const parties = [...groupBy(players, player => player.partyId)].flatMap(
    ([partyId, members]) => (partyId && members.length > 1 ? [members] : []),
  );

  return players.map((player): MatchPlayer => {
    const partyIndex = parties.findIndex(party => party.includes(player));
    const aceRounds = rounds
      .filter(round => isAceRound(round, player, players))
      .map(round => round.roundNum);
    const clutchRounds = rounds
      .filter((_, index) => clutchPuuids[index] === player.subject)
      .map(round => round.roundNum);
    const isAwarded = {
      ...getMatchMedals(details, player),
      ace: aceRounds.length > 0,
      clutch: clutchRounds.length > 0,
    };

    return {
      puuid: player.subject,
      teamId: toTeamId(details, player.teamId),
      partyIndex: partyIndex === -1 ? undefined : partyIndex,
      agentId: player.characterId,
      tier: player.competitiveTier,
      level: player.accountLevel,
      stats: toPlayerStats(details, player),
      medals: MEDALS.filter(medal => isAwarded[medal]),
      aceRounds,
      clutchRounds,
    };
  });
};

const toMatch = (details: MatchDetails): Match => {
  const { matchInfo, players, teams, roundResults } = details;
  // Counting rounds also classifies future modes; a standard match may end in its first round.
  const isRoundBased =
    players.some(({ stats }) => stats && stats.roundsPlayed > 1) ||
    matchInfo.gameMode.includes('/bomb/');
  const playedRounds = isRoundBased
    ? roundResults.filter(round => round.roundResultCode !== 'surrendered')
    : [];

  return {
    id: matchInfo.matchId,
    startedAt: matchInfo.gameStartMillis,
    queueId: matchInfo.queueID,
    mapId: matchInfo.mapId,
    actId: matchInfo.seasonId,
    isSurrendered: matchInfo.completionState === 'surrendered',
    durationMs: matchInfo.gameLengthMillis,
    isRoundBased,
    teams: teams.map(team => ({
      id: toTeamId(details, team.teamId),
      hasWon: team.won,
      points: team.numPoints,
    })),
    rounds: playedRounds.map(round => ({
      winnerId: toTeamId(details, round.winningTeam),
      ending: ENDINGS_BY_CODE.get(round.roundResultCode) ?? 'elimination',
    })),
    players: toPlayers(details, playedRounds),
  };
};

export const matchResponseSchema = matchDetailsSchema.transform(toMatch);
