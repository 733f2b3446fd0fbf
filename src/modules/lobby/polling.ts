import { focusManager, QueryObserver } from '@tanstack/react-query';
import type { AccountScope } from '../../services/account/types';
import { SECOND_MS } from '../../utils/time';
import { invalidateMatches } from '../matches/api';
import { contractsQuery } from '../pass/api';
import { accountLevelQuery } from '../players/api';
import { ownRankQuery } from '../rank/api';
import {
  getLobbyOptions,
  POLL_INTERVAL_MS,
  removeOtherMatchQueries,
} from './queries';

/** The publisher has a match's results about 10 seconds after it ends. */
const RESULTS_DELAY_MS = 15 * SECOND_MS;

const invalidateMatchResults = (scope: AccountScope) => {
  void invalidateMatches(scope);
  for (const { key } of [ownRankQuery, contractsQuery, accountLevelQuery]) {
    void scope.queryClient.invalidateQueries({ queryKey: key });
  }
};

/** Polls while the app is in the foreground. Returns the function that stops it. */
export const startLobbyPolling = (scope: AccountScope) => {
  const observer = new QueryObserver(scope.queryClient, {
    ...getLobbyOptions(scope),
    // iOS can launch the app in the background, where even the first poll must wait.
    enabled: () => focusManager.isFocused(),
    refetchOnWindowFocus: 'always',
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: ['data'],
  });
  let previousLobby = observer.getCurrentResult().data?.lobby;
  let resultsTimer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = observer.subscribe(({ data }) => {
    const lobby = data?.lobby;
    const hasMatchEnded =
      previousLobby?.phase === 'inGame' &&
      previousLobby.matchId !== lobby?.matchId;
    previousLobby = lobby;

    if (lobby) {
      removeOtherMatchQueries(scope, lobby.matchId);
    }
    if (hasMatchEnded) {
      invalidateMatchResults(scope);
      resultsTimer = setTimeout(
        () => invalidateMatchResults(scope),
        RESULTS_DELAY_MS,
      );
    }
  });

  return () => {
    clearTimeout(resultsTimer);
    unsubscribe();
  };
};
