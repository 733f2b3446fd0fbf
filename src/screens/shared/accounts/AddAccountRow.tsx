import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { Touchable } from '../../../components/Touchable';
import { MAX_ACCOUNT_COUNT } from '../../../modules/accounts/slots';
import { styles } from './styles';

interface AddAccountRowProps {
  accountCount: number;
  onAdd(): void;
}

export const AddAccountRow = ({ accountCount, onAdd }: AddAccountRowProps) => {
  const { t } = useTranslation();

  const showLimit = () =>
    showToast({
      icon: Users,
      message: t('signIn.accountLimit'),
      detail: t('signIn.accountLimitHint'),
    });

  return (
    <Touchable
      onPress={accountCount < MAX_ACCOUNT_COUNT ? onAdd : showLimit}
      style={styles.button}
    >
      <View style={styles.addIcon}>
        <Icon icon={Plus} color="accent" />
      </View>
      <Text variant="title" color="accent" style={styles.text}>
        {t('settings.accounts.add')}
      </Text>
    </Touchable>
  );
};
