import { ACCENT_NAMES, accents } from '../../../../theme';
import { sumBy } from '../../../../utils/collections';

/** The same `seed` always selects the same accent. */
export const selectAccent = (seed: string) => {
  const checksum = sumBy([...seed], character => character.charCodeAt(0));
  return accents[ACCENT_NAMES[checksum % ACCENT_NAMES.length] ?? 'violet'];
};
