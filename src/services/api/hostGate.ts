import pLimit from 'p-limit';
import { SECOND_MS } from '../../utils/time';
import { Failure } from '../failure';

const MAX_REQUESTS_IN_FLIGHT = 2;
const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 60 * SECOND_MS;

/** Limits concurrency and applies the rate-limit back-off for one host, across accounts. */
export const createHostGate = (host: string) => {
  const limitConcurrency = pLimit(MAX_REQUESTS_IN_FLIGHT);
  let retryAt = 0;
  let nextBackoffMs = INITIAL_BACKOFF_MS;

  return {
    /** Rejects during a back-off instead of waiting: Android freezes timers in the background. */
    runRequest: <Result>(sendRequest: () => Promise<Result>) =>
      limitConcurrency(async () => {
        if (Date.now() < retryAt) {
          throw new Failure('busy', `${host} is in back-off`, { retryAt });
        }
        const result = await sendRequest();
        if (Date.now() >= retryAt) {
          nextBackoffMs = INITIAL_BACKOFF_MS;
        }
        return result;
      }),

    /** Returns the device time at which the back-off ends. */
    startBackoff: (retryAfterMs: number | null) => {
      const now = Date.now();
      if (retryAfterMs !== null) {
        retryAt = Math.max(retryAt, now + retryAfterMs);
      } else if (now >= retryAt) {
        // Concurrent requests that are refused together count as one step.
        retryAt = now + nextBackoffMs;
        nextBackoffMs = Math.min(2 * nextBackoffMs, MAX_BACKOFF_MS);
      }
      return retryAt;
    },
  };
};

export type HostGate = ReturnType<typeof createHostGate>;
