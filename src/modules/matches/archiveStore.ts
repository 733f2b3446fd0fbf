import type { AccountScope } from '../../services/account/types';
import { createArchiveStore } from '../../store/matches.store';
import { getMatchRecord, MATCH_KEY_PREFIX } from '../../store/matchRecords';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { compareNewestFirst, getMonthKey } from './buckets';
import { summarizeMatch } from './summary';
import type { Match, MonthBucket } from './types';

/** In id order. */
export const readScoreboards = async ({ records }: AccountScope) => {
  const matches: Match[] = [];
  for (const key of await records.listKeys(MATCH_KEY_PREFIX)) {
    const matchId = key.slice(MATCH_KEY_PREFIX.length);
    const match = await records.read(getMatchRecord(matchId));
    if (match) {
      matches.push(match);
    }
  }
  return matches;
};

/** The scoreboards hold everything in a bucket except its ratings and XP. */
const deriveBucket = async (
  scope: AccountScope,
  month: string,
): Promise<MonthBucket> => ({
  summaries: (await readScoreboards(scope))
    .filter(match => getMonthKey(match) === month)
    .map(match => summarizeMatch(match, scope.accountId))
    .sort(compareNewestFirst),
  ratingsByMatchId: {},
  xpByMatchId: {},
});

export const getArchiveStore = memoizeByOwner((scope: AccountScope) =>
  createArchiveStore(scope, month => deriveBucket(scope, month)),
);
