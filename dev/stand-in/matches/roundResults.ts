import { sumBy } from '../utils/collections';
import type { Random } from '../utils/random';
import { WEAPONS } from '../world/weapons';
import type { Kill, Participant, Round } from './types';

const KILL_SCORE = 130;
const ASSIST_SCORE = 25;

const createLocation = (random: Random) => ({
  x: random.nextInteger(-8000, 8000),
  y: random.nextInteger(-8000, 8000),
});

const createKillRow = (
  random: Random,
  { survivors, ...kill }: Kill,
  roundStartMs: number,
) => ({
  ...kill,
  gameTime: roundStartMs + kill.roundTime,
  victimLocation: createLocation(random),
  playerLocations: survivors.map(subject => ({
    subject,
    viewRadians: random.nextInteger(0, 628) / 100,
    location: createLocation(random),
  })),
  finishingDamage: {
    damageType: 'Weapon',
    damageItem: random.pickOne(WEAPONS).id.toUpperCase(),
    isSecondaryFireMode: false,
  },
});

const createDamageRow = (random: Random, receiver: string) => {
  const headshots = random.nextBoolean(0.65) ? 1 : 0;
  const bodyshots = headshots ? random.nextInteger(0, 1) : 4;
  const legshots = random.nextBoolean(0.15) ? 1 : 0;
  return {
    receiver,
    damage: headshots * 160 + bodyshots * 40 + legshots * 34,
    headshots,
    bodyshots,
    legshots,
  };
};

export const createRoundResult = (
  random: Random,
  roster: Participant[],
  round: Round,
  roundIndex: number,
  roundLengthMs: number,
) => ({
  roundNum: roundIndex,
  roundResultCode: round.resultCode,
  roundCeremony: round.ceremony,
  ceremonyPlayer: round.ceremonyPlayer,
  winningTeam: round.winningTeam,
  playerStats: roster.map(({ puuid }) => {
    const kills = round.kills.filter(kill => kill.killer === puuid);
    const damage = kills.map(kill => createDamageRow(random, kill.victim));
    const assistCount = round.kills.filter(kill =>
      kill.assistants.includes(puuid),
    ).length;
    return {
      subject: puuid,
      kills: kills.map(kill =>
        createKillRow(random, kill, roundIndex * roundLengthMs),
      ),
      damage,
      score:
        sumBy(damage, row => row.damage) +
        kills.length * KILL_SCORE +
        assistCount * ASSIST_SCORE,
      wasAfk: false,
    };
  }),
});
