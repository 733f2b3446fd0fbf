import type { AccountScope } from '../../services/account/types';
import { getSyncStore } from '../../store/matches.store';
import { getArchiveStore } from './archiveStore';
import { compareNewestFirst, listMonths } from './buckets';
import type {
  ArchiveState,
  HistoryEntry,
  MatchListEntry,
  MatchSelection,
  PendingMatch,
} from './types';

export const filterByQueue = <Entry extends HistoryEntry>(
  entries: readonly Entry[],
  queueId: string | null,
) => entries.filter(entry => queueId === null || entry.queueId === queueId);

const selectArchivedEntries = (
  { index = {}, bucketsByMonth }: ArchiveState,
  { queueId, count }: MatchSelection,
) => {
  const entries: MatchListEntry[] = [];
  for (const month of listMonths(index, queueId)) {
    const bucket = bucketsByMonth[month];
    if (!bucket || entries.length >= count) {
      break;
    }
    for (const summary of filterByQueue(bucket.summaries, queueId)) {
      entries.push({
        id: summary.id,
        startedAt: summary.startedAt,
        queueId: summary.queueId,
        summary,
        rating: bucket.ratingsByMatchId[summary.id],
        xp: bucket.xpByMatchId[summary.id],
      });
    }
  }
  return entries;
};

/** Interleaves the archived matches that are in memory with the pending ones, newest first. */
export const selectEntries = (
  archive: ArchiveState,
  pendingMatches: PendingMatch[],
  selection: MatchSelection,
): MatchListEntry[] => {
  const archivedEntries = selectArchivedEntries(archive, selection);
  const archivedIds = new Set(archivedEntries.map(entry => entry.id));
  const pendingEntries = filterByQueue(
    pendingMatches,
    selection.queueId,
  ).filter(entry => !archivedIds.has(entry.id));

  return [...archivedEntries, ...pendingEntries]
    .sort(compareNewestFirst)
    .slice(0, selection.count);
};

/** Reads only as many months as `selection` needs. */
export const readSelection = async (
  scope: AccountScope,
  selection: MatchSelection,
) => {
  const archive = getArchiveStore(scope);
  const months = listMonths(await archive.loadIndex(), selection.queueId);
  if (selection.count === Infinity) {
    await archive.loadBuckets(months);
  }
  let matchCount = 0;
  for (const month of months) {
    if (matchCount >= selection.count) {
      break;
    }
    const { summaries } = await archive.loadBucket(month);
    matchCount += filterByQueue(summaries, selection.queueId).length;
  }
  const { pendingMatches } = await getSyncStore(scope).load();
  return selectEntries(archive.getState(), pendingMatches, selection);
};
