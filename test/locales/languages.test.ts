import { getFormatLocale, resolveLanguage } from '@/locales/languages';

test.each([
  ['system', 'en-US'],
  [null, 'en'],
  ['en', 'de-DE'],
  ['system', 'ja-JP'],
  ['unsupported', 'ja-JP'],
])('resolves the preference %s on a %s device to English', (preference, deviceLocale) => {
  expect(resolveLanguage(preference, deviceLocale)).toBe('en');
});

test.each([
  ['en-US-u-hc-h23', 'en-US-u-hc-h23'],
  ['de-DE-u-hc-h23-x-de-DE', 'en-DE-u-hc-h23-x-de-DE'],
  ['zh-Hant-TW', 'en-TW'],
  ['es-419', 'en-419'],
  ['de', 'en'],
])('formats English on a %s device as %s', (deviceLocale, expectedLocale) => {
  expect(getFormatLocale('en', deviceLocale)).toBe(expectedLocale);
});

test.each([
  ['system', 'es-MX', 'es'],
  ['system', 'fr-CA', 'fr'],
  ['it', 'fr-CH', 'it'],
])('resolves the preference %s on a %s device to %s', (preference, deviceLocale, expected) => {
  expect(resolveLanguage(preference, deviceLocale)).toBe(expected);
});
