import { groupBy } from '../../utils/collections';
import type { HistoryDay, HistoryEntry } from './types';

/** Newest first. A day holds two entries when the shop was seen on both sides of its reset. */
export const groupEntriesByDay = (
  entries: readonly HistoryEntry[],
): HistoryDay[] =>
  Array.from(
    groupBy(entries, entry => entry.snapshot.date),
    ([date, dayEntries]) => ({ date, entries: dayEntries }),
  ).sort((first, second) => (first.date < second.date ? 1 : -1));
