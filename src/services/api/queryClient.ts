import { onlineManager, QueryClient } from '@tanstack/react-query';
import { STALE_TIMES } from '../../config/staleTimes';
import { SECOND_MS } from '../../utils/time';
import { isFailure } from '../failure';

const UNREACHABLE_RETRY_MS = 5 * SECOND_MS;

/** The delay before a failed query runs again by itself, or false if it waits for the player. */
export const getRecoveryDelay = ({
  error,
  errorUpdatedAt,
}: {
  error: unknown;
  errorUpdatedAt: number;
}) => {
  if (isFailure(error, 'busy')) {
    return (
      Math.max((error.details.retryAt ?? 0) - errorUpdatedAt, 0) + SECOND_MS
    );
  }
  // The system reports a connection, so no reconnect event will follow.
  if (isFailure(error, 'offline') && onlineManager.isOnline()) {
    return UNREACHABLE_RETRY_MS;
  }
  return false;
};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // `always` makes offline work fail at once. The default would pause it and send it later.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIMES.short,
        refetchOnReconnect: true,
        refetchInterval: query => getRecoveryDelay(query.state),
      },
    },
  });
