import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/Icon';
import { MenuRow } from '../../../../components/MenuRow';
import { RowGroup } from '../../../../components/RowGroup';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { showFailureToast } from '../../../../components/toast';
import { Touchable } from '../../../../components/Touchable';
import {
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../../../../config/languages';
import {
  useLanguage,
  useUpdateSettings,
} from '../../../../modules/settings/hooks';
import { styles } from '../styles';

export const LanguageSection = () => {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language');

  const selectLanguage = (language: Language) => {
    setIsSheetOpen(false);
    updateSettings({ language }).catch(showFailureToast);
  };

  return (
    <>
      <MenuRow
        icon={Languages}
        label={title}
        value={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
      >
        <RowGroup role="radiogroup" aria-label={title}>
          {LANGUAGES.map(language => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === currentLanguage}
              accessibilityLanguage={language}
              onPress={() => selectLanguage(language)}
              style={styles.row}
            >
              <Text variant="title" style={styles.fill}>
                {LANGUAGE_NAMES[language]}
              </Text>
              {language === currentLanguage && (
                <Icon icon={Check} color="accent" />
              )}
            </Touchable>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
};
