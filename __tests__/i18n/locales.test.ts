import { readdirSync } from 'node:fs';
import { LANGUAGES } from '../../src/config/languages';
import { getTranslator, i18n } from '../../src/i18n';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

const flattenEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );

const loadBundle = language => {
  getTranslator(language);
  return i18n.getResourceBundle(language, 'translation');
};

const loadStrings = language =>
  Object.fromEntries(flattenEntries(loadBundle(language)));

const listPlaceholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();

const expandPluralKey = (key, language) => {
  const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
  const { pluralCategories } = new Intl.PluralRules(language, {
    type,
  }).resolvedOptions();
  return pluralCategories.map(category =>
    key.replace(PLURAL_SUFFIX, `_${category}`),
  );
};

const englishStrings = loadStrings('en');

describe.each(LANGUAGES)('%s', language => {
  const strings = loadStrings(language);
  const keys = Object.keys(strings);

  test('exports every area file', () => {
    const files = readdirSync(`src/i18n/locales/${language}`).filter(file =>
      file.endsWith('.json'),
    );
    const exportedFiles = Object.keys(loadBundle(language)).map(
      area => `${area}.json`,
    );
    expect(exportedFiles.sort()).toEqual(files.sort());
  });

  test('has the English keys, in its own plural forms', () => {
    const expectedKeys = new Set(
      Object.keys(englishStrings).flatMap(key =>
        expandPluralKey(key, language),
      ),
    );
    expect({
      missing: [...expectedKeys].filter(key => !(key in strings)),
      extra: keys.filter(key => !expectedKeys.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('has the English placeholders', () => {
    const mismatchedKeys = keys.filter(key => {
      const english =
        englishStrings[key] ??
        englishStrings[key.replace(PLURAL_SUFFIX, '_other')] ??
        '';
      return (
        listPlaceholders(strings[key]).join() !==
        listPlaceholders(english).join()
      );
    });
    expect(mismatchedKeys).toEqual([]);
  });

  test('has no blank string', () => {
    expect(keys.filter(key => strings[key].trim() === '')).toEqual([]);
  });
});
