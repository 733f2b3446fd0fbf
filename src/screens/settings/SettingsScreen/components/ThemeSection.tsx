import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailureToast } from '../../../../components/toast';
import {
  useSettings,
  useUpdateSettings,
} from '../../../../modules/settings/hooks';
import { THEME_NAMES } from '../../../../theme';
import { styles } from '../styles';
import { Section } from './Section';
import { ThemeOption } from './ThemeOption';

export const ThemeSection = () => {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const title = t('settings.theme.title');

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.themes}>
        {THEME_NAMES.map(theme => (
          <ThemeOption
            key={theme}
            name={theme}
            isSelected={theme === settings.theme}
            onPress={() => updateSettings({ theme }).catch(showFailureToast)}
          />
        ))}
      </View>
    </Section>
  );
};
