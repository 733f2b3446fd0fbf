import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../components/StateCard';

export const NoSearchResults = () => {
  const { t } = useTranslation();
  return (
    <StateCard
      icon={SearchX}
      title={t('loadout.noResults.title')}
      message={t('loadout.noResults.message')}
    />
  );
};
