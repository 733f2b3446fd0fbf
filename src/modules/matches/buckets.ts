import { toMonthKey } from '../../store/monthBuckets';
import type { HistoryEntry, MonthBucket, MonthIndex } from './types';

export const getMonthKey = ({ startedAt }: Pick<HistoryEntry, 'startedAt'>) =>
  toMonthKey(startedAt);

export const compareNewestFirst = (first: HistoryEntry, second: HistoryEntry) =>
  second.startedAt - first.startedAt;

/** The months that contain a match of `queueId`, or all months when it is null, newest first. */
export const listMonths = (index: MonthIndex, queueId: string | null) =>
  Object.keys(index)
    .filter(month => queueId === null || index[month]?.includes(queueId))
    .sort()
    .reverse();

const countValues = (bucket: MonthBucket) =>
  bucket.summaries.length +
  Object.keys(bucket.ratingsByMatchId).length +
  Object.keys(bucket.xpByMatchId).length +
  Object.values(bucket.xpByMatchId).filter(xp => xp !== null).length;

/** Adds the values that `bucket` lacks, and returns `bucket` itself when there are none. */
export const mergeBucket = (
  bucket: MonthBucket,
  { summaries = [], ratingsByMatchId, xpByMatchId = {} }: Partial<MonthBucket>,
): MonthBucket => {
  const summariesById = new Map(
    [...summaries, ...bucket.summaries].map(summary => [summary.id, summary]),
  );
  const merged = {
    summaries: [...summariesById.values()].sort(compareNewestFirst),
    ratingsByMatchId: { ...ratingsByMatchId, ...bucket.ratingsByMatchId },
    xpByMatchId: { ...bucket.xpByMatchId },
  };
  for (const [matchId, xp] of Object.entries(xpByMatchId)) {
    merged.xpByMatchId[matchId] ??= xp;
  }
  return countValues(merged) === countValues(bucket) ? bucket : merged;
};
