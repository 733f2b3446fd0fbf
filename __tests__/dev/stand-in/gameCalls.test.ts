import { TEST_LOGINS } from '../../../dev/stand-in/client/logins';
import {
  HISTORY_PATH,
  LIVE_GAME_URL,
  LOADOUT_PATH,
  puuid,
  setUpStandInSession,
  username,
  WALLET_PATH,
} from '../../support/standInSession';

const session = setUpStandInSession();

describe('game calls', () => {
  it.each([
    ['Authorization', 'BAD_CLAIMS'],
    ['X-Riot-Entitlements-JWT', 'BAD_CLAIMS'],
    ['X-Riot-ClientVersion', 'INVALID_HEADERS'],
    ['X-Riot-ClientPlatform', 'INVALID_HEADERS'],
  ])('require the %s header', async (headerName, errorCode) => {
    const response = await session.http.get(WALLET_PATH, {
      headers: { [headerName]: false },
    });
    expect(response).toMatchObject({ status: 400, data: { errorCode } });
  });

  it.each([
    ['the v2 storefront', `/store/v2/storefront/${puuid}`, 404],
    ['the price list', '/store/v1/offers/', 404],
    ['the v2 loadout', LOADOUT_PATH.replace('v3', 'v2'), 404],
    ['the wrong shard', `https://pd.na.a.pvp.net${WALLET_PATH}`, 404],
    ['the wrong service host', `${LIVE_GAME_URL}${WALLET_PATH}`, 404],
    [
      "another player's wallet",
      `/store/v1/wallet/${TEST_LOGINS[1].puuid}`,
      403,
    ],
    ['a page of 21 matches', `${HISTORY_PATH}?startIndex=0&endIndex=21`, 400],
  ])('refuse %s', async (_description, url, status) => {
    expect((await session.http.get(url)).status).toBe(status);
  });

  it('refuse an expired token with 400', async () => {
    await session.control.expireTokens();
    expect(await session.getBody(WALLET_PATH)).toMatchObject({
      httpStatus: 400,
      errorCode: 'BAD_CLAIMS',
    });
  });

  it('hide the enemy team in agent select', async () => {
    await session.control.setLobbyPhase({ username, phase: 'agentSelect' });
    const { MatchID } = await session.getBody(
      `${LIVE_GAME_URL}/pregame/v1/players/${puuid}`,
    );
    expect(
      await session.getBody(`${LIVE_GAME_URL}/pregame/v1/matches/${MatchID}`),
    ).toMatchObject({ EnemyTeam: null, EnemyTeamSize: 5 });
  });
});
