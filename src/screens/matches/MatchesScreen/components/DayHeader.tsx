import { memo } from 'react';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useClock } from '../../../../hooks/useClock';
import { useFormatter } from '../../../../i18n/format';

export const getDayStart = (timestamp: number) =>
  new Date(timestamp).setHours(0, 0, 0, 0);

export const DayHeader = memo(({ dayStart }: { dayStart: number }) => {
  const { formatDate, formatDayLabel } = useFormatter();
  const todayStart = useClock(getDayStart);

  return (
    <SectionHeader
      title={formatDayLabel(dayStart, todayStart)}
      caption={formatDate(dayStart)}
    />
  );
});
