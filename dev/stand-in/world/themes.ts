import { getCyclic } from '../utils/collections';
import { createUuid } from '../utils/random';
import { RANDOM_FAVORITE_THEME_ID, STANDARD_THEME_ID } from './ids';
import { ALL_PALETTES, FINISHES, PALETTES } from './palettes';
import type { Rarity } from './rarities';
import { formatText, type Text } from './text';
import type { Palette } from './types';

/** A line of skins that share a name, rarity and colors. */
export type Theme = {
  id: string;
  name: Text;
  rarity: Rarity | null;
  palette: Palette;
  finish?: string;
  /** A featured theme covers every weapon, with four levels and four variants. */
  isFeatured?: boolean;
};

const PREFIXES: [Rarity, Text][] = [
  ['premium', 'Night|Malam|Noche|Noite|夜|ราตรี'],
  ['premium', 'Sugar|Gula|Azúcar|Açúcar|砂糖|น้ำตาล'],
  ['exclusive', 'Cinder|Bara|Ceniza|Cinza|残り火|เถ้าถ่าน'],
  ['select', 'Tide|Ombak|Marea|Maré|潮|เกลียวคลื่น'],
  ['deluxe', 'Moss|Lumut|Musgo|Limo|苔|มอสส์'],
  ['ultra', 'Sun|Surya|Sol|Verão|太陽|ตะวัน'],
  ['deluxe', 'Paper|Kertas|Papel|Papiro|紙|กระดาษ'],
  ['select', 'Frost|Beku|Escarcha|Geada|霜|น้ำแข็ง'],
  ['premium', 'Storm|Badai|Tormenta|Tempestade|嵐|พายุ'],
  ['exclusive', 'Dawn|Fajar|Alba|Alvorada|暁|รุ่งอรุณ'],
  ['select', 'Iron|Besi|Hierro|Ferro|鉄|เหล็ก'],
  ['deluxe', 'Sand|Pasir|Arena|Areia|砂丘|ทราย'],
];

const SUFFIXES: Text[] = [
  'bloom|Bunga|Flor|Flor|花|บุปผา',
  'glass|Kaca|Cristal|Vidro|ガラス|แก้ว',
  'fall|Hujan|Lluvia|Chuva|雨|สายฝน',
  'wrought|Tempaan|Forja|Forja|細工|ศิลป์',
  'light|Cahaya|Luz|Luz|光|แสง',
  'sworn|Sumpah|Juramento|Voto|誓い|คำสาบาน',
  'moon|Bulan|Luna|Lua|月|จันทร์',
  'song|Lagu|Canción|Canção|歌|บทเพลง',
];

export const THEMES = PREFIXES.flatMap(([rarity, prefix], prefixIndex) =>
  SUFFIXES.map((suffix, suffixIndex): Theme => {
    const [highlight, paint, shade] = getCyclic(ALL_PALETTES, prefixIndex);
    const [, , , lights, trim] = getCyclic(ALL_PALETTES, suffixIndex);
    return {
      id: createUuid('theme', prefixIndex, suffixIndex),
      name: formatText(
        '{0}{1}|{1} {0}|{1} de {0}|{1} de {0}|{0}の{1}|{1}{0}',
        prefix,
        suffix,
      ),
      rarity,
      palette: [highlight, paint, shade, lights, trim],
      finish: getCyclic(FINISHES, suffixIndex),
      isFeatured: prefixIndex === suffixIndex,
    };
  }),
);

/** Its skins are battle pass rewards: they have a rarity but are never sold. */
export const PASS_THEME = getCyclic(THEMES, -1);

export const STANDARD_THEME: Theme = {
  id: STANDARD_THEME_ID,
  name: 'Standard|Standar|Estándar|Padrão|スタンダード|มาตรฐาน',
  rarity: null,
  palette: PALETTES.steel,
};

export const RANDOM_FAVORITE_THEME: Theme = {
  id: RANDOM_FAVORITE_THEME_ID,
  name: 'Random Favorite Skin|Skin Favorit Acak|Diseño favorito aleatorio|Skin Favorita Aleatória|お気に入りからランダム|สุ่มสกินโปรด',
  rarity: null,
  palette: PALETTES.white,
};

export const PATCH_DAY_THEME: Theme = {
  id: createUuid('theme', 'patchDay'),
  name: 'Starwake|Jejak Bintang|Estela Estelar|Rastro Estelar|星の航跡|รอยดาว',
  rarity: 'exclusive',
  palette: PALETTES.indigo,
  finish: 'stars',
};

export const getBundleId = (theme: Theme) => createUuid('bundle', theme.id);
