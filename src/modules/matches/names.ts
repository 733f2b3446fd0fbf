import type { AccountScope } from '../../services/account/types';
import { getMatchRecord } from '../../store/matchRecords';
import { fetchPlayerNames } from '../players/api';
import { fetchMatch, getMatchQueryOptions } from './api';

/** Looks up the names that a match lacks in one request, and keeps them with it. */
export const loadMatchNames = async (scope: AccountScope, matchId: string) => {
  const match = await fetchMatch(scope, matchId);
  const puuids = match.players.flatMap(({ puuid, name }) =>
    name ? [] : puuid,
  );
  if (puuids.length === 0) {
    return match;
  }

  const namesByPuuid = new Map(
    (await fetchPlayerNames(scope, puuids)).map(({ puuid, ...name }) => [
      puuid,
      name,
    ]),
  );
  const namedMatch = {
    ...match,
    players: match.players.map(player => ({
      ...player,
      name: player.name ?? namesByPuuid.get(player.puuid),
    })),
  };
  const { queryKey } = getMatchQueryOptions(scope, matchId);
  scope.queryClient.setQueryData(queryKey, namedMatch);

  const record = getMatchRecord(matchId);
  if (await scope.records.read(record)) {
    await scope.records.writeCache(record, namedMatch);
  }
  return namedMatch;
};
