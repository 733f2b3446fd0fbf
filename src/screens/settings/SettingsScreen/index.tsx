import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/ScrollContent';
import { spacing } from '../../../theme';
import { PushedScreen } from '../../shared/PushedScreen';
import { AboutSection } from './components/AboutSection';
import { AccentSection } from './components/AccentSection';
import { AccountsSection } from './components/AccountsSection';
import { AlertsSection } from './components/AlertsSection';
import { BackupSection } from './components/BackupSection';
import { LanguageSection } from './components/LanguageSection';
import { PrivacySection } from './components/PrivacySection';
import { ThemeSection } from './components/ThemeSection';
import { styles } from './styles';

export const SettingsScreen = () => {
  const { t } = useTranslation();

  return (
    <PushedScreen title={t('settings.title')}>
      <ScrollContent gap={spacing.md} contentContainerStyle={styles.content}>
        <AccountsSection />
        <ThemeSection />
        <AccentSection />
        <LanguageSection />
        <AlertsSection />
        <BackupSection />
        <PrivacySection />
        <AboutSection />
      </ScrollContent>
    </PushedScreen>
  );
};
