import { type PropsWithChildren, useLayoutEffect } from 'react';
import { applyLanguage } from '../i18n';
import { useNativeColorScheme, useSettings } from '../modules/settings/hooks';
import { ThemeProvider } from '../theme';

export const AppearanceProvider = ({ children }: PropsWithChildren) => {
  const { theme, accent, language } = useSettings();
  useNativeColorScheme();

  useLayoutEffect(() => {
    applyLanguage(language);
  }, [language]);

  return (
    <ThemeProvider name={theme} accent={accent} language={language}>
      {children}
    </ThemeProvider>
  );
};
