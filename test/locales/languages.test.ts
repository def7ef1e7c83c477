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
  ['de-DE', 'en-DE'],
  ['zh-Hant-TW', 'en-TW'],
  ['es-419', 'en-419'],
  ['de', 'en'],
])('formats English on a %s device as %s', (deviceLocale, expectedLocale) => {
  expect(getFormatLocale('en', deviceLocale)).toBe(expectedLocale);
});
