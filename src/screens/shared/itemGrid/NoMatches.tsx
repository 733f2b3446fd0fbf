import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../../components/StateCard';

export const NoMatches = ({ onReset }: { onReset(): void }) => {
  const { t } = useTranslation();
  return (
    <StateCard
      icon={SearchX}
      title={t('skins.noMatches.title')}
      message={t('skins.noMatches.message')}
      action={{ label: t('skins.noMatches.action'), onPress: onReset }}
    />
  );
};
