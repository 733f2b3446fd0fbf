import { createLazy } from '../utils/collections';
import { createRandom } from '../utils/random';
import { DEFAULT_CARD, getAccessories } from '../world/accessories';
import { AGENTS } from '../world/agents';
import { MAPS } from '../world/maps';
import { ALL_PALETTES, FINISHES, SKIN_TONES } from '../world/palettes';
import { getSkins, getStandardSkin, PATCH_DAY_SKIN } from '../world/skins';
import { getBundleId, THEMES } from '../world/themes';
import type { Artwork } from '../world/types';
import { WEAPONS } from '../world/weapons';

const getArtworkIndex = createLazy(() => {
  const entries: { id: string; artwork: Artwork }[] = [
    ...[...getSkins(), PATCH_DAY_SKIN].flatMap(skin => [
      skin,
      ...skin.levels,
      ...skin.chromas,
    ]),
    ...Object.values(getAccessories()).flat(),
    ...getAccessories().charm.map(({ grantId, artwork }) => ({
      id: grantId,
      artwork,
    })),
    ...WEAPONS.map(weapon => ({
      id: weapon.id,
      artwork: getStandardSkin(weapon).artwork,
    })),
    ...THEMES.map(theme => ({
      id: getBundleId(theme),
      artwork: { shape: 'rifle', palette: theme.palette, finish: theme.finish },
    })),
    ...AGENTS,
    ...MAPS,
    DEFAULT_CARD,
  ];
  return new Map(entries.map(({ id, artwork }) => [id, artwork]));
});

/** The artwork of an invented item. Any other id gets a stable one in one of `fallbackShapes`. */
export const getArtwork = (id: string, fallbackShapes: string[]): Artwork => {
  const random = createRandom('artwork', id);
  return (
    getArtworkIndex().get(id) ?? {
      shape: random.pickOne(fallbackShapes),
      palette: random.pickOne(ALL_PALETTES),
      finish: random.pickOne(FINISHES),
      skinTone: random.pickOne(SKIN_TONES),
    }
  );
};

/** Fixes the shape of an id from a captured catalogue. Ids with the same `colorSeed` share their colors. */
export const registerShape = (id: string, shape: string, colorSeed = id) => {
  getArtworkIndex().set(id, getArtwork(colorSeed, [shape]));
};
