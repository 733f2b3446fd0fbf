import type { PropsWithChildren } from 'react';
import type { Language } from '../config/languages';
import { createRequiredContext } from '../utils/createRequiredContext';
import { getTheme, type Theme } from './getTheme';
import type { AccentName, ThemeName } from './names';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

interface ThemeProviderProps extends PropsWithChildren {
  name: ThemeName;
  accent: AccentName;
  language: Language;
}

export const ThemeProvider = ({
  name,
  accent,
  language,
  children,
}: ThemeProviderProps) => (
  <ThemeContext value={getTheme(name, accent, language)}>
    {children}
  </ThemeContext>
);

/** Gives content on artwork the dark theme, keeping the player's accent and language. */
export const DarkThemeProvider = ({ children }: PropsWithChildren) => {
  const { accentName, language } = useTheme();
  return (
    <ThemeProvider name="dark" accent={accentName} language={language}>
      {children}
    </ThemeProvider>
  );
};
