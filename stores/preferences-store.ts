import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { LANGUAGES, type LanguagePreference } from '@/locales/languages';

const APPEARANCES = ['system', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

interface Preferences {
  readonly appearance: Appearance;
  readonly language: LanguagePreference;
}

function parsePreferences(stored: unknown): Preferences {
  const fields: Record<string, unknown> = Object(stored);
  return {
    appearance: APPEARANCES.find((appearance) => appearance === fields.appearance) ?? 'system',
    language: LANGUAGES.find((language) => language === fields.language) ?? 'system',
  };
}

export const usePreferencesStore = create<Preferences>()(
  persist(() => parsePreferences({}), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: parsePreferences,
    // The root component hydrates the store while the splash screen is visible.
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
