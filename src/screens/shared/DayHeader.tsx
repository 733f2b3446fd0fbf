import { SectionHeader } from '../../components/SectionHeader';
import { useClock } from '../../hooks/useClock';
import { useFormatter } from '../../i18n/format';
import { getLocalDayStart } from '../../utils/time';

export const DayHeader = ({ dayStart }: { dayStart: number }) => {
  const { formatDayLabel, formatDate } = useFormatter();
  const todayStart = useClock(getLocalDayStart);

  return (
    <SectionHeader
      title={formatDayLabel(dayStart, todayStart)}
      caption={formatDate(dayStart)}
    />
  );
};
