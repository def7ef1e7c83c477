import { addNumberLocale } from '@/engine/number-locale';

/** The device's settings. LocaleSettings.swift reads the same ones in the iOS extension. */
export interface LocaleSettings {
  readonly languageTag: string;
  readonly uses24hourClock?: boolean | null;
  readonly decimalSeparator?: string | null;
  readonly digitGroupingSeparator?: string | null;
}

/** One locale for each common pair of separators: 1,234.5, 1.234,5, 1 234,5 and 1’234.5. */
const NUMBER_LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH'];

/** Returns `en-US` for `en-US-u-mu-celsius`, the form in which Android adds regional preferences. */
export function removeExtensions(locale: string): string {
  return locale.replace(/-[a-z]-.*/, '');
}

/** Platforms differ in the space and the apostrophe that they group digits with. */
function normalizeSeparators(text: string): string {
  return text.replace(/\s/g, ' ').replace(/’/g, "'");
}

function findNumberLocale(deviceTag: string, settings: LocaleSettings): string | undefined {
  const { digitGroupingSeparator, decimalSeparator } = settings;
  const expectedText = normalizeSeparators(`12${digitGroupingSeparator}345${decimalSeparator}6`);
  return [deviceTag, ...NUMBER_LOCALES].find(
    (tag) => normalizeSeparators((12_345.6).toLocaleString(tag)) === expectedText,
  );
}

/** Returns a BCP 47 tag that also holds the device's hour cycle and number separators. */
export function createDeviceLocale(settings: LocaleSettings): string {
  const { languageTag, uses24hourClock = null } = settings;
  const deviceTag = removeExtensions(languageTag);
  const hourCycle = uses24hourClock ? 'h23' : 'h12';
  const locale = uses24hourClock === null ? deviceTag : `${deviceTag}-u-hc-${hourCycle}`;
  const numberLocale = findNumberLocale(deviceTag, settings);
  return numberLocale ? addNumberLocale(locale, numberLocale) : locale;
}
