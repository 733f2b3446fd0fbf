import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { toLocalNoon } from '../../../../modules/history/dates';
import type { HistoryDay } from '../../../../modules/history/types';
import { spacing } from '../../../../theme';
import { getLocalDayNumber } from '../../../../utils/time';
import type { SkinTable } from '../describeOffer';
import { SnapshotSummary } from './SnapshotSummary';

interface DayCardProps {
  day: HistoryDay;
  todayNoon: number;
  skins: SkinTable;
}

export const DayCard = memo(({ day, todayNoon, skins }: DayCardProps) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const noon = toLocalNoon(day.date);
  const isLabeledByWeekday =
    getLocalDayNumber(todayNoon) - getLocalDayNumber(noon) > 1;

  const dayHeading = (
    <>
      <Text role="heading" variant="title">
        {formatter.formatDayLabel(noon, todayNoon)}
      </Text>
      <Text variant="caption" color="text2">
        {isLabeledByWeekday
          ? formatter.formatShortDate(noon)
          : formatter.formatWeekdayDate(noon)}
      </Text>
    </>
  );
  const earlierHeading = (
    <Text variant="caption" color="text2">
      {t('history.beforeReset')}
    </Text>
  );

  return (
    <Card
      role="group"
      aria-label={formatter.formatDate(noon)}
      style={styles.card}
    >
      {day.entries.map((entry, index) => (
        // Index keys let a recycled cell reuse its views.
        <SnapshotSummary
          key={index}
          entry={entry}
          heading={index === 0 ? dayHeading : earlierHeading}
          skins={skins}
        />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, padding: spacing.gutter },
});
