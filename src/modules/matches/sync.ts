import pLimit from 'p-limit';
import type { AccountScope } from '../../services/account/types';
import { getSyncStore } from '../../store/matches.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { waitForDelay } from '../../utils/time';
import { HISTORY_QUERY_KEY, PAGE_SIZE } from './api';
import { getNextIndex } from './cursor';
import { syncHistoryPage, syncRatingPage } from './pages';
import { archivePendingMatch, isDue, isMatchFailure } from './pendingMatches';
import { filterByQueue, readSelection } from './selection';
import type { HistoryEntry, MatchListEntry, MatchSelection } from './types';

/** Two match downloads every 300 ms stay under the publisher's rate limit. */
const CONCURRENT_DOWNLOAD_COUNT = 2;
const DOWNLOAD_INTERVAL_MS = 300;

const getDownloadLimit = memoizeByOwner((_scope: AccountScope) =>
  pLimit(CONCURRENT_DOWNLOAD_COUNT),
);

const downloadIfPending = async (scope: AccountScope, matchId: string) => {
  const { pendingMatches } = await getSyncStore(scope).load();
  if (pendingMatches.some(match => match.id === matchId)) {
    await Promise.all([
      archivePendingMatch(scope, matchId).catch(error => {
        if (!isMatchFailure(error)) {
          throw error;
        }
      }),
      waitForDelay(DOWNLOAD_INTERVAL_MS),
    ]);
  }
};

/** A match that fails by itself stays pending and does not reject the result. */
export const downloadMatches = (scope: AccountScope, entries: HistoryEntry[]) =>
  getDownloadLimit(scope).map(entries, ({ id }) =>
    downloadIfPending(scope, id),
  );

/** Reads older history pages until no unlisted match could belong to `selection`. */
const listSelection = async (
  scope: AccountScope,
  selection: MatchSelection,
): Promise<MatchListEntry[]> => {
  const entries = await readSelection(scope, selection);
  const { historyCursor } = await getSyncStore(scope).load();
  const oldestEntry = entries[selection.count - 1];
  const nextIndex = getNextIndex(historyCursor, oldestEntry?.startedAt);
  if (nextIndex === null) {
    return entries;
  }
  await syncHistoryPage(scope, nextIndex);
  return listSelection(scope, selection);
};

const syncOlderRatings = async (
  scope: AccountScope,
  entries: HistoryEntry[],
) => {
  const oldestEntry = filterByQueue(entries, 'competitive').at(-1);
  const { ratingCursor } = await getSyncStore(scope).load();
  const nextIndex = getNextIndex(
    ratingCursor,
    oldestEntry?.startedAt ?? Infinity,
  );
  if (nextIndex !== null) {
    await syncRatingPage(scope, nextIndex);
    await syncOlderRatings(scope, entries);
  }
};

const syncMatches = async (scope: AccountScope, selection: MatchSelection) => {
  await scope.queryClient.fetchQuery({
    queryKey: [...HISTORY_QUERY_KEY, 'firstPage'],
    queryFn: () => syncHistoryPage(scope, 0),
  });
  const entries = await listSelection(scope, selection);
  await Promise.all([
    syncOlderRatings(scope, entries.slice(PAGE_SIZE)),
    downloadMatches(scope, entries.filter(isDue)),
  ]);
};

/** Brings `selection` up to date. Each match enters the archive store as soon as it arrives. */
export const syncSelection = async (
  scope: AccountScope,
  selection: MatchSelection,
) => {
  const tasks = [syncMatches(scope, selection), syncRatingPage(scope, 0)];
  // A rating failure is reported only after the matches have loaded.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
};
