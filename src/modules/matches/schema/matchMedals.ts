import type { MatchDetails, PlayerDetails } from './details';

const findTopScorer = (players: PlayerDetails[]) => {
  const topScore = Math.max(
    1,
    ...players.map(({ stats }) => stats?.score ?? 0),
  );
  return players.find(({ stats }) => stats?.score === topScore)?.subject;
};

/** As in the game, the match MVP's team has no team MVP. Players who tie on kills share top frag. */
export const getMatchMedals = (
  { matchMvp, players, teams }: MatchDetails,
  { subject, teamId, stats }: PlayerDetails,
) => {
  const teamPlayers = players.filter(player => player.teamId === teamId);
  const teamMvp =
    teams.find(team => team.teamId === teamId)?.mvp ??
    findTopScorer(teamPlayers);
  const mvp = matchMvp ?? findTopScorer(players);
  const hasTeamMvp =
    teamPlayers.length > 1 &&
    teamPlayers.every(player => player.subject !== mvp);
  const topKillCount = Math.max(
    1,
    ...players.map(player => player.stats?.kills ?? 0),
  );

  return {
    mvp: subject === mvp,
    teamMvp: hasTeamMvp && subject === teamMvp,
    topFrag: stats?.kills === topKillCount,
  };
};
