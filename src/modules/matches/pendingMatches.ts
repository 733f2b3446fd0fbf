import type { AccountScope } from '../../services/account/types';
import { isFailure } from '../../services/failure';
import { getSyncStore } from '../../store/matches.store';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import { fetchMatch } from './api';
import { mergeArchive } from './archive';
import type { PendingMatch } from './types';

/** A match is not found for about this long after it ends. */
const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
const RETRY_DELAY_FACTOR = 3;
/** Reaching this many failures takes about a week of automatic retries. */
const MAX_FAILURE_COUNT = 15;

/** Whether `error` may concern one match only, so that the others are still worth requesting. */
export const isMatchFailure = (error: unknown) =>
  isFailure(error, 'notFound', 'unreadable', 'rejected', 'server', 'timeout');

export const isDue = ({ retryAt }: Partial<PendingMatch>) =>
  retryAt !== undefined && retryAt <= Date.now();

/** `change` returns null to remove a match. */
const updatePendingMatch = (
  scope: AccountScope,
  matchId: string,
  change: (match: PendingMatch) => PendingMatch | null,
) =>
  getSyncStore(scope).update(state => ({
    ...state,
    pendingMatches: state.pendingMatches.flatMap(match =>
      match.id === matchId ? (change(match) ?? []) : match,
    ),
  }));

/** A manual retry before `retryAt` is not counted, so it cannot get a match abandoned. */
export const scheduleRetry = (match: PendingMatch, error: unknown) => {
  if (!isDue(match)) {
    return match;
  }
  if (isFailure(error, 'notFound') && match.failureCount >= MAX_FAILURE_COUNT) {
    return null;
  }
  const delayMs =
    FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** match.failureCount;
  return {
    ...match,
    failureCount: match.failureCount + 1,
    retryAt: Date.now() + Math.min(delayMs, DAY_MS),
  };
};

export const archivePendingMatch = async (
  scope: AccountScope,
  matchId: string,
) => {
  const match = await fetchMatch(scope, matchId).catch(async error => {
    if (isMatchFailure(error)) {
      await updatePendingMatch(scope, matchId, pendingMatch =>
        scheduleRetry(pendingMatch, error),
      );
    }
    throw error;
  });
  await mergeArchive(scope, [{ match }]);
  await updatePendingMatch(scope, matchId, () => null);
};
