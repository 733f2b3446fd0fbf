import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { StateCard } from '../../../components/StateCard';
import { useHistory } from '../../../modules/history/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { PushedScreen } from '../../shared/PushedScreen';
import { HistoryList } from './components/HistoryList';

export const HistoryScreen = ({ navigation }: ScreenProps<'History'>) => {
  const { t } = useTranslation();
  const { history, loadOlder } = useHistory();

  return (
    <PushedScreen title={t('history.title')}>
      <ResourceView
        resource={history}
        skeleton={
          <>
            <Skeleton height={74} />
            <Skeleton width={110} height={26} />
            <SkeletonGrid rowCount={4} height={124} />
          </>
        }
        empty={
          <StateCard
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={{ label: t('shop.backToShop'), onPress: navigation.goBack }}
          />
        }
      >
        {entries => <HistoryList entries={entries} onEndReached={loadOlder} />}
      </ResourceView>
    </PushedScreen>
  );
};
