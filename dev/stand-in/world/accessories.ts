import { createLazy, getCyclic, requireValue } from '../utils/collections';
import { createUuid } from '../utils/random';
import { MODIFIERS, NOUNS } from './accessoryWords';
import { DEFAULT_CARD_ID } from './ids';
import { ALL_PALETTES, CHARM_SHAPES, PALETTES } from './palettes';
import { formatText, translateText, type Text } from './text';
import type { Item } from './types';

const NAME_TEMPLATES = {
  charm: '{0}|{0}|{0}|{0}|{0}|{0}',
  card: '{0} Card|Kartu {0}|Tarjeta {0}|Cartão {0}|{0} カード|การ์ด{0}',
  spray: '{0} Spray|Semprotan {0}|Grafiti {0}|Spray {0}|{0} スプレー|สเปรย์{0}',
  title: '{0} Title|Gelar {0}|Título {0}|Título {0}|{0} タイトル|ฉายา{0}',
  flex: '{0} Flex|Flex {0}|Flex {0}|Flex {0}|{0} フレックス|เฟล็กซ์{0}',
};

export type AccessoryKind = keyof typeof NAME_TEMPLATES;

/** `phrase` is the name without its kind, which is also a title's text. */
export type Accessory = Item & { phrase: Text };

const { gold, pink, blue, white, orange, green, violet } = PALETTES;
const MODIFIER_PALETTES = [
  gold,
  pink,
  blue,
  white,
  orange,
  green,
  violet,
  blue,
  orange,
  pink,
  gold,
  white,
  ...ALL_PALETTES,
];

const createAccessories = (kind: AccessoryKind) =>
  MODIFIERS.flatMap((modifier, modifierIndex) =>
    NOUNS.map((noun, nounIndex): Accessory => {
      const id = createUuid(kind, modifierIndex, nounIndex);
      const phrase = formatText(
        '{0} {1}|{1} {0}|{1} {0}|{1} {0}|{0}{1}|{1}{0}',
        modifier,
        noun,
      );
      return {
        kind,
        id,
        grantId: kind === 'charm' ? createUuid(id, 'level') : id,
        name: formatText(NAME_TEMPLATES[kind], phrase),
        phrase,
        artwork: {
          shape: getCyclic(CHARM_SHAPES, nounIndex),
          palette: getCyclic(MODIFIER_PALETTES, modifierIndex),
        },
      };
    }),
  );

export const getAccessories = createLazy(() => ({
  charm: createAccessories('charm'),
  card: createAccessories('card'),
  spray: createAccessories('spray'),
  title: createAccessories('title'),
  flex: createAccessories('flex').slice(0, 12),
}));

export const getAccessory = (kind: AccessoryKind, englishPhrase: string) =>
  requireValue(
    getAccessories()[kind].find(
      ({ phrase }) => translateText(phrase) === englishPhrase,
    ),
    `${kind} "${englishPhrase}"`,
  );

/** Every account may equip it, and no entitlement lists it. */
export const DEFAULT_CARD: Item = {
  kind: 'card',
  id: DEFAULT_CARD_ID,
  grantId: DEFAULT_CARD_ID,
  name: 'Standard Card|Kartu Standar|Tarjeta Estándar|Cartão Padrão|スタンダード カード|การ์ดมาตรฐาน',
  artwork: { shape: 'player-card', palette: PALETTES.green },
};
