import { findPlayer, getCombatScore, getPosition } from './summary';
import type { Match, MatchPlayer, ScoreboardSection } from './types';

export const getTeamColor = (teamId: string | undefined) =>
  teamId === 'blue' || teamId === 'red' ? teamId : null;

const getSortScore = (match: Match, player: MatchPlayer) =>
  player.stats?.performanceScore ??
  getCombatScore(match, player) ??
  player.stats?.score ??
  0;

/** Best first, by the figure that the game ranks players by. */
const sortPlayers = (match: Match) =>
  [...match.players].sort(
    (first, second) => getSortScore(match, second) - getSortScore(match, first),
  );

export const listTeamPlayers = (match: Match, teamId: string | undefined) =>
  sortPlayers(match).filter(player => player.teamId === teamId);

const listPlacings = (match: Match) =>
  sortPlayers(match)
    .map(player => {
      const team = match.teams.find(({ id }) => id === player.teamId);
      return {
        player,
        position: team ? getPosition(match, team) : match.teams.length,
      };
    })
    .sort((first, second) => first.position - second.position);

/** The team of `puuid` comes first. For a spectator the teams are named by color. */
export const listScoreboardSections = (
  match: Match,
  puuid: string,
): ScoreboardSection[] => {
  if (match.teams.length === 0) {
    return [
      { kind: 'players', rows: match.players.map(player => ({ player })) },
    ];
  }
  if (match.teams.length !== 2) {
    return [{ kind: 'placings', rows: listPlacings(match) }];
  }

  const ownTeamId = findPlayer(match, puuid)?.teamId;
  const sections = match.teams.map(({ id }): ScoreboardSection => {
    const side = id === ownTeamId ? 'own' : 'opposing';
    return {
      kind: ownTeamId ? side : (getTeamColor(id) ?? 'players'),
      rows: listTeamPlayers(match, id).map(player => ({ player })),
    };
  });
  return sections[0]?.kind === 'opposing' ? sections.reverse() : sections;
};
