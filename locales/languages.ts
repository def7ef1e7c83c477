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

const LANGUAGE_AND_SCRIPT_PATTERN = /^[a-z]+(-[A-Z][a-z]{3})?/;

function findLanguage(locale: string | null): Language | undefined {
  return LANGUAGES.find((language) => language === locale?.split('-')[0]);
}

/** Any `preference` that is not a supported language, such as `system`, follows the device. */
export function resolveLanguage(preference: string | null, deviceLocale: string): Language {
  return findLanguage(preference) ?? findLanguage(deviceLocale) ?? DEFAULT_LANGUAGE;
}

/** The BCP 47 tag for dates and numbers: `language` with the device's region, clock and separators. */
export function getFormatLocale(language: Language, deviceLocale: string): string {
  return deviceLocale.replace(LANGUAGE_AND_SCRIPT_PATTERN, language);
}
