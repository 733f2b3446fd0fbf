// Hermes has no Intl.PluralRules, and i18next reads it during `init`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '../config/languages';
import { en } from './locales/en';
import { es } from './locales/es';
import { id } from './locales/id';
import { ja } from './locales/ja';
import { ptBR } from './locales/pt-BR';
import { th } from './locales/th';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Metro inlines each import at its use, so a language is evaluated only when its loader is called.
const translationLoaders: Record<Language, () => object> = {
  en: () => en,
  id: () => id,
  es: () => es,
  'pt-BR': () => ptBR,
  ja: () => ja,
  th: () => th,
};

/** Holds no translations until `applyLanguage` or `getTranslator` is called. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

const loadTranslations = (language: Language) => {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(
      language,
      'translation',
      translationLoaders[language](),
    );
  }
};

/** Takes effect synchronously, and re-renders every component that uses `useTranslation`. */
export const applyLanguage = (language: Language) => {
  loadTranslations(language);
  void i18n.changeLanguage(language);
};

/** A `t` function for code outside React, independent of the active language. */
export const getTranslator = (language: Language) => {
  loadTranslations(language);
  return i18n.getFixedT(language);
};
