export const LANGUAGES = ['en', 'id', 'es', 'pt-BR', 'ja', 'th'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The locale codes that the catalogue and the esports service accept. */
export const GAME_LOCALES: Record<Language, string> = {
  en: 'en-US',
  id: 'id-ID',
  es: 'es-MX',
  'pt-BR': 'pt-BR',
  ja: 'ja-JP',
  th: 'th-TH',
};

/** Each name is in its own language, so that a player can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  id: 'Bahasa Indonesia',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  th: 'ไทย',
};
