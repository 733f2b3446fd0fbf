import { getCyclic } from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { AGENTS } from '../world/agents';
import { MAPS } from '../world/maps';
import { FRIEND_PUUIDS, STRANGER_PUUIDS } from '../world/players';
import type { QueueId } from '../world/queues';
import type { Participant } from './types';

export const TEAM_SIZE = 5;
const FREE_FOR_ALL_SIZE = 12;

/** By roster index: a trio around the owner, and a duo among the opponents. */
const PARTY_NUMBERS = [0, 0, 0, 1, 2, 3, 3, 4, 5, 6];

export const getMatchMap = (matchId: string) =>
  createRandom('map', matchId).pickOne(MAPS);

export const getTeamIds = (matchId: string) =>
  createRandom('side', matchId).nextBoolean()
    ? { ownTeamId: 'Blue', enemyTeamId: 'Red' }
    : { ownTeamId: 'Red', enemyTeamId: 'Blue' };

/** The owner comes first, then the allies, then the opponents. */
export const createRoster = (
  matchId: string,
  ownerPuuid: string,
  queueId: QueueId,
): Participant[] => {
  const random = createRandom('roster', matchId);
  const isFreeForAll = queueId === 'deathmatch';
  const { ownTeamId, enemyTeamId } = getTeamIds(matchId);
  const puuids = new Set([
    ownerPuuid,
    ...FRIEND_PUUIDS,
    ...random.pickMany(STRANGER_PUUIDS),
  ]);
  const agents = [
    ...new Set([
      random.pickOne(AGENTS.filter(agent => agent.isStarter)),
      ...random.pickMany(AGENTS),
    ]),
  ];

  return [...puuids]
    .slice(0, isFreeForAll ? FREE_FOR_ALL_SIZE : 2 * TEAM_SIZE)
    .map((puuid, index) => {
      const sideId = index < TEAM_SIZE ? ownTeamId : enemyTeamId;
      return {
        puuid,
        teamId: isFreeForAll ? puuid : sideId,
        partyId: createUuid(
          'party',
          matchId,
          isFreeForAll ? index : getCyclic(PARTY_NUMBERS, index),
        ),
        agent: getCyclic(agents, index),
      };
    });
};

export const splitRoster = (roster: Participant[], teamId: string) => ({
  members: roster
    .filter(player => player.teamId === teamId)
    .map(({ puuid }) => puuid),
  opponents: roster
    .filter(player => player.teamId !== teamId)
    .map(({ puuid }) => puuid),
});
