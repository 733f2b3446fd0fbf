import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type {
  ArchiveState,
  ListCursor,
  MonthBucket,
  MonthIndex,
} from '../modules/matches/types';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';
import {
  getMonthRecord,
  MONTH_KEY_PREFIX,
  monthIndexRecord,
  syncStateRecord,
} from './matchRecords';

export const INITIAL_CURSOR: ListCursor = { completeUntil: 0, openRange: null };

const EMPTY_BUCKET: MonthBucket = {
  summaries: [],
  ratingsByMatchId: {},
  xpByMatchId: {},
};

const listQueueIds = ({ summaries }: MonthBucket) => [
  ...new Set(summaries.map(summary => summary.queueId)),
];

export const getSyncStore = memoizeByOwner(({ records }: AccountScope) =>
  createRecordStore(records, syncStateRecord, {
    refreshedAt: null,
    historyCursor: INITIAL_CURSOR,
    ratingCursor: INITIAL_CURSOR,
    pendingMatches: [],
  }),
);

/**
 * Mirrors the month buckets that have been requested. Its state changes only after a successful write.
 * `deriveBucket` supplies a replacement for a bucket that is known to exist but cannot be read.
 */
export const createArchiveStore = (
  { records }: AccountScope,
  deriveBucket: (month: string) => Promise<MonthBucket>,
) => {
  const store = createStore<ArchiveState>(() => ({
    index: undefined,
    bucketsByMonth: {},
  }));
  const runExclusively = pLimit(1);

  const setBuckets = (bucketsByMonth: ArchiveState['bucketsByMonth']) =>
    store.setState(state => ({
      bucketsByMonth: { ...state.bucketsByMonth, ...bucketsByMonth },
    }));

  const setBucket = (month: string, bucket: MonthBucket) => {
    setBuckets({ [month]: bucket });
    return bucket;
  };

  const setIndex = (index: MonthIndex) => {
    store.setState({ index });
    return index;
  };

  const restoreBucket = async (month: string) => {
    const bucket = await deriveBucket(month);
    await records.writeCache(getMonthRecord(month), bucket);
    return bucket;
  };

  const rebuildIndex = async () => {
    const index: MonthIndex = {};
    for (const key of await records.listKeys(MONTH_KEY_PREFIX)) {
      const month = key.slice(MONTH_KEY_PREFIX.length);
      index[month] = listQueueIds(
        (await records.read(getMonthRecord(month))) ??
          (await restoreBucket(month)),
      );
    }
    await records.writeCache(monthIndexRecord, index);
    return index;
  };

  const readIndex = async () =>
    store.getState().index ??
    setIndex((await records.read(monthIndexRecord)) ?? (await rebuildIndex()));

  const replaceMissingBucket = async (month: string) =>
    month in (await readIndex()) ? restoreBucket(month) : EMPTY_BUCKET;

  const readStoredBucket = async (month: string) =>
    (await records.read(getMonthRecord(month))) ?? replaceMissingBucket(month);

  const readBucket = async (month: string) =>
    store.getState().bucketsByMonth[month] ??
    setBucket(month, await readStoredBucket(month));

  const readBuckets = async (months: string[]) => {
    const entries = await Promise.all(
      months
        .filter(month => !store.getState().bucketsByMonth[month])
        .map(async month => [month, await readStoredBucket(month)] as const),
    );
    setBuckets(Object.fromEntries(entries));
  };

  /** The index is written first, so an interruption never leaves a bucket unlisted. */
  const writeBucket = async (month: string, bucket: MonthBucket) => {
    const index = await readIndex();
    const queueIds = listQueueIds(bucket);
    if (queueIds.some(queueId => !index[month]?.includes(queueId))) {
      const nextIndex = { ...index, [month]: queueIds };
      await records.write(monthIndexRecord, nextIndex);
      setIndex(nextIndex);
    }
    await records.write(getMonthRecord(month), bucket);
    setBucket(month, bucket);
  };

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,

    loadIndex: () => runExclusively(readIndex),

    loadBucket: (month: string) => runExclusively(readBucket, month),

    /** Changes the state once, so that subscribers do not re-render for every month. */
    loadBuckets: (months: string[]) => runExclusively(readBuckets, months),

    /** Nothing is written when `change` returns its argument. */
    updateBucket: (
      month: string,
      change: (current: MonthBucket) => MonthBucket,
    ) =>
      runExclusively(async () => {
        const current = await readBucket(month);
        const next = change(current);
        if (next !== current) {
          await writeBucket(month, next);
        }
      }),
  };
};
