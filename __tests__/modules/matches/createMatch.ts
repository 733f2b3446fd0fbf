import { matchResponseSchema } from '../../../src/modules/matches/schema/match';

const RED_IDS = ['r1', 'r2', 'r3', 'r4', 'r5'];
const BLUE_IDS = ['b1', 'b2', 'b3', 'b4', 'b5'];

export const createPlayer = (subject: string, stats = {}, fields = {}) => ({
  subject,
  teamId: RED_IDS.includes(subject) ? 'Red' : 'Blue',
  partyId: `party-${subject}`,
  characterId: 'agent',
  stats: {
    score: 4000,
    roundsPlayed: 20,
    kills: 10,
    deaths: 10,
    assists: 5,
    ...stats,
  },
  ...fields,
});

export const createTeam = (teamId: string, numPoints: number, won = false) => ({
  teamId,
  numPoints,
  won,
});

/** Red wins the round. `killLog` lists `killer>victim` pairs in order, separated by spaces. */
export const createRound = (killLog: string, fields = {}) => {
  const kills = killLog.split(' ').map((pair, roundTime) => {
    const [killer, victim] = pair.split('>');
    return { killer, victim, roundTime };
  });
  return {
    roundNum: 0,
    roundResultCode: 'Elimination',
    winningTeam: 'Red',
    playerStats: [...RED_IDS, ...BLUE_IDS].map(subject => ({
      subject,
      kills: kills.filter(kill => kill.killer === subject),
    })),
    ...fields,
  };
};

/** Reduces a 13–7 win for Red, with the given parts of the response replaced. */
export const createMatch = (fields = {}, matchInfo = {}) =>
  matchResponseSchema.parse({
    matchInfo: {
      matchId: 'match',
      queueID: 'competitive',
      gameStartMillis: Date.UTC(2026, 0, 15),
      ...matchInfo,
    },
    players: [...RED_IDS, ...BLUE_IDS].map(subject => createPlayer(subject)),
    teams: [createTeam('Red', 13, true), createTeam('Blue', 7)],
    ...fields,
  });
