import type { Request } from 'express';
import { createNotFoundError } from '../game/errors';
import type { Loadout } from '../loadout/types';
import { createHistoryPage, parsePage } from '../matches/paging';
import type { Account } from '../state/Account';
import type { StandInState } from '../state/StandInState';
import { getCyclic } from '../utils/collections';
import { getPlayerName } from '../world/players';
import { findCapturedName, getCapturedMatches } from './capturedMatches';
import { createCapturedContent, createCapturedMmr } from './capturedSeasons';
import { readCapture, readCaptureAsPlayer } from './captures';

export type ReplayContext = {
  request: Request<
    Record<string, string>,
    unknown,
    unknown,
    Record<string, string>
  >;
  account: Account;
  state: StandInState;
};

type CreateReply = (context: ReplayContext) => object;

const writtenLoadouts = new WeakMap<Account, Loadout>();

/** Writes are kept but not validated, since the captured catalogue lacks some of the captured items. */
const replayLoadout: CreateReply = ({ request, account, state }) => {
  const previousLoadout = writtenLoadouts.get(account) ?? {
    ...readCapture<Loadout>('publisher/playerloadout/v3-expressions-2026-09'),
    Subject: account.puuid,
  };
  if (request.method === 'GET') {
    return previousLoadout;
  }
  const loadout = request.body as Loadout;
  const savedLoadout = { ...loadout, Version: previousLoadout.Version + 1 };
  state.loadoutWrites.push({
    puuid: account.puuid,
    loadout,
    previousLoadout,
    refusalReason: null,
  });
  writtenLoadouts.set(account, savedLoadout);
  return savedLoadout;
};

const replayEntitlements: CreateReply = ({ request }) => {
  const { itemTypeId } = request.params;
  const capture = readCapture<{
    EntitlementsByTypes: { ItemTypeID: string }[];
  }>('publisher/entitlements/all-types-small-account-2026-09');
  const group = capture.EntitlementsByTypes.find(
    ({ ItemTypeID }) => ItemTypeID === itemTypeId,
  );
  return itemTypeId
    ? (group ?? { ItemTypeID: itemTypeId, Entitlements: [] })
    : capture;
};

const replayHistory: CreateReply = ({ request, account }) => {
  const { puuid = '' } = request.params;
  const matches = getCapturedMatches().filter(
    ({ players }) =>
      puuid === account.puuid ||
      players.some(({ subject }) => subject === puuid),
  );
  return createHistoryPage(puuid, matches, request.query);
};

const replayMatchDetails: CreateReply = ({ request, account }) => {
  const match = getCapturedMatches().find(
    ({ id }) => id === request.params.matchId,
  );
  if (!match) {
    throw createNotFoundError();
  }
  return readCaptureAsPlayer(
    match.captureName,
    match.ownSubject,
    account.puuid,
  );
};

const replayNames: CreateReply = ({ request }) =>
  (request.body as string[]).map(puuid => {
    const { gameName, tag } = getPlayerName(puuid);
    return {
      Subject: puuid,
      GameName: gameName,
      TagLine: tag,
      ...findCapturedName(puuid),
    };
  });

const replayRatingUpdates: CreateReply = ({ request }) => {
  const capture = readCapture<{ Matches: object[] }>(
    'publisher/competitiveupdates/competitive-2026-07',
  );
  const { startIndex, endIndex } = parsePage(
    request.query,
    'MMR_INVALID_INDICES',
  );
  return {
    ...capture,
    Subject: request.params.puuid,
    Matches: capture.Matches.slice(startIndex, endIndex),
  };
};

/** The capture holds only the top ten, so later pages are empty. */
const replayLeaderboard: CreateReply = ({ request }) => {
  const capture = readCapture<{ Players: object[] }>(
    'publisher/leaderboard/top-ten-2023-06',
  );
  return {
    ...capture,
    Players: capture.Players.slice(Number(request.query.startIndex ?? 0)),
  };
};

const replayCapture =
  (name: string): CreateReply =>
  () =>
    readCapture(`publisher/${name}`);

const replayOwnCapture =
  (name: string): CreateReply =>
  ({ account }) => ({
    ...readCapture(`publisher/${name}`),
    Subject: account.puuid,
  });

const PREGAME_CAPTURE = 'pregame/competitive-2022-05';

/** Both lobby captures are of one match; the signed-in player takes the role of the first ally. */
const replayLobby =
  (name: string, matchIdKey: string): CreateReply =>
  ({ account }) => {
    const { AllyTeam } = readCapture<{
      AllyTeam: { Players: { Subject: string }[] };
    }>(`publisher/${PREGAME_CAPTURE}`);
    return {
      ...readCaptureAsPlayer(
        `publisher/${name}`,
        getCyclic(AllyTeam.Players, 0).Subject,
        account.puuid,
      ),
      [matchIdKey]: account.getLiveMatchId(),
    };
  };

/** The first pattern that matches a game call's path supplies its reply. */
export const REPLAY_ROUTES: [RegExp, CreateReply][] = [
  [
    /^\/store\/v3\/storefront/,
    replayCapture('storefront/v3-night-market-accessories-2025-03'),
  ],
  [/^\/store\/v1\/wallet/, replayCapture('wallet/currency-limits-2026-07')],
  [/^\/store\/v1\/entitlements/, replayEntitlements],
  [/^\/personalization/, replayLoadout],
  [/^\/content-service/, createCapturedContent],
  [
    /^\/contracts\/v1\/contracts/,
    replayOwnCapture('contracts/weeklies-2023-07'),
  ],
  [/^\/account-xp/, replayOwnCapture('account-xp/level-401-2026-07')],
  [/^\/match-history/, replayHistory],
  [/^\/match-details/, replayMatchDetails],
  [/^\/name-service/, replayNames],
  [/\/competitiveupdates$/, replayRatingUpdates],
  [
    /^\/mmr\/v1\/players/,
    ({ request }) => createCapturedMmr(request.params.puuid),
  ],
  [/^\/mmr\/v1\/leaderboards/, replayLeaderboard],
  [/^\/pregame\/.+\/loadouts$/, replayCapture('loadouts/pregame-2022-05')],
  [
    /^\/core-game\/.+\/loadouts$/,
    replayCapture('loadouts/core-game-ten-players-2022-05'),
  ],
  [/^\/pregame\/v1\/matches/, replayLobby(PREGAME_CAPTURE, 'ID')],
  [
    /^\/core-game\/v1\/matches/,
    replayLobby('core-game/competitive-uppercase-agent-2022-05', 'MatchID'),
  ],
];
