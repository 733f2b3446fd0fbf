import fc from 'fast-check';
import { getAverageTier, groupTeams } from '../../../src/modules/lobby/teams';

const createPlayers = (teamIds, selfIndex) =>
  [...teamIds].map((teamId, index) => ({
    puuid: String(index),
    teamId,
    isSelf: index === selfIndex,
    agentId: null,
    isLockedIn: true,
    level: null,
    isHidden: false,
    name: null,
    tier: null,
  }));

const groupIndexes = (teamIds, selfIndex) =>
  Object.fromEntries(
    groupTeams(createPlayers(teamIds, selfIndex), 'inGame').map(team => [
      team.side,
      team.players.map(player => Number(player.puuid)),
    ]),
  );

test('lists the player first in their own team', () => {
  expect(groupIndexes('abab', 3)).toEqual({
    allies: [3, 1],
    opponents: [0, 2],
  });
});

test.each(['aaa', 'abc'])(
  'lists a free-for-all with the team ids %s as one group',
  teamIds => {
    expect(groupIndexes(teamIds, 1)).toEqual({ everyone: [1, 0, 2] });
  },
);

test('lists every player exactly once', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'b', 'c')),
      fc.nat(12),
      (teamIds, selfIndex) => {
        const indexes = Object.values(groupIndexes(teamIds, selfIndex)).flat();
        expect(indexes.sort()).toEqual([...teamIds.keys()].sort());
      },
    ),
  );
});

test('leaves unranked players out of the average rank', () => {
  expect(getAverageTier([0, 18, 20])).toBe(19);
});
