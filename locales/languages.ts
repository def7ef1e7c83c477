export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};

const REGION_SUBTAG_PATTERN = /^([A-Z]{2}|\d{3})$/;

function findLanguage(locale: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === locale?.split('-')[0]);
}

/** Any `preference` that is not a supported language, such as `system`, follows the device. */
export function resolveLanguage(preference: string | null, deviceLocale: string): Language {
  return findLanguage(preference) ?? findLanguage(deviceLocale) ?? DEFAULT_LANGUAGE;
}

/** The BCP 47 tag for dates and numbers: the words of `language` with the device's region. */
export function getFormatLocale(language: Language, deviceLocale: string): string {
  const [deviceLanguage, ...subtags] = deviceLocale.split('-');
  if (deviceLanguage === language) {
    return deviceLocale;
  }
  const region = subtags.find((subtag) => REGION_SUBTAG_PATTERN.test(subtag));
  return region ? `${language}-${region}` : language;
}
