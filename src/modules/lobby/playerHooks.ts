import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useScope } from '../../services/account/context';
import { useActiveAccount } from '../accounts/hooks';
import { getMatchQueryOptions } from '../matches/api';
import { summarizeMatch } from '../matches/summary';
import {
  getLoadoutsOptions,
  getNamesOptions,
  getRankOptions,
  getRecentMatchesOptions,
} from './queries';
import type { Lobby, LobbyPlayer, NamedPlayer, RosterPlayer } from './types';

export const usePlayerNames = (lobby: Lobby) => {
  const account = useActiveAccount();
  const names = useQuery({
    ...getNamesOptions(useScope(), lobby),
    // The allies keep their names while the opponents' are loading.
    placeholderData: keepPreviousData,
  });

  const addName = (player: LobbyPlayer): NamedPlayer => {
    const { puuid } = player;
    if (puuid === account?.id) {
      const name = { puuid, gameName: account.gameName, tag: account.tag };
      return { ...player, isSelf: true, isHidden: false, name };
    }
    const name = names.data?.find(entry => entry.puuid === puuid) ?? null;
    const isHidden = player.isHidden || name?.gameName === '';
    return { ...player, isSelf: false, isHidden, name: isHidden ? null : name };
  };
  return { names, addName };
};

/** `lookups` reports a failed name or rank request, and its reload repeats only those that failed. */
export const useRoster = (lobby: Lobby) => {
  const scope = useScope();
  const { players } = lobby;
  const { names, addName } = usePlayerNames(lobby);
  const ranks = useQueries({
    queries: players.map(({ puuid }) => getRankOptions(scope, lobby, puuid)),
  });
  const failedQueries = [names, ...ranks].filter(query => query.isError);

  const lookups = useRemoteResource({
    data: null,
    dataUpdatedAt: names.dataUpdatedAt,
    error: failedQueries[0]?.error,
    refetch: () => Promise.all(failedQueries.map(query => query.refetch())),
  });
  return {
    lookups,
    players: players.map((player, index): RosterPlayer => ({
      ...addName(player),
      tier: ranks[index]?.data?.tier ?? null,
    })),
  };
};

export const usePlayerRank = (lobby: Lobby, puuid: string) =>
  useRemoteResource(useQuery(getRankOptions(useScope(), lobby, puuid)));

/** Empty for a player who has no loadout in the response. */
export const usePlayerWeapons = (lobby: Lobby, puuid: string) =>
  useRemoteResource(
    useQuery({
      ...getLoadoutsOptions(useScope(), lobby),
      select: loadouts =>
        loadouts.find(loadout => loadout.puuid === puuid)?.weapons ?? [],
    }),
  );

export const useRecentMatches = (lobby: Lobby, player: NamedPlayer) =>
  useRemoteResource(
    useQuery(getRecentMatchesOptions(useScope(), lobby, player)),
  );

export const usePlayerMatch = (matchId: string, puuid: string) =>
  useRemoteResource(
    useQuery({
      ...getMatchQueryOptions(useScope(), matchId),
      select: match => summarizeMatch(match, puuid),
    }),
  );
