import type {
  Match,
  MatchPlayer,
  MatchSummary,
  MatchTeam,
  Outcome,
} from './types';

export const findPlayer = (match: Match, puuid: string) =>
  match.players.find(player => player.puuid === puuid);

export const getCombatScore = (match: Match, { stats }: MatchPlayer) =>
  match.isRoundBased && stats && stats.roundCount > 0
    ? stats.score / stats.roundCount
    : null;

/** The winner is first whatever its points; other teams with equal points share a position. */
export const getPosition = ({ teams }: Match, team: MatchTeam) =>
  team.hasWon
    ? 1
    : 1 +
      teams.filter(other => other.hasWon || other.points > team.points).length;

/** Points never decide it: the team that is behind wins when its opponents surrender. */
const getOutcome = ({ teams }: Match, team: MatchTeam): Outcome => {
  if (team.hasWon) {
    return 'win';
  }
  return teams.some(other => other.hasWon) ? 'loss' : 'draw';
};

const getResult = (match: Match, team: MatchTeam | undefined) => {
  if (!team) {
    return { outcome: null, points: null, placing: null };
  }
  const outcome = getOutcome(match, team);
  const teamCount = match.teams.length;
  const opposingTeam = match.teams.find(other => other !== team);

  return opposingTeam && teamCount === 2
    ? {
        outcome,
        points: { own: team.points, opposing: opposingTeam.points },
        placing: null,
      }
    : {
        outcome,
        points: null,
        placing: { position: getPosition(match, team), teamCount },
      };
};

export const summarizeMatch = (match: Match, puuid: string): MatchSummary => {
  const { id, startedAt, queueId, mapId, actId, isSurrendered } = match;
  const player = findPlayer(match, puuid);
  const team = match.teams.find(candidate => candidate.id === player?.teamId);

  return {
    id,
    startedAt,
    queueId,
    mapId,
    actId,
    isSurrendered,
    ...getResult(match, team),
    agentId: player?.agentId ?? null,
    stats: player?.stats ?? null,
    combatScore: player ? getCombatScore(match, player) : null,
  };
};
