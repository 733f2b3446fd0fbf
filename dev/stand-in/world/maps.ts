import { createUuid } from '../utils/random';
import { PALETTES } from './palettes';
import type { Text } from './text';
import type { Palette } from './types';

const DEFINITIONS: [codeName: string, Palette, Text][] = [
  [
    'Chime',
    PALETTES.violet,
    'Bellhaven|Teluk Lonceng|Puerto Campana|Porto do Sino|ベルヘイヴン|เบลล์เฮเวน',
  ],
  [
    'Brine',
    PALETTES.blue,
    'Saltmarsh|Rawa Garam|Marisma|Salina|ソルトマーシュ|ซอลต์มาร์ช',
  ],
  ['Clay', PALETTES.orange, 'Kiln|Tanur|Horno|Fornalha|キルン|คิลน์'],
  [
    'Steps',
    PALETTES.green,
    'Terrace|Terasering|Terraza|Terraço|テラス|เทอร์เรซ',
  ],
  ['Spice', PALETTES.gold, 'Bazaar|Pasar|Zoco|Feira|バザール|บาซาร์'],
  [
    'Floe',
    PALETTES.cyan,
    'Glacier|Gletser|Glaciar|Geleira|グレイシャー|เกลเชอร์',
  ],
  ['Plum', PALETTES.pink, 'Orchard|Kebun|Huerto|Pomar|オーチャード|ออร์ชาร์ด'],
];

export const MAPS = DEFINITIONS.map(([codeName, palette, name]) => ({
  id: createUuid('map', codeName),
  url: `/Game/Maps/${codeName}/${codeName}`,
  name,
  artwork: { shape: 'map-banner', palette },
}));
