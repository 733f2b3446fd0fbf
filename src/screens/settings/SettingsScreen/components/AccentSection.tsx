import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/Card';
import { showFailureToast } from '../../../../components/toast';
import {
  useSettings,
  useUpdateSettings,
} from '../../../../modules/settings/hooks';
import { ACCENT_NAMES } from '../../../../theme';
import { styles } from '../styles';
import { AccentSwatch } from './AccentSwatch';
import { Section } from './Section';

export const AccentSection = () => {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const title = t('settings.accent.title');

  return (
    <Section title={title} caption={t(`settings.accent.${settings.accent}`)}>
      <Card role="radiogroup" aria-label={title} style={styles.swatches}>
        {ACCENT_NAMES.map(accent => (
          <AccentSwatch
            key={accent}
            name={accent}
            isSelected={accent === settings.accent}
            onPress={() => updateSettings({ accent }).catch(showFailureToast)}
          />
        ))}
      </Card>
    </Section>
  );
};
