import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { FailureCard } from '../../components/FailureCard';
import { ScrollContent } from '../../components/ScrollContent';
import { StateCard } from '../../components/StateCard';
import { usePendingTask } from '../../components/usePendingTask';
import { useCatalogueUpdate } from '../../modules/catalogue/hooks';

/** The body of a detail screen whose item is newer than the catalogue. */
export const NotInCatalogue = () => {
  const { t } = useTranslation();
  const { error, refetch } = useCatalogueUpdate({ enabled: false });
  const [isChecking, checkCatalogue] = usePendingTask(refetch);

  return (
    <ScrollContent>
      {error ? (
        <FailureCard error={error} onRetry={refetch} />
      ) : (
        <StateCard
          icon={Sparkles}
          title={t('skins.notInCatalogue.title')}
          message={t('skins.notInCatalogue.message')}
          action={{
            label: t('common.checkAgain'),
            isLoading: isChecking,
            onPress: checkCatalogue,
          }}
        />
      )}
    </ScrollContent>
  );
};
