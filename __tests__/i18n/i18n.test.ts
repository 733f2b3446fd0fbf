import fc from 'fast-check';
import { applyLanguage, getTranslator, i18n } from '../../src/i18n';
import { matchLanguage } from '../../src/i18n/matchLanguage';

test('applyLanguage takes effect synchronously', () => {
  applyLanguage('th');
  expect(i18n.t('common.tabs.shop')).toBe('ร้านค้า');
});

test('a language that was never requested is not loaded', () => {
  applyLanguage('th');
  expect(i18n.hasResourceBundle('ja', 'translation')).toBe(false);
});

test('getTranslator ignores the active language', () => {
  applyLanguage('th');
  expect(getTranslator('pt-BR')('common.tabs.shop')).toBe('Loja');
});

test('interpolated values are never interpreted or escaped', () => {
  const text = fc.string({
    unit: fc.constantFrom(
      '$t(common.back)',
      '$t(',
      ')',
      '{{currency}}',
      '{{amount}}',
      '{{- amount}}',
      '{{',
      '}}',
      '$&',
      '$$',
      '<b>',
      '/',
      'a',
    ),
  });
  fc.assert(
    fc.property(text, text, (amount, currency) => {
      expect(getTranslator('en')('common.price', { amount, currency })).toBe(
        `${amount} ${currency}`,
      );
    }),
  );
});

test.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['in_ID'], 'id'],
  [['JA_jp'], 'ja'],
  [['th-TH-u-ca-buddhist'], 'th'],
  [['de-DE', 'es-419', 'en'], 'es'],
  [['en-US', 'th'], 'en'],
  [['est'], 'en'],
  [[], 'en'],
])('matchLanguage(%j) is %s', (localeTags, expected) => {
  expect(matchLanguage(localeTags)).toBe(expected);
});
