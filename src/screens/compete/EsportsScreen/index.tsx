import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import {
  useEsportsSchedule,
  useLiveScorePolling,
} from '../../../modules/esports/hooks';
import { PushedScreen } from '../../shared/PushedScreen';
import { EsportsSkeleton } from './components/EsportsSkeleton';
import { ScheduleList } from './components/ScheduleList';

export const EsportsScreen = () => {
  const { t } = useTranslation();
  const schedule = useEsportsSchedule();
  useLiveScorePolling(schedule.data);

  return (
    <PushedScreen title={t('compete.esports.title')}>
      <ResourceView resource={schedule} skeleton={<EsportsSkeleton />}>
        {data => <ScheduleList schedule={data} onReload={schedule.reload} />}
      </ResourceView>
    </PushedScreen>
  );
};
