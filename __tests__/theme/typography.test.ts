import { readdirSync } from 'node:fs';
import { createTypography } from '../../src/theme/typography';

test('every Latin text style names a bundled font file', () => {
  const fontFiles = readdirSync('src/assets/fonts');
  for (const { fontFamily } of Object.values(createTypography('en'))) {
    expect(fontFiles).toContain(`${fontFamily}.ttf`);
  }
});

test.each([
  ['th', 64],
  ['ja', 60],
])(
  '%s uses the system font with no tracking and taller lines',
  (language, lineHeight) => {
    expect(createTypography(language).display).toEqual({
      fontWeight: '700',
      fontSize: 40,
      lineHeight,
    });
  },
);
