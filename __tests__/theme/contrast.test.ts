import { RARITIES } from '../../src/config/rarities';
import { mixColors } from '../../src/theme/colorMath';
import { fixedColors, partyColors } from '../../src/theme/colors';
import { getTheme } from '../../src/theme/getTheme';
import { ACCENT_NAMES, THEME_NAMES } from '../../src/theme/names';
import { getRarityColors } from '../../src/theme/rarityColors';

const TEXT_TOKENS = [
  'text',
  'text2',
  'text3',
  'accent',
  'win',
  'loss',
  'draw',
  'warning',
  'gold',
];

// WCAG 2.2 relative luminance.
const getLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const findPairsBelow = (minimum, foregrounds, backgrounds) =>
  foregrounds
    .flatMap(foreground =>
      backgrounds.map(background => [foreground, background]),
    )
    .filter(pair => getContrast(...pair) < minimum);

describe.each(
  THEME_NAMES.flatMap(name =>
    ACCENT_NAMES.map(accentName => [name, accentName]),
  ),
)('%s theme with the %s accent', (name, accentName) => {
  const theme = getTheme(name, accentName, 'en');
  const { colors, accent } = theme;
  const textColors = [
    ...TEXT_TOKENS.map(token => colors[token]),
    ...[...RARITIES, null].map(rarity => getRarityColors(theme, rarity).text),
  ];

  test('text reaches 5 on every background', () => {
    expect(
      findPairsBelow(5, textColors, [colors.bg, colors.surface, colors.raised]),
    ).toEqual([]);
  });

  test('tag text reaches 4.5 on its own tint', () => {
    const pairs = textColors.flatMap(color =>
      findPairsBelow(
        4.5,
        [color],
        [colors.bg, colors.surface].map(base => mixColors(base, color, 0.12)),
      ),
    );
    expect(pairs).toEqual([]);
  });

  test('button text reaches 4.5 along the gradient', () => {
    const stops = [0, 0.25, 0.5, 0.75, 1].map(ratio =>
      mixColors(accent.from, accent.to, ratio),
    );
    expect(findPairsBelow(4.5, [colors.onAccent], stops)).toEqual([]);
  });

  test('hero card text reaches 4.5 at both ends of the gradient', () => {
    const { text } = getTheme('dark', accentName, 'en').colors;
    expect(
      findPairsBelow(4.5, [text], [accent.textOnLight, colors.heroEnd]),
    ).toEqual([]);
  });
});

test('party letters reach 4.5 on every party color', () => {
  expect(
    findPairsBelow(4.5, [fixedColors.ink], Object.values(partyColors)),
  ).toEqual([]);
});

test('black on white has the reference contrast of 21', () => {
  expect(getContrast(fixedColors.black, fixedColors.white)).toBeCloseTo(21);
});
