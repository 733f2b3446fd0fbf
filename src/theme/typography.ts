import type { TextStyle } from 'react-native';
import type { Language } from '../config/languages';

const fontFamilies = {
  400: 'SpaceGrotesk-Regular',
  500: 'SpaceGrotesk-Medium',
  600: 'SpaceGrotesk-SemiBold',
  700: 'SpaceGrotesk-Bold',
};

const BOLD_TRACKING = -0.03;

/** Space Grotesk lacks these scripts, so they use the system font with taller lines. */
const systemLineHeightRatios: Partial<Record<Language, number>> = {
  th: 1.6,
  ja: 1.5,
};

export const createTypography = (language: Language) => {
  const lineHeightRatio = systemLineHeightRatios[language];

  const createTextStyle = (
    fontWeight: keyof typeof fontFamilies,
    fontSize: number,
    lineHeight: number,
  ): TextStyle => {
    if (lineHeightRatio !== undefined) {
      return {
        fontWeight: `${fontWeight}`,
        fontSize,
        lineHeight: Math.round(fontSize * lineHeightRatio),
      };
    }
    // No `fontWeight`: with one, Android looks for a `_bold` file and falls back to the system font.
    return {
      fontFamily: fontFamilies[fontWeight],
      fontSize,
      lineHeight,
      letterSpacing: fontWeight === 700 ? fontSize * BOLD_TRACKING : 0,
    };
  };

  return {
    display: createTextStyle(700, 40, 46),
    h1: createTextStyle(700, 32, 40),
    h2: createTextStyle(700, 24, 32),
    h3: createTextStyle(600, 19, 26),
    title: createTextStyle(600, 16, 22),
    label: createTextStyle(600, 14, 20),
    labelSmall: createTextStyle(600, 12, 16),
    tag: createTextStyle(600, 11, 14),
    body: createTextStyle(400, 16, 24),
    bodySmall: createTextStyle(400, 14, 20),
    caption: createTextStyle(500, 12, 16),
  };
};

export type Typography = ReturnType<typeof createTypography>;

export type TextVariant = keyof Typography;

const maxHeadingScales: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  h1: 1.25,
  h2: 1.25,
  h3: 1.5,
};

/** The limit on the system text size. Headings start large, so they scale less. */
export const getMaxFontScale = (variant: TextVariant) =>
  maxHeadingScales[variant] ?? 2;
