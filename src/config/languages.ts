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
