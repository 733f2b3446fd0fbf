import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../../components/MenuRow';
import { Sheet } from '../../../../components/Sheet';
import type { Account } from '../../../../modules/accounts/types';
import { getAccountName } from '../../../shared/accounts/getAccountName';
import { RemoveAccountSheet } from './RemoveAccountSheet';

interface AccountOptionsSheetProps {
  account: Account;
  onClose(): void;
}

export const AccountOptionsSheet = ({
  account,
  onClose,
}: AccountOptionsSheetProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const openSignIn = () => {
    onClose();
    navigation.navigate('SignIn', { accountId: account.id });
  };

  if (isConfirmingRemoval) {
    return <RemoveAccountSheet account={account} onClose={onClose} />;
  }
  return (
    <Sheet
      isOpen
      title={getAccountName(account, t)}
      subtitle={t(`common.regions.${account.region}`)}
      onClose={onClose}
    >
      <MenuRow
        icon={LogIn}
        label={t('common.failures.signInRequired.title')}
        onPress={openSignIn}
      />
      <MenuRow
        icon={Trash}
        label={t('settings.accounts.remove')}
        isDestructive
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </Sheet>
  );
};
