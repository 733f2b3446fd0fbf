import {
  createLazy,
  createRange,
  getCyclic,
  requireValue,
} from '../utils/collections';
import { createRandom, createUuid } from '../utils/random';
import { PALETTES } from './palettes';
import { RARITIES } from './rarities';
import { formatText, translateText, type Text } from './text';
import {
  PASS_THEME,
  PATCH_DAY_THEME,
  RANDOM_FAVORITE_THEME,
  STANDARD_THEME,
  THEMES,
  type Theme,
} from './themes';
import type { Artwork, Item, Palette } from './types';
import { WEAPONS, type Weapon } from './weapons';

/** A level or a chroma. */
type SkinOption = {
  id: string;
  name: Text;
  artwork: Artwork;
  hasClip: boolean;
};

export type Skin = Item & {
  weapon: Weapon;
  theme: Theme;
  cost: number;
  levels: SkinOption[];
  chromas: SkinOption[];
};

const VARIANTS: [Palette, Text][] = [
  [PALETTES.blue, 'Blue|Biru|Azul|Azul|ブルー|สีน้ำเงิน'],
  [PALETTES.green, 'Green|Hijau|Verde|Verde|グリーン|สีเขียว'],
  [PALETTES.white, 'White|Putih|Blanco|Branco|ホワイト|สีขาว'],
  [PALETTES.red, 'Red|Merah|Rojo|Vermelho|レッド|สีแดง'],
];

const LEVEL_NAME =
  '{0} Level {1}|{0} Level {1}|{0} Nivel {1}|{0} Nível {1}|{0} レベル{1}|{0} เลเวล {1}';
const VARIANT_NAME =
  '{0}{1}(Variant {2} {3})|{0}{1}(Varian {2} {3})|{0}{1}(Variante {2} {3})|{0}{1}(Variante {2} {3})|{0}{1}(バリエーション{2} {3})|{0}{1}(แบบที่ {2} {3})';

const createSkinName = (theme: Theme, weapon: Weapon): Text => {
  if (theme === RANDOM_FAVORITE_THEME) {
    return theme.name;
  }
  if (theme === STANDARD_THEME && weapon.isMelee) {
    return weapon.name;
  }
  return formatText(
    '{0} {1}|{1} {0}|{1} {0}|{1} {0}|{0} {1}|{1} {0}',
    theme.name,
    weapon.name,
  );
};

const countOptions = ({ rarity, isFeatured }: Theme) => {
  if (rarity === 'ultra') {
    return { levelCount: 5, variantCount: 3 };
  }
  return isFeatured || rarity === 'exclusive'
    ? { levelCount: 4, variantCount: 3 }
    : { levelCount: rarity === 'premium' ? 2 : 1, variantCount: 0 };
};

const createSkin = (theme: Theme, weapon: Weapon): Skin => {
  const id = createUuid('skin', theme.id, weapon.id);
  const name = createSkinName(theme, weapon);
  const artwork = {
    shape: weapon.shape,
    palette: theme.palette,
    finish: theme.finish,
  };
  const { levelCount, variantCount } = countOptions(theme);
  const levels = createRange(levelCount).map(index => ({
    id: createUuid(id, 'level', index),
    name: index === 0 ? name : formatText(LEVEL_NAME, name, index + 1),
    artwork,
    hasClip: levelCount > 1,
  }));
  const variants = VARIANTS.filter(
    ([palette]) => palette[1] !== theme.palette[1],
  )
    .slice(0, variantCount)
    .map(([palette, color], index) => ({
      id: createUuid(id, 'variant', index),
      name: formatText(
        VARIANT_NAME,
        name,
        index === 1 ? '\n' : '\r\n',
        index + 1,
        color,
      ),
      artwork: { ...artwork, palette },
      hasClip: index < 2,
    }));
  const gunCost = theme.rarity ? RARITIES[theme.rarity].gunCost : 0;

  return {
    kind: 'skin',
    id,
    grantId: getCyclic(levels, 0).id,
    name,
    artwork,
    weapon,
    theme,
    cost: weapon.isMelee ? gunCost * 2 : gunCost,
    levels,
    chromas: [
      { id: createUuid(id, 'chroma'), name, artwork, hasClip: false },
      ...variants,
    ],
  };
};

const listThemeWeapons = (theme: Theme) => {
  const random = createRandom(theme.id);
  return theme.isFeatured || !theme.rarity
    ? WEAPONS
    : random.pickMany(WEAPONS, random.nextInteger(11, 16));
};

export const getSkins = createLazy(() =>
  [...THEMES, STANDARD_THEME, RANDOM_FAVORITE_THEME].flatMap(theme =>
    listThemeWeapons(theme).map(weapon => createSkin(theme, weapon)),
  ),
);

export const getSkinsForSale = createLazy(() =>
  getSkins().filter(skin => skin.cost > 0 && skin.theme !== PASS_THEME),
);

/** Absent from the catalogue until `publishCatalogue`. */
export const PATCH_DAY_SKIN = createSkin(
  PATCH_DAY_THEME,
  getCyclic(WEAPONS, 0),
);

export const getStandardSkin = (weapon: Weapon) =>
  createSkin(STANDARD_THEME, weapon);

/** Finds a skin by its id, its first level's id or its English name. */
export const getSkin = (idOrName: string) =>
  requireValue(
    [...getSkins(), PATCH_DAY_SKIN].find(skin =>
      [skin.id, skin.grantId, translateText(skin.name)].includes(idOrName),
    ),
    `skin "${idOrName}"`,
  );
