import { formatCalendarDay, formatTime } from '@/engine/scene/date-format';
import { formatNumber } from '@/engine/scene/number-format';
import { createDeviceLocale, type LocaleSettings } from '@/locales/device-locale';
import { getFormatLocale, type Language } from '@/locales/languages';

const US_SETTINGS: LocaleSettings = {
  languageTag: 'en-US',
  uses24hourClock: false,
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};

function createLocale(language: Language, overrides: Partial<LocaleSettings> = {}) {
  return getFormatLocale(language, createDeviceLocale({ ...US_SETTINGS, ...overrides }));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en', 'en-US', true, /^00:41$/],
  ['en', 'en-GB', false, /^12:41\sam$/],
  ['fr', 'en-US', false, /^12:41\sAM$/],
  ['en', 'pt-BR', true, /^00:41$/],
  ['en', 'en-US-u-mu-celsius', true, /^00:41$/],
  ['en', 'en-GB', null, /^00:41$/],
] as const)(
  'a time in %s on a %s device follows uses24hourClock %s',
  (language, languageTag, uses24hourClock, expected) => {
    const locale = createLocale(language, { languageTag, uses24hourClock });

    expect(formatTime(new Date(2027, 0, 9, 0, 41), locale)).toMatch(expected);
  },
);

test.each([
  ['fr', 'en-US', ',', '.', '123,456.5'],
  ['fr', 'fr-US', ',', '.', '123,456.5'],
  ['en', 'pt-BR', '.', ',', '123.456,5'],
  ['en', 'en-GB', '\u00a0', ',', '123\u202f456,5'],
  ['en', 'en-IN', ',', '.', '1,23,456.5'],
] as const)(
  'a number in %s on a %s device has the separators "%s" and "%s"',
  (language, languageTag, digitGroupingSeparator, decimalSeparator, expected) => {
    const locale = createLocale(language, {
      languageTag,
      digitGroupingSeparator,
      decimalSeparator,
    });

    expect(formatNumber(123_456.5, undefined, locale)).toBe(expected);
  },
);

test('a number keeps Latin digits on a device that uses others', () => {
  const settings = {
    languageTag: 'ar-EG',
    digitGroupingSeparator: '\u066c',
    decimalSeparator: '\u066b',
  };

  expect(formatNumber(1234.5, undefined, createLocale('en', settings))).toBe('1,234.5');
});

test("a month is named in the app's language", () => {
  expect(formatCalendarDay('2027-01-09', 'longMonth', createLocale('fr'))).toBe('janvier');
});

test("a date uses the lookup matcher, which keeps the app's language in Hermes on Android", () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  const locale = createLocale('it', { languageTag: 'ja-JP' });

  formatCalendarDay('2027-01-09', 'longMonth', locale);

  expect(constructorSpy).toHaveBeenCalledWith(
    locale,
    expect.objectContaining({ localeMatcher: 'lookup' }),
  );
});

test.each([
  [true, /^08:18$/],
  [false, /^8:18\sAM$/],
])(
  'the hour has a leading zero only when uses24hourClock is true (%s)',
  (uses24hourClock, expected) => {
    const locale = createLocale('en', { uses24hourClock });

    expect(formatTime(new Date(2027, 0, 9, 8, 18), locale)).toMatch(expected);
  },
);
