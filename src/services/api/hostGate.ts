import pLimit from 'p-limit';
import { SECOND_MS } from '../../utils/time';
import { Failure, isFailure } from '../failure';

const MAX_REQUESTS_IN_FLIGHT = 2;
const INITIAL_BACKOFF_MS = 10 * SECOND_MS;
const MAX_BACKOFF_MS = 60 * SECOND_MS;

/** Limits concurrency and applies the rate-limit back-off for one host, across accounts. */
export const createHostGate = (host: string) => {
  const limitConcurrency = pLimit(MAX_REQUESTS_IN_FLIGHT);
  let retryAt = 0;
  let nextBackoffMs = INITIAL_BACKOFF_MS;
  /** When a request last ended other than by a timeout. */
  let lastProgressAt = 0;
  let lastTimeoutAt = 0;

  const recordFailure = (error: unknown): never => {
    if (isFailure(error, 'timeout')) {
      lastTimeoutAt = Date.now();
    } else {
      lastProgressAt = Date.now();
    }
    throw error;
  };

  return {
    /**
     * Rejects during a back-off instead of waiting: Android freezes timers in the background.
     * Time queued behind unanswered requests counts towards `timeoutMs`, so timeouts do not add up.
     */
    runRequest: <Result>(
      timeoutMs: number,
      sendRequest: (remainingMs: number) => Promise<Result>,
    ) => {
      const queuedAt = Date.now();
      return limitConcurrency(async () => {
        if (Date.now() < retryAt) {
          throw new Failure('busy', `${host} is in back-off`, { retryAt });
        }
        const stalledMs = lastTimeoutAt - Math.max(queuedAt, lastProgressAt);
        if (stalledMs >= timeoutMs) {
          throw new Failure(
            'timeout',
            `${host} sent no response for ${stalledMs} ms`,
          );
        }
        const result = await sendRequest(
          timeoutMs - Math.max(stalledMs, 0),
        ).catch(recordFailure);
        lastProgressAt = Date.now();
        if (Date.now() >= retryAt) {
          nextBackoffMs = INITIAL_BACKOFF_MS;
        }
        return result;
      });
    },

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
