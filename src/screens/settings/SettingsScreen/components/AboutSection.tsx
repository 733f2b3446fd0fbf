import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '../../../../components/Logo';
import { Text } from '../../../../components/Text';
import { APP_NAME, APP_VERSION } from '../../../../config/app';
import { FanNotice } from '../../../shared/FanNotice';
import { styles } from '../styles';

export const AboutSection = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.about}>
      <Logo />
      <View style={styles.aboutText}>
        <Text variant="label">
          {APP_NAME} · {t('settings.version', { version: APP_VERSION })}
        </Text>
        <FanNotice />
      </View>
    </View>
  );
};
