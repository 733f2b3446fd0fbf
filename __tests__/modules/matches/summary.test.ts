import fc from 'fast-check';
import { listScoreboardSections } from '../../../src/modules/matches/scoreboard';
import {
  calculateGroupStats,
  calculateStats,
} from '../../../src/modules/matches/stats';
import { summarizeMatch } from '../../../src/modules/matches/summary';
import { sumBy } from '../../../src/utils/collections';
import {
  createMatch,
  createPlayer,
  createRound,
  createTeam,
} from './createMatch';

const draw = createMatch(
  { teams: [createTeam('Red', 14), createTeam('Blue', 14)] },
  { completionState: 'VoteDraw' },
);

const deathmatch = createMatch({
  players: ['r1', 'r2', 'r3', 'r4'].map(id =>
    createPlayer(id, { roundsPlayed: 1 }, { teamId: id }),
  ),
  teams: [
    createTeam('r1', 31),
    createTeam('r2', 40, true),
    createTeam('r3', 9),
    createTeam('r4', 31),
  ],
});

describe('result', () => {
  test.each(['r1', 'b1'])(
    'a match that no team won is a draw for %s',
    puuid => {
      expect(summarizeMatch(draw, puuid)).toMatchObject({
        outcome: 'draw',
        points: { own: 14, opposing: 14 },
      });
    },
  );

  test('a team that is behind wins when its opponents surrender', () => {
    const match = createMatch(
      { teams: [createTeam('Red', 3, true), createTeam('Blue', 9)] },
      { completionState: 'Surrendered' },
    );

    expect(summarizeMatch(match, 'r1')).toMatchObject({
      outcome: 'win',
      points: { own: 3, opposing: 9 },
      isSurrendered: true,
    });
  });

  test('the rounds that a surrender awards are not listed', () => {
    const roundResults = ['Defuse', '', 'Surrendered'].map(roundResultCode =>
      createRound('r1>b1', { roundResultCode }),
    );

    expect(createMatch({ roundResults }).rounds).toEqual([
      { winnerId: 'red', ending: 'defusal' },
      { winnerId: 'red', ending: 'timeout' },
    ]);
  });

  test('a free-for-all has a placing instead of points', () => {
    expect(summarizeMatch(deathmatch, 'r3')).toMatchObject({
      points: null,
      placing: { position: 4, teamCount: 4 },
    });
  });

  test('a player with unreadable stats fails the match', () => {
    expect(() =>
      createMatch({
        players: [createPlayer('r1'), createPlayer('r2', { kills: '7' })],
      }),
    ).toThrow('kills');
  });
});

describe('scoreboard', () => {
  test.each([
    ['b1', ['own', 'opposing'], 'b1'],
    ['spectator', ['red', 'blue'], 'r1'],
  ])('the sections for %s are %j', (puuid, kinds, firstPuuid) => {
    const sections = listScoreboardSections(createMatch(), puuid);

    expect(sections.map(section => section.kind)).toEqual(kinds);
    expect(sections[0].rows[0].player.puuid).toBe(firstPuuid);
  });

  test('equal points share a position', () => {
    const [{ rows }] = listScoreboardSections(deathmatch, 'r1');

    expect(rows.map(row => row.position)).toEqual([1, 2, 2, 4]);
  });

  test('the Performance Score orders the players when the response has one', () => {
    const players = [
      createPlayer('r1', { score: 6000 }, { scores: { TempValueF: 280 } }),
      createPlayer('r2', { score: 5000 }, { scores: { TempValueF: 410 } }),
    ];
    const [{ rows }] = listScoreboardSections(createMatch({ players }), 'r1');

    expect(rows.map(row => row.player.stats.performanceScore)).toEqual([
      410, 280,
    ]);
  });

  test('only players who queued together have a party', () => {
    const players = ['solo', 'duo', 'duo', '', ''].map((partyId, index) =>
      createPlayer(`r${index + 1}`, {}, { partyId }),
    );

    expect(
      createMatch({ players }).players.map(player => player.partyIndex),
    ).toEqual([undefined, 0, 0, undefined, undefined]);
  });
});

describe('stats', () => {
  const win = summarizeMatch(createMatch(), 'r1');

  test('a draw counts as a match that was not won', () => {
    expect(calculateStats([win, summarizeMatch(draw, 'r1')]).winRate).toBe(0.5);
  });

  test('a spectated match is left out', () => {
    expect(calculateStats([win, summarizeMatch(draw, 'spectator')])).toEqual(
      calculateStats([win]),
    );
  });

  test('a one-round mode stays out of the mean combat score', () => {
    expect(
      calculateStats([win, summarizeMatch(deathmatch, 'r1')]).meanCombatScore,
    ).toBe(200);
  });

  test('K/D without a death is the kill count', () => {
    expect(
      calculateStats([{ ...win, stats: { ...win.stats, deaths: 0 } }])
        .killDeathRatio,
    ).toBe(10);
  });

  test('the headshot rate counts head, body and leg hits', () => {
    const damage = [
      { receiver: 'b1', damage: 274, headshots: 1, bodyshots: 2, legshots: 1 },
    ];
    const round = createRound('r1>b1', {
      playerStats: [{ subject: 'r1', damage }],
    });

    expect(
      calculateStats([
        summarizeMatch(createMatch({ roundResults: [round] }), 'r1'),
      ]).headshotRate,
    ).toBe(0.25);
  });

  test('there is no headshot rate without a hit', () => {
    expect(calculateStats([win]).headshotRate).toBeNull();
  });

  test('the groups add up to the total', () => {
    const summaryArbitrary = fc
      .record({
        agentId: fc.constantFrom('first', 'second', null),
        outcome: fc.constantFrom('win', 'loss', 'draw', null),
      })
      .map(fields => ({ ...win, ...fields }));

    fc.assert(
      fc.property(fc.array(summaryArbitrary), summaries => {
        const groups = calculateGroupStats(summaries, 'agentId');

        expect(sumBy(groups, group => group.stats.outcomeCounts.win)).toBe(
          calculateStats(summaries).outcomeCounts.win,
        );
      }),
    );
  });
});
