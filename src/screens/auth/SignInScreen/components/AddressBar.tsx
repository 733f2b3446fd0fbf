import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useStyles } from '../styles';

interface AddressBarProps {
  /** Null while no page is open. */
  host: string | null;
  onClose(): void;
}

export const AddressBar = ({ host, onClose }: AddressBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.addressBar}>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      {host !== null && (
        <View style={styles.address}>
          <Icon icon={Lock} size={16} color="win" />
          {/* The end of a host name identifies its owner, so the start is what gets truncated. */}
          <Text
            variant="label"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.host}
          >
            {host}
          </Text>
        </View>
      )}
    </View>
  );
};
