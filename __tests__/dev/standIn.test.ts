import axios from 'axios';
import { parseSetCookie } from 'set-cookie-parser';
import { createStandInControl } from '../../dev/stand-in/client/control';
import { TEST_LOGINS } from '../../dev/stand-in/client/logins';
import { createStandInTransport } from '../../dev/stand-in/client/transport';
import { toStandInUrl } from '../../dev/stand-in/client/urls';
import { CLIENT_PLATFORM } from '../../dev/stand-in/game/clientPlatform';
import { startStandIn } from '../../dev/stand-in/startStandIn';

const AUTHORIZE_PARAMETERS = {
  client_id: 'play-valorant-web-prod',
  redirect_uri: 'https://playvalorant.com/opt_in',
  response_type: 'token id_token',
  scope: 'account openid',
  nonce: '1',
};
const [{ puuid, username }, otherLogin] = TEST_LOGINS;
const CATALOGUE_URL = 'https://valorant-api.com/v1';
const LIVE_GAME_URL = 'https://glz-eu-1.eu.a.pvp.net';
const WALLET_PATH = `/store/v1/wallet/${puuid}`;
const LOADOUT_PATH = `/personalization/v3/players/${puuid}/playerloadout`;
const HISTORY_PATH = `/match-history/v1/history/${puuid}`;

let standIn;
let control;
let http;
let cookies;

const getBody = async url => (await http.get(url)).data;

const signIn = async () => {
  const redirect = await control.signIn({
    username,
    authorizeUrl: `https://auth.riotgames.com/authorize?${new URLSearchParams(AUTHORIZE_PARAMETERS)}`,
  });
  const accessToken = new URLSearchParams(redirect.url.split('#')[1]).get(
    'access_token',
  );
  cookies = redirect.cookies;
  http = axios.create({
    adapter: createStandInTransport(standIn.url),
    baseURL: 'https://pd.eu.a.pvp.net',
    validateStatus: null,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  const entitlements = await http.post(
    'https://entitlements.auth.riotgames.com/api/token/v1',
    {},
  );
  Object.assign(http.defaults.headers.common, {
    'X-Riot-Entitlements-JWT': entitlements.data.entitlements_token,
    'X-Riot-ClientVersion': (await getBody(`${CATALOGUE_URL}/version`)).data
      .riotClientVersion,
    'X-Riot-ClientPlatform': CLIENT_PLATFORM,
  });
};

const setUpStandIn = options => {
  beforeAll(async () => {
    standIn = await startStandIn(options);
    control = createStandInControl(standIn.url);
  });
  beforeEach(async () => {
    await control.reset();
    await signIn();
  });
  afterAll(() => standIn.stop());
};

const renewTokens = jar =>
  http.post(
    'https://auth.riotgames.com/api/v1/authorization',
    AUTHORIZE_PARAMETERS,
    {
      headers: {
        Cookie: Object.entries(jar)
          .map(entry => entry.join('='))
          .join('; '),
      },
    },
  );

const getFirstPageDetails = async () => {
  const { History } = await getBody(HISTORY_PATH);
  return Promise.all(
    History.map(({ MatchID }) =>
      getBody(`/match-details/v1/matches/${MatchID}`),
    ),
  );
};

const getOfferNames = async (language = 'en-US') => {
  const { data: storefront } = await http.post(
    `/store/v3/storefront/${puuid}`,
    {},
  );
  const { data: weapons } = await getBody(
    `${CATALOGUE_URL}/weapons?language=${language}`,
  );
  const skins = weapons.flatMap(weapon => weapon.skins);
  return storefront.SkinsPanelLayout.SingleItemOffers.map(
    levelId => skins.find(skin => skin.levels[0].uuid === levelId)?.displayName,
  );
};

describe('with invented data', () => {
  setUpStandIn();

  describe('game calls', () => {
    it.each([
      ['Authorization', 'BAD_CLAIMS'],
      ['X-Riot-Entitlements-JWT', 'BAD_CLAIMS'],
      ['X-Riot-ClientVersion', 'INVALID_HEADERS'],
      ['X-Riot-ClientPlatform', 'INVALID_HEADERS'],
    ])('require the %s header', async (headerName, errorCode) => {
      const response = await http.get(WALLET_PATH, {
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
      ["another player's wallet", `/store/v1/wallet/${otherLogin.puuid}`, 403],
      ['a page of 21 matches', `${HISTORY_PATH}?startIndex=0&endIndex=21`, 400],
    ])('refuse %s', async (_description, url, status) => {
      expect((await http.get(url)).status).toBe(status);
    });

    it('refuse an expired token with 400', async () => {
      await control.expireTokens();
      expect(await getBody(WALLET_PATH)).toMatchObject({
        httpStatus: 400,
        errorCode: 'BAD_CLAIMS',
      });
    });

    it('hide the enemy team in agent select', async () => {
      await control.setLobbyPhase({ username, phase: 'agentSelect' });
      const { MatchID } = await getBody(
        `${LIVE_GAME_URL}/pregame/v1/players/${puuid}`,
      );
      expect(
        await getBody(`${LIVE_GAME_URL}/pregame/v1/matches/${MatchID}`),
      ).toMatchObject({ EnemyTeam: null, EnemyTeamSize: 5 });
    });
  });

  describe('renewal', () => {
    it('rotates three cookies in one comma-joined header', async () => {
      const header = (await renewTokens(cookies)).headers['set-cookie'];
      const rotatedCookies = parseSetCookie(header, { split: true }).filter(
        ({ name, value }) => cookies[name] !== value,
      );
      expect(header).toHaveLength(1);
      expect(rotatedCookies.map(({ name }) => name)).toEqual([
        'clid',
        'csid',
        'ssid',
      ]);
    });

    it('refuses an incomplete jar with status 200', async () => {
      expect(await renewTokens({ ssid: cookies.ssid })).toMatchObject({
        status: 200,
        data: { type: 'auth' },
      });
    });
  });

  describe('the shop', () => {
    it('offers a chosen skin after a rotation', async () => {
      const { skinId } = await control.getSkin({ idOrName: 'Sunsworn Knife' });
      await control.rotateShop({ username, skinId });
      expect(await getOfferNames()).toContain('Sunsworn Knife');
    });

    it('has a different skin name in each language', async () => {
      const names = await Promise.all(
        ['en-US', 'id-ID', 'es-ES', 'pt-BR', 'ja-JP', 'th-TH'].map(
          getOfferNames,
        ),
      );
      expect(new Set(names.map(([firstName]) => firstName)).size).toBe(6);
    });

    it('offers a patch-day skin before the catalogue lists it', async () => {
      await control.startPatchDay();
      await signIn();
      expect((await getOfferNames())[3]).toBeUndefined();
      await control.publishCatalogue();
      expect((await getOfferNames())[3]).toBe('Starwake Rifle');
    });
  });

  describe('a loadout write', () => {
    const changeGun = async (gunIndex, fields) => {
      const loadout = await getBody(LOADOUT_PATH);
      Object.assign(loadout.Guns[gunIndex], fields);
      return http.put(LOADOUT_PATH, loadout);
    };

    it.each([
      ['an owned skin', 200, 'Sunsworn Rifle'],
      ['an unowned skin', 400, 'Cinderfall Rifle'],
      ["another weapon's skin", 400, 'Sunsworn Sniper'],
    ])('with %s gives %i', async (_description, status, idOrName) => {
      const skin = await control.getSkin({ idOrName });
      const response = await changeGun(0, {
        SkinID: skin.skinId,
        SkinLevelID: skin.skinLevelId,
        ChromaID: skin.chromaIds[0],
      });
      expect(response.status).toBe(status);
    });

    it('is refused with one charm instance on two guns', async () => {
      const { CharmID, CharmLevelID, CharmInstanceID } = (
        await getBody(LOADOUT_PATH)
      ).Guns[0];
      expect(
        (await changeGun(1, { CharmID, CharmLevelID, CharmInstanceID })).status,
      ).toBe(400);
    });

    it('conflicts with a newer version', async () => {
      const loadout = await getBody(LOADOUT_PATH);
      await control.bumpLoadoutVersion({ username });
      expect((await http.put(LOADOUT_PATH, loadout)).status).toBe(409);
    });
  });

  describe('matches', () => {
    it('have blank player names', async () => {
      const players = (await getFirstPageDetails()).flatMap(
        match => match.players,
      );
      expect(
        new Set(players.map(player => player.gameName + player.tagLine)),
      ).toEqual(new Set(['']));
    });

    it('are won by the team that the history says', async () => {
      const expectedWins = (await control.getMatches({ username })).map(
        match => match.outcome === 'win',
      );
      const wins = (await getFirstPageDetails()).map(
        ({ teams, players }) =>
          teams.find(team => team.teamId === players[0].teamId).won,
      );
      expect(wins).toEqual(expectedWins);
    });

    it('carry a promotion into the rating updates', async () => {
      await control.finishMatch({ username, ratingEarned: 65 });
      const { Matches } = await getBody(
        `/mmr/v1/players/${puuid}/competitiveupdates`,
      );
      expect(Matches[0]).toMatchObject({
        TierBeforeUpdate: 19,
        TierAfterUpdate: 20,
        RankedRatingAfterUpdate: 5,
      });
    });
  });

  describe('the transport', () => {
    it('times out on a timeout fault', async () => {
      await control.setFault({ kind: 'timeout' });
      await expect(
        http.get(WALLET_PATH, { timeout: 50 }),
      ).rejects.toMatchObject({ code: 'ECONNABORTED' });
    });

    it('cancels a held request on abort', async () => {
      await control.holdReplies();
      await expect(
        http.get(WALLET_PATH, { signal: AbortSignal.timeout(50) }),
      ).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    });

    it('delivers a held reply on release', async () => {
      await control.holdReplies({ urlIncludes: 'wallet' });
      const heldRequest = http.get(WALLET_PATH);
      await http.get(LOADOUT_PATH);
      await control.releaseReplies();
      expect((await heldRequest).status).toBe(200);
    });

    it('fails as a network error for a host that does not exist', async () => {
      await expect(
        http.get(`https://pd.br.a.pvp.net${WALLET_PATH}`),
      ).rejects.toMatchObject({ code: 'ERR_NETWORK' });
    });

    it('ends a counted fault after that many requests', async () => {
      await control.setFault({ kind: 'rateLimit', count: 1 });
      expect((await http.get(WALLET_PATH)).status).toBe(429);
      expect((await http.get(WALLET_PATH)).status).toBe(200);
    });
  });

  it.each([
    'weapons',
    'buddies',
    'playercards',
    'sprays',
    'flex',
    'agents',
    'bundles',
    'maps',
    'competitivetiers',
    'currencies',
    'contenttiers',
  ])('serves each kind of media in the %s table', async tableName => {
    const urls = JSON.stringify(
      await getBody(`${CATALOGUE_URL}/${tableName}`),
    ).match(/https:[^"]+/g);
    const urlsByKind = new Map(
      urls.map(url => [url.replace(/[\da-f-]{36}|\d/g, ''), url]),
    );
    for (const url of urlsByKind.values()) {
      const { headers } = await axios.get(toStandInUrl(standIn.url, url), {
        proxy: false,
      });
      expect(headers['content-type']).toBe(
        url.endsWith('.mp4') ? 'video/mp4' : 'image/png',
      );
    }
  });
});

const describeWithCaptures = process.env.BUYPHASE_CAPTURES
  ? describe
  : describe.skip;

describeWithCaptures('with --replay', () => {
  setUpStandIn({ replay: true });

  it('serves the captured shop and catalogue', async () => {
    expect(await getOfferNames()).toEqual([
      'Ego Knife',
      'Oni Ares',
      'Sakura Vandal',
      'Singularity Butterfly Knife',
    ]);
  });

  it('puts the signed-in player in all 20 captured matches', async () => {
    const matches = await getFirstPageDetails();
    expect(
      matches.filter(({ players }) =>
        players.some(({ subject }) => subject === puuid),
      ),
    ).toHaveLength(20);
  });
});
