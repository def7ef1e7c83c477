import { getFormatLocale, type Language, resolveLanguage } from '@/locales/languages';
import { readWidgetLanguage } from '@/services/storage/widget-language';
import type { PlatformServices } from '@/services/widget-services';

/** Resolves to the language that the user chose in the app, and its BCP 47 tag for formatting. */
export async function loadWidgetLocale(
  services: PlatformServices,
): Promise<{ language: Language; locale: string }> {
  // Even the scene that reports unreadable files needs a language.
  const preference = await readWidgetLanguage(services).catch(() => null);
  const language = resolveLanguage(
    typeof preference === 'string' ? preference : null,
    services.locale,
  );
  return { language, locale: getFormatLocale(language, services.locale) };
}
