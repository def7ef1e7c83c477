const PRIVATE_USE_PREFIX = '-x-';

/**
 * BCP 47 has no key for separators, so the tag's private-use part names the locale that formats its
 * numbers. `fr-US-x-en-US` has French month names and writes 1,234.5. Intl ignores that part.
 */
export function addNumberLocale(locale: string, numberLocale: string): string {
  return locale + PRIVATE_USE_PREFIX + numberLocale;
}

export function getNumberLocale(locale: string): string {
  return locale.split(PRIVATE_USE_PREFIX)[1] ?? locale;
}
