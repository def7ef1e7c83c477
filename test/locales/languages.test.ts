import { formatTime } from '@/engine/scene/date-format';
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
  ['de-DE', 'en-DE-u-hc-h23'],
  ['zh-Hant-TW', 'en-TW-u-hc-h12'],
  ['es-419', 'en-419-u-hc-h12'],
  ['de', 'en-u-hc-h23'],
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

test.each([
  ['fr', 'en-US', '09:41'],
  ['en', 'pt-BR', '21:41'],
] as const)(
  'a time in %s has the hour cycle of a %s device',
  (language, deviceLocale, expected) => {
    const locale = getFormatLocale(language, deviceLocale);

    expect(formatTime(new Date(2027, 0, 9, 21, 41), locale)).toContain(expected);
  },
);
