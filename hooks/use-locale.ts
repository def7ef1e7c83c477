import { useServices } from '@/hooks/use-services';
import { getFormatLocale, type Language, resolveLanguage } from '@/locales/languages';
import { usePreferencesStore } from '@/stores/preferences-store';

/** `language` selects the translations; `locale` is the BCP 47 tag for dates and numbers. */
export function useLocale(): { language: Language; locale: string } {
  const deviceLocale = useServices().locale;
  const preference = usePreferencesStore((state) => state.language);
  const language = resolveLanguage(preference, deviceLocale);
  return { language, locale: getFormatLocale(language, deviceLocale) };
}
