import type { Page } from '@playwright/test';
import { en } from '../../src/i18n/locales/en';
import { th } from '../../src/i18n/locales/th';

/** The strings of a locale, split at their placeholders. */
const listPhrases = (node: object | string): string[] =>
  typeof node === 'string'
    ? node.split(/\{\{.+?\}\}/).map(phrase => phrase.trim())
    : Object.values(node).flatMap(listPhrases);

const thaiText = listPhrases(th).join('\n');

// Thai keeps some of the game's terms, such as MVP, in Latin letters.
const englishPhrases = [...new Set(listPhrases(en))].filter(
  phrase => /[a-z]{3}/i.test(phrase) && !thaiText.includes(phrase),
);

const toWordSequence = (text: string) =>
  ` ${text
    .split(/[^\p{L}\n]+/u)
    .filter(Boolean)
    .join(' ')} `;

/** The English phrases in the text and accessible names of every mounted screen, for a page in Thai. */
export const findEnglishLabels = async (
  page: Page,
  playerNames: string[] = [],
) => {
  const labels = await page
    .locator('#root *')
    .evaluateAll(elements =>
      elements.flatMap(element => [
        element.getAttribute('aria-label'),
        element.getAttribute('placeholder'),
        ...Array.from(element.childNodes, node => node.nodeValue),
      ]),
    );
  const pageText = toWordSequence(
    playerNames.reduce(
      (text, name) => text.replaceAll(name, ''),
      labels.join(' \n '),
    ),
  );
  return englishPhrases.filter(phrase =>
    pageText.includes(toWordSequence(phrase)),
  );
};
