import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Glow } from '../../../components/Glow';
import { GradientText } from '../../../components/GradientText';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { APP_NAME } from '../../../config/app';
import type { ScreenProps } from '../../../navigation/types';
import { spacing, useTheme } from '../../../theme';
import { FanNotice } from '../../shared/FanNotice';
import { CardFan } from './components/CardFan';
import { styles } from './styles';

export const WelcomeScreen = ({ navigation }: ScreenProps<'Welcome'>) => {
  const { t } = useTranslation();
  const { pageGlow } = useTheme();
  const headlineVariant = useIsNarrowScreen() ? 'h2' : 'h1';

  return (
    <Screen
      background={
        <Glow
          color={pageGlow.color}
          strength={1.6 * pageGlow.strength}
          style={styles.glow}
        />
      }
    >
      <ScrollContent gap={spacing.md} contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Logo size={40} />
          <Text role="heading" variant="h2">
            {APP_NAME}
          </Text>
        </View>
        <CardFan />
        <View>
          <Text variant={headlineVariant} align="center">
            {t('signIn.headline')}
          </Text>
          <GradientText variant={headlineVariant} align="center">
            {t('signIn.headlineAccent')}
          </GradientText>
        </View>
        <Text color="text2" align="center">
          {t('signIn.pitch')}
        </Text>
        <Button
          label={t('signIn.button')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <View style={styles.row}>
          <Icon icon={Lock} size={14} color="text2" />
          <Text variant="caption" color="text2" style={styles.note}>
            {t('signIn.passwordNote')}
          </Text>
        </View>
        <FanNotice align="center" />
      </ScrollContent>
    </Screen>
  );
};
