import { memoizeByKey } from '@/engine/table/memoize';

export const LANGUAGES = ['en', 'es', 'fr', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
};

const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

function findLanguage(locale: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === locale?.split('-')[0]);
}

/** Any `preference` that is not a supported language, such as `system`, follows the device. */
export function resolveLanguage(preference: string | null, deviceLocale: string): Language {
  return findLanguage(preference) ?? findLanguage(deviceLocale) ?? DEFAULT_LANGUAGE;
}

// Intl ignores a region that it has no data for in a language (fr-US), and its hour cycle with it.
const getHourCycleExtension = memoizeByKey((locale: string): string => {
  const { hourCycle } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return hourCycle ? `-u-hc-${hourCycle}` : '';
});

/** The BCP 47 tag for dates and numbers: `language` with the device's region and hour cycle. */
export function getFormatLocale(language: Language, deviceLocale: string): string {
  const [deviceLanguage, ...subtags] = deviceLocale.split('-');
  if (deviceLanguage === language) {
    return deviceLocale;
  }
  const region = subtags.find((subtag) => REGION_SUBTAG_PATTERN.test(subtag));
  return (region ? `${language}-${region}` : language) + getHourCycleExtension(deviceLocale);
}
