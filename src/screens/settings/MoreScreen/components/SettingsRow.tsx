import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../../components/MenuRow';
import { useAccounts } from '../../../../modules/accounts/hooks';

export const SettingsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAccounts();

  return (
    <MenuRow
      icon={Settings}
      label={t('settings.title')}
      value={t('settings.more.accountCount', { count: accounts.length })}
      onPress={() => navigation.navigate('Settings')}
    />
  );
};
