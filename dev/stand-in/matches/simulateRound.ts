import type { Random } from '../utils/random';
import { splitRoster, TEAM_SIZE } from './roster';
import type { Kill, Participant, Round } from './types';

const findCeremony = (
  kills: Kill[],
  winners: string[],
): Pick<Round, 'ceremony' | 'ceremonyPlayer'> => {
  const acePlayer = winners.find(
    puuid => kills.filter(kill => kill.killer === puuid).length === TEAM_SIZE,
  );
  if (acePlayer) {
    return { ceremony: 'CeremonyAce', ceremonyPlayer: acePlayer };
  }
  for (const { survivors } of kills) {
    const livingWinners = survivors.filter(puuid => winners.includes(puuid));
    if (livingWinners.length === 1 && survivors.length > 2) {
      return { ceremony: 'CeremonyClutch', ceremonyPlayer: livingWinners[0] };
    }
  }
  return {
    ceremony: kills.some(kill => winners.includes(kill.victim))
      ? 'CeremonyDefault'
      : 'CeremonyFlawless',
  };
};

/** A round that `winningTeam` wins. If `acePlayer` is given, that player makes all of the team's kills. */
export const simulateRound = (
  random: Random,
  roster: Participant[],
  winningTeam: string,
  acePlayer?: string,
): Round => {
  const { members, opponents } = splitRoster(roster, winningTeam);
  const resultCode =
    acePlayer || random.nextBoolean(0.7)
      ? 'Elimination'
      : random.pickOne(['Detonate', 'Defuse', 'Defuse', '']);
  const survivingLoserCount = resultCode === 'Elimination' ? 0 : 1;
  const kills: Kill[] = [];
  let winners = members;
  let losers = opponents;
  let roundTime = 8000;

  while (losers.length > survivingLoserCount) {
    const isWinnersKill =
      winners.length === 1 ||
      random.nextBoolean(winners.length === 2 ? 0.85 : 0.6);
    const killers = isWinnersKill ? winners : losers;
    const killer =
      isWinnersKill && acePlayer ? acePlayer : random.pickOne(killers);
    const victim = random.pickOne(
      isWinnersKill ? losers : winners.filter(puuid => puuid !== acePlayer),
    );
    const assistants = random.pickMany(
      killers.filter(puuid => puuid !== killer),
      random.nextBoolean(0.4) ? 1 : 0,
    );

    winners = winners.filter(puuid => puuid !== victim);
    losers = losers.filter(puuid => puuid !== victim);
    roundTime += random.nextInteger(1500, 9000);
    kills.push({
      roundTime,
      killer,
      victim,
      assistants,
      survivors: [...winners, ...losers],
    });
  }

  return { winningTeam, resultCode, kills, ...findCeremony(kills, members) };
};
