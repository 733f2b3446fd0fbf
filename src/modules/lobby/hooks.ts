import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { mapResource } from '../../hooks/resources';
import { useRemoteResource } from '../../hooks/useRemoteResource';
import { useScope } from '../../services/account/context';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { startLobbyPolling } from './polling';
import { getLobbyOptions } from './queries';

/** Keeps the poll, and the modules that it loads, out of the shop's first render. */
const FIRST_POLL_DELAY_MS = SECOND_MS;
const MAX_UNCONFIRMED_AGE_MS = MINUTE_MS;

/** Mount it once per account: every other lobby hook only observes this poll. */
export const useLobbyPolling = () => {
  const scope = useScope();

  useEffect(() => {
    let stopPolling: (() => void) | undefined;
    const timer = setTimeout(() => {
      stopPolling = startLobbyPolling(scope);
    }, FIRST_POLL_DELAY_MS);

    return () => {
      clearTimeout(timer);
      stopPolling?.();
    };
  }, [scope]);
};

const useLobbyQuery = () =>
  useQuery({ ...getLobbyOptions(useScope()), enabled: false });

/** Its data is null while the player is in no match. */
export const useLobby = () =>
  mapResource(useRemoteResource(useLobbyQuery()), state => state.lobby);

/** Also null once the polls have failed for a minute, since the match may be over. */
export const useConfirmedLobby = () => {
  const { data, dataUpdatedAt, errorUpdatedAt } = useLobbyQuery();
  const isOutdated = errorUpdatedAt - dataUpdatedAt > MAX_UNCONFIRMED_AGE_MS;
  return data && !isOutdated ? data.lobby : null;
};
