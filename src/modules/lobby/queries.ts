import { queryOptions } from '@tanstack/react-query';
import { STALE_TIMES } from '../../config/staleTimes';
import type { AccountScope } from '../../services/account/types';
import { SECOND_MS } from '../../utils/time';
import { fetchMatchHistory } from '../matches/api';
import { fetchPlayerNames } from '../players/api';
import { fetchRank } from '../rank/api';
import { fetchLobbyLoadouts, fetchLobbyState } from './api';
import type { Lobby, LobbyPlayer, LobbyState } from './types';

export const POLL_INTERVAL_MS = 10 * SECOND_MS;
export const RECENT_MATCH_COUNT = 5;

const MATCH_QUERY_PREFIX = 'lobbyMatch';

export const getLobbyOptions = (scope: AccountScope) =>
  queryOptions({
    queryKey: ['lobby'],
    queryFn: ({ client, queryKey }) =>
      fetchLobbyState(scope, client.getQueryData<LobbyState>(queryKey)),
    staleTime: POLL_INTERVAL_MS,
  });

/** A query that runs once per match, and stays in memory until the next match starts. */
const createMatchOptions = <Value>(
  lobby: Lobby,
  key: readonly unknown[],
  fetchValue: () => Promise<Value>,
) =>
  queryOptions({
    queryKey: [MATCH_QUERY_PREFIX, lobby.matchId, ...key],
    queryFn: fetchValue,
    staleTime: STALE_TIMES.never,
    gcTime: Infinity,
  });

export const removeOtherMatchQueries = (scope: AccountScope, matchId: string) =>
  scope.queryClient.removeQueries({
    queryKey: [MATCH_QUERY_PREFIX],
    predicate: ({ queryKey: [, queryMatchId] }) => queryMatchId !== matchId,
  });

export const getNamesOptions = (scope: AccountScope, lobby: Lobby) => {
  const puuids = lobby.players
    .filter(player => !player.isHidden && player.puuid !== scope.accountId)
    .map(player => player.puuid)
    .sort();
  return createMatchOptions(lobby, ['names', puuids], async () =>
    puuids.length > 0 ? fetchPlayerNames(scope, puuids) : [],
  );
};

export const getRankOptions = (
  scope: AccountScope,
  lobby: Lobby,
  puuid: string,
) => createMatchOptions(lobby, ['rank', puuid], () => fetchRank(scope, puuid));

export const getLoadoutsOptions = (scope: AccountScope, lobby: Lobby) =>
  createMatchOptions(lobby, ['loadouts', lobby.phase], () =>
    fetchLobbyLoadouts(scope, lobby),
  );

/** Sends no request for a hidden player. */
export const getRecentMatchesOptions = (
  scope: AccountScope,
  lobby: Lobby,
  { puuid, isHidden }: LobbyPlayer,
) =>
  createMatchOptions(lobby, ['recentMatches', puuid, isHidden], async () => {
    const page = { startIndex: 0, endIndex: RECENT_MATCH_COUNT };
    return isHidden
      ? []
      : (await fetchMatchHistory(scope, puuid, page)).entries;
  });
