import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/config/fonts';
import { i18n } from '@/config/i18n';
import { getFormatLocale, resolveLanguage } from '@/locales/languages';
import type { AppServices } from '@/services/app-services';
import { usePreferencesStore } from '@/stores/preferences-store';

/** Loads the fonts and the preferences, and keeps i18next on the preferred language. */
export function useStartup({ crashReporter, locale }: AppServices): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialIcons.font });
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const language = usePreferencesStore((state) => resolveLanguage(state.language, locale));

  useEffect(() => {
    async function loadPreferences(): Promise<void> {
      // A failed read also resolves, and leaves the defaults.
      await usePreferencesStore.persist.rehydrate();
      setArePreferencesLoaded(true);
    }
    void loadPreferences();
  }, []);

  useEffect(() => {
    // i18next finds the strings by the tag's language and formats numbers with the whole tag.
    void i18n.changeLanguage(getFormatLocale(language, locale));
  }, [language, locale]);

  useEffect(() => {
    if (fontError) {
      crashReporter.reportError(fontError);
    }
  }, [crashReporter, fontError]);

  return { isReady: arePreferencesLoaded && (areFontsLoaded || fontError !== null) };
}
