import type { Match, Medal } from '../../../src/modules/matches/types';
import {
  createMatch,
  createPlayer,
  createRound,
  createTeam,
} from './createMatch';

const listHolders = (match: Match, medal: Medal) =>
  match.players
    .filter(player => player.medals.includes(medal))
    .map(player => player.puuid);

const createMatchWithRound = (killLog: string, fields = {}) =>
  createMatch({ roundResults: [createRound(killLog, fields)] });

const ACE_LOG = 'r1>b1 r1>b2 r1>b3 r1>b4 r1>b5';
const FOUR_RED_DEATHS = 'b1>r2 b1>r3 b1>r4 b1>r5';
const DUEL_LOG = `r2>b2 r2>b3 r2>b4 r2>b5 ${FOUR_RED_DEATHS} r1>b1`;

describe('ace', () => {
  test.each([
    ['five opponents', ACE_LOG, ['r1']],
    ['a revived opponent twice', 'r1>b1 r1>b1 r1>b2 r1>b3 r1>b4', []],
    ['a team-mate', 'r1>r2 r1>b1 r1>b2 r1>b3 r1>b4', []],
    ['oneself', 'r1>b1 r1>b2 r1>b3 r1>b4 r1>r1', []],
  ])('five kills that include %s', (_name, killLog, expected) => {
    expect(listHolders(createMatchWithRound(killLog), 'ace')).toEqual(expected);
  });

  test('a team ace is not an ace', () => {
    const match = createMatchWithRound('r1>b1 r2>b2 r3>b3 r4>b4 r5>b5', {
      roundCeremony: 'CeremonyTeamAce',
      ceremonyPlayer: 'r5',
    });

    expect(listHolders(match, 'ace')).toEqual([]);
  });

  test('a one-round mode has none', () => {
    const match = createMatch({
      players: createMatch().players.map(({ puuid }) =>
        createPlayer(puuid, { roundsPlayed: 1 }),
      ),
      roundResults: [createRound(ACE_LOG)],
    });

    expect(listHolders(match, 'ace')).toEqual([]);
  });
});

describe('clutch', () => {
  test.each([
    [
      'a lone winner against five',
      `${FOUR_RED_DEATHS} ${ACE_LOG}`,
      { roundCeremony: 'CeremonyAce' },
      ['r1'],
    ],
    ['a lone loser', `${FOUR_RED_DEATHS} b1>r1`, { winningTeam: 'Blue' }, []],
    ['a duel without the ceremony', DUEL_LOG, {}, []],
    [
      'a duel with the ceremony',
      DUEL_LOG,
      { roundCeremony: 'CeremonyClutch' },
      ['r1'],
    ],
    [
      'a winner killed by the spike',
      `${DUEL_LOG} r1>r1`,
      { roundCeremony: 'CeremonyClutch' },
      ['r1'],
    ],
    [
      'a named player',
      DUEL_LOG,
      { roundCeremony: 'CeremonyClutch', ceremonyPlayer: 'r2' },
      ['r2'],
    ],
  ])('%s', (_name, killLog, fields, expected) => {
    expect(
      listHolders(createMatchWithRound(killLog, fields), 'clutch'),
    ).toEqual(expected);
  });
});

describe('match medals', () => {
  const players = [
    createPlayer('r1', { score: 5000, kills: 20 }),
    createPlayer('r2'),
    createPlayer('b1', { score: 6000, kills: 20 }),
    createPlayer('b2'),
  ];

  test('the top scorer is the MVP when the response names none', () => {
    expect(listHolders(createMatch({ players }), 'mvp')).toEqual(['b1']);
  });

  test('the named MVP takes precedence over the top scorer', () => {
    expect(
      listHolders(createMatch({ players, matchMvp: 'r2' }), 'mvp'),
    ).toEqual(['r2']);
  });

  test('the MVP is not also a team MVP', () => {
    expect(listHolders(createMatch({ players }), 'teamMvp')).toEqual(['r1']);
  });

  test("the named MVP's team has no second MVP", () => {
    expect(
      listHolders(createMatch({ players, matchMvp: 'r2' }), 'teamMvp'),
    ).toEqual(['b1']);
  });

  test('players who tie on kills share top frag', () => {
    expect(listHolders(createMatch({ players }), 'topFrag')).toEqual([
      'r1',
      'b1',
    ]);
  });

  test('nobody has a medal when nobody scored', () => {
    const match = createMatch({
      players: ['r1', 'r2'].map(id => createPlayer(id, { score: 0, kills: 0 })),
      teams: [createTeam('Red', 0), createTeam('Blue', 0)],
    });

    expect(match.players.flatMap(player => player.medals)).toEqual([]);
  });
});
