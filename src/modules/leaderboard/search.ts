import { normalizeSearchText } from '../../utils/search';
import type { LeaderboardEntry } from './types';

/** Japanese keyboards type these in place of ASCII letters, digits, `#` and the space. */
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e\u3000]/g;

/** Splits `name#tag`. The server searches by name only. */
export const parsePlayerSearch = (text: string) => {
  const [name = '', tag = ''] = text
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .normalize('NFC')
    .split('#');
  return { name: name.trim(), tag: tag.trim() };
};

export type PlayerSearch = ReturnType<typeof parsePlayerSearch>;

/** A search drops anonymous entries: showing one for a typed name would identify it. */
export const filterEntries = (
  entries: LeaderboardEntry[],
  { name, tag }: PlayerSearch,
) => {
  if (!name && !tag) {
    return entries;
  }
  const tagPrefix = normalizeSearchText(tag);
  return entries.filter(
    ({ player }) =>
      player && normalizeSearchText(player.tag).startsWith(tagPrefix),
  );
};
