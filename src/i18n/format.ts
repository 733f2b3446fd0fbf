import { useTranslation } from 'react-i18next';
import type { Language } from '../config/languages';
import { getTranslator } from '.';
import { createDateFormats } from './dateFormats';
import { matchLanguage } from './matchLanguage';
import { createNumberFormats } from './numberFormats';
import { createTimeFormats } from './timeFormats';

const createFormatter = (language: Language) => {
  const locale = language === 'en' ? 'en-GB' : language;
  const t = getTranslator(language);
  return {
    ...createNumberFormats(locale),
    ...createDateFormats(locale, t),
    ...createTimeFormats(t),
  };
};

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<Language, Formatter>> = {};

export const getFormatter = (language: Language): Formatter => {
  formatters[language] ??= createFormatter(language);
  return formatters[language];
};

export const useFormatter = () => {
  const { i18n } = useTranslation();
  return getFormatter(matchLanguage([i18n.language]));
};
