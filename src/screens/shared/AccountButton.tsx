import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useActiveAccount } from '../../modules/accounts/hooks';
import { AccountList } from './accounts/AccountList';
import { getAccountName } from './accounts/getAccountName';

/** The avatar in a tab's header, and the account sheet that it opens. */
export const AccountButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const openScreen = (name: 'SignIn' | 'Settings') => {
    closeSheet();
    navigation.navigate(name);
  };

  if (!account) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('settings.accounts.switch', {
          name: getAccountName(account, t),
        })}
        onPress={() => setIsSheetOpen(true)}
      >
        <Avatar uri={account.avatarUrl} hasRing badgeIcon={ArrowLeftRight} />
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('settings.accounts.title')}
        onClose={closeSheet}
      >
        <AccountList onSelect={closeSheet} onAdd={() => openScreen('SignIn')} />
        <MenuRow
          icon={Settings}
          label={t('settings.title')}
          onPress={() => openScreen('Settings')}
        />
      </Sheet>
    </>
  );
};
