import type { AccountScope } from '../../services/account/types';
import { getMatchRecord } from '../../store/matchRecords';
import { groupBy } from '../../utils/collections';
import { getArchiveStore, readScoreboards } from './archiveStore';
import { getMonthKey, mergeBucket } from './buckets';
import { summarizeMatch } from './summary';
import type { ArchiveEntry, Match, MonthBucket } from './types';

const readArchiveEntry = async (
  scope: AccountScope,
  match: Match,
): Promise<ArchiveEntry> => {
  const bucket = await getArchiveStore(scope).loadBucket(getMonthKey(match));
  return {
    match,
    rating: bucket.ratingsByMatchId[match.id],
    xp: bucket.xpByMatchId[match.id],
  };
};

/** Reads every stored match, in id order. */
export const readArchive = async (scope: AccountScope) => {
  const matches = await readScoreboards(scope);
  return Promise.all(matches.map(match => readArchiveEntry(scope, match)));
};

const toBucket = (entries: ArchiveEntry[], puuid: string): MonthBucket => ({
  summaries: entries.map(({ match }) => summarizeMatch(match, puuid)),
  ratingsByMatchId: Object.fromEntries(
    entries.flatMap(({ match, rating }) =>
      rating ? [[match.id, rating]] : [],
    ),
  ),
  xpByMatchId: Object.fromEntries(
    entries.flatMap(({ match, xp }) =>
      xp === undefined ? [] : [[match.id, xp]],
    ),
  ),
});

/** Adds what the archive lacks, overwrites nothing, and resolves to the number of matches added. */
export const mergeArchive = async (
  scope: AccountScope,
  entries: readonly ArchiveEntry[],
) => {
  let addedCount = 0;
  const entriesByMonth = groupBy(entries, ({ match }) => getMonthKey(match));

  for (const [month, monthEntries] of entriesByMonth) {
    // Scoreboards are written first, so every row opens offline.
    for (const { match } of monthEntries) {
      await scope.records.update(
        getMatchRecord(match.id),
        storedMatch => storedMatch ?? match,
      );
    }
    await getArchiveStore(scope).updateBucket(month, bucket => {
      const merged = mergeBucket(
        bucket,
        toBucket(monthEntries, scope.accountId),
      );
      addedCount += merged.summaries.length - bucket.summaries.length;
      return merged;
    });
  }
  return addedCount;
};
