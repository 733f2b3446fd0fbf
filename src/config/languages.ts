export const LANGUAGES = ['en', 'id', 'es', 'pt-BR', 'ja', 'th'] as const;

export type Language = (typeof LANGUAGES)[number];
