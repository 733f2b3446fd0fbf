import { getCyclic } from '../utils/collections';

/** Translations joined by `|`, in the order en, id, es, pt, ja, th. A single value serves all six. */
export type Text = string;

export const LANGUAGE_INDEXES: Record<string, number> = {
  'en-US': 0,
  'id-ID': 1,
  'es-ES': 2,
  'es-MX': 2,
  'pt-BR': 3,
  'ja-JP': 4,
  'th-TH': 5,
};

export const translateText = (text: Text, languageIndex = 0) =>
  getCyclic(text.split('|'), languageIndex);

/** Replaces `{0}`, `{1}`... in each of the six translations of `template`. */
export const formatText = (
  template: Text,
  ...values: (Text | number)[]
): Text =>
  template
    .split('|')
    .map((translation, languageIndex) =>
      translation.replace(/\{(\d)\}/g, (_, valueIndex) =>
        translateText(String(values[valueIndex]), languageIndex),
      ),
    )
    .join('|');
