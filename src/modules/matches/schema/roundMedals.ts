import type { PlayerDetails, RoundDetails } from './details';

const ACE_VICTIM_COUNT = 5;
const MIN_CLUTCH_OPPONENT_COUNT = 2;

/** A revived opponent counts once, and a team-mate or the player themselves not at all. */
export const isAceRound = (
  round: RoundDetails,
  { subject, teamId }: PlayerDetails,
  players: PlayerDetails[],
) => {
  if (round.roundCeremony === 'ceremonyace' && round.ceremonyPlayer) {
    return round.ceremonyPlayer === subject;
  }
  const kills =
    round.playerStats.find(stats => stats.subject === subject)?.kills ?? [];
  const victims = players.filter(
    player =>
      player.teamId !== teamId &&
      kills.some(kill => kill.victim === player.subject),
  );
  return victims.length >= ACE_VICTIM_COUNT;
};

/** Each moment at which the winning team had one player alive, in order. */
const listLoneSurvivors = (round: RoundDetails, players: PlayerDetails[]) => {
  const kills = round.playerStats
    .flatMap(stats => stats.kills)
    .sort((first, second) => first.roundTime - second.roundTime);
  let survivors = players;

  return kills.flatMap(({ victim, playerLocations }) => {
    // Unlike the victims alone, the locations account for revivals and disconnections.
    const locatedIds = playerLocations.map(({ subject }) => subject);
    survivors = (
      locatedIds.length > 0
        ? players.filter(({ subject }) => locatedIds.includes(subject))
        : survivors
    ).filter(({ subject }) => subject !== victim);

    const [winner, ...otherWinners] = survivors.filter(
      ({ teamId }) => teamId === round.winningTeam,
    );
    return winner && otherWinners.length === 0
      ? [{ puuid: winner.subject, opponentCount: survivors.length - 1 }]
      : [];
  });
};

/** A round has one ceremony, so a clutch that was also an ace or the final round is found from the kills. */
export const findClutchPlayer = (
  round: RoundDetails,
  players: PlayerDetails[],
) => {
  const loneSurvivors = listLoneSurvivors(round, players);
  const lastPuuid = loneSurvivors.at(-1)?.puuid;
  if (round.roundCeremony === 'ceremonyclutch') {
    return round.ceremonyPlayer ?? lastPuuid;
  }
  return loneSurvivors.find(
    ({ puuid, opponentCount }) =>
      puuid === lastPuuid && opponentCount >= MIN_CLUTCH_OPPONENT_COUNT,
  )?.puuid;
};
