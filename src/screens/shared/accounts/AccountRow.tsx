import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Account } from '../../../modules/accounts/types';
import { getAccountName } from './getAccountName';
import { AVATAR_SIZE, styles } from './styles';

interface AccountRowProps {
  account: Account;
  isActive: boolean;
  onSelect(account: Account): void;
  onOpenOptions?(account: Account): void;
}

export const AccountRow = ({
  account,
  isActive,
  onSelect,
  onOpenOptions,
}: AccountRowProps) => {
  const { t } = useTranslation();
  const name = getAccountName(account, t);

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => onSelect(account)}
        style={[styles.button, onOpenOptions && styles.besideOptions]}
      >
        <Avatar uri={account.avatarUrl} size={AVATAR_SIZE} />
        <View style={styles.details}>
          <View style={styles.text}>
            <Text variant="title">
              {name}
              {account.tag !== '' && (
                <Text variant="caption" color="text3">
                  {` #${account.tag}`}
                </Text>
              )}
            </Text>
            <Text variant="caption" color="text2">
              {t(`common.regions.${account.region}`)}
            </Text>
          </View>
          {isActive && (
            <Tag icon={Check} label={t('settings.accounts.active')} />
          )}
          {account.needsSignIn && (
            <Tag
              color="warning"
              label={t('common.failures.signInRequired.title')}
            />
          )}
        </View>
      </Touchable>
      {onOpenOptions && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          color="text2"
          label={t('settings.accounts.options', { name })}
          onPress={() => onOpenOptions(account)}
        />
      )}
    </View>
  );
};
