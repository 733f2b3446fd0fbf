import { completeSignIn } from '../../src/modules/accounts/signIn';
import { SOURCES_BY_TABLE } from '../../src/modules/catalogue/api';
import { downloadSource } from '../../src/modules/catalogue/download';
import { esportsScheduleQuery } from '../../src/modules/esports/api';
import { inventoryQuery } from '../../src/modules/inventory/api';
import { getTopPageQuery } from '../../src/modules/leaderboard/api';
import {
  fetchLoadoutDocument,
  loadoutQuery,
  putLoadoutDocument,
} from '../../src/modules/loadout/api';
import {
  fetchLobbyLoadouts,
  fetchLobbyState,
} from '../../src/modules/lobby/api';
import { fetchMatch, fetchMatchHistory } from '../../src/modules/matches/api';
import { mergeArchive } from '../../src/modules/matches/archive';
import {
  syncHistoryPage,
  syncRatingPage,
} from '../../src/modules/matches/pages';
import { archiveMatchXp } from '../../src/modules/matches/xp';
import { contractsQuery } from '../../src/modules/pass/api';
import { accountLevelQuery } from '../../src/modules/players/api';
import {
  getMemberNamesQuery,
  premierTeamQuery,
} from '../../src/modules/premier/api';
import { ownRankQuery } from '../../src/modules/rank/api';
import { actsQuery } from '../../src/modules/seasons/api';
import { refreshShop } from '../../src/modules/shop/refresh';
import { walletQuery } from '../../src/modules/wallet/api';
import { exchangeCookies } from '../../src/services/account/authApi';
import { getEditionStore } from '../../src/store/catalogue.store';
import { listCaptures } from '../support/captures';

interface ResponseKind {
  /** The path of its function in `endpoints`. */
  endpointName: string;
  /** Requests the response and processes it as far as storing it. */
  run(scope): Promise<unknown>;
  capturePaths: string[];
  /** Tells apart the kinds that share an endpoint. */
  tablePath?: string;
  lobbyPhase?: string;
}

const EDITION = { id: 'edition', language: 'en' } as const;

const createKind = (endpointName: string, run, captureDirectory?: string) => ({
  endpointName,
  run,
  capturePaths: captureDirectory
    ? listCaptures(`publisher/${captureDirectory}`)
    : [],
});

const renewSession = async ({ session }) =>
  session.replaceRejectedToken((await session.getCredentials()).accessToken);

const repeatSignIn = async ({ services, session }) => {
  const { cookies } = await session.getCredentials();
  const { grant } = await exchangeCookies(services, cookies, undefined);
  return completeSignIn(services, grant, cookies);
};

const rewriteLoadout = async scope => {
  const document = await fetchLoadoutDocument(scope);
  const { loadout } = await putLoadoutDocument(scope, document, { guns: [] });
  return loadoutQuery.setValue(scope, loadout);
};

const fetchLatestEntry = async scope => {
  const page = { startIndex: 0, endIndex: 1 };
  return (await fetchMatchHistory(scope, scope.accountId, page)).entries[0];
};

const archiveLatestMatch = async scope => {
  const match = await fetchMatch(scope, (await fetchLatestEntry(scope)).id);
  return mergeArchive(scope, [{ match }]);
};

const archiveLatestXp = async scope => {
  await getEditionStore(scope.services).update(() => EDITION);
  return archiveMatchXp(scope, await fetchLatestEntry(scope));
};

const fetchLoadouts = async scope =>
  fetchLobbyLoadouts(scope, (await fetchLobbyState(scope)).lobby);

const fetchOwnName = scope =>
  getMemberNamesQuery([scope.accountId]).getFreshValue(scope);

const listLobbyKinds = (lobbyPhase: string, matchCaptureDirectory: string) =>
  [
    createKind(`${lobbyPhase}.player`, fetchLobbyState, 'live-player'),
    createKind(`${lobbyPhase}.match`, fetchLobbyState, matchCaptureDirectory),
    createKind(`${lobbyPhase}.loadouts`, fetchLoadouts, 'loadouts'),
  ].map(kind => ({ ...kind, lobbyPhase }));

export const RESPONSE_KINDS: ResponseKind[] = [
  createKind('auth.renewal', renewSession),
  createKind('auth.entitlementToken', renewSession),
  createKind('auth.userInfo', repeatSignIn),
  createKind('auth.region', repeatSignIn),
  createKind('store.shop', refreshShop, 'storefront'),
  createKind('store.wallet', walletQuery.getFreshValue, 'wallet'),
  createKind('store.inventory', inventoryQuery.getFreshValue, 'entitlements'),
  createKind('loadout.read', loadoutQuery.getFreshValue, 'playerloadout'),
  createKind('loadout.write', rewriteLoadout),
  createKind('progress.seasons', actsQuery.getFreshValue),
  createKind('progress.contracts', contractsQuery.getFreshValue, 'contracts'),
  createKind('progress.matchXp', archiveLatestXp),
  createKind(
    'progress.accountLevel',
    accountLevelQuery.getFreshValue,
    'account-xp',
  ),
  createKind(
    'matches.history',
    scope => syncHistoryPage(scope, 0),
    'match-history',
  ),
  createKind('matches.details', archiveLatestMatch, 'match-details'),
  createKind('rank.player', ownRankQuery.getFreshValue, 'mmr'),
  createKind(
    'rank.updates',
    scope => syncRatingPage(scope, 0),
    'competitiveupdates',
  ),
  createKind(
    'rank.leaderboard',
    getTopPageQuery('eu').getFreshValue,
    'leaderboard',
  ),
  createKind('players.names', fetchOwnName, 'name-service'),
  ...listLobbyKinds('agentSelect', 'pregame'),
  ...listLobbyKinds('inGame', 'core-game'),
  ...['player', 'team', 'season'].map(name =>
    createKind(`premier.${name}`, premierTeamQuery.getFreshValue),
  ),
  ...['overview', 'upcoming', 'stages', 'matches'].map(name =>
    createKind(`esports.${name}`, esportsScheduleQuery.getFreshValue),
  ),
  {
    endpointName: 'catalogue.version',
    run: ({ services }) => services.gameVersion.refresh(),
    capturePaths: ['catalogue/version.json'],
  },
  ...[...new Set(Object.values(SOURCES_BY_TABLE))].map(source => ({
    endpointName: 'catalogue.table',
    tablePath: source.path,
    run: ({ services }) => downloadSource(services, EDITION, source),
    capturePaths: source.isOptional ? [] : [`catalogue/${source.path}.json`],
  })),
];
