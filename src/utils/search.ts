/** Only Latin, Greek and Cyrillic accents: Thai and Japanese marks distinguish words. */
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
/** Phone keyboards type curly apostrophes and zero-width spaces. */
const IGNORED_CHARACTER_PATTERN = /['\u2018\u2019\u200b]/g;

const toHiragana = (katakana: string) =>
  String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET);

/** Folds case, accents, character width and kana type. */
export const normalizeSearchText = (text: string) =>
  text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, toHiragana)
    .replace(IGNORED_CHARACTER_PATTERN, '');

/** Normalizes each item once. The returned search keeps the items that contain every word of a query. */
export const createSearch = <Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
) => {
  const texts = items.map(item => normalizeSearchText(getText(item)));

  return (query: string): readonly Item[] => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    return words.length === 0
      ? items
      : items.filter((_, index) =>
          words.every(word => texts[index]?.includes(word)),
        );
  };
};

/** Alphabetical, ignoring case and accents. `localeCompare` is too slow on Hermes. */
export const sortByName = <Item extends { name: string }>(
  items: readonly Item[],
) =>
  items
    .map(item => ({ item, key: normalizeSearchText(item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
