import axios, { type AxiosInstance } from 'axios';
import {
  createStandInControl,
  type StandInControl,
} from '../../dev/stand-in/client/control';
import { TEST_LOGINS } from '../../dev/stand-in/client/logins';
import { createStandInTransport } from '../../dev/stand-in/client/transport';
import { CLIENT_PLATFORM } from '../../dev/stand-in/game/clientPlatform';
import { setUpStandInServer } from './standInServer';

export const AUTHORIZE_PARAMETERS = {
  client_id: 'play-valorant-web-prod',
  redirect_uri: 'https://playvalorant.com/opt_in',
  response_type: 'token id_token',
  scope: 'account openid',
  nonce: '1',
};
export const [{ puuid, username }] = TEST_LOGINS;
export const CATALOGUE_URL = 'https://valorant-api.com/v1';
export const LIVE_GAME_URL = 'https://glz-eu-1.eu.a.pvp.net';
export const WALLET_PATH = `/store/v1/wallet/${puuid}`;
export const LOADOUT_PATH = `/personalization/v3/players/${puuid}/playerloadout`;
export const HISTORY_PATH = `/match-history/v1/history/${puuid}`;

/** Gives each test a reset stand-in and a signed-in HTTP client that uses none of the app's code. */
export const setUpStandInSession = ({ replay = false } = {}) => {
  const server = setUpStandInServer({ replay });

  const session = {
    standInUrl: '',
    control: undefined as StandInControl,
    http: undefined as AxiosInstance,
    cookies: undefined as Record<string, string>,

    getBody: async (url: string) => (await session.http.get(url)).data,

    signIn: async () => {
      const redirect = await session.control.signIn({
        username,
        authorizeUrl: `https://auth.riotgames.com/authorize?${new URLSearchParams(AUTHORIZE_PARAMETERS)}`,
      });
      const accessToken = new URLSearchParams(redirect.url.split('#')[1]).get(
        'access_token',
      );
      session.cookies = redirect.cookies;
      session.http = axios.create({
        adapter: createStandInTransport(session.standInUrl),
        baseURL: 'https://pd.eu.a.pvp.net',
        validateStatus: null,
        headers: { Authorization: `Bearer ${accessToken}` },
      });
      const entitlements = await session.http.post(
        'https://entitlements.auth.riotgames.com/api/token/v1',
        {},
      );
      Object.assign(session.http.defaults.headers.common, {
        'X-Riot-Entitlements-JWT': entitlements.data.entitlements_token,
        'X-Riot-ClientVersion': (
          await session.getBody(`${CATALOGUE_URL}/version`)
        ).data.riotClientVersion,
        'X-Riot-ClientPlatform': CLIENT_PLATFORM,
      });
    },
  };

  beforeAll(() => {
    session.standInUrl = server.url;
    session.control = createStandInControl(server.url);
  });
  beforeEach(async () => {
    await session.control.reset();
    await session.signIn();
  });

  return session;
};

type StandInSession = ReturnType<typeof setUpStandInSession>;

export const getFirstPageDetails = async (session: StandInSession) => {
  const { History } = await session.getBody(HISTORY_PATH);
  return Promise.all(
    History.map(({ MatchID }) =>
      session.getBody(`/match-details/v1/matches/${MatchID}`),
    ),
  );
};

export const getOfferNames = async (
  session: StandInSession,
  language = 'en-US',
) => {
  const { data: storefront } = await session.http.post(
    `/store/v3/storefront/${puuid}`,
    {},
  );
  const { data: weapons } = await session.getBody(
    `${CATALOGUE_URL}/weapons?language=${language}`,
  );
  const skins = weapons.flatMap(weapon => weapon.skins);
  return storefront.SkinsPanelLayout.SingleItemOffers.map(
    levelId => skins.find(skin => skin.levels[0].uuid === levelId)?.displayName,
  );
};
