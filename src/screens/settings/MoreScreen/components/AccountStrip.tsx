import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Text } from '../../../../components/Text';
import { showFailureToast } from '../../../../components/toast';
import { Touchable } from '../../../../components/Touchable';
import {
  useAccountActions,
  useAccounts,
  useActiveAccount,
} from '../../../../modules/accounts/hooks';
import { getAccountName } from '../../../shared/accounts/getAccountName';
import { styles } from '../styles';

/** Renders nothing while there is no other account to switch to. */
export const AccountStrip = () => {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const activeAccount = useActiveAccount();
  const { switchAccount } = useAccountActions();

  if (accounts.length < 2) {
    return null;
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.accounts.title')}
      style={styles.strip}
    >
      {accounts.map(account => (
        <Touchable
          key={account.id}
          role="radio"
          aria-checked={account === activeAccount}
          accessibilityHint={
            account.needsSignIn
              ? t('common.failures.signInRequired.title')
              : undefined
          }
          onPress={() => switchAccount(account.id).catch(showFailureToast)}
          style={styles.stripItem}
        >
          <Avatar
            uri={account.avatarUrl}
            hasRing={account === activeAccount}
            badgeIcon={account.needsSignIn ? CircleAlert : undefined}
          />
          <Text
            variant="tag"
            color={account === activeAccount ? 'accent' : 'text2'}
            numberOfLines={1}
          >
            {getAccountName(account, t)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};
