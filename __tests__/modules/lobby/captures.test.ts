import { lobbyDecoders } from '../../../dev/tools/decode/decoders/lobby';
import {
  describeWithCaptures,
  listCaptures,
  readCapture,
} from '../../support/captures';

const decodeCapture = (kind, name) =>
  lobbyDecoders[kind](readCapture(`publisher/${kind}/${name}.json`));

const toExpectedPlayer = ({ Subject, CharacterID, PlayerIdentity }) => ({
  puuid: Subject,
  agentId: CharacterID.toLowerCase() || null,
  isHidden: PlayerIdentity.Incognito,
});

describeWithCaptures('lobby captures', () => {
  test.each(listCaptures('publisher/pregame'))('decodes %s', path => {
    const body = readCapture(path);

    expect(lobbyDecoders.pregame(body)).toMatchObject({
      matchId: body.ID,
      players: body.AllyTeam.Players.map(toExpectedPlayer),
      opponentSlots: {
        count: body.EnemyTeamSize,
        lockedCount: body.EnemyTeamLockCount,
      },
    });
  });

  test.each(listCaptures('publisher/core-game'))('decodes %s', path => {
    const body = readCapture(path);

    expect(lobbyDecoders['core-game'](body)).toMatchObject({
      matchId: body.MatchID,
      players: body.Players.map(toExpectedPlayer),
    });
  });

  test('decodes the id of the live match', () => {
    expect(decodeCapture('live-player', 'in-match-2021-06')).toEqual({
      matchId: '3ef518f7-7a63-461b-afcb-880b32bdc369',
    });
  });

  test('drops a hidden level that the response includes', () => {
    expect(
      decodeCapture('core-game', 'custom-solo-2022-12').players[0].level,
    ).toBeNull();
  });

  test.each([
    ['core-game-solo-2023-12', ['ab4a4f02-76c2-41df-8a37-82daab15ce59']],
    ['pregame-solo-2023-12', ['ee86657c-c1da-4893-9a80-8fdb2586f2dc']],
    ['core-game-ten-players-2022-05', Array(10).fill(null)],
    ['pregame-2022-05', Array(10).fill(null)],
  ])('gives the loadouts of %s an owner only by Subject', (name, expected) => {
    expect(
      decodeCapture('loadouts', name).map(loadout => loadout.puuid),
    ).toEqual(expected);
  });

  test('reads the skin, the variant and the charm from their sockets', () => {
    expect(decodeCapture('loadouts', 'pregame-2022-05')[0].weapons[0]).toEqual({
      weaponId: '1baa85b4-4c70-1284-64bb-6481dfc3bb4e',
      skinId: '1c63b43b-43c4-04e4-01c9-7aa1bffa5ac1',
      variantId: '947a28b6-4e0f-61fb-e795-bc9a5e7b7129',
      charmId: 'ac72bb9a-4368-8502-5dac-698d72021c81',
    });
  });
});
