import type { Language } from '../config/languages';

const languagesBySubtag = new Map<string, Language>([
  ['en', 'en'],
  ['id', 'id'],
  // Android before version 15 reports Indonesian by its withdrawn ISO 639 code.
  ['in', 'id'],
  ['es', 'es'],
  ['pt', 'pt-BR'],
  ['ja', 'ja'],
  ['th', 'th'],
]);

/** The first supported language in `localeTags`, ignoring regions; English when there is none. */
export const matchLanguage = (localeTags: readonly string[]): Language =>
  localeTags
    .map(tag => languagesBySubtag.get(tag.replace(/[-_].*/, '').toLowerCase()))
    .find(language => language !== undefined) ?? 'en';
