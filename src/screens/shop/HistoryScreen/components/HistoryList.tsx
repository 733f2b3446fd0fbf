import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollList } from '../../../../components/ScrollList';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useClock } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../i18n/format';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { toLocalDate, toLocalNoon } from '../../../../modules/history/dates';
import type { HistoryEntry } from '../../../../modules/history/types';
import { spacing } from '../../../../theme';
import { createHistoryRows, type HistoryRow } from '../rows';
import { DayCard } from './DayCard';
import { InsightsCard } from './InsightsCard';

interface HistoryListProps {
  entries: HistoryEntry[];
  onEndReached(): void;
}

const getRowKey = (row: HistoryRow) => row.key;
const getRowType = (row: HistoryRow) => row.type;

export const HistoryList = ({ entries, onEndReached }: HistoryListProps) => {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const skins = useCatalogueTable('skins').data;
  const todayNoon = toLocalNoon(useClock(toLocalDate));
  const rows = useMemo(
    () => createHistoryRows(entries, todayNoon),
    [entries, todayNoon],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: HistoryRow }) => {
      if (row.type === 'day') {
        return <DayCard day={row.day} todayNoon={todayNoon} skins={skins} />;
      }
      const title = row.month
        ? formatMonth(toLocalNoon(`${row.month}-01`))
        : t('history.thisWeek');
      return <SectionHeader title={title} style={styles.heading} />;
    },
    [todayNoon, skins, formatMonth, t],
  );

  return (
    <ScrollList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      header={<InsightsCard skins={skins} />}
    />
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
});
