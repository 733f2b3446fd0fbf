import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../../components/StateCard';
import { usePendingTask } from '../../../components/usePendingTask';
import { invalidateMatches } from '../../../modules/matches/api';
import { useScope } from '../../../services/account/context';

export const EmptyHistory = () => {
  const { t } = useTranslation();
  const scope = useScope();
  const [isLoading, refresh] = usePendingTask(() => invalidateMatches(scope));

  return (
    <StateCard
      icon={Swords}
      title={t('matches.empty.title')}
      message={t('matches.empty.message')}
      action={{ label: t('common.checkAgain'), onPress: refresh, isLoading }}
    />
  );
};
