import type { ListCursor } from './types';

interface ListPage {
  startIndex: number;
  startTimes: number[];
  isLast: boolean;
}

/**
 * Records that `page` was read. New items only move older ones to higher indexes,
 * so a stored `nextIndex` may repeat items but never skips one.
 */
export const advanceCursor = (
  cursor: ListCursor,
  { startIndex, startTimes, isLast }: ListPage,
): ListCursor => {
  const { completeUntil, openRange } = cursor;
  const isFirst = startIndex === 0;
  const isUsable = isFirst
    ? startTimes.length > 0
    : startIndex === openRange?.nextIndex;
  if (!isUsable) {
    return cursor;
  }

  const newestAt = Math.max(
    openRange?.newestAt ?? completeUntil,
    ...startTimes,
  );
  const oldestAt = startTimes.at(-1) ?? 0;
  if (isLast || oldestAt <= completeUntil) {
    return { completeUntil: newestAt, openRange: null };
  }
  if (isFirst && openRange && oldestAt <= openRange.newestAt) {
    return { completeUntil, openRange: { ...openRange, newestAt } };
  }
  const nextIndex = startIndex + startTimes.length;
  return { completeUntil, openRange: { newestAt, oldestAt, nextIndex } };
};

/** The index of the next page, or null when every item that started at or after `time` has been read. */
export const getNextIndex = ({ openRange }: ListCursor, time = 0) =>
  openRange && openRange.oldestAt > time ? openRange.nextIndex : null;
