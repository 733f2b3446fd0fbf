import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { RowGroup } from '../../../../components/RowGroup';
import { Text } from '../../../../components/Text';
import { styles } from '../styles';
import { Section } from './Section';

const STATEMENTS = [
  { key: 'tracking', icon: EyeOff },
  { key: 'password', icon: KeyRound },
  { key: 'network', icon: Server },
  { key: 'storage', icon: Smartphone },
] as const;

export const PrivacySection = () => {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.privacy.title')}>
      <RowGroup>
        {STATEMENTS.map(({ key, icon }) => (
          <View key={key} style={styles.row}>
            <Icon icon={icon} color="accent" />
            <Text variant="bodySmall" color="text2" style={styles.fill}>
              {t(`settings.privacy.${key}`)}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};
