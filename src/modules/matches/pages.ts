import type { AccountScope } from '../../services/account/types';
import { getSyncStore } from '../../store/matches.store';
import { ratingChangeSchema } from '../../store/matchRecords';
import { groupBy } from '../../utils/collections';
import {
  fetchMatchHistory,
  fetchRatingUpdates,
  PAGE_SIZE,
  ratingUpdatesQuery,
} from './api';
import { getArchiveStore } from './archiveStore';
import { compareNewestFirst, getMonthKey, mergeBucket } from './buckets';
import { advanceCursor } from './cursor';
import { isRatedUpdate } from './rating';

/** Fetches one page of the account's history, and queues the matches that the archive lacks. */
export const syncHistoryPage = async (
  scope: AccountScope,
  startIndex: number,
) => {
  const { entries, totalCount } = await fetchMatchHistory(
    scope,
    scope.accountId,
    { startIndex, endIndex: startIndex + PAGE_SIZE },
  );
  const months = [...new Set(entries.map(getMonthKey))];
  const buckets = await Promise.all(
    months.map(getArchiveStore(scope).loadBucket),
  );
  const summaries = buckets.flatMap(bucket => bucket.summaries);

  return getSyncStore(scope).update(state => {
    const knownIds = new Set(
      [...summaries, ...state.pendingMatches].map(({ id }) => id),
    );
    const newMatches = entries
      .filter(entry => !knownIds.has(entry.id))
      .map(entry => ({ ...entry, failureCount: 0, retryAt: 0 }));

    return {
      ...state,
      refreshedAt: startIndex === 0 ? Date.now() : state.refreshedAt,
      pendingMatches: [...state.pendingMatches, ...newMatches].sort(
        compareNewestFirst,
      ),
      historyCursor: advanceCursor(state.historyCursor, {
        startIndex,
        startTimes: entries.map(entry => entry.startedAt),
        isLast: startIndex + entries.length >= totalCount,
      }),
    };
  });
};

/** Archives one page of rating updates. The first page is the query that the Rank screen shows. */
export const syncRatingPage = async (
  scope: AccountScope,
  startIndex: number,
) => {
  const updates = await (startIndex === 0
    ? ratingUpdatesQuery.getFreshValue(scope)
    : fetchRatingUpdates(scope, startIndex));
  const updatesByMonth = groupBy(updates.filter(isRatedUpdate), getMonthKey);

  for (const [month, monthUpdates] of updatesByMonth) {
    const ratingsByMatchId = Object.fromEntries(
      monthUpdates.map(update => [
        update.matchId,
        ratingChangeSchema.parse(update),
      ]),
    );
    await getArchiveStore(scope).updateBucket(month, bucket =>
      mergeBucket(bucket, { ratingsByMatchId }),
    );
  }

  return getSyncStore(scope).update(state => ({
    ...state,
    ratingCursor: advanceCursor(state.ratingCursor, {
      startIndex,
      startTimes: updates.map(update => update.startedAt),
      isLast: updates.length < PAGE_SIZE,
    }),
  }));
};
