import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/ScrollContent';
import { StateCard } from '../../../components/StateCard';

export const NoLobbyCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <StateCard
        icon={Radio}
        title={t('lobby.none.title')}
        message={t('lobby.none.message')}
        action={{
          label: t('lobby.none.action'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Matches' }, { pop: true }),
        }}
      />
    </ScrollContent>
  );
};
