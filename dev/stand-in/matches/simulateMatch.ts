import { createRange } from '../utils/collections';
import { createRandom, type Random } from '../utils/random';
import { QUEUES } from '../world/queues';
import { splitRoster } from './roster';
import { simulateRound } from './simulateRound';
import type { Match, Participant, Round, Simulation } from './types';

const DRAW_POINTS = 14;
const KILLS_PER_ESCALATION_LEVEL = 5;

/** Each team's id, once per point, in random order. */
const shufflePoints = (random: Random, pointsByTeam: Record<string, number>) =>
  random.pickMany(
    Object.entries(pointsByTeam).flatMap(([teamId, points]) =>
      createRange(points).map(() => teamId),
    ),
  );

const listRoundWinners = (
  random: Random,
  match: Match,
  leaderId: string,
  trailerId: string,
) => {
  const { pointsToWin } = QUEUES[match.queueId];
  if (match.outcome === 'draw') {
    const tiedPoints = pointsToWin - 1;
    const overtime = createRange(DRAW_POINTS - tiedPoints).flatMap(() => [
      leaderId,
      trailerId,
    ]);
    return [
      ...shufflePoints(random, {
        [leaderId]: tiedPoints,
        [trailerId]: tiedPoints,
      }),
      ...overtime,
    ];
  }
  if (match.isSurrendered) {
    // The winner trails, which exposes a client that compares scores.
    return shufflePoints(random, {
      [leaderId]: Math.floor(pointsToWin / 3),
      [trailerId]: Math.floor(pointsToWin / 2),
    });
  }
  const trailerPoints = random.nextInteger(
    Math.floor(pointsToWin / 3),
    pointsToWin - 2,
  );
  return [
    ...shufflePoints(random, {
      [leaderId]: pointsToWin - 1,
      [trailerId]: trailerPoints,
    }),
    leaderId,
  ];
};

const simulateRounds = (
  random: Random,
  match: Match,
  roster: Participant[],
  leaderId: string,
) => {
  const trailerId = leaderId === 'Blue' ? 'Red' : 'Blue';
  const roundWinners = listRoundWinners(random, match, leaderId, trailerId);
  const countWins = (teamId: string) =>
    roundWinners.filter(winner => winner === teamId).length;
  const aceRoundIndex = match.hasOwnAce
    ? roundWinners.findIndex(teamId => teamId === roster[0]?.teamId)
    : -1;

  const playedRounds = roundWinners.map((teamId, index) =>
    simulateRound(
      random,
      roster,
      teamId,
      index === aceRoundIndex ? match.ownerPuuid : undefined,
    ),
  );
  const fillerCount = match.isSurrendered
    ? QUEUES[match.queueId].pointsToWin - countWins(leaderId)
    : 0;
  const fillerRounds = createRange(fillerCount).map((): Round => ({
    winningTeam: leaderId,
    resultCode: 'Surrendered',
    ceremony: '',
    kills: [],
  }));

  return {
    rounds: [...playedRounds, ...fillerRounds],
    pointsByTeam: { Red: countWins('Red'), Blue: countWins('Blue') },
  };
};

/** Respawn modes are reported as one round, with the score in the teams' points. */
const simulateRespawnMode = (
  random: Random,
  match: Match,
  roster: Participant[],
  leaderId: string,
) => {
  const { pointsToWin } = QUEUES[match.queueId];
  const pointsByTeam = Object.fromEntries(
    roster.map(({ teamId }) => [
      teamId,
      teamId === leaderId
        ? pointsToWin
        : random.nextInteger(pointsToWin / 2, pointsToWin - 1),
    ]),
  );
  const killsPerPoint =
    match.queueId === 'ggteam' ? KILLS_PER_ESCALATION_LEVEL : 1;
  const kills = createRange(killsPerPoint)
    .flatMap(() => shufflePoints(random, pointsByTeam))
    .map((teamId, index) => {
      const { members, opponents } = splitRoster(roster, teamId);
      return {
        roundTime: (index + 1) * 1000,
        killer: random.pickOne(members),
        victim: random.pickOne(opponents),
        assistants: [],
        survivors: [],
      };
    });

  return {
    rounds: [
      { winningTeam: leaderId, resultCode: 'Elimination', ceremony: '', kills },
    ],
    pointsByTeam,
  };
};

export const simulateMatch = (
  match: Match,
  roster: Participant[],
): Simulation => {
  const random = createRandom('simulation', match.id);
  const isOwnTeam = (player: Participant) =>
    player.teamId === roster[0]?.teamId;
  const leaderId = random.pickOne(
    roster.filter(player => isOwnTeam(player) === (match.outcome === 'win')),
  ).teamId;
  const simulateMode = QUEUES[match.queueId].hasRounds
    ? simulateRounds
    : simulateRespawnMode;

  return {
    ...simulateMode(random, match, roster, leaderId),
    winningTeam: match.outcome === 'draw' ? null : leaderId,
  };
};
