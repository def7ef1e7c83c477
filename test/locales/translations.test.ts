import { i18n, resources } from '@/config/i18n';
import { createDeviceLocale } from '@/locales/device-locale';
import { DEFAULT_LANGUAGE, getFormatLocale, LANGUAGES } from '@/locales/languages';

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;
const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== DEFAULT_LANGUAGE);

function flattenStrings(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();
}

const englishStrings = new Map(flattenStrings(resources.en));

test.each(LANGUAGES)('%s has the English keys, in each of its plural categories', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
  );

  const keys = flattenStrings(resources[language]).map(([key]) => key);

  expect(keys.sort()).toEqual([...new Set(expectedKeys)].sort());
});

test.each(TRANSLATED_LANGUAGES)('%s has the English placeholders', (language) => {
  const mismatches = flattenStrings(resources[language]).filter(([key, text]) => {
    const englishText = englishStrings.get(key.replace(/_many$/, '_other'));
    return getPlaceholders(text) !== getPlaceholders(englishText);
  });

  expect(mismatches).toEqual([]);
});

test.each(LANGUAGES)('%s has no blank string', (language) => {
  expect(flattenStrings(resources[language]).filter(([, text]) => !text.trim())).toEqual([]);
});

test('French has non-breaking spaces before double punctuation and inside guillemets', () => {
  const violations = flattenStrings(resources.fr).filter(([, text]) =>
    /[^\u00a0][?!:;»]|«[^\u00a0]/.test(text),
  );

  expect(violations).toEqual([]);
});

test("a number in a string has the device's separators", () => {
  const deviceLocale = createDeviceLocale({
    languageTag: 'en-GB',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  });
  const t = i18n.getFixedT(getFormatLocale('es', deviceLocale), 'widget-detail');

  expect(t('rowCount', { count: 10_000 })).toBe('10,000 filas');
});
