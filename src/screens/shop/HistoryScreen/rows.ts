import { toLocalDate } from '../../../modules/history/dates';
import { groupEntriesByDay } from '../../../modules/history/days';
import type { HistoryDay, HistoryEntry } from '../../../modules/history/types';
import { groupBy } from '../../../utils/collections';
import { DAY_MS } from '../../../utils/time';

const THIS_WEEK = 'thisWeek';

export type HistoryRow =
  /** `month` is `YYYY-MM`, or null for the last seven days. */
  | { type: 'heading'; key: string; month: string | null }
  | { type: 'day'; key: string; day: HistoryDay };

/** The day cards under their headings: the last seven days, then one heading per month. */
export const createHistoryRows = (
  entries: readonly HistoryEntry[],
  now: number,
) => {
  const weekStart = toLocalDate(now - 6 * DAY_MS);
  const periods = groupBy(groupEntriesByDay(entries), ({ date }) =>
    date >= weekStart ? THIS_WEEK : date.slice(0, 7),
  );

  return [...periods].flatMap(([key, days]): HistoryRow[] => [
    { type: 'heading', key, month: key === THIS_WEEK ? null : key },
    ...days.map(day => ({ type: 'day' as const, key: day.date, day })),
  ]);
};
