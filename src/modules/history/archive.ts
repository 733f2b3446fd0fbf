import { z } from 'zod';
import type { AccountScope } from '../../services/account/types';
import { toMonthKey } from '../../store/monthBuckets';
import { snapshotSchema } from '../../store/shop.store';
import { groupBy } from '../../utils/collections';
import type { Snapshot } from '../shop/types';
import { addMissingPrices } from './prices';

export const HISTORY_QUERY_KEY = ['history'] as const;

const BUCKET_KEY_PREFIX = 'snapshots/';

const bucketSchema = z.array(snapshotSchema);

const getBucketKey = (timestamp: number) =>
  BUCKET_KEY_PREFIX + toMonthKey(timestamp);

const getBucketRecord = (key: string) => ({
  key,
  version: 1,
  schema: bucketSchema,
});

const sortNewestFirst = (snapshots: Snapshot[]) =>
  snapshots.sort((first, second) => second.id - first.id);

/** One at a time, so that frames and other reads get a turn between the months of a long history. */
const readBuckets = async ({ records }: AccountScope, keys: string[]) => {
  const snapshots: Snapshot[] = [];
  for (const key of keys) {
    snapshots.push(...((await records.read(getBucketRecord(key))) ?? []));
  }
  return snapshots;
};

const invalidateHistory = async ({ queryClient }: AccountScope) => {
  const filters = { queryKey: HISTORY_QUERY_KEY };
  // An invalidation alone would keep the result of a first read that is still in flight.
  await queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
};

/** Newest first. */
export const readAllSnapshots = async (scope: AccountScope) => {
  const keys = await scope.records.listKeys(BUCKET_KEY_PREFIX);
  return readBuckets(scope, keys.reverse());
};

/** The month of `timestamp` and the month before, newest first. It lists no keys, so its cost is constant. */
export const readRecentSnapshots = (scope: AccountScope, timestamp: number) => {
  const previousMonthEnd = new Date(timestamp).setUTCDate(0);
  return readBuckets(scope, [timestamp, previousMonthEnd].map(getBucketKey));
};

/** Adds `snapshot`, or replaces the offers of the stored snapshot with its id. */
export const saveSnapshot = async (scope: AccountScope, snapshot: Snapshot) => {
  const record = getBucketRecord(getBucketKey(snapshot.id));
  await scope.records.update(record, (bucket = []) => {
    const stored = bucket.find(({ id }) => id === snapshot.id);
    return sortNewestFirst([
      { ...(stored ?? snapshot), offers: snapshot.offers },
      ...bucket.filter(other => other !== stored),
    ]);
  });
  await invalidateHistory(scope);
};

/** Adds the snapshots whose id is not stored yet, and resolves to their count. */
export const mergeSnapshots = async (
  scope: AccountScope,
  snapshots: readonly Snapshot[],
) => {
  let addedCount = 0;
  try {
    const groups = groupBy(snapshots, ({ id }) => getBucketKey(id));
    for (const [key, incoming] of groups) {
      await scope.records.update(getBucketRecord(key), (bucket = []) => {
        const merged = new Map(
          [...incoming, ...bucket].map(snapshot => [snapshot.id, snapshot]),
        );
        addedCount += merged.size - bucket.length;
        return merged.size > bucket.length
          ? sortNewestFirst([...merged.values()])
          : bucket;
      });
    }
    await addMissingPrices(scope, snapshots);
  } finally {
    await invalidateHistory(scope);
  }
  return addedCount;
};
