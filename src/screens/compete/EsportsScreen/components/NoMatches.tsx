import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../../../components/StateCard';
import { usePendingTask } from '../../../../components/usePendingTask';
import type { EsportsView } from '../../../../modules/esports/types';

interface NoMatchesProps {
  view: EsportsView;
  isFiltered: boolean;
  onClearFilter(): void;
  onReload(): Promise<unknown>;
}

export const NoMatches = ({
  view,
  isFiltered,
  onClearFilter,
  onReload,
}: NoMatchesProps) => {
  const { t } = useTranslation();
  const [isLoading, reload] = usePendingTask(onReload);
  const textKey = isFiltered ? 'league' : view;

  return (
    <StateCard
      icon={view === 'schedule' ? CalendarClock : Trophy}
      title={t(`compete.esports.empty.${textKey}.title`)}
      message={t(`compete.esports.empty.${textKey}.message`)}
      action={
        isFiltered
          ? {
              label: t('compete.esports.showAllLeagues'),
              onPress: onClearFilter,
            }
          : { label: t('common.checkAgain'), isLoading, onPress: reload }
      }
    />
  );
};
