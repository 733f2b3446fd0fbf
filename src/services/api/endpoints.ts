import type { Region } from '../../config/regions';
import { MINUTE_MS } from '../../utils/time';
import {
  AUTH_HOST,
  CATALOGUE_HOST,
  ENTITLEMENTS_HOST,
  GEO_HOST,
  getGameHosts,
} from './hosts';
import type { Endpoint } from './types';

type EndpointOptions = Partial<Omit<Endpoint, 'host' | 'path'>>;

/** `endIndex` is exclusive and at most 20 past `startIndex`. */
type MatchPage = { startIndex: number; endIndex: number; queue?: string };

export const OAUTH_PARAMS = {
  client_id: 'play-valorant-web-prod',
  redirect_uri: 'https://playvalorant.com/opt_in',
  response_type: 'token id_token',
  scope: 'account openid',
};

/** Percent-encodes each value, so that an id from a response cannot change the route. */
const encodePath = (parts: TemplateStringsArray, ...values: string[]) =>
  String.raw(parts, ...values.map(encodeURIComponent));

const createEndpoint = (
  host: string,
  path: string,
  options?: EndpointOptions,
): Endpoint => ({
  method: 'GET',
  host,
  path,
  ...options,
});

const createPlayerDataEndpoint = (
  region: Region,
  path: string,
  options?: EndpointOptions,
) => createEndpoint(getGameHosts(region).playerData, path, options);

const createLiveGameEndpoint = (region: Region, path: string) =>
  createEndpoint(getGameHosts(region).liveGame, path);

/** Every request that the app can make. */
export const endpoints = {
  auth: {
    renewal: () =>
      createEndpoint(AUTH_HOST, '/api/v1/authorization', {
        method: 'POST',
        body: { ...OAUTH_PARAMS, nonce: '1' },
      }),
    userInfo: () => createEndpoint(AUTH_HOST, '/userinfo'),
    entitlementToken: () =>
      createEndpoint(ENTITLEMENTS_HOST, '/api/token/v1', {
        method: 'POST',
        body: {},
      }),
    region: (idToken: string) =>
      createEndpoint(GEO_HOST, '/pas/v1/product/valorant', {
        method: 'PUT',
        body: { id_token: idToken },
      }),
  },
  catalogue: {
    version: () => createEndpoint(CATALOGUE_HOST, '/v1/version'),
    table: (tablePath: string, params: Endpoint['params']) =>
      createEndpoint(CATALOGUE_HOST, `/v1/${tablePath}`, {
        params,
        timeoutMs: 2 * MINUTE_MS,
      }),
  },
  store: {
    shop: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/store/v3/storefront/${puuid}`,
        { method: 'POST', body: {}, reportsServerTime: true },
      ),
    wallet: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(region, encodePath`/store/v1/wallet/${puuid}`),
    inventory: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/store/v1/entitlements/${puuid}`,
      ),
  },
  loadout: {
    read: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/personalization/v3/players/${puuid}/playerloadout`,
      ),
    write: (region: Region, puuid: string, body: unknown) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/personalization/v3/players/${puuid}/playerloadout`,
        { method: 'PUT', body },
      ),
  },
  progress: {
    seasons: (region: Region) =>
      createEndpoint(
        getGameHosts(region).shared,
        '/content-service/v3/content',
      ),
    contracts: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/contracts/v1/contracts/${puuid}`,
      ),
    matchXp: (region: Region, puuid: string, matchId: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/contracts/v1/players/${puuid}/matches/${matchId}`,
      ),
    accountLevel: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/account-xp/v1/players/${puuid}`,
      ),
  },
  matches: {
    history: (region: Region, puuid: string, params: MatchPage) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/match-history/v1/history/${puuid}`,
        { params },
      ),
    details: (region: Region, matchId: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/match-details/v1/matches/${matchId}`,
      ),
  },
  rank: {
    player: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(region, encodePath`/mmr/v1/players/${puuid}`),
    updates: (region: Region, puuid: string, params: MatchPage) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/mmr/v1/players/${puuid}/competitiveupdates`,
        { params },
      ),
    leaderboard: (
      region: Region,
      actId: string,
      params: { startIndex: number; size: number; query?: string },
    ) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/mmr/v1/leaderboards/affinity/${region}/queue/competitive/season/${actId}`,
        { params },
      ),
  },
  players: {
    names: (region: Region, puuids: readonly string[]) =>
      createPlayerDataEndpoint(region, '/name-service/v2/players', {
        method: 'PUT',
        body: puuids,
      }),
  },
  agentSelect: {
    player: (region: Region, puuid: string) =>
      createLiveGameEndpoint(region, encodePath`/pregame/v1/players/${puuid}`),
    match: (region: Region, matchId: string) =>
      createLiveGameEndpoint(
        region,
        encodePath`/pregame/v1/matches/${matchId}`,
      ),
    loadouts: (region: Region, matchId: string) =>
      createLiveGameEndpoint(
        region,
        encodePath`/pregame/v1/matches/${matchId}/loadouts`,
      ),
  },
  inGame: {
    player: (region: Region, puuid: string) =>
      createLiveGameEndpoint(
        region,
        encodePath`/core-game/v1/players/${puuid}`,
      ),
    match: (region: Region, matchId: string) =>
      createLiveGameEndpoint(
        region,
        encodePath`/core-game/v1/matches/${matchId}`,
      ),
    loadouts: (region: Region, matchId: string) =>
      createLiveGameEndpoint(
        region,
        encodePath`/core-game/v1/matches/${matchId}/loadouts`,
      ),
  },
  premier: {
    player: (region: Region, puuid: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/premier/v2/players/${puuid}`,
      ),
    team: (region: Region, teamId: string) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/premier/v2/rosters/${teamId}/publicInfo`,
      ),
    season: (region: Region) =>
      createPlayerDataEndpoint(
        region,
        encodePath`/premier/v1/affinities/${region}/premier-seasons/active`,
      ),
  },
  esports: {
    overview: (region: Region, locale: string, leagueIds: readonly string[]) =>
      createPlayerDataEndpoint(region, '/esports-service/v2/overview', {
        params: { locale, sport: 'val', leagueID: leagueIds.join(',') },
      }),
    upcoming: (region: Region, locale: string, leagueIds: readonly string[]) =>
      createPlayerDataEndpoint(region, '/esports-service/v2/upcomingMatches', {
        params: { locale, sport: 'val', leagueID: leagueIds.join(',') },
      }),
    stages: (region: Region, locale: string, stageIds: readonly string[]) =>
      createPlayerDataEndpoint(region, '/esports-service/v2/stages', {
        params: { locale, sport: 'val', stageID: stageIds.join(',') },
      }),
    matches: (region: Region, locale: string, matchIds: readonly string[]) =>
      createPlayerDataEndpoint(region, '/esports-service/v2/matches', {
        method: 'POST',
        params: { locale, sport: 'val' },
        body: { MatchIDs: matchIds },
      }),
  },
};
